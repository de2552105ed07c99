import { StyleSheet, View } from 'react-native';
import { Icon } from '../Components/layout/Icon';
import { Text } from '../Components/layout/Text';
import { useColors } from '../Context/AppearanceContext';
import { RADIUS } from '../theme/metrics';

export function TabIcon({ icon, isFocused }) {
  const { infoFill } = useColors();
  return (
    <View style={[styles.icon, isFocused && { backgroundColor: infoFill }]}>
      <Icon name={isFocused ? icon : `${icon}-outline`} tone={isFocused ? 'info' : 'secondary'} />
    </View>
  );
}

// Wider than its tab, so that six labels fit whole on the narrowest phones.
export function TabLabel({ title, isFocused }) {
  return (
    <Text
      variant={isFocused ? 'tag' : 'caption'}
      tone={isFocused ? 'info' : 'secondary'}
      allowFontScaling={false}
      center
      style={styles.label}
    >
      {title}
    </Text>
  );
}

const styles = StyleSheet.create({
  icon: {
    width: 46,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
  },
  label: { width: 72, marginTop: 1, fontSize: 10.5 },
});
