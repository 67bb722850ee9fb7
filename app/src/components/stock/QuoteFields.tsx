import { changeOf, isIndex, limitsOf } from '@stock-voice-alert/core/market';
import { READOUT_LABELS, type StockKey } from '@stock-voice-alert/core/model';
import { bigNumber, lots, type Phrase } from '@stock-voice-alert/core/phrasing';
import { useLabel, useScript, useStrings } from '../../i18n';
import { Card, Metric, MetricGrid, Section } from '../design';
import { fixed, percentText, priceText, UNKNOWN } from '../market/figures';
import { useQuoteLook } from '../market/useQuoteLook';

const FLOWS = ['mainNetFlow', 'xlNet', 'lNet', 'mNet', 'sNet'] as const;

/** Words a large figure. English scales shrink to a letter, to fit a third of a phone. */
function useLargeFigure() {
  const label = useLabel();
  return (value: number | undefined, word: (value: number) => Phrase) => {
    if (value === undefined) return UNKNOWN;
    const { zh, en } = word(value);
    return label({
      zh,
      en: en.replace(/ ([mbt])\w+llion/, (_, scale: string) => scale.toUpperCase()),
    });
  };
}

export function QuoteFields({ stockKey }: { stockKey: StockKey }) {
  const t = useStrings('stock');
  const label = useLabel();
  const large = useLargeFigure();
  const script = useScript();
  const { quote, stale, toneOf } = useQuoteLook(stockKey);
  if (!quote) return null;
  const limits = limitsOf(quote);
  const sure = limits?.certain ? limits : undefined;
  const plain = (name: string, value: string) => (
    <Metric
      key={name}
      label={name}
      value={value}
      tone={stale || value === UNKNOWN ? 'quiet' : 'text'}
    />
  );
  const traded = (name: string, price = 0) => (
    <Metric
      label={name}
      value={priceText(quote, price)}
      tone={toneOf(changeOf({ price, prevClose: quote.prevClose })?.change)}
    />
  );
  const inLots = (field: 'volume' | 'outerVol' | 'innerVol') =>
    plain(
      label(READOUT_LABELS[field]),
      large(quote[field], (shares) => lots(Math.round(shares / 100) * 100)),
    );
  const { turnoverRate } = quote;
  return (
    <Card>
      <MetricGrid>
        {traded(t('open'), quote.open)}
        {traded(label(READOUT_LABELS.high), quote.high)}
        {traded(label(READOUT_LABELS.low), quote.low)}
        {plain(t('prevClose'), priceText(quote, quote.prevClose))}
        {inLots('volume')}
        {plain(label(READOUT_LABELS.amount), large(quote.amount, bigNumber))}
        {!isIndex(quote) && [
          plain(
            label(READOUT_LABELS.turnoverRate),
            turnoverRate === undefined ? UNKNOWN : `${fixed(turnoverRate)}%`,
          ),
          plain(label(READOUT_LABELS.volumeRatio), fixed(quote.volumeRatio)),
          plain(label(READOUT_LABELS.orderRatio), percentText(quote.orderRatio)),
          inLots('outerVol'),
          inLots('innerVol'),
          plain(t('sector'), quote.sector ? script(quote.sector) : UNKNOWN),
          plain(t('limitUp'), priceText(quote, sure?.up)),
          plain(t('limitDown'), priceText(quote, sure?.down)),
        ]}
      </MetricGrid>
    </Card>
  );
}

export function MoneyFlows({ stockKey }: { stockKey: StockKey }) {
  const t = useStrings('stock');
  const large = useLargeFigure();
  const { quote, toneOf } = useQuoteLook(stockKey);
  if (!quote || FLOWS.every((field) => quote[field] === undefined)) return null;
  return (
    <Section title={t('flows')} note={t('flowsNote')}>
      <Card>
        <MetricGrid>
          {FLOWS.map((field) => {
            const net = quote[field];
            const value = (net && net > 0 ? '+' : '') + large(net && Math.round(net), bigNumber);
            return <Metric key={field} label={t(field)} value={value} tone={toneOf(net)} />;
          })}
        </MetricGrid>
      </Card>
    </Section>
  );
}
