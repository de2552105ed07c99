import { Children, Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';
import { Card, Column, Divider, Row, Section } from '../layout/Boxes';
import { Icon, IconCircle } from '../layout/Icon';
import { Text } from '../layout/Text';
import { Touchable } from './Touchable';

function RowContent({ icon, title, subtitle, isDestructive, children }) {
  const paint = isDestructive ? { tone: 'danger', fill: 'dangerFill' } : {};
  return (
    <Row style={styles.row}>
      {icon && <IconCircle name={icon} {...paint} />}
      <Column gap={1} grow>
        <Text tone={paint.tone}>{title}</Text>
        {subtitle && (
          <Text variant="small" tone="secondary">
            {subtitle}
          </Text>
        )}
      </Column>
      {children}
    </Row>
  );
}

export function MenuRow({ onPress, leadsOn = true, ...content }) {
  return (
    <Touchable onPress={onPress}>
      <RowContent {...content}>{leadsOn && <Icon name="chevron-right" />}</RowContent>
    </Touchable>
  );
}

/** The whole row is the switch, which makes a target that a thumb cannot miss. */
export function SwitchRow({ value, onChange, ...content }) {
  return (
    <Touchable
      role="switch"
      label={content.title}
      accessibilityHint={content.subtitle}
      aria-checked={value}
      onPress={() => onChange(!value)}
    >
      <RowContent {...content}>
        <View aria-hidden inert style={styles.switch}>
          <Switch value={value} />
        </View>
      </RowContent>
    </Touchable>
  );
}

export function MenuCard({ children }) {
  return (
    <Card style={styles.card}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

export function MenuGroup({ title, children }) {
  return (
    <Section title={title}>
      <MenuCard>{children}</MenuCard>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: 2 },
  row: { minHeight: 52, paddingVertical: 8 },
  switch: { pointerEvents: 'none' },
});
