import { directionOf, type AlertRule } from '@stock-voice-alert/core/alerts';
import { limitsOf } from '@stock-voice-alert/core/market';
import type { AlertType } from '@stock-voice-alert/core/model';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { Standing } from '../../features/alerts/useOutlook';
import { useStrings } from '../../i18n';
import { Banner } from '../common';
import { priceText } from '../market/figures';

const OPPOSITES: Partial<Record<AlertType, 'PRICE_ABOVE' | 'PRICE_BELOW'>> = {
  PRICE_ABOVE: 'PRICE_BELOW',
  PRICE_BELOW: 'PRICE_ABOVE',
};

interface EditorWarningProps extends Standing {
  rule: AlertRule;
  hasTwin: boolean;
  onChangeType: (type: AlertType) => void;
}

/** The one thing most worth knowing before a valid alert is saved. */
export function EditorWarning(props: EditorWarningProps) {
  const { rule, quote, outlook, obstacle, startsNextDay, hasTwin, onChangeType } = props;
  const t = useStrings('alerts');
  if (outlook?.alreadyTrue) {
    // A stop-loss entered as "rises to" would be spent at once and guard nothing.
    const opposite = outlook.distancePct ? OPPOSITES[rule.type] : undefined;
    return (
      <Banner
        title={t('alreadyTrue')}
        message={t('alreadyTrueHint')}
        action={opposite && { label: t(`use_${opposite}`), onPress: () => onChangeType(opposite) }}
      />
    );
  }
  if (obstacle) return <Banner icon={Hourglass} title={t('cannotTrigger')} message={obstacle} />;
  if (hasTwin) return <Banner title={t('twin')} />;
  if (startsNextDay) return <Banner tone="quiet" title={t('startsNextDay')} />;
  if (!quote || !outlook?.beyondLimit) return null;
  const direction = directionOf(rule.type);
  const limit = t(direction === 'up' ? 'limitUp' : 'limitDown');
  const price = priceText(quote, limitsOf(quote)?.[direction]);
  return <Banner title={t('beyondLimit')} message={t('beyondLimitHint', { limit, price })} />;
}
