import { StyleSheet, View } from 'react-native';
import { useColors } from '../../Context/AppearanceContext';
import { RADIUS } from '../../theme/metrics';
import { Photo } from '../layout/Photo';
import { Text } from '../layout/Text';

function initialsOf(name) {
  const firstLetters = name.split(' ').map((word) => word.match(/\p{L}/u)?.[0]);
  return firstLetters.filter(Boolean).slice(0, 2).join('').toUpperCase();
}

/** @param localUri a photo on this device, shown in place of the person's own */
export function Avatar({ person: { displayName, avatarUrl }, localUri, size = 36 }) {
  const disc = { width: size, height: size, backgroundColor: useColors().infoFill };
  return (
    <View aria-hidden style={[styles.avatar, disc]}>
      {avatarUrl || localUri ? (
        <Photo
          url={avatarUrl}
          localUri={localUri}
          size={size > 56 ? 'card' : 'thumbnail'}
          isPrivate
          style={[styles.photo, { width: size }]}
        />
      ) : (
        <Text variant={size > 48 ? 'title' : 'label'} tone="info" allowFontScaling={false}>
          {initialsOf(displayName)}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.round },
  photo: { aspectRatio: 1, borderRadius: RADIUS.round },
});
