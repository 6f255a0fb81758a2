import { useFonts } from 'expo-font';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Toasts } from '@/components/base';
import MemberApp from '@/navigation/MemberApp';
import { palettes, SchemeContext } from '@/theme';
import { fontFiles } from '@/theme/fontFiles';

void preventAutoHideAsync();

export function App() {
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const [fontsLoaded, fontError] = useFonts(fontFiles);
  if (!fontsLoaded && !fontError) return null;
  return (
    <SchemeContext value={scheme}>
      <GestureHandlerRootView
        role="main"
        style={{ flex: 1, backgroundColor: palettes[scheme].page }}
      >
        <SafeAreaProvider>
          <StatusBar style="auto" />
          <MemberApp />
          <Toasts />
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </SchemeContext>
  );
}
