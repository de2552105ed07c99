import { Refusal } from './refusal.js';
import { counted } from './text.js';

/** Why her account cannot be deleted yet, or null. */
export function deletionBlock(itemsOut) {
  if (itemsOut === 0) return null;
  const message = `You have ${counted(itemsOut, 'piece')} out. You can delete your account once every piece is back with us or bought.`;
  return new Refusal('items_out', message, { itemsOut });
}
