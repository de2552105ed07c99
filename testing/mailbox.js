import { EventEmitter, once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

const GIVE_UP_AFTER_MS = 60_000;

export const codeIn = (mail) => /\b\d{8}\b/.exec(mail.text)[0];

/**
 * A mail server on loopback that takes one login.
 * @param troubles `smtp-server` options, with which it can refuse or hang
 */
export async function openMailbox(troubles) {
  const unread = [];
  const arrivals = new EventEmitter().setMaxListeners(0);

  async function receive(stream, envelope) {
    const recipients = envelope.rcptTo.map(({ address }) => address);
    unread.push({ ...(await simpleParser(stream)), recipients });
    arrivals.emit('mail');
  }

  const server = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onAuth({ username, password }, _session, done) {
      const isKnown = username === 'shop' && password === 'p@ss';
      done(isKnown ? null : new Error('Unknown login'), { user: username });
    },
    // A test may end while a mail that was sent in the background is still arriving.
    onData: (stream, { envelope }, done) => receive(stream, envelope).then(() => done(), done),
    ...troubles,
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  // A sender that is killed in the middle of a mail resets its connection.
  server.on('error', () => {});

  const unreadBy = (email) => unread.filter(({ recipients }) => recipients.includes(email));

  return {
    url: `smtp://shop:p%40ss@127.0.0.1:${server.server.address().port}`,
    unreadBy,
    /** Waits for the oldest unread mail to this address, and marks it read. */
    async next(email) {
      const signal = AbortSignal.timeout(GIVE_UP_AFTER_MS);
      while (unreadBy(email).length === 0) await once(arrivals, 'mail', { signal });
      const [mail] = unreadBy(email);
      unread.splice(unread.indexOf(mail), 1);
      return mail;
    },
    close: () => new Promise((resolve) => server.close(resolve)),
  };
}

/** Confirms a new member's address with the code that signing up mailed to it. Returns her. */
export async function confirmEmail(mailbox, member) {
  const code = codeIn(await mailbox.next(member.email));
  const confirmed = await member.post('/members/me/email/confirm', { code });
  return { ...member, ...confirmed.member };
}
