import { registerRootComponent } from 'expo';
import App from './App';
import { startCrashReports } from './src/services/device/crashReports';
import { prepareOfflineStart } from './src/services/device/offlineStart';

startCrashReports();
prepareOfflineStart();
registerRootComponent(App);
