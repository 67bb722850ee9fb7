import { useStrings } from '../../i18n';
import { TabScreen } from '../../navigation/TabScreen';

export function LogScreen() {
  const t = useStrings('common');
  return <TabScreen title={t('tabLog')} />;
}
