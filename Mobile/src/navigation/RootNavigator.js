import { NavigationContainer } from '@react-navigation/native';
import { useIsRestoring } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { StatusBar } from 'expo-status-bar';
import { useAppearance } from '../Context/AppearanceContext';
import { LiveProvider } from '../Context/LiveContext';
import { MessagesProvider } from '../Context/MessagesContext';
import { useSession } from '../Context/SessionContext';
import { navigationTheme } from '../theme/libraryThemes';
import { lazyModule } from './lazyModule';
import { MEMBER_LINKS, SIGNED_OUT_LINKS, STAFF_LINKS } from './links';
import { MemberNavigator } from './MemberNavigator';
import { SignedOutNavigator } from './SignedOutNavigator';

const staffScreens = lazyModule('staffScreens', () => import('./StaffNavigator'));
const StaffNavigator = staffScreens.component('StaffNavigator');

const DOCUMENT_TITLE = { formatter: () => 'Clothing Rental' };

function Navigation({ links, hasTopBar, children }) {
  const { colors, isDark } = useAppearance();
  return (
    <NavigationContainer
      theme={navigationTheme(colors, isDark)}
      linking={links}
      documentTitle={DOCUMENT_TITLE}
    >
      <StatusBar style={isDark || hasTopBar ? 'light' : 'dark'} />
      {children}
    </NavigationContainer>
  );
}

function AfterRestore({ children }) {
  return useIsRestoring() ? null : children;
}

export function RootNavigator() {
  const { token, member, cache } = useSession();
  if (!member) {
    return (
      <Navigation links={SIGNED_OUT_LINKS}>
        <SignedOutNavigator />
      </Navigation>
    );
  }

  const isStaff = member.role !== 'member';
  return (
    // The key gives each sign-in its own data, socket and screens.
    <PersistQueryClientProvider
      key={token}
      client={cache.client}
      persistOptions={cache.persistOptions}
      onSuccess={cache.markStale}
    >
      <AfterRestore>
        <MessagesProvider>
          <LiveProvider>
            <Navigation links={isStaff ? STAFF_LINKS : MEMBER_LINKS} hasTopBar>
              {isStaff ? <StaffNavigator /> : <MemberNavigator />}
            </Navigation>
          </LiveProvider>
        </MessagesProvider>
      </AfterRestore>
    </PersistQueryClientProvider>
  );
}
