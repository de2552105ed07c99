import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { StyleSheet, View } from 'react-native';
import { useColors } from '../../Context/AppearanceContext';
import { RADIUS } from '../../theme/metrics';

export function Icon({ name, size = 22, tone = 'secondary' }) {
  const color = useColors()[tone];
  return <MaterialCommunityIcons name={name} size={size} color={color} aria-hidden />;
}

export function IconCircle({ name, size = 36, tone = 'accent', fill = 'quiet' }) {
  const backgroundColor = useColors()[fill];
  return (
    <View style={[styles.circle, { width: size, height: size, backgroundColor }]}>
      <Icon name={name} size={Math.round(size * 0.54)} tone={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.round },
});
