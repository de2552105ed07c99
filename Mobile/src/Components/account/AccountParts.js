import { displayNameSchema } from '@clothing-rental/rules/schemas/account';
import { useState } from 'react';
import { useAppearance } from '../../Context/AppearanceContext';
import { useSession } from '../../Context/SessionContext';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { IconButton } from '../controls/IconButton';
import { MenuCard, MenuRow } from '../controls/MenuRows';
import { Segments } from '../controls/Segments';
import { SubmitButton, TextField } from '../forms/Fields';
import { Card, Column, Row, Section } from '../layout/Boxes';
import { Sheet } from '../layout/Sheet';
import { Text } from '../layout/Text';
import { Avatar } from './Avatar';

/* The parts of Account that members and staff share. */

const APPEARANCES = { system: 'Automatic', light: 'Light', dark: 'Dark' };

function NameSheet({ onClose }) {
  const { member, updateMember } = useSession();
  const form = useSchemaForm(displayNameSchema, { displayName: member.displayName }, (changes) =>
    updateMember(changes).then(onClose),
  );
  return (
    <Sheet title="Your name" onClose={onClose} footer={<SubmitButton form={form} label="Save" />}>
      <TextField form={form} name="displayName" label="Name" autoCapitalize="words" />
    </Sheet>
  );
}

export function IdentityCard() {
  const { member } = useSession();
  const [isEditing, setIsEditing] = useState(false);
  return (
    <Card>
      <Row>
        <Avatar name={member.displayName} size={56} />
        <Column gap={2} grow>
          <Text variant="title">{member.displayName}</Text>
          <Text variant="small" tone="secondary" numberOfLines={1}>
            {member.email}
          </Text>
        </Column>
        <IconButton icon="pencil-outline" label="Edit name" onPress={() => setIsEditing(true)} />
      </Row>
      {isEditing && <NameSheet onClose={() => setIsEditing(false)} />}
    </Card>
  );
}

export function AppearanceChoice() {
  const { choice, choose } = useAppearance();
  return (
    <Section title="Appearance">
      <Segments label="Appearance" options={APPEARANCES} value={choice} onChange={choose} />
    </Section>
  );
}

export function SignOutRow() {
  const { signOut } = useSession();
  return (
    <MenuCard>
      <MenuRow icon="logout" title="Sign out" isDestructive leadsOn={false} onPress={signOut} />
    </MenuCard>
  );
}
