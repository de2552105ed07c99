// Usage: npm run openapi
import { writeFile } from 'node:fs/promises';
import { format, resolveConfig } from 'prettier';
import { describeApi, OPENAPI_FILE } from './document.js';

const options = { ...(await resolveConfig(OPENAPI_FILE)), parser: 'json' };
await writeFile(OPENAPI_FILE, await format(describeApi(), options));
