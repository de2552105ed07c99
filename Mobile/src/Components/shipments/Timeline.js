import { DELIVERY_STEPS, RETURN_STEPS } from '@clothing-rental/rules/shipmentSteps';
import { StyleSheet, View } from 'react-native';
import { useColors } from '../../Context/AppearanceContext';
import { formatMoment } from '../../services/timeFormats';
import { Card, Column, Row, Section } from '../layout/Boxes';
import { IconCircle } from '../layout/Icon';
import { Text } from '../layout/Text';
import { STEPS } from './shipmentWording';

// The remaining steps of the delivery or the return.
function stepsAhead({ status }) {
  const leg = [DELIVERY_STEPS, RETURN_STEPS].find((steps) => steps.includes(status)) ?? [];
  return leg.slice(leg.indexOf(status) + 1).map((step) => ({ step }));
}

function Step({ shipment, event, isLast }) {
  const colors = useColors();
  const { title, icon } = STEPS[event.step];
  const isDone = Boolean(event.createdAt);
  const piece = shipment.items.find(({ itemId }) => itemId === event.itemId);
  const paint = isDone ? { tone: 'onAccent', fill: 'accent' } : { tone: 'secondary' };
  const when = isDone ? [formatMoment(event.createdAt), event.actorName] : ['To come'];

  return (
    <Row style={styles.step}>
      <View style={styles.rail}>
        <IconCircle name={icon} size={32} {...paint} />
        {!isLast && <View style={[styles.line, { backgroundColor: colors.quiet }]} />}
      </View>
      <Column gap={0} grow style={!isLast && styles.words}>
        <Text variant="label" tone={isDone ? 'text' : 'secondary'}>
          {piece ? `${title}: ${piece.item.name}` : title}
        </Text>
        <Text variant="caption" tone="secondary">
          {when.filter(Boolean).join(' · ')}
        </Text>
      </Column>
    </Row>
  );
}

export function Timeline({ shipment }) {
  const events = [...shipment.events, ...stepsAhead(shipment)];
  return (
    <Section title="Timeline">
      <Card style={styles.card}>
        {events.map((event, index) => (
          <Step
            key={index}
            shipment={shipment}
            event={event}
            isLast={index === events.length - 1}
          />
        ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0 },
  step: { alignItems: 'stretch' },
  rail: { alignItems: 'center' },
  line: { flex: 1, width: 2 },
  words: { paddingBottom: 16 },
});
