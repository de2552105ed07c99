import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useFonts } from 'expo-font';
import * as NativeSplash from 'expo-splash-screen';
import { useEffect } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useAppearance } from '../../Context/AppearanceContext';
import { useSession } from '../../Context/SessionContext';
import { IS_SERVER_USABLE } from '../../services/device/serverAddress';
import { matchSystemLook } from '../../services/device/systemLook';
import { COLUMN_WIDTH } from '../../theme/metrics';
import { FONTS } from '../../theme/type';
import { CrashBoundary } from '../status/CrashBoundary';
import { EmptyState } from '../status/EmptyState';

const NO_SERVER =
  'This build has no server. Build it with an https address in EXPO_PUBLIC_SERVER_URL.';

NativeSplash.preventAutoHideAsync();

/** Holds the splash until the app can draw itself, then keeps it to a centered column. */
export function AppFrame({ children }) {
  const { choice, colors } = useAppearance();
  const { isRestoring, member, signOut } = useSession();
  const [haveFontsLoaded, fontError] = useFonts({ ...FONTS, ...MaterialCommunityIcons.font });
  // A browser swaps fonts in as they arrive, and the icons' font is large.
  const canDrawText = haveFontsLoaded || Boolean(fontError) || Platform.OS === 'web';
  const isReady = canDrawText && !isRestoring;

  useEffect(() => matchSystemLook(choice, colors), [choice, colors]);

  useEffect(() => {
    if (isReady) NativeSplash.hideAsync();
  }, [isReady]);

  const app = IS_SERVER_USABLE ? children : <EmptyState icon="server-off" message={NO_SERVER} />;
  return (
    <View style={[styles.window, { backgroundColor: colors.quiet }]}>
      <View style={[styles.column, { backgroundColor: colors.page }]}>
        <CrashBoundary onSignOut={member && signOut}>{isReady && app}</CrashBoundary>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, alignItems: 'center' },
  column: { flex: 1, justifyContent: 'center', width: '100%', maxWidth: COLUMN_WIDTH },
});
