import { useNavigation } from '@react-navigation/native';
import { useMessages } from '../../Context/MessagesContext';

/**
 * Confirms a screen's work and leaves it, unless the user has left already while it was being
 * saved.
 */
export function useFinish() {
  const navigation = useNavigation();
  const { confirm } = useMessages();
  return (confirmation) => {
    confirm(confirmation);
    if (navigation.isFocused()) navigation.goBack();
  };
}
