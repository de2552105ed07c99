// These bring the drag, swipe and camera libraries, which the first screen does not need.
export { PreviewScreen } from '../Screens/Catalog/PreviewScreen';
export { NewLookScreen } from '../Screens/Feed/NewLookScreen';
export { ClosetScreen } from '../Screens/Shipping/ClosetScreen';
