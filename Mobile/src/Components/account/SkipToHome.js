import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { Touchable } from '../controls/Touchable';
import { Text } from '../layout/Text';

/** Lets a new member look around before she fills in a profile or pays. */
export function SkipToHome() {
  const navigation = useNavigation();
  return (
    <Touchable style={styles.target} onPress={() => navigation.replace('Tabs')}>
      <Text variant="label" tone="onHeader">
        Later
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { padding: 12 },
});
