import { PushBanner } from '../Components/notifications/PushBanner';
import { ClosetProvider, useCloset } from '../Context/ClosetContext';
import { UpdatesProvider } from '../Context/UpdatesContext';
import { AccountScreen } from '../Screens/Account/AccountScreen';
import { AddressScreen } from '../Screens/Account/AddressScreen';
import { BlockedScreen } from '../Screens/Account/BlockedScreen';
import { ChargesScreen } from '../Screens/Account/ChargesScreen';
import { DeleteAccountScreen } from '../Screens/Account/DeleteAccountScreen';
import { EmailScreen } from '../Screens/Account/EmailScreen';
import { FitProfileScreen } from '../Screens/Account/FitProfileScreen';
import { MembershipScreen } from '../Screens/Account/MembershipScreen';
import { PasswordScreen } from '../Screens/Account/PasswordScreen';
import { PlansScreen } from '../Screens/Account/PlansScreen';
import { UpdatesScreen } from '../Screens/Account/UpdatesScreen';
import { BrowseScreen } from '../Screens/Catalog/BrowseScreen';
import { ForYouScreen } from '../Screens/Catalog/ForYouScreen';
import { ItemDetailScreen } from '../Screens/Catalog/ItemDetailScreen';
import { ReviewsScreen } from '../Screens/Catalog/ReviewsScreen';
import { AuthorLooksScreen } from '../Screens/Feed/AuthorLooksScreen';
import { FeedScreen } from '../Screens/Feed/FeedScreen';
import { LookDetailScreen } from '../Screens/Feed/LookDetailScreen';
import { PurchaseScreen } from '../Screens/Shipping/PurchaseScreen';
import { ReceiptScreen } from '../Screens/Shipping/ReceiptScreen';
import { ShipmentDetailScreen } from '../Screens/Shipping/ShipmentDetailScreen';
import { ShipmentsScreen } from '../Screens/Shipping/ShipmentsScreen';
import { StylistChatScreen } from '../Screens/Stylist/StylistChatScreen';
import { lazyModule } from './lazyModule';
import { StackOf, TabsOf } from './navigators';
import { NotFoundScreen } from '../Screens/NotFoundScreen';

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
  Reviews: ReviewsScreen,
  ReviewForm: gestureScreens.component('ReviewFormScreen'),
  Preview: gestureScreens.component('PreviewScreen'),
  ShipmentDetail: ShipmentDetailScreen,
  Purchase: PurchaseScreen,
  Receipt: ReceiptScreen,
  NewLook: gestureScreens.component('NewLookScreen'),
  LookDetail: LookDetailScreen,
  AuthorLooks: AuthorLooksScreen,
  StylistChat: StylistChatScreen,
  Updates: UpdatesScreen,
  Membership: MembershipScreen,
  Charges: ChargesScreen,
  Address: AddressScreen,
  Blocked: BlockedScreen,
  NameAndPhoto: gestureScreens.component('NameAndPhotoScreen'),
  Email: EmailScreen,
  Password: PasswordScreen,
  DeleteAccount: DeleteAccountScreen,
  NotFound: NotFoundScreen,
};

export function MemberNavigator() {
  // Fetched behind the first screen, so that they are there if the member goes offline.
  gestureScreens.useModule();

  return (
    <ClosetProvider>
      <UpdatesProvider>
        <StackOf screens={SCREENS} />
        <PushBanner />
      </UpdatesProvider>
    </ClosetProvider>
  );
}
