import { useNavigation } from '@react-navigation/native';
import { useUpdates } from '../../Context/UpdatesContext';
import { IconButton } from '../controls/IconButton';

export function UpdatesBell() {
  const navigation = useNavigation();
  const { unread } = useUpdates();
  return (
    <IconButton
      icon="bell-outline"
      tone="onHeader"
      count={unread}
      label={unread > 0 ? `Updates, ${unread} unread` : 'Updates'}
      onPress={() => navigation.navigate('Updates')}
    />
  );
}
