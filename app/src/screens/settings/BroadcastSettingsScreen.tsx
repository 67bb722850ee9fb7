import { Screen } from '../../components/common';

export function BroadcastSettingsScreen() {
  return <Screen title="Broadcast Settings" />;
}
