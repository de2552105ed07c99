import { counted } from '@clothing-rental/rules/text';
import { Avatar } from '../account/Avatar';
import { STATUS_PILLS } from '../billing/billingWording';
import { Column, Row } from '../layout/Boxes';
import { Text } from '../layout/Text';
import { Pill } from '../status/Notes';

function rentalText({ planName, itemsOut, piecesNotSentBack }) {
  if (!planName) return 'No plan';
  const returning = itemsOut - piecesNotSentBack;
  const out = `${planName} · ${counted(itemsOut, 'piece')} out`;
  return returning > 0 ? `${out}, ${returning} returning` : out;
}

export function MemberLine({ member }) {
  const { displayName, email, status } = member;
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
      </Column>
    </Row>
  );
}
