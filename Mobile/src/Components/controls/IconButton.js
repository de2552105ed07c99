import { StyleSheet } from 'react-native';
import { Badge } from 'react-native-paper';
import { TOUCH_TARGET } from '../../theme/metrics';
import { Icon, IconCircle } from '../layout/Icon';
import { Touchable } from './Touchable';

/** @param fill sets the icon on a disc of this color, as it needs over a photo */
export function IconButton({ icon, size = 24, tone, fill, count = 0, style, ...props }) {
  return (
    <Touchable style={[styles.target, style]} {...props}>
      {fill ? (
        <IconCircle name={icon} size={34} tone={tone} fill={fill} />
      ) : (
        <Icon name={icon} size={size} tone={tone} />
      )}
      {count > 0 && (
        <Badge size={18} style={styles.badge}>
          {count > 99 ? '99+' : count}
        </Badge>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  badge: { position: 'absolute', top: 3, right: 1, fontSize: 11, fontWeight: '700' },
});
