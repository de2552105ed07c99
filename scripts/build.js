// Builds the web app, and with --phones also exports the iOS and Android bundles.
import { ensureInstalled, ensureWebBuild, exportApp } from './setup.js';

ensureInstalled();
ensureWebBuild();

if (process.argv.includes('--phones')) {
  // Hermes' compiler does not run on every processor, and the bundle is what is being checked.
  const options = ['--no-bytecode', '--output-dir', 'dist-native'];
  exportApp(['--platform', 'ios', '--platform', 'android', ...options]);
}
