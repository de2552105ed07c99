import { counted } from '@clothing-rental/rules/text';
import { StyleSheet } from 'react-native';
import { useLike, useMayPost } from '../../hooks/data/useFeed';
import { TOUCH_TARGET } from '../../theme/metrics';
import { Touchable } from '../controls/Touchable';
import { Icon } from '../layout/Icon';
import { Text } from '../layout/Text';

export function LikeButton({ look: { id, isLiked, likeCount } }) {
  const setLike = useLike();
  const mayLike = useMayPost();
  return (
    <Touchable
      role="checkbox"
      aria-checked={isLiked}
      label={`Like, ${counted(likeCount, 'like')}`}
      disabled={!mayLike && !isLiked}
      style={styles.button}
      onPress={() => setLike({ lookId: id, isLiked: !isLiked })}
    >
      <Icon
        name={isLiked ? 'heart' : 'heart-outline'}
        size={24}
        tone={isLiked ? 'heart' : 'text'}
      />
      <Text variant="label">{likeCount}</Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: 6,
  },
});
