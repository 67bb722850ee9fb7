import { Screen } from '../../components/common';

export function ChannelTypesScreen() {
  return <Screen title="Channel" />;
}
