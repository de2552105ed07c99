import { randomUUID } from 'node:crypto';
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { Refusal } from '@clothing-rental/rules/refusal';
import nodemailer from 'nodemailer';

// The app gives up after 10 seconds, and should hear why first.
const PATIENCE_MS = 4000;

function unavailable(message) {
  return new Refusal('no_mail', message, { status: 503 });
}

export function isMailSetUp({ settings }) {
  const hasDemoFolder = settings.dataDir && !settings.databaseUrl;
  return Boolean(settings.smtpUrl || hasDemoFolder);
}

export function checkMailIsSetUp(context) {
  if (isMailSetUp(context)) return;
  throw unavailable('This service can’t send email yet. Please contact its staff.');
}

async function writeToFolder(folder, mail) {
  const transport = nodemailer.createTransport({ streamTransport: true, buffer: true });
  const { message } = await transport.sendMail(mail);
  await mkdir(folder, { recursive: true, mode: 0o700 });
  await writeFile(path.join(folder, `${Date.now()}-${randomUUID()}.eml`), message);
}

function sendBySmtp(url, mail) {
  const transport = nodemailer.createTransport({
    url,
    connectionTimeout: PATIENCE_MS,
    greetingTimeout: PATIENCE_MS,
    socketTimeout: 2 * PATIENCE_MS,
  });
  return transport.sendMail(mail);
}

/** Sends plain text through `SMTP_URL`. Without one, the demo writes it to its data folder. */
export async function sendMail({ settings, log }, { to, subject, text }) {
  const mail = { from: settings.mailFrom, to, subject, text };
  if (!settings.smtpUrl) return writeToFolder(path.join(settings.dataDir, 'mail'), mail);
  try {
    await sendBySmtp(settings.smtpUrl, mail);
  } catch (error) {
    // A mail server's message can quote the recipient, so only its codes are logged.
    log.error({ code: error.code, responseCode: error.responseCode }, 'sending mail failed');
    throw unavailable('We couldn’t send the email. Please try again in a few minutes.');
  }
}

/** For a mail that must neither delay its request nor fail it. */
export function sendMailInBackground(context, mail) {
  if (!isMailSetUp(context)) return;
  sendMail(context, mail).catch((error) => {
    // A mail server's refusal has been logged already.
    if (!(error instanceof Refusal)) context.log.error({ error }, 'sending mail failed');
  });
}
