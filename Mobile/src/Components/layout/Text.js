import { Text as NativeText } from 'react-native';
import { useColors } from '../../Context/AppearanceContext';
import { TYPE } from '../../theme/type';

/**
 * @param variant a name from the type scale
 * @param tone a name from the palette
 */
export function Text({ variant = 'body', tone = 'text', center, style, ...props }) {
  const color = useColors()[tone];
  const textAlign = center ? 'center' : undefined;
  return <NativeText style={[TYPE[variant], { color, textAlign }, style]} {...props} />;
}
