import { StyleSheet } from 'react-native';
import { Button } from '../controls/Button';
import { Column } from '../layout/Boxes';
import { IconCircle } from '../layout/Icon';
import { Text } from '../layout/Text';

export function EmptyState({ icon, message, action, onPress }) {
  return (
    <Column gap={16} style={styles.state}>
      <IconCircle name={icon} size={72} />
      <Text variant="name" center>
        {message}
      </Text>
      {action && <Button label={action} onPress={onPress} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  state: { alignItems: 'center', paddingHorizontal: 24, paddingVertical: 48 },
});
