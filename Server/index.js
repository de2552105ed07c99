import { readSettings } from './config/settings.js';
import { runCommand } from './config/startupProblem.js';
import { checkGatewayIsNamed, checkGatewayIsNotForgotten } from './gateways/choice.js';
import { demoAdvice, openNamedContext } from './scripts/withContext.js';
import { startServer, stopOnSignal } from './server.js';
import { limitHeapGrowth } from './tuning.js';

await runCommand(async () => {
  limitHeapGrowth();
  const settings = readSettings();
  checkGatewayIsNamed(settings);
  const context = await openNamedContext(settings);
  await checkGatewayIsNotForgotten(context);
  const demo = settings.loadsDemo && (await import('./demo/index.js'));
  const signIns = demo && (await demo.ensureDemo(context));
  const advice = await demoAdvice(context);
  const server = await startServer(context);
  stopOnSignal(server);
  const greeting = [`Clothing Rental is running at ${server.url}`, signIns, advice];
  console.log(greeting.filter(Boolean).join('\n'));
});
