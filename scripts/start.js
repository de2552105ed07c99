import { ensureInstalled, ensureWebBuild } from './setup.js';

ensureInstalled();
ensureWebBuild();
await import('../Server/index.js');
