import { useStrings } from '../../i18n';
import { TabScreen } from '../../navigation/TabScreen';

export function WatchlistScreen() {
  const t = useStrings('common');
  return <TabScreen title={t('tabWatchlist')} />;
}
