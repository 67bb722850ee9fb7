import { useStrings } from '../../i18n';
import { TabScreen } from '../../navigation/TabScreen';

export function PicksScreen() {
  const t = useStrings('common');
  return <TabScreen title={t('tabPicks')} />;
}
