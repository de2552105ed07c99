import { characterCount } from '@clothing-rental/rules/text';
import { useId } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { useColors } from '../../Context/AppearanceContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { RADIUS } from '../../theme/metrics';
import { TYPE } from '../../theme/type';
import { Column, Row } from '../layout/Boxes';
import { Text } from '../layout/Text';

const NEAR_LIMIT = 0.75;

/**
 * A label above a control, and its error or hint below.
 * @param noteId the id of that error or hint, by which the control can point to it
 */
export function Labelled({ label, hint, error, noteId, grow, children }) {
  useAnnouncement(error);
  return (
    <Column gap={6} grow={grow}>
      {label && <Text variant="label">{label}</Text>}
      {children}
      {error && (
        <Text id={noteId} variant="small" tone="danger" role="alert">
          {error}
        </Text>
      )}
      {!error && hint && (
        <Text id={noteId} variant="caption" tone="secondary">
          {hint}
        </Text>
      )}
    </Column>
  );
}

/**
 * @param limit shows, as the user nears it, how many characters are used. It never cuts her text.
 * @param leading and `trailing`, controls at the field's ends
 */
export function Input({
  label,
  hidesLabel,
  hint,
  error,
  limit,
  grow,
  leading,
  trailing,
  style,
  ...input
}) {
  const colors = useColors();
  const noteId = useId();
  const count = limit ? characterCount(input.value.trim()) : 0;
  const problem = count > limit ? `That’s ${count - limit} over the limit of ${limit}.` : error;
  const note = count > limit * NEAR_LIMIT ? `${count} / ${limit}` : hint;
  const paint = {
    color: colors.text,
    backgroundColor: colors.card,
    borderColor: problem ? colors.danger : colors.outline,
  };

  return (
    <Labelled
      label={hidesLabel ? null : label}
      hint={note}
      noteId={noteId}
      error={problem}
      grow={grow}
    >
      <Row gap={4}>
        {leading}
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(problem)}
          aria-describedby={problem || note ? noteId : undefined}
          placeholderTextColor={colors.secondary}
          style={[styles.input, input.multiline && styles.multiline, paint, style]}
          {...input}
        />
        {trailing}
      </Row>
    </Labelled>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    paddingHorizontal: 12,
    paddingVertical: 10,
    borderWidth: 1,
    borderRadius: RADIUS.control,
    fontSize: TYPE.body.fontSize,
  },
  multiline: { minHeight: 96, textAlignVertical: 'top' },
});
