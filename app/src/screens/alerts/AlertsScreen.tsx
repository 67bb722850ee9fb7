import { Screen } from '../../components/common';

export function AlertsScreen() {
  return <Screen title="Alerts" />;
}
