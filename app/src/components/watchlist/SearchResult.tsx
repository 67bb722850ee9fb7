import { boardOf, keyOf } from '@stock-voice-alert/core/market';
import type { Stock } from '@stock-voice-alert/core/model';
import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import { selectWatchItem } from '../../features/watchlist/watchlistSlice';
import { useScript, useStrings } from '../../i18n';
import { useAppSelector } from '../../store/hooks';
import { Badge, Row, TintedIcon } from '../design';
import { tickerOf } from '../market/figures';

export function SearchResult({ stock, onPress }: { stock: Stock; onPress: () => void }) {
  const t = useStrings('search');
  const script = useScript();
  const watched = useAppSelector((state) => !!selectWatchItem(state, keyOf(stock)));
  const name = script(stock.name);
  const board = boardOf(stock);
  const details = [
    tickerOf(stock),
    board !== 'main' && t(board),
    stock.sector && script(stock.sector),
  ];
  const hint = details.filter(Boolean).join(' · ');
  return (
    <Row
      title={name}
      hint={hint}
      aria-label={watched ? undefined : t('add', { name, code: hint })}
      onPress={onPress}
      trailing={
        watched ? <Badge icon={Check} label={t('present')} /> : <TintedIcon icon={Plus} size={32} />
      }
    />
  );
}
