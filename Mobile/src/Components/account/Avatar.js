import { StyleSheet, View } from 'react-native';
import { useColors } from '../../Context/AppearanceContext';
import { RADIUS } from '../../theme/metrics';
import { Text } from '../layout/Text';

export function Avatar({ name, size = 36 }) {
  const initials = name
    .split(' ')
    .slice(0, 2)
    .map((word) => Array.from(word)[0]);
  const disc = { width: size, height: size, backgroundColor: useColors().infoFill };

  return (
    <View aria-hidden style={[styles.avatar, disc]}>
      <Text variant={size > 40 ? 'title' : 'label'} tone="info" allowFontScaling={false}>
        {initials.join('').toUpperCase()}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.round },
});
