// Serves the browser tests' scene until it is killed, and prints it as JSON. Jest cannot load it.
import { setScene } from '../../../e2e/access/scene.js';
import { startWorld } from '../../../testing/server.js';

const world = await startWorld();
const stylist = await world.staff('stylist');
const scene = await setScene({ ...world, anotherDevice: () => stylist });
console.log(JSON.stringify({ ...scene, url: world.url, ops: world.ops, stylist }));
