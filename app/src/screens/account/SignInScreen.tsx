import { Screen } from '../../components/common';

export function SignInScreen() {
  return <Screen title="Sign in" />;
}
