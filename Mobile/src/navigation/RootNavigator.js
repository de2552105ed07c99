import { NavigationContainer } from '@react-navigation/native';
import { useIsRestoring } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { StatusBar } from 'expo-status-bar';
import { MessageBar } from '../Components/status/MessageBar';
import { useAppearance } from '../Context/AppearanceContext';
import { LiveProvider } from '../Context/LiveContext';
import { MessagesProvider } from '../Context/MessagesContext';
import { useSession } from '../Context/SessionContext';
import { useService } from '../hooks/useService';
import { navigationTheme } from '../theme/libraryThemes';
import { lazyModule } from './lazyModule';
import { LINKS_OF_ROLE, SIGNED_OUT_LINKS } from './links';
import { MemberNavigator } from './MemberNavigator';
import { SignedOutNavigator } from './SignedOutNavigator';

const staffScreens = lazyModule('staffScreens', () => import('./StaffNavigator'));
const StaffNavigator = staffScreens.component('StaffNavigator');

const ONBOARDING = { routes: [{ name: 'FitProfile' }] };

function Navigation({ links, initialState, hasTopBar, children }) {
  const { colors, isDark } = useAppearance();
  const { name } = useService();
  return (
    <NavigationContainer
      theme={navigationTheme(colors, isDark)}
      linking={links}
      initialState={initialState}
      documentTitle={{ formatter: () => name }}
    >
      <StatusBar style={isDark || hasTopBar ? 'light' : 'dark'} />
      {children}
    </NavigationContainer>
  );
}

function AfterRestore({ children }) {
  return useIsRestoring() ? null : children;
}

export function RootNavigator({ incomingLinks }) {
  const { token, member, cache, isNew, signOutMessage } = useSession();
  if (!member) {
    // The link stays in the address bar, and opens after sign-in.
    return (
      <Navigation links={signOutMessage ? SIGNED_OUT_LINKS : undefined}>
        <SignedOutNavigator />
      </Navigation>
    );
  }

  const links = { ...LINKS_OF_ROLE[member.role], ...incomingLinks };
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
            <Navigation links={links} initialState={isNew ? ONBOARDING : undefined} hasTopBar>
              {isStaff ? <StaffNavigator /> : <MemberNavigator />}
            </Navigation>
          </LiveProvider>
          <MessageBar />
        </MessagesProvider>
      </AfterRestore>
    </PersistQueryClientProvider>
  );
}
