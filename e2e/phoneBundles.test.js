// An export catches imports that only the web accepts.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { ANDROID_BUDGET, CAN_MAKE_BYTECODE, exportedBytes } from '../testing/appSizes.js';

test('the iOS bundle exports', async () => {
  assert.ok((await exportedBytes('ios', { bytecode: false })) > 0);
});

test('the Android bundle exports', async (context) => {
  const bytes = await exportedBytes('android', { bytecode: CAN_MAKE_BYTECODE });
  assert.ok(bytes > 0);

  const options = { skip: !CAN_MAKE_BYTECODE };
  await context.test('and its bytecode and assets are within their budget', options, () => {
    assert.ok(bytes < ANDROID_BUDGET, `They are ${bytes} bytes.`);
  });
});
