import { addressToConfirm } from '@clothing-rental/rules/account';
import { useNavigation } from '@react-navigation/native';
import { useAppearance } from '../../Context/AppearanceContext';
import { useSession } from '../../Context/SessionContext';
import { useService } from '../../hooks/useService';
import { MenuGroup, MenuRow } from '../controls/MenuRows';
import { Segments } from '../controls/Segments';
import { Touchable } from '../controls/Touchable';
import { Column, Row, Section, useCardStyle } from '../layout/Boxes';
import { Icon } from '../layout/Icon';
import { Text } from '../layout/Text';
import { Avatar } from './Avatar';

/* The parts of Account that members and staff share. */

const APPEARANCES = { system: 'Automatic', light: 'Light', dark: 'Dark' };

export function IdentityCard() {
  const navigation = useNavigation();
  const { member } = useSession();
  return (
    <Touchable style={useCardStyle()} onPress={() => navigation.navigate('NameAndPhoto')}>
      <Row>
        <Avatar person={member} size={56} />
        <Column gap={2} grow>
          <Text variant="title" numberOfLines={2}>
            {member.displayName}
          </Text>
          <Text variant="small" tone="secondary" numberOfLines={1}>
            {member.email}
          </Text>
        </Column>
        <Column role="img" aria-label="Edit name and photo">
          <Icon name="pencil-outline" />
        </Column>
      </Row>
    </Touchable>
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

/** @param children further rows, at the end */
export function SignInRows({ children }) {
  const navigation = useNavigation();
  const { member, signOut } = useSession();
  const awaited = useService().sendsMail && addressToConfirm(member);
  return (
    <MenuGroup title="Sign-in">
      <MenuRow
        icon="email-outline"
        title="Email"
        subtitle={awaited ? `Please confirm ${awaited}` : member.email}
        onPress={() => navigation.navigate('Email')}
      />
      <MenuRow
        icon="lock-outline"
        title="Change password"
        onPress={() => navigation.navigate('Password')}
      />
      <MenuRow icon="logout" title="Sign out" isDestructive leadsOn={false} onPress={signOut} />
      {children}
    </MenuGroup>
  );
}
