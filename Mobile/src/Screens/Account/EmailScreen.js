import { addressToConfirm } from '@clothing-rental/rules/account';
import { useState } from 'react';
import { ChangeEmailSheet } from '../../Components/account/ChangeEmailSheet';
import { ConfirmEmail } from '../../Components/account/ConfirmEmail';
import { Button } from '../../Components/controls/Button';
import { Card } from '../../Components/layout/Boxes';
import { Page, Scroll } from '../../Components/layout/Page';
import { Text } from '../../Components/layout/Text';
import { Note, Pill } from '../../Components/status/Notes';
import { useMember } from '../../Context/SessionContext';
import { useFinish } from '../../hooks/forms/useFinish';
import { useService } from '../../hooks/useService';

const CONFIRMED = { label: 'Confirmed', tone: 'success' };
const UNCONFIRMED = { label: 'Not confirmed', tone: 'warning' };

export function EmailScreen() {
  const member = useMember();
  const finish = useFinish();
  const [isChanging, setIsChanging] = useState(false);
  const awaited = addressToConfirm(member);
  const { sendsMail } = useService();

  return (
    <Page title="Email">
      <Scroll>
        <Text tone="secondary">
          If you forget your password, we can send a code only to an address that you have
          confirmed.
        </Text>
        {sendsMail === false && (
          <Note
            tone="warning"
            text="This service can’t send email yet. Its staff can correct your address, and give you a code."
          />
        )}
        {awaited && sendsMail !== false ? (
          <ConfirmEmail
            key={awaited}
            address={awaited}
            onConfirmed={() => finish('Email confirmed')}
          />
        ) : (
          <Card>
            <Text variant="name">{member.email}</Text>
            <Pill {...(member.emailConfirmed ? CONFIRMED : UNCONFIRMED)} />
          </Card>
        )}
        <Button
          kind="secondary"
          label={awaited ? 'Correct the address' : 'Change email'}
          onPress={() => setIsChanging(true)}
        />
      </Scroll>
      {isChanging && (
        <ChangeEmailSheet email={awaited ?? ''} onClose={() => setIsChanging(false)} />
      )}
    </Page>
  );
}
