export function paid(purchase) {
  return { status: 'paid', purchase };
}

export function failed({ code, message }) {
  return { status: 'failed', reason: code, message };
}
