import { idOf } from '@stock-voice-alert/core/market';
import type { StockKey } from '@stock-voice-alert/core/model';
import { StyleSheet } from 'react-native';
import { selectWatchItem } from '../../features/watchlist/watchlistSlice';
import { useScript } from '../../i18n';
import { useAppSelector } from '../../store/hooks';
import { space } from '../../theme';
import { Figure, Inline, Text } from '../design';
import { percentText, priceText } from '../market/figures';
import { useQuoteLook } from '../market/useQuoteLook';

/** The name and price above a stock's alerts. */
export function StockHeading({ stockKey }: { stockKey: StockKey }) {
  const script = useScript();
  const stock = idOf(stockKey);
  const name = useAppSelector((state) => selectWatchItem(state, stockKey)?.name);
  const { price, changePct, tone } = useQuoteLook(stockKey);
  return (
    <Inline spread wrap style={styles.heading}>
      <Text variant="heading" role="heading" aria-level={2} style={styles.name}>
        {script(name ?? stock.code)}
      </Text>
      <Inline accessible>
        <Figure tone={tone}>{priceText(stock, price)}</Figure>
        {changePct !== undefined && <Figure tone={tone}>{percentText(changePct)}</Figure>}
      </Inline>
    </Inline>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: space.xs, paddingTop: space.md, paddingBottom: space.sm },
  name: { flexShrink: 1 },
});
