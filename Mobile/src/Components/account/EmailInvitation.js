import { addressToConfirm } from '@clothing-rental/rules/account';
import { useNavigation } from '@react-navigation/native';
import { useCloset } from '../../Context/ClosetContext';
import { useMember } from '../../Context/SessionContext';
import { useDraft } from '../../hooks/forms/useDraft';
import { useService } from '../../hooks/useService';
import * as queryKeys from '../../services/queryKeys';
import { Button } from '../controls/Button';
import { Row } from '../layout/Boxes';
import { Note } from '../status/Notes';

const UNANSWERED = { isPutOff: false };

/** Asks a member who has paid to confirm her email. If she puts it off, Account goes on asking. */
export function EmailInvitation() {
  const navigation = useNavigation();
  const address = addressToConfirm(useMember());
  const { standing } = useCloset();
  const { sendsMail } = useService();
  const [{ isPutOff }, answer] = useDraft(queryKeys.emailInvitation(), UNANSWERED);
  if (!address || !standing?.subscription || !sendsMail || isPutOff) return null;

  return (
    <Note
      icon="email-outline"
      text={`Is ${address} right? Confirm it, so that you can always get back in.`}
    >
      <Row wrap gap={8}>
        <Button small label="Confirm email" onPress={() => navigation.navigate('Email')} />
        <Button kind="text" label="Not now" onPress={() => answer({ isPutOff: true })} />
      </Row>
    </Note>
  );
}
