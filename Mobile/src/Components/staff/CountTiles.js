import { StyleSheet } from 'react-native';
import { useColors } from '../../Context/AppearanceContext';
import { Touchable } from '../controls/Touchable';
import { Row, useCardStyle } from '../layout/Boxes';
import { Text } from '../layout/Text';

export const QUEUE_LABELS = {
  queued: 'To pack',
  packing: 'To ship',
  shipped: 'In transit',
  returning: 'To check in',
  cleaning: 'To clean',
  kept: 'Missing',
};

export function CountTiles({ counts, value, onChange }) {
  const cardStyle = useCardStyle();
  const { accent } = useColors();

  return (
    <Row wrap gap={8} role="radiogroup" aria-label="Queue" style={styles.tiles}>
      {Object.entries(QUEUE_LABELS).map(([queue, label]) => {
        const isSelected = queue === value;
        const count = counts?.[queue] ?? '–';
        return (
          <Touchable
            key={queue}
            role="radio"
            aria-checked={isSelected}
            label={`${label}: ${count}`}
            onPress={() => onChange(queue)}
            style={[cardStyle, styles.tile, isSelected && { backgroundColor: accent }]}
          >
            <Text variant="display" tone={isSelected ? 'onAccent' : 'text'}>
              {count}
            </Text>
            <Text variant="tag" tone={isSelected ? 'onAccent' : 'secondary'}>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  tiles: { alignItems: 'stretch' },
  tile: { flexBasis: '30%', flexGrow: 1, gap: 0, paddingHorizontal: 12, paddingVertical: 8 },
});
