import { useFonts } from 'expo-font';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { DataProvider } from '@/api/DataProvider';
import { Toasts } from '@/components/base';
import { CrashBoundary } from '@/components/state/CrashBoundary';
import { openPaywallAtLimit } from '@/navigation/navigationRef';
import { SessionSwitch } from '@/navigation/SessionSwitch';
import { palettes, SchemeContext } from '@/theme';
import { fontFiles } from '@/theme/fontFiles';

void preventAutoHideAsync();

export function App() {
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const [fontsLoaded, fontError] = useFonts(fontFiles);
  return (
    <SchemeContext value={scheme}>
      <GestureHandlerRootView
        role="main"
        style={{ flex: 1, backgroundColor: palettes[scheme].page }}
      >
        <SafeAreaProvider>
          <StatusBar style="auto" />
          <CrashBoundary>
            <DataProvider onScanLimit={openPaywallAtLimit}>
              {(fontsLoaded || fontError) && <SessionSwitch />}
            </DataProvider>
          </CrashBoundary>
          <Toasts />
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </SchemeContext>
  );
}
