import { StyleSheet } from 'react-native';
import { useService } from '../../hooks/useService';
import { Text } from './Text';

export function Wordmark({ style, ...props }) {
  const { name, isLoading } = useService();
  return (
    <Text variant="wordmark" role="heading" style={[style, isLoading && styles.unknown]} {...props}>
      {name.toUpperCase()}
    </Text>
  );
}

const styles = StyleSheet.create({
  // On a first launch it keeps its place, and shows no other name before the operator's.
  unknown: { opacity: 0 },
});
