import { forbidden } from '@clothing-rental/rules/refusal';

export const MEMBERS = ['member'];
export const STYLISTS = ['stylist'];
export const OPS = ['ops'];
export const MEMBERS_AND_STYLISTS = [...MEMBERS, ...STYLISTS];

const REFUSALS = new Map([
  [MEMBERS, 'This is for members. Staff accounts can’t do it.'],
  [STYLISTS, 'Only stylists can do this.'],
  [OPS, 'Only operations staff can do this.'],
  [MEMBERS_AND_STYLISTS, 'Chats are between a member and the stylists.'],
]);

/** @param roles one of the lists above */
export function checkRole(member, roles) {
  if (!roles.includes(member.role)) throw forbidden('wrong_role', REFUSALS.get(roles));
}
