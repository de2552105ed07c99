import { once } from 'node:events';
import express from 'express';

/**
 * A payment provider on loopback, for `providerGateway.js`. Its `declining` holds the members whose
 * cards it declines. Set `trouble` to a name from TROUBLES to spoil its answers.
 */
export async function startProvider() {
  const payments = new Map();
  const provider = { payments, declining: new Set(), trouble: null };

  const TROUBLES = {
    fails: (response) => response.sendStatus(500),
    hangs() {},
    babbles: (response) => response.json({ outcome: 'approved' }),
  };

  function answer(response, payment) {
    const isForgetful = provider.trouble === 'forgets';
    if (isForgetful || !payments.has(payment.id)) payments.set(payment.id, payment);
    const spoil = TROUBLES[provider.trouble];
    if (spoil) spoil(response);
    else response.json(payments.get(payment.id));
  }

  const app = express().use(express.json());
  app.post('/payments', ({ body }, response) => {
    const outcome = provider.declining.has(body.memberId) ? 'declined' : 'paid';
    answer(response, { ...body, outcome });
  });
  app.post('/payments/:id/close', ({ params: { id } }, response) => {
    answer(response, { id, amount: null, outcome: 'timeout' });
  });
  app.get('/payments', (_request, response) => response.json([...payments.values()]));

  const server = app.listen(0, '127.0.0.1');
  await once(server, 'listening');
  return Object.assign(provider, {
    url: `http://127.0.0.1:${server.address().port}`,
    close: () => server.close().closeAllConnections(),
  });
}
