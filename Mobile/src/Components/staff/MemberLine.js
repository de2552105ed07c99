import { RETURN_OVERDUE_DAYS } from '@clothing-rental/rules/billing/unpaidPieces';
import { counted } from '@clothing-rental/rules/text';
import { Avatar } from '../account/Avatar';
import { STATUS_PILLS } from '../billing/billingWording';
import { Column, Row } from '../layout/Boxes';
import { Text } from '../layout/Text';
import { Pill } from '../status/Notes';

const OVERDUE_REASONS = {
  at_home: 'pieces at home with no return started',
  missing: 'a piece was missing from her return',
  return_late: `her return is ${RETURN_OVERDUE_DAYS} days old or more`,
  returning: 'her return has not arrived yet',
  undelivered: 'her box is not marked delivered',
};

function overdueText(reasons) {
  return `Overdue: ${reasons.map((reason) => OVERDUE_REASONS[reason]).join('; ')}.`;
}

function rentalText({ planName, itemsOut, piecesNotSentBack }) {
  if (!planName) return 'No plan';
  const returning = itemsOut - piecesNotSentBack;
  const out = `${planName} · ${counted(itemsOut, 'piece')} out`;
  return returning > 0 ? `${out}, ${returning} returning` : out;
}

export function MemberLine({ member }) {
  const { displayName, email, status, overdueReasons } = member;
  return (
    <Row top>
      <Avatar person={{ displayName }} />
      <Column gap={2} grow>
        <Text variant="name">{displayName}</Text>
        <Text variant="small" tone="secondary" numberOfLines={1} selectable>
          {email}
        </Text>
        <Row wrap spread gap={4}>
          <Text variant="small">{rentalText(member)}</Text>
          {status && <Pill {...STATUS_PILLS[status]} />}
        </Row>
        {overdueReasons.length > 0 && (
          <Text variant="small" tone="danger">
            {overdueText(overdueReasons)}
          </Text>
        )}
      </Column>
    </Row>
  );
}
