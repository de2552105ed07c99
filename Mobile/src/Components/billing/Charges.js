import { formatMoney } from '@clothing-rental/rules/money';
import { formatDate } from '../../services/timeFormats';
import { Card, Column, Divider, Fact, Row } from '../layout/Boxes';
import { Text } from '../layout/Text';
import { Pill } from '../status/Notes';

const KINDS = {
  subscription: 'Membership',
  proration: 'Upgrade',
  renewal: 'Renewal',
  purchase: 'Purchase',
};

const STATUSES = {
  paid: { label: 'Paid', tone: 'success' },
  pending: { label: 'Pending', tone: 'warning' },
  failed: { label: 'Failed, not charged', tone: 'danger' },
};

export function ChargeLines({ lines, total, totalLabel = 'Total' }) {
  return (
    <Column gap={8}>
      {lines.map(({ label, amount }) => (
        <Fact key={label} label={label} value={formatMoney(amount)} />
      ))}
      {lines.length > 0 && <Divider />}
      <Fact strong label={totalLabel} value={formatMoney(total)} />
    </Column>
  );
}

export function ChargeCard({ charge }) {
  return (
    <Card>
      <Row top>
        <Column gap={2} grow>
          <Text variant="name">{KINDS[charge.kind]}</Text>
          <Text variant="small" tone="secondary">
            {formatDate(charge.createdAt)}
          </Text>
        </Column>
        <Pill {...STATUSES[charge.status]} />
      </Row>
      <ChargeLines lines={charge.lines} total={charge.amount} />
    </Card>
  );
}
