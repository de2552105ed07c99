import { FLOATING_BUTTON } from '../../theme/metrics';
import { UpdatesBell } from '../notifications/UpdatesBell';
import { ChatButton } from '../stylist/ChatButton';
import { EndRoomContext } from './EndRoom';
import { Page } from './Page';

/** The page of one of a member's tabs, from which her Updates and her stylist are a tap away. */
export function MemberTab({ actions, children, ...page }) {
  const allActions = (
    <>
      {actions}
      <UpdatesBell />
    </>
  );
  return (
    <Page actions={allActions} {...page}>
      <EndRoomContext value={FLOATING_BUTTON + 12}>{children}</EndRoomContext>
      <ChatButton />
    </Page>
  );
}
