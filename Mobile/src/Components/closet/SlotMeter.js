import { boxSize } from '@clothing-rental/rules/shipGate';
import { StyleSheet, View } from 'react-native';
import { useColors } from '../../Context/AppearanceContext';
import { useCloset } from '../../Context/ClosetContext';
import { Row } from '../layout/Boxes';
import { Text } from '../layout/Text';

export function SlotMeter() {
  const colors = useColors();
  const { entries, standing, gate } = useCloset();
  if (!standing.subscription) return null;
  // On Unlimited, the size of the member's next box depends on what she has yet to send back.
  if (standing.subscription.cadence !== 'monthly' && gate.reason === 'items_out') return null;

  const slots = boxSize(standing).max;
  const filled = entries.filter((entry) => entry.available).length;
  const filledColor = filled > slots ? colors.warning : colors.accent;

  return (
    <Row gap={4}>
      {Array.from({ length: slots }, (_unused, slot) => (
        <View
          key={slot}
          style={[styles.slot, { backgroundColor: slot < filled ? filledColor : colors.quiet }]}
        />
      ))}
      <Text variant="tag" tone="secondary" style={styles.count}>
        {`${filled} of ${slots} picked`}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  slot: { flex: 1, height: 6, borderRadius: 3 },
  count: { marginLeft: 6 },
});
