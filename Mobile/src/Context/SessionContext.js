import { replaceEqualDeep } from '@tanstack/react-query';
import { Image } from 'expo-image';
import { createContext, use, useEffect, useMemo, useState } from 'react';
import { accountApi } from '../services/api/account';
import { setSession } from '../services/api/client';
import { watchConnection } from '../services/connection';
import { setCrashReportMember } from '../services/device/crashReports';
import { storage } from '../services/device/storage';
import { tokenStore } from '../services/device/tokenStore';
import { forgetEdits } from '../services/editQueue';
import { createAccountCache } from '../services/queryCache';

const MEMBER_KEY = 'member';

const SessionContext = createContext(null);

function createSessionActions(setAccount, setFarewell) {
  let current = null;

  function show(account) {
    current = account;
    setAccount(account);
  }

  function enter({ token, member, isNew }) {
    setSession({ token, onEnded: () => leave('You have been signed out. Please sign in again.') });
    setCrashReportMember(member.id);
    show({ token, member, isNew, cache: createAccountCache(member.id) });
  }

  /** @param farewell what Welcome tells her */
  async function leave(farewell) {
    const cache = current?.cache;
    setFarewell(farewell);
    setSession(null);
    setCrashReportMember(null);
    show(null);
    await Promise.all([tokenStore.clear(), storage.remove(MEMBER_KEY), cache?.discard()]);
    // Members' photos are for signed-in eyes only.
    await Promise.all([Image.clearDiskCache(), Image.clearMemoryCache()]);
  }

  async function begin(reply) {
    await Promise.all([tokenStore.write(reply.token), storage.write(MEMBER_KEY, reply.member)]);
    enter(reply);
  }

  async function keepMember(fetched) {
    if (fetched.id !== current?.member.id) return;
    const member = replaceEqualDeep(current.member, fetched);
    if (member === current.member) return;
    show({ ...current, member });
    await storage.write(MEMBER_KEY, member);
  }

  return {
    // On iOS the token outlives a reinstall and the member record does not, so both are needed.
    async restore() {
      const [token, member] = await Promise.all([tokenStore.read(), storage.read(MEMBER_KEY)]);
      if (token && member) enter({ token, member });
      else show(null);
    },
    signUp: (account) =>
      accountApi.signUp(account).then((reply) => begin({ ...reply, isNew: true })),
    signIn: (credentials) => accountApi.signIn(credentials).then(begin),
    resetPassword: (reset) => accountApi.resetPassword(reset).then(begin),
    // She does not wait for the server: offline too, the token leaves the device.
    signOut() {
      accountApi.signOut().catch(() => {});
      return leave('You are signed out.');
    },
    async deleteAccount() {
      const { member } = await accountApi.remove();
      await Promise.all([leave('Your account has been deleted.'), forgetEdits(member.id)]);
    },
    refreshMember: () => accountApi.read().then(keepMember, () => {}),
    updateMember: (changes) => accountApi.update(changes).then(keepMember),
    changeEmail: (change) => accountApi.changeEmail(change).then(keepMember),
    cancelEmailChange: () => accountApi.cancelEmailChange().then(keepMember),
    confirmEmail: (typed) => accountApi.confirmEmail(typed).then(keepMember),
    setNeverSend: (entry, listed) => accountApi.setNeverSend(entry, listed).then(keepMember),
  };
}

export function SessionProvider({ children }) {
  const [account, setAccount] = useState(undefined);
  const [farewell, setFarewell] = useState(null);
  const [actions] = useState(() => createSessionActions(setAccount, setFarewell));

  useEffect(() => {
    actions.restore().catch(() => setAccount(null));
    return watchConnection();
  }, [actions]);

  const session = useMemo(
    () => ({ isRestoring: account === undefined, farewell, ...account, ...actions }),
    [account, farewell, actions],
  );
  return <SessionContext value={session}>{children}</SessionContext>;
}

export const useSession = () => use(SessionContext);
export const useMember = () => useSession().member;
