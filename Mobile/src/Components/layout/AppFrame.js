import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useFonts } from 'expo-font';
import * as NativeSplash from 'expo-splash-screen';
import { useEffect } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useColors } from '../../Context/AppearanceContext';
import { useSession } from '../../Context/SessionContext';
import { COLUMN_WIDTH } from '../../theme/metrics';
import { FONTS } from '../../theme/type';
import { CrashBoundary } from '../status/CrashBoundary';

NativeSplash.preventAutoHideAsync();

/** Holds the splash until the app can draw itself, then keeps it to a centered column. */
export function AppFrame({ children }) {
  const colors = useColors();
  const { isRestoring } = useSession();
  const [haveFontsLoaded, fontError] = useFonts({ ...FONTS, ...MaterialCommunityIcons.font });
  // A browser swaps fonts in as they arrive, and the icons' font is large.
  const canDrawText = haveFontsLoaded || Boolean(fontError) || Platform.OS === 'web';
  const isReady = canDrawText && !isRestoring;

  useEffect(() => {
    if (isReady) NativeSplash.hideAsync();
  }, [isReady]);

  return (
    <View style={[styles.window, { backgroundColor: colors.quiet }]}>
      <View style={[styles.column, { backgroundColor: colors.page }]}>
        <CrashBoundary>{isReady && children}</CrashBoundary>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, alignItems: 'center' },
  column: { flex: 1, width: '100%', maxWidth: COLUMN_WIDTH },
});
