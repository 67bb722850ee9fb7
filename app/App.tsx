import { useFonts } from 'expo-font';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { Platform } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ShellProviders } from './src/context/ShellProviders';
import { AccountServices } from './src/features/account/AccountServices';
import { RuntimeProvider } from './src/features/listening/RuntimeProvider';
import { Navigation } from './src/navigation/Navigation';
import { ElsewhereScreen } from './src/screens/ElsewhereScreen';
import { FONT_FILES } from './src/theme';

void preventAutoHideAsync();

export function App() {
  const [fontsLoaded, fontError] = useFonts(FONT_FILES);
  // A browser swaps the font in when it arrives; a phone does not.
  const canDraw = fontsLoaded || !!fontError || Platform.OS === 'web';
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <RuntimeProvider
          elsewhere={(takeOver) => (
            <ShellProviders>
              <ElsewhereScreen onTakeOver={takeOver} />
            </ShellProviders>
          )}
        >
          <ShellProviders>
            <AccountServices />
            {canDraw && <Navigation />}
          </ShellProviders>
        </RuntimeProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
