import { Screen } from '../../components/common';

export function SoundCheckScreen() {
  return <Screen title="Sound Check" />;
}
