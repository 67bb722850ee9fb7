import { Screen } from '../../components/common';

export function ChannelsScreen() {
  return <Screen title="Channels" />;
}
