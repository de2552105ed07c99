import { StyleSheet } from 'react-native';
import { Button } from '../controls/Button';
import { ConfirmSheet } from '../layout/ConfirmSheet';
import { Sheet } from '../layout/Sheet';
import { Text } from '../layout/Text';

/**
 * Asks before making a password or a code, and then shows it, once.
 * @param change a mutation whose result `present` turns into the `secret` and its `instructions`
 */
export function SecretSheet({ change, present, ...question }) {
  if (!change.isSuccess) return <ConfirmSheet change={change} {...question} />;

  const { secret, instructions } = present(change.data);
  return (
    <Sheet
      title={question.title}
      onClose={question.onClose}
      footer={<Button label="Done" onPress={question.onClose} />}
    >
      <Text variant="strong" role="status" selectable center style={styles.secret}>
        {secret}
      </Text>
      <Text>{instructions}</Text>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  secret: { fontSize: 20, lineHeight: 28, paddingVertical: 8 },
});
