import { counted } from '@clothing-rental/rules/text';
import { Avatar } from '../account/Avatar';
import { STATUS_PILLS } from '../billing/billingWording';
import { Column, Row } from '../layout/Boxes';
import { Text } from '../layout/Text';
import { Pill } from '../status/Notes';

export function MemberLine({ member: { displayName, email, status, planName, itemsOut } }) {
  return (
    <Row top>
      <Avatar person={{ displayName }} />
      <Column gap={2} grow>
        <Text variant="name">{displayName}</Text>
        <Text variant="small" tone="secondary" numberOfLines={1} selectable>
          {email}
        </Text>
        <Row wrap spread gap={4}>
          <Text variant="small">
            {planName ? `${planName} · ${counted(itemsOut, 'piece')} out` : 'No plan'}
          </Text>
          {status && <Pill {...STATUS_PILLS[status]} />}
        </Row>
      </Column>
    </Row>
  );
}
