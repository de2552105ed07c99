import { SafeAreaProvider } from 'react-native-safe-area-context';
import { AppFrame } from './src/Components/layout/AppFrame';
import { AppearanceProvider } from './src/Context/AppearanceContext';
import { SessionProvider } from './src/Context/SessionContext';
import { RootNavigator } from './src/navigation/RootNavigator';

export default function App() {
  return (
    <SafeAreaProvider>
      <AppearanceProvider>
        <SessionProvider>
          <AppFrame>
            <RootNavigator />
          </AppFrame>
        </SessionProvider>
      </AppearanceProvider>
    </SafeAreaProvider>
  );
}
