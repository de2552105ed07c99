import { Image } from 'expo-image';
import { useEffect, useState } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import APP_ICON from '../../assets/icon.png';
import { CredentialsForm } from '../Components/account/CredentialsForm';
import { ResetSteps } from '../Components/account/ResetSteps';
import { ServiceLinks } from '../Components/account/ServiceLinks';
import { Segments } from '../Components/controls/Segments';
import { Column } from '../Components/layout/Boxes';
import { Text } from '../Components/layout/Text';
import { Wordmark } from '../Components/layout/Wordmark';
import { Note } from '../Components/status/Notes';
import { useColors } from '../Context/AppearanceContext';
import { useSession } from '../Context/SessionContext';
import { useFieldInView } from '../hooks/forms/useFieldInView';
import { pendingReset } from '../services/pendingReset';
import { GUTTER, RADIUS } from '../theme/metrics';

const MODES = { signUp: 'I’m new', signIn: 'I’m a member' };

export function WelcomeScreen() {
  const colors = useColors();
  const { top, bottom } = useSafeAreaInsets();
  const { signOutMessage } = useSession();
  const [mode, setMode] = useState(signOutMessage ? 'signIn' : 'signUp');
  const [reset, setReset] = useState({ name: 'ask', email: '' });

  function openReset(step) {
    setReset(step);
    setMode('reset');
  }

  useEffect(() => {
    pendingReset.read().then((email) => email && openReset({ name: 'sent', email }));
  }, []);

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      <ScrollView
        {...useFieldInView()}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[
          styles.content,
          { paddingTop: top + 32, paddingBottom: bottom + 24 },
        ]}
      >
        <Column style={styles.mark}>
          <Image source={APP_ICON} accessibilityLabel="" style={styles.icon} />
          <Wordmark tone="accent" center style={styles.wordmark} />
          <Text variant="name" center>
            Designer pieces, chosen for you. Wear them, send them back, or keep the ones you love.
          </Text>
        </Column>
        <Column gap={16} style={[styles.panel, { backgroundColor: colors.panel }]}>
          {mode === 'reset' ? (
            <ResetSteps start={reset} onCancel={() => setMode('signIn')} />
          ) : (
            <>
              {signOutMessage && <Note role="status" text={signOutMessage} />}
              <Segments
                label="Sign up or sign in"
                options={MODES}
                value={mode}
                onChange={setMode}
              />
              <CredentialsForm
                isNew={mode === 'signUp'}
                email={reset.email}
                onForgot={(email) => openReset({ name: 'ask', email })}
              />
            </>
          )}
        </Column>
        <ServiceLinks />
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flexGrow: 1, justifyContent: 'center', gap: 28, paddingHorizontal: GUTTER },
  mark: { alignItems: 'center', paddingHorizontal: 12 },
  icon: { width: 88, height: 88, borderRadius: RADIUS.sheet },
  wordmark: { maxWidth: '100%', fontSize: 24, lineHeight: 32 },
  panel: { padding: 20, borderRadius: RADIUS.sheet },
});
