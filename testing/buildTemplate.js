// Run before test files start side by side, each of which would otherwise build the template.
import { migratedTemplate } from './template.js';

await migratedTemplate();
