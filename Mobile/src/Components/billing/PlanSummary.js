import { formatMoney } from '@clothing-rental/rules/money';
import { Card, Column, Fact, Row } from '../layout/Boxes';
import { Text } from '../layout/Text';
import { Pill } from '../status/Notes';
import { nextBillingFact, STATUS_PILLS } from './billingWording';

export function PlanSummary({ subscription, plans, children }) {
  return (
    <Card>
      <Row spread wrap>
        <Text variant="title">{`${subscription.planName} plan`}</Text>
        <Pill {...STATUS_PILLS[subscription.status]} />
      </Row>
      <Column gap={8}>
        <Fact label="Price" value={`${formatMoney(subscription.price)} a month`} />
        <Fact label="Slots" value={subscription.slots} />
        <Fact label="Pieces out" value={subscription.itemsOut} />
        <Fact {...nextBillingFact(subscription, plans)} />
      </Column>
      {children}
    </Card>
  );
}
