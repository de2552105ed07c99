import { Avatar } from '../account/Avatar';
import { Column, Row } from '../layout/Boxes';
import { Text } from '../layout/Text';
import { Pill } from '../status/Notes';

const ROLES = { ops: 'Ops', stylist: 'Stylist' };

export function ColleagueLine({ colleague: { displayName, email, role, manager, active } }) {
  return (
    <Row top>
      <Avatar person={{ displayName }} />
      <Column gap={2} grow>
        <Text variant="name">{displayName}</Text>
        <Text variant="small" tone="secondary" numberOfLines={1}>
          {email}
        </Text>
        <Row wrap spread gap={4}>
          <Text variant="small">{manager ? `${ROLES[role]} · Manager` : ROLES[role]}</Text>
          {!active && <Pill label="Deactivated" tone="warning" />}
        </Row>
      </Column>
    </Row>
  );
}
