import { Platform, StyleSheet } from 'react-native';
import { IconButton } from '../controls/IconButton';
import { Input } from './Input';

/** A comment or message field, which grows with its text, and its Send button. */
export function Composer({ label, onSend, ...input }) {
  // A computer's keyboard sends with Enter, and breaks the line with Shift and Enter.
  function sendOnEnter(event) {
    const { key, shiftKey, isComposing } = event.nativeEvent;
    if (key !== 'Enter' || shiftKey || isComposing) return;
    event.preventDefault();
    onSend();
  }

  return (
    <Input
      label={label}
      hidesLabel
      placeholder={label}
      multiline
      style={styles.input}
      onKeyPress={Platform.OS === 'web' ? sendOnEnter : undefined}
      trailing={<IconButton icon="send" tone="accent" label="Send" onPress={onSend} />}
      {...input}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: 48,
    maxHeight: 120,
    paddingTop: 13,
    ...Platform.select({ web: { fieldSizing: 'content' } }),
  },
});
