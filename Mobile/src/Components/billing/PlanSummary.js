import { formatMoney } from '@clothing-rental/rules/money';
import { Card, Column, Fact, Row } from '../layout/Boxes';
import { Text } from '../layout/Text';
import { Pill } from '../status/Notes';
import { nextBillingFact, STATUS_PILLS } from './billingWording';

// A downgrade can leave the member with more out than her plan holds.
function slotsText({ itemsOut, slots }) {
  return itemsOut > slots ? `${itemsOut}, on ${slots} slots` : `${itemsOut} of ${slots} slots`;
}

export function PlanSummary({ subscription, plans, children }) {
  return (
    <Card>
      <Row spread wrap>
        <Text variant="title">{`${subscription.planName} plan`}</Text>
        <Pill {...STATUS_PILLS[subscription.status]} />
      </Row>
      <Column gap={8}>
        <Fact label="Price" value={`${formatMoney(subscription.price)} a month`} />
        <Fact label="Pieces out" value={slotsText(subscription)} />
        {subscription.boxesOwed > 0 && (
          <Fact label="Boxes owed" value={String(subscription.boxesOwed)} />
        )}
        <Fact {...nextBillingFact(subscription, plans)} />
      </Column>
      {children}
    </Card>
  );
}
