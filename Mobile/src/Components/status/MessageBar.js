import { useEffect, useEffectEvent } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors } from '../../Context/AppearanceContext';
import { useShownMessages } from '../../Context/MessagesContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { GUTTER, RADIUS } from '../../theme/metrics';
import { Touchable } from '../controls/Touchable';
import { Row } from '../layout/Boxes';
import { Text } from '../layout/Text';

const TOAST_MS = 2500;
const TOAST_WITH_ACTION_MS = 7000;

function Message({ text, action, role }) {
  const colors = useColors();

  useAnnouncement(text);

  const paint = { backgroundColor: colors.inverse, pointerEvents: action ? 'auto' : 'none' };
  return (
    <Row gap={0} role={role} style={[styles.message, paint]}>
      <Text variant="small" tone="onInverse" style={styles.text}>
        {text}
      </Text>
      {action && (
        <Touchable label={action.label} onPress={action.onPress} style={styles.action}>
          <Text variant="label" tone="inverseAccent">
            {action.label}
          </Text>
        </Touchable>
      )}
    </Row>
  );
}

export function MessageBar() {
  const { above, toast, error, onToastGone, onErrorDismissed } = useShownMessages();
  const expire = useEffectEvent(onToastGone);

  useEffect(() => {
    if (!toast) return undefined;
    const timer = setTimeout(() => expire(), toast.action ? TOAST_WITH_ACTION_MS : TOAST_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  const toastAction = toast?.action && {
    label: toast.action.label,
    onPress() {
      onToastGone();
      toast.action.onPress();
    },
  };

  return (
    <View style={[styles.bar, styles.passThrough, { bottom: above + 8 }]}>
      {error && (
        <Message
          role="alert"
          text={error}
          action={{ label: 'Dismiss', onPress: onErrorDismissed }}
        />
      )}
      {/* Screen readers only speak a status that was in the page before its text. */}
      <View role="status" style={styles.passThrough}>
        {toast && <Message text={toast.text} action={toastAction} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { position: 'absolute', left: GUTTER, right: GUTTER, gap: 8 },
  passThrough: { pointerEvents: 'box-none' },
  message: { minHeight: 48, borderRadius: RADIUS.control },
  text: { flex: 1, paddingHorizontal: GUTTER, paddingVertical: 10 },
  action: { alignSelf: 'stretch', justifyContent: 'center', paddingHorizontal: GUTTER },
});
