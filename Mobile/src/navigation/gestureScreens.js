// These bring the drag, swipe and camera libraries, which the first screen does not need.
export { NameAndPhotoScreen } from '../Screens/Account/NameAndPhotoScreen';
export { PreviewScreen } from '../Screens/Catalog/PreviewScreen';
export { ReviewFormScreen } from '../Screens/Catalog/ReviewFormScreen';
export { NewLookScreen } from '../Screens/Feed/NewLookScreen';
export { ClosetScreen } from '../Screens/Shipping/ClosetScreen';
