import { StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { useColors } from '../../Context/AppearanceContext';
import { RADIUS, TOUCH_TARGET } from '../../theme/metrics';
import { Icon } from '../layout/Icon';
import { Text } from '../layout/Text';
import { noteTap, useWasJustTapped } from './doubleTaps';
import { Touchable } from './Touchable';

const KINDS = {
  primary: { fill: 'accent', tone: 'onAccent' },
  secondary: { border: 'outline', tone: 'accent' },
  danger: { border: 'danger', tone: 'danger' },
  text: { tone: 'accent' },
};
const DISABLED = { fill: 'quiet', tone: 'secondary' };

/** @param fullLabel what a screen reader says, when the label alone does not name its subject */
export function Button({
  label,
  fullLabel,
  icon,
  kind = 'primary',
  small = kind === 'text',
  grow,
  isBusy,
  disabled,
  onPress,
}) {
  const colors = useColors();
  const wasJustTapped = useWasJustTapped();
  const { fill, border, tone } = disabled ? DISABLED : KINDS[kind];
  const paint = { backgroundColor: colors[fill], borderColor: colors[border] };

  function press() {
    noteTap();
    onPress();
  }

  return (
    <Touchable
      label={fullLabel ?? label}
      aria-busy={Boolean(isBusy)}
      disabled={Boolean(disabled || isBusy)}
      onPress={press}
      style={[
        styles.button,
        paint,
        border && styles.outlined,
        small && styles.small,
        kind === 'text' && styles.text,
        grow && styles.grow,
        wasJustTapped && styles.deaf,
      ]}
    >
      {isBusy && <ActivityIndicator size={16} color={colors[tone]} />}
      {icon && !isBusy && <Icon name={icon} size={18} tone={tone} />}
      <Text variant={small ? 'label' : 'strong'} tone={tone} center style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    minHeight: 48,
    minWidth: TOUCH_TARGET,
    paddingHorizontal: 16,
    paddingVertical: 6,
    borderRadius: RADIUS.control,
  },
  outlined: { borderWidth: 1 },
  small: { minHeight: TOUCH_TARGET, paddingHorizontal: 14 },
  text: { paddingHorizontal: 6 },
  grow: { flex: 1 },
  deaf: { pointerEvents: 'none' },
  label: { flexShrink: 1 },
});
