import { createContext, use, useEffect, useMemo, useState } from 'react';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { storage } from '../services/device/storage';
import { DARK, LIGHT } from '../theme/colors';
import { paperTheme } from '../theme/libraryThemes';

const STORAGE_KEY = 'appearance';

const AppearanceContext = createContext(null);

export function AppearanceProvider({ children }) {
  const systemScheme = useColorScheme();
  const [choice, setChoice] = useState(null);

  useEffect(() => {
    storage
      .read(STORAGE_KEY)
      .catch(() => null)
      .then((stored) => setChoice(stored ?? 'system'));
  }, []);

  const appearance = useMemo(() => {
    const isDark = (choice === 'system' ? systemScheme : choice) === 'dark';
    const colors = isDark ? DARK : LIGHT;
    function choose(next) {
      setChoice(next);
      storage.write(STORAGE_KEY, next);
    }
    return { choice, choose, isDark, colors, paper: paperTheme(colors, isDark) };
  }, [choice, systemScheme]);

  if (!choice) return null;
  return (
    <AppearanceContext value={appearance}>
      <PaperProvider theme={appearance.paper}>{children}</PaperProvider>
    </AppearanceContext>
  );
}

export const useAppearance = () => use(AppearanceContext);
export const useColors = () => useAppearance().colors;
