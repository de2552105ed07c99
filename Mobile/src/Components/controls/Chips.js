import { ScrollView, StyleSheet } from 'react-native';
import { useColors } from '../../Context/AppearanceContext';
import { GUTTER, RADIUS, TOUCH_TARGET } from '../../theme/metrics';
import { scrollStop } from '../focus/scrollStop';
import { Row } from '../layout/Boxes';
import { Icon } from '../layout/Icon';
import { Text } from '../layout/Text';
import { Touchable } from './Touchable';

/** @param note a second, smaller line */
export function Chip({ label, fullLabel, note, icon, isSelected, isMuted, role, onPress }) {
  const colors = useColors();
  const restingTone = isMuted ? 'secondary' : 'text';
  const tone = isSelected ? 'onAccent' : restingTone;
  const paint = {
    backgroundColor: isSelected ? colors.accent : colors.card,
    borderColor: isSelected ? colors.accent : colors.outline,
    borderStyle: isMuted ? 'dashed' : 'solid',
  };

  return (
    <Touchable
      label={fullLabel ?? label}
      role={role}
      aria-checked={role ? Boolean(isSelected) : undefined}
      onPress={onPress}
      style={[styles.chip, paint]}
    >
      <Row gap={4}>
        <Text variant="label" tone={tone} style={styles.label}>
          {label}
        </Text>
        {icon && <Icon name={icon} size={16} tone={tone} />}
      </Row>
      {note && (
        <Text variant="caption" tone={tone}>
          {note}
        </Text>
      )}
    </Touchable>
  );
}

export function toggled(values, value) {
  return values.includes(value) ? values.filter((other) => other !== value) : [...values, value];
}

/**
 * Picks one option or, when `value` is an array, several.
 * @param options the values, which `labelOf` puts into words
 */
export function ChipGroup({ label, options, value, onChange, labelOf = String }) {
  const isMultiple = Array.isArray(value);
  return (
    <Row wrap gap={8} role={isMultiple ? 'group' : 'radiogroup'} aria-label={label}>
      {options.map((option) => (
        <Chip
          key={option}
          label={labelOf(option)}
          role={isMultiple ? 'checkbox' : 'radio'}
          isSelected={isMultiple ? value.includes(option) : value === option}
          onPress={() => onChange(isMultiple ? toggled(value, option) : option)}
        />
      ))}
    </Row>
  );
}

/**
 * One line that scrolls sideways, out to the edges of the screen.
 * @param label needed if it holds no controls
 */
export function Strip({ label, gap = 8, children }) {
  return (
    <ScrollView
      {...(label && scrollStop(label))}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={[styles.stripContent, { gap }]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chip: {
    alignItems: 'center',
    justifyContent: 'center',
    maxWidth: 280,
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    paddingHorizontal: 12,
    paddingVertical: 4,
    borderWidth: 1,
    borderRadius: RADIUS.control,
  },
  label: { flexShrink: 1 },
  strip: { flexGrow: 0, flexShrink: 0, marginHorizontal: -GUTTER },
  stripContent: { paddingHorizontal: GUTTER },
});
