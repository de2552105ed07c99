import { StyleSheet } from 'react-native';
import { useColors } from '../../Context/AppearanceContext';
import { RADIUS, TOUCH_TARGET } from '../../theme/metrics';
import { Row } from '../layout/Boxes';
import { Text } from '../layout/Text';
import { Touchable } from './Touchable';

/** @param options a label for each value */
export function Segments({ label, options, value, onChange }) {
  const colors = useColors();
  return (
    <Row
      gap={0}
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.quiet }]}
    >
      {Object.entries(options).map(([option, text]) => (
        <Touchable
          key={option}
          role="radio"
          label={text}
          aria-checked={option === value}
          onPress={() => onChange(option)}
          style={[styles.segment, option === value && { backgroundColor: colors.accent }]}
        >
          <Text variant="label" tone={option === value ? 'onAccent' : 'text'} center>
            {text}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  track: { alignItems: 'stretch', borderRadius: RADIUS.control },
  segment: {
    flex: 1,
    justifyContent: 'center',
    minHeight: TOUCH_TARGET,
    paddingHorizontal: 6,
    borderRadius: RADIUS.control,
  },
});
