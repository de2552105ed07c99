import { CONFIRM_CODE_HOURS, RESET_CODE_MINUTES } from '@clothing-rental/rules/schemas/account';

function mailOf(to, subject, paragraphs) {
  return { to, subject, text: paragraphs.join('\n\n') };
}

export function resetMail({ service }, member, code) {
  return mailOf(member.email, `Your ${service.name} code`, [
    `Hello ${member.displayName},`,
    `Your code for a new ${service.name} password is ${code}`,
    `It works once, within ${RESET_CODE_MINUTES} minutes.`,
    'If you didn’t ask for it, you need do nothing: your password stays as it is.',
  ]);
}

/** It may reach a stranger, so it says nothing of the member. */
export function confirmationMail({ service }, email, code) {
  return mailOf(email, `Confirm your email for ${service.name}`, [
    `Your code to confirm this address is ${code}`,
    `Enter it in the ${service.name} app, under Account, within ${CONFIRM_CODE_HOURS} hours.`,
    'If you didn’t ask for it, someone mistyped an address. Please don’t pass the code on.',
  ]);
}

export function emailChangedMail({ service }, oldEmail) {
  const contact = service.supportEmail ? `write to ${service.supportEmail}` : 'contact us';
  return mailOf(oldEmail, `Your ${service.name} email has changed`, [
    `The ${service.name} account that used this address now signs in with another one.`,
    `If you didn’t expect that, please ${contact}.`,
  ]);
}
