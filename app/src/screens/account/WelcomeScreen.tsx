import { Button, Screen } from '../../components/common';
import { changePreferences } from '../../features/preferences/preferencesSlice';
import { useAppDispatch } from '../../store/hooks';

export function WelcomeScreen() {
  const dispatch = useAppDispatch();
  const enter = () => dispatch(changePreferences({ pastWelcome: true }));
  return <Screen footer={<Button label="Continue as guest" onPress={enter} />} />;
}
