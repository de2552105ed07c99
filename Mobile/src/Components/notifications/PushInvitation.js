import { useUpdates } from '../../Context/UpdatesContext';
import { Button } from '../controls/Button';
import { Row } from '../layout/Boxes';
import { Note } from '../status/Notes';

/**
 * Asks for permission where `reason` makes the point of it plain, until the member has answered.
 */
export function PushInvitation({ reason }) {
  const { status, setEnabled } = useUpdates().push;
  if (status !== 'undecided') return null;
  return (
    <Note icon="bell-ring-outline" text={reason}>
      <Row wrap gap={8}>
        <Button small label="Notify me" onPress={() => setEnabled(true)} />
        <Button kind="text" label="Not now" onPress={() => setEnabled(false)} />
      </Row>
    </Note>
  );
}
