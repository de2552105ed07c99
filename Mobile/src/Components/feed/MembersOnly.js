import { useNavigation } from '@react-navigation/native';
import { EmptyState } from '../status/EmptyState';

/** What someone without a plan sees in place of Looks. `error` is the server's refusal. */
export function MembersOnly({ error }) {
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="lock-outline"
      message={error.message}
      action="See plans"
      onPress={() => navigation.navigate('Plans')}
    />
  );
}
