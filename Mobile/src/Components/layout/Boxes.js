import { StyleSheet, View } from 'react-native';
import { useColors } from '../../Context/AppearanceContext';
import { GUTTER, RADIUS } from '../../theme/metrics';
import { Text } from './Text';

/** @param grow takes the room that its neighbors leave */
export function Column({ gap = 12, grow, style, ...props }) {
  return <View style={[{ gap }, grow && styles.grow, style]} {...props} />;
}

/** @param spread pushes its children to the two ends */
export function Row({ gap = 12, grow, wrap, spread, top, style, ...props }) {
  const options = [
    grow && styles.grow,
    wrap && styles.wrap,
    spread && styles.spread,
    top && styles.top,
  ];
  return <View style={[styles.row, { gap }, options, style]} {...props} />;
}

export function useCardStyle() {
  const colors = useColors();
  return [styles.card, { backgroundColor: colors.card, boxShadow: `0 2px 8px ${colors.shadow}` }];
}

export function Card({ style, ...props }) {
  return <View style={[useCardStyle(), style]} {...props} />;
}

export function Divider() {
  return <View style={[styles.divider, { backgroundColor: useColors().quiet }]} />;
}

export function SectionHeading({ children }) {
  return (
    <Text variant="section" tone="secondary" role="heading" aria-level={2} style={styles.heading}>
      {children}
    </Text>
  );
}

export function Section({ title, action, children }) {
  return (
    <Column gap={10}>
      <Row spread>
        <SectionHeading>{title}</SectionHeading>
        {action}
      </Row>
      {children}
    </Column>
  );
}

/** A label on the left and its value on the right. */
export function Fact({ label, value, strong }) {
  return (
    <Row top spread>
      <Text
        variant={strong ? 'strong' : 'small'}
        tone={strong ? 'text' : 'secondary'}
        style={styles.factLabel}
      >
        {label}
      </Text>
      <Text variant={strong ? 'strong' : 'small'} style={styles.factValue}>
        {value}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  grow: { flex: 1 },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
  top: { alignItems: 'flex-start' },
  card: { borderRadius: RADIUS.card, padding: GUTTER, gap: 12 },
  divider: { height: 1 },
  heading: { flexShrink: 1 },
  factLabel: { flexShrink: 1 },
  factValue: { maxWidth: '65%', textAlign: 'right' },
});
