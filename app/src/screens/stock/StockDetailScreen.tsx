import { Screen } from '../../components/common';

export function StockDetailScreen() {
  return <Screen title="Stock" />;
}
