import { PushBanner } from '../Components/notifications/PushBanner';
import { ClosetProvider, useCloset } from '../Context/ClosetContext';
import { useSession } from '../Context/SessionContext';
import { UpdatesProvider } from '../Context/UpdatesContext';
import { AccountScreen } from '../Screens/Account/AccountScreen';
import { AddressScreen } from '../Screens/Account/AddressScreen';
import { BlockedScreen } from '../Screens/Account/BlockedScreen';
import { ChargesScreen } from '../Screens/Account/ChargesScreen';
import { FitProfileScreen } from '../Screens/Account/FitProfileScreen';
import { MembershipScreen } from '../Screens/Account/MembershipScreen';
import { PlansScreen } from '../Screens/Account/PlansScreen';
import { UpdatesScreen } from '../Screens/Account/UpdatesScreen';
import { BrowseScreen } from '../Screens/Catalog/BrowseScreen';
import { ForYouScreen } from '../Screens/Catalog/ForYouScreen';
import { ItemDetailScreen } from '../Screens/Catalog/ItemDetailScreen';
import { FeedScreen } from '../Screens/Feed/FeedScreen';
import { LookDetailScreen } from '../Screens/Feed/LookDetailScreen';
import { PurchaseScreen } from '../Screens/Shipping/PurchaseScreen';
import { ReceiptScreen } from '../Screens/Shipping/ReceiptScreen';
import { ShipmentDetailScreen } from '../Screens/Shipping/ShipmentDetailScreen';
import { ShipmentsScreen } from '../Screens/Shipping/ShipmentsScreen';
import { lazyModule } from './lazyModule';
import { StackOf, TabsOf } from './navigators';

const gestureScreens = lazyModule('gestureScreens', () => import('./gestureScreens'));
const ClosetScreen = gestureScreens.component('ClosetScreen');

function MemberTabs() {
  const { entries } = useCloset();
  const tabs = [
    { name: 'ForYou', title: 'For You', icon: 'star-four-points', component: ForYouScreen },
    { name: 'Browse', icon: 'view-grid', component: BrowseScreen },
    { name: 'Closet', icon: 'wardrobe', component: ClosetScreen, badge: entries.length },
    { name: 'Shipments', icon: 'truck', component: ShipmentsScreen },
    { name: 'Feed', icon: 'image-multiple', component: FeedScreen },
    { name: 'Account', icon: 'account', component: AccountScreen },
  ];
  return <TabsOf tabs={tabs} />;
}

const SCREENS = {
  Tabs: MemberTabs,
  FitProfile: FitProfileScreen,
  Plans: PlansScreen,
  ItemDetail: ItemDetailScreen,
  Preview: gestureScreens.component('PreviewScreen'),
  ShipmentDetail: ShipmentDetailScreen,
  Purchase: PurchaseScreen,
  Receipt: ReceiptScreen,
  NewLook: gestureScreens.component('NewLookScreen'),
  LookDetail: LookDetailScreen,
  Updates: UpdatesScreen,
  Membership: MembershipScreen,
  Charges: ChargesScreen,
  Address: AddressScreen,
  Blocked: BlockedScreen,
};

export function MemberNavigator() {
  const { isNew } = useSession();

  // Fetched behind the first screen, so that they are there if she goes offline.
  gestureScreens.useModule();

  return (
    <ClosetProvider>
      <UpdatesProvider>
        <StackOf screens={SCREENS} initialRouteName={isNew ? 'FitProfile' : 'Tabs'} />
        <PushBanner />
      </UpdatesProvider>
    </ClosetProvider>
  );
}
