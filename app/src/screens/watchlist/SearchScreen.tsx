import { Screen } from '../../components/common';

export function SearchScreen() {
  return <Screen title="Search" />;
}
