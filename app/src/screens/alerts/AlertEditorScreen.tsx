import { Screen } from '../../components/common';

export function AlertEditorScreen() {
  return <Screen title="Alert" />;
}
