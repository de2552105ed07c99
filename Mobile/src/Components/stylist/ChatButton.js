import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useColors } from '../../Context/AppearanceContext';
import { useUpdates } from '../../Context/UpdatesContext';
import { FLOATING_BUTTON, RADIUS } from '../../theme/metrics';
import { IconButton } from '../controls/IconButton';

export function ChatButton() {
  const navigation = useNavigation();
  const { accent, scrim } = useColors();
  const unread = useUpdates().latestUnread.filter(({ kind }) => kind === 'stylist_message').length;
  return (
    <IconButton
      icon="chat-processing-outline"
      size={26}
      tone="onAccent"
      count={unread}
      label={unread > 0 ? `Chat with your stylist, ${unread} unread` : 'Chat with your stylist'}
      onPress={() => navigation.navigate('StylistChat')}
      style={[styles.button, { backgroundColor: accent, boxShadow: `0 2px 6px -1px ${scrim}` }]}
    />
  );
}

const styles = StyleSheet.create({
  // On the left, because hearts, switches and each row's button line the right edge.
  button: {
    position: 'absolute',
    left: 12,
    bottom: 12,
    width: FLOATING_BUTTON,
    height: FLOATING_BUTTON,
    borderRadius: RADIUS.round,
  },
});
