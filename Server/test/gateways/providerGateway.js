/** A gateway as an operator would write one. It imports nothing of ours. */
export default function createGateway() {
  // As one that refreshes a token would. No command may wait for it.
  if (process.env.PROVIDER_KEEPS_TIMER) setInterval(() => {}, 1000);

  async function call(method, path, body) {
    const response = await fetch(process.env.PROVIDER_URL + path, {
      method,
      headers: { 'Content-Type': 'application/json' },
      body: body && JSON.stringify(body),
    });
    if (!response.ok) throw new Error(`The provider answered ${response.status}.`);
    return response.json();
  }

  return {
    name: 'sample-provider',
    charge: async (charge) => (await call('POST', '/payments', charge)).outcome,
    outcomeOf: async (id) => (await call('POST', `/payments/${id}/close`)).outcome,
    payments: () => call('GET', '/payments'),
  };
}
