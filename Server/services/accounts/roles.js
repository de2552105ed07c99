import { forbidden } from '@clothing-rental/rules/refusal';

const ONLY_FOR = {
  member: 'This is for members. Staff accounts can’t do it.',
  stylist: 'Only stylists can do this.',
  ops: 'Only operations staff can do this.',
};

export function checkRole(member, role) {
  if (member.role !== role) throw forbidden('wrong_role', ONLY_FOR[role]);
}
