import { changeOf, keyOf } from '@stock-voice-alert/core/market';
import type { LatePick } from '@stock-voice-alert/core/model';
import { useScript, useStrings } from '../../i18n';
import { useAppNavigation } from '../../navigation/routes';
import { space } from '../../theme';
import { Figure, Metric, MetricGrid, Row, Stack, toneOfMove } from '../design';
import { percentText, priceText, tickerOf } from '../market/figures';

function Outcome({ label, pick, price }: { label: string; pick: LatePick; price: number }) {
  const changePct = changeOf({ price, prevClose: pick.pickPrice })?.changePct;
  return (
    <Stack>
      <Metric label={label} value={priceText(pick, price)} />
      <Figure variant="hint" tone={toneOfMove(changePct)}>
        {percentText(changePct)}
      </Figure>
    </Stack>
  );
}

export function FollowUpRow({ pick }: { pick: LatePick }) {
  const t = useStrings('picks');
  const name = useScript()(pick.name);
  const navigation = useAppNavigation();
  const key = keyOf(pick);
  const { nextOpen, nextHigh } = pick;
  return (
    <Row
      testID={`follow-up-${key}`}
      title={name}
      hint={nextOpen ? tickerOf(pick) : `${tickerOf(pick)} · ${t('notTraded')}`}
      chevron={false}
      onPress={() => navigation.navigate('StockDetail', { key })}
    >
      <Stack style={{ marginTop: space.xs }}>
        <MetricGrid>
          <Stack>
            <Metric label={t('pickPrice')} value={priceText(pick, pick.pickPrice)} />
          </Stack>
          {nextOpen && <Outcome label={t('nextOpen')} pick={pick} price={nextOpen} />}
          {nextHigh && <Outcome label={t('nextHigh')} pick={pick} price={nextHigh} />}
        </MetricGrid>
      </Stack>
    </Row>
  );
}
