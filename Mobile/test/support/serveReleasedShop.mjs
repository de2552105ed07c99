// Serves the released database until it is stopped, and prints its address. Jest cannot load it.
import { stopOnSignal } from '../../../Server/server.js';
import { startReleasedShop } from '../../../Server/test/released/shop.js';

const world = await startReleasedShop();
stopOnSignal(world);
console.log(world.url);
