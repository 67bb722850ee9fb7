import { Screen } from '../../components/common';

export function AccountScreen() {
  return <Screen title="Account" />;
}
