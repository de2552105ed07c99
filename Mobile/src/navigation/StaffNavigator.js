import { useMember } from '../Context/SessionContext';
import { AnnounceScreen } from '../Screens/Staff/AnnounceScreen';
import { CheckInScreen } from '../Screens/Staff/CheckInScreen';
import { ItemFormScreen } from '../Screens/Staff/ItemFormScreen';
import { MemberScreen } from '../Screens/Staff/MemberScreen';
import { MembersScreen } from '../Screens/Staff/MembersScreen';
import { StaffAccountScreen } from '../Screens/Staff/StaffAccountScreen';
import { StaffFeedScreen, StaffLookScreen } from '../Screens/Staff/StaffFeedScreens';
import { StaffShipmentScreen } from '../Screens/Staff/StaffShipmentScreen';
import { StockItemScreen } from '../Screens/Staff/StockItemScreen';
import { StockScreen } from '../Screens/Staff/StockScreen';
import { WorkScreen } from '../Screens/Staff/WorkScreen';
import { StackOf, TabsOf } from './navigators';

const OPS_TABS = [
  { name: 'Work', icon: 'clipboard-list', component: WorkScreen },
  { name: 'Stock', icon: 'tag-multiple', component: StockScreen },
  { name: 'Members', icon: 'account-group', component: MembersScreen },
];

const COMMON_TABS = [
  { name: 'Feed', icon: 'image-multiple', component: StaffFeedScreen },
  { name: 'Account', icon: 'account', component: StaffAccountScreen },
];

function StaffTabs() {
  return <TabsOf tabs={useMember().role === 'ops' ? [...OPS_TABS, ...COMMON_TABS] : COMMON_TABS} />;
}

const SCREENS = {
  Tabs: StaffTabs,
  ShipmentDetail: StaffShipmentScreen,
  CheckIn: CheckInScreen,
  StockItem: StockItemScreen,
  ItemForm: ItemFormScreen,
  Member: MemberScreen,
  Announce: AnnounceScreen,
  LookDetail: StaffLookScreen,
};

export function StaffNavigator() {
  return <StackOf screens={SCREENS} />;
}
