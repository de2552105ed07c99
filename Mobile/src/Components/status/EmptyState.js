import { StyleSheet } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Button } from '../controls/Button';
import { Column } from '../layout/Boxes';
import { IconCircle } from '../layout/Icon';
import { Text } from '../layout/Text';

/** @param isProblem has a screen reader say the message as it appears */
export function EmptyState({ icon, message, isProblem, action, onPress }) {
  useAnnouncement(isProblem && message);
  return (
    <Column gap={16} style={styles.state}>
      <IconCircle name={icon} size={72} />
      <Text variant="name" center role={isProblem ? 'alert' : undefined}>
        {message}
      </Text>
      {action && <Button label={action} onPress={onPress} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  state: { alignItems: 'center', paddingHorizontal: 24, paddingVertical: 48 },
});
