import { after } from 'node:test';
import { codeIn, confirmEmail, openMailbox } from '../../../testing/mailbox.js';
import { PASSWORD } from '../../../testing/world.js';
import { startQuietWorld } from '../community/support.js';

export const NEW_PASSWORD = 'a newer sample password';
export const SIGNED_OUT = 4401;

export const otherThan = (code) => (code === '00000000' ? '00000001' : '00000000');

export const MAIL_TROUBLES = {
  'is down': { isDown: true },
  'refuses the message': { onRcptTo: (_address, _session, done) => done(new Error('No')) },
  'never answers': { onConnect() {} },
};

/** A world with a mail server, and the steps of signing in and resetting a password. */
export async function startWorldWithMail() {
  const mailbox = await openMailbox();
  after(mailbox.close);
  const world = await startQuietWorld({
    smtpUrl: mailbox.url,
    mailFrom: 'Shop <shop@example.com>',
    logLevel: 'silent',
  });
  const askForCode = ({ email }) => world.visitor.post('/auth/reset-code', { email });

  /** Changes settings until the test `t` ends. */
  function useSettings(t, changes) {
    const { settings } = world.context;
    const before = { ...settings };
    Object.assign(settings, changes);
    t.after(() => Object.assign(settings, before));
  }

  return {
    world,
    mailbox,
    askForCode,
    useSettings,
    confirmedMember: async (options) => confirmEmail(mailbox, await world.member(options)),
    signIn: ({ email }, password = PASSWORD) =>
      world.visitor.post('/auth/login', { email, password }),
    reset: ({ email }, code, password = NEW_PASSWORD) =>
      world.visitor.post('/auth/reset-password', { email, code, password }),
    async mailedCode(member) {
      await askForCode(member);
      return codeIn(await mailbox.next(member.email));
    },
    /** @param trouble one of `MAIL_TROUBLES` */
    async breakMail(t, { isDown, ...options }) {
      const broken = await openMailbox(options);
      if (isDown) await broken.close();
      else t.after(broken.close);
      useSettings(t, { smtpUrl: broken.url });
    },
  };
}
