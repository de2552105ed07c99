import { useMember } from '../Context/SessionContext';
import { useChats, useLiveChats } from '../hooks/data/useStaffData';
import { EmailScreen } from '../Screens/Account/EmailScreen';
import { NameAndPhotoScreen } from '../Screens/Account/NameAndPhotoScreen';
import { PasswordScreen } from '../Screens/Account/PasswordScreen';
import { AuthorLooksScreen } from '../Screens/Feed/AuthorLooksScreen';
import { LookDetailScreen } from '../Screens/Feed/LookDetailScreen';
import { AnnounceScreen } from '../Screens/Staff/AnnounceScreen';
import { CheckInScreen } from '../Screens/Staff/CheckInScreen';
import { ColleagueScreen } from '../Screens/Staff/ColleagueScreen';
import { InboxScreen } from '../Screens/Staff/InboxScreen';
import { ItemFormScreen } from '../Screens/Staff/ItemFormScreen';
import { MemberScreen } from '../Screens/Staff/MemberScreen';
import { MembersScreen } from '../Screens/Staff/MembersScreen';
import { StaffAccountScreen } from '../Screens/Staff/StaffAccountScreen';
import { StaffFeedScreen } from '../Screens/Staff/StaffFeedScreen';
import { StaffShipmentScreen } from '../Screens/Staff/StaffShipmentScreen';
import { StockItemScreen } from '../Screens/Staff/StockItemScreen';
import { StockScreen } from '../Screens/Staff/StockScreen';
import { TeamScreen } from '../Screens/Staff/TeamScreen';
import { ChatsScreen } from '../Screens/Stylist/ChatsScreen';
import { ClientChatScreen } from '../Screens/Stylist/ClientChatScreen';
import { ClientScreen } from '../Screens/Stylist/ClientScreen';
import { StackOf, TabsOf } from './navigators';
import { NotFoundScreen } from '../Screens/NotFoundScreen';

const COMMON_TABS = [
  { name: 'Feed', icon: 'image-multiple', component: StaffFeedScreen },
  { name: 'Account', icon: 'account', component: StaffAccountScreen },
];

function OpsTabs() {
  const tabs = [
    { name: 'Inbox', icon: 'clipboard-list', component: InboxScreen },
    { name: 'Stock', icon: 'tag-multiple', component: StockScreen },
    { name: 'Members', icon: 'account-group', component: MembersScreen },
  ];
  return <TabsOf tabs={[...tabs, ...COMMON_TABS]} />;
}

function StylistTabs() {
  useLiveChats();
  const badge = useChats().firstPage?.unanswered;
  const inbox = { name: 'Inbox', icon: 'chat', component: ChatsScreen, badge };
  return <TabsOf tabs={[inbox, ...COMMON_TABS]} />;
}

const COMMON_SCREENS = {
  LookDetail: LookDetailScreen,
  AuthorLooks: AuthorLooksScreen,
  NameAndPhoto: NameAndPhotoScreen,
  Email: EmailScreen,
  Password: PasswordScreen,
  NotFound: NotFoundScreen,
};

const SCREENS_OF_ROLE = {
  ops: {
    Tabs: OpsTabs,
    ShipmentDetail: StaffShipmentScreen,
    CheckIn: CheckInScreen,
    StockItem: StockItemScreen,
    ItemForm: ItemFormScreen,
    Member: MemberScreen,
    Announce: AnnounceScreen,
    Team: TeamScreen,
    Colleague: ColleagueScreen,
  },
  stylist: { Tabs: StylistTabs, ClientChat: ClientChatScreen, Client: ClientScreen },
};

export function StaffNavigator() {
  return <StackOf screens={{ ...SCREENS_OF_ROLE[useMember().role], ...COMMON_SCREENS }} />;
}
