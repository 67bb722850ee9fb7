import { Screen } from '../../components/common';

export function ImportWatchlistScreen() {
  return <Screen title="Import" />;
}
