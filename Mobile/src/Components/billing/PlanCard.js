import { formatMoney } from '@clothing-rental/rules/money';
import { StyleSheet } from 'react-native';
import { useColors } from '../../Context/AppearanceContext';
import { Button } from '../controls/Button';
import { Card, Column, Row } from '../layout/Boxes';
import { Icon } from '../layout/Icon';
import { Text } from '../layout/Text';
import { Pill } from '../status/Notes';
import { planTerms } from './billingWording';

/** @param action the button's label, if the plan can be chosen */
export function PlanCard({ plan, mark, action, onChoose }) {
  const { accent } = useColors();
  return (
    <Card
      role="group"
      aria-label={`${plan.name} plan`}
      style={mark && [styles.marked, { borderColor: accent }]}
    >
      <Row spread wrap>
        <Text variant="title" role="heading">
          {plan.name}
        </Text>
        <Text variant="title">
          {formatMoney(plan.price)}
          <Text variant="small" tone="secondary">
            {' a month'}
          </Text>
        </Text>
      </Row>
      <Column gap={4}>
        {planTerms(plan).map((term) => (
          <Row key={term} gap={8}>
            <Icon name="check" size={18} tone="success" />
            <Text variant="small" style={styles.term}>
              {term}
            </Text>
          </Row>
        ))}
      </Column>
      {mark && <Pill tone="success" label={mark} />}
      {action && <Button small label={action} onPress={onChoose} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  marked: { borderWidth: 2 },
  term: { flex: 1 },
});
