import { SafeAreaProvider } from 'react-native-safe-area-context';
import { AppFrame } from './src/Components/layout/AppFrame';
import { AppearanceProvider } from './src/Context/AppearanceContext';
import { SessionProvider } from './src/Context/SessionContext';
import { RootNavigator } from './src/navigation/RootNavigator';
import { useIncomingLinks } from './src/navigation/useIncomingLinks';

export default function App() {
  const incomingLinks = useIncomingLinks();
  return (
    <SafeAreaProvider>
      <AppearanceProvider>
        <SessionProvider>
          <AppFrame>
            <RootNavigator incomingLinks={incomingLinks} />
          </AppFrame>
        </SessionProvider>
      </AppearanceProvider>
    </SafeAreaProvider>
  );
}
