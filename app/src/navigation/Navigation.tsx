import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { hide as hideSplash } from 'expo-splash-screen';
import { useMemo } from 'react';
import { NoticeToasts } from '../components/player/NoticeToasts';
import { useStrings } from '../i18n';
import { useColors, useIsDark } from '../theme';
import { RootStack } from './RootStack';

export function Navigation() {
  const t = useStrings('common');
  const dark = useIsDark();
  const { page, card, text, border, brand } = useColors();
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark,
      colors: { ...DefaultTheme.colors, background: page, primary: brand, card, text, border },
    }),
    [dark, page, card, text, border, brand],
  );
  return (
    <NavigationContainer
      theme={theme}
      documentTitle={{ formatter: () => t('appName') }}
      onReady={hideSplash}
    >
      <RootStack />
      <NoticeToasts />
    </NavigationContainer>
  );
}
