import { replaceEqualDeep } from '@tanstack/react-query';
import { createContext, use, useEffect, useMemo, useState } from 'react';
import { accountApi } from '../services/api/account';
import { setSession } from '../services/api/client';
import { confirmedFigures } from '../services/confirmedFigures';
import { watchConnection } from '../services/connection';
import { clearCachedFiles } from '../services/device/cachedFiles';
import { reportCrash, setCrashReportMember } from '../services/device/crashReports';
import { keychain } from '../services/device/keychain';
import { storage } from '../services/device/storage';
import { forgetEdits } from '../services/editQueue';
import { createAccountCache } from '../services/queryCache';
import { SignOutQueue } from '../services/signOutQueue';

const TOKEN_KEY = 'sessionToken';
const MEMBER_KEY = 'member';

const SessionContext = createContext(null);

function createSessionActions(setAccount, setSignOutMessage, signOuts) {
  let current = null;

  function show(account) {
    current = account;
    setAccount(account);
  }

  function startSession({ token, member, isNew }) {
    setSession({
      token,
      onEnded: () => endSession('You have been signed out. Please sign in again.'),
    });
    setCrashReportMember(member.id);
    show({ token, member, isNew, cache: createAccountCache(member.id) });
  }

  /** The token goes last, so that the next launch finishes a sign-out that was cut short. */
  async function forgetToken(token, { needsRevoking }) {
    // Another tab of the browser may have signed someone else in.
    const isStored = (await keychain.read(TOKEN_KEY).catch(() => token)) === token;
    // Storage that fails must not leave the account open.
    if (isStored) await storage.remove(MEMBER_KEY).catch(reportCrash);
    if (needsRevoking) await signOuts.add(token);
    if (isStored) await keychain.remove(TOKEN_KEY);
  }

  /**
   * @param signOutMessage shown on the Welcome screen
   * @param needsRevoking whether the server has yet to end the session
   */
  async function endSession(signOutMessage, { needsRevoking = false } = {}) {
    setSignOutMessage(signOutMessage);
    if (!current) return;
    const { token, cache } = current;
    setSession(null);
    setCrashReportMember(null);
    show(null);
    await Promise.all([forgetToken(token, { needsRevoking }), cache.discard(), clearCachedFiles()]);
  }

  async function storeAndStart(reply) {
    await Promise.all([
      keychain.write(TOKEN_KEY, reply.token),
      storage.write(MEMBER_KEY, reply.member),
    ]);
    startSession(reply);
  }

  async function saveMember(fetched) {
    if (fetched.id !== current?.member.id) return;
    const member = replaceEqualDeep(current.member, fetched);
    if (member === current.member) return;
    show({ ...current, member });
    await storage.write(MEMBER_KEY, member);
  }

  return {
    async restore() {
      const [token, member] = await Promise.all([
        keychain.read(TOKEN_KEY),
        storage.read(MEMBER_KEY),
      ]);
      if (token && member) return startSession({ token, member });
      // A token without its member has outlived a sign-out that was cut short, or an iOS reinstall.
      if (token)
        await Promise.all([forgetToken(token, { needsRevoking: true }), clearCachedFiles()]);
      show(null);
    },
    signUp: (account) =>
      accountApi.signUp(account).then((reply) => storeAndStart({ ...reply, isNew: true })),
    signIn: (credentials) => accountApi.signIn(credentials).then(storeAndStart),
    resetPassword: (reset) => accountApi.resetPassword(reset).then(storeAndStart),
    signOut: () => endSession('You are signed out.', { needsRevoking: true }),
    async deleteAccount() {
      const { member } = await accountApi.remove();
      await Promise.all([
        endSession('Your account has been deleted.'),
        forgetEdits(member.id),
        confirmedFigures.forget(member.id),
      ]);
    },
    refreshMember: () => accountApi.read().then(saveMember, () => {}),
    updateMember: (changes) => accountApi.update(changes).then(saveMember),
    changeEmail: (change) => accountApi.changeEmail(change).then(saveMember),
    cancelEmailChange: () => accountApi.cancelEmailChange().then(saveMember),
    confirmEmail: (typed) => accountApi.confirmEmail(typed).then(saveMember),
    setNeverSend: (entry, listed) => accountApi.setNeverSend(entry, listed).then(saveMember),
  };
}

export function SessionProvider({ children }) {
  const [account, setAccount] = useState(undefined);
  const [signOutMessage, setSignOutMessage] = useState(null);
  const [signOuts] = useState(() => new SignOutQueue());
  const [actions] = useState(() => createSessionActions(setAccount, setSignOutMessage, signOuts));

  useEffect(() => {
    signOuts.start();
    return () => signOuts.stop();
  }, [signOuts]);

  useEffect(() => {
    actions.restore().catch(() => setAccount(null));
    return watchConnection();
  }, [actions]);

  const session = useMemo(
    () => ({ isRestoring: account === undefined, signOutMessage, ...account, ...actions }),
    [account, signOutMessage, actions],
  );
  return <SessionContext value={session}>{children}</SessionContext>;
}

export const useSession = () => use(SessionContext);
export const useMember = () => useSession().member;
