/** A member as her own replies show her. A test card means nothing to a real gateway. */
export function shownMember({ gateway }, member) {
  return gateway.hasTestCards ? member : { ...member, testCard: null };
}
