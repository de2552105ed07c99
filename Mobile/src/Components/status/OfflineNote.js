import { StyleSheet } from 'react-native';
import { useColors } from '../../Context/AppearanceContext';
import { useOnline } from '../../hooks/useOnline';
import { Row } from '../layout/Boxes';
import { Icon } from '../layout/Icon';
import { Text } from '../layout/Text';

export function OfflineNote() {
  const backgroundColor = useColors().quiet;
  if (useOnline()) return null;
  return (
    <Row gap={6} aria-live="polite" style={[styles.note, { backgroundColor }]}>
      <Icon name="wifi-off" size={14} />
      <Text variant="caption" tone="secondary">
        Offline. Showing what’s saved.
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  note: { justifyContent: 'center', padding: 5 },
});
