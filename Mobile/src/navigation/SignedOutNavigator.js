import { WelcomeScreen } from '../Screens/WelcomeScreen';
import { StackOf } from './navigators';

export function SignedOutNavigator() {
  return <StackOf screens={{ Welcome: WelcomeScreen }} />;
}
