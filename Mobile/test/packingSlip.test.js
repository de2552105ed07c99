import { screen, waitFor } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Buffer } from 'node:buffer';
import { press, pressText, resumeAs, type, world } from './support/app';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

test('a packing slip reaches the share sheet as a whole PDF, and goes at sign-out', async () => {
  const member = await world.member({ name: `Slip ${Date.now()}` });
  await world.box(member, { status: 'packing' });
  await resumeAs(world.ops);
  await type('Member, box or tracking code', member.displayName);
  await screen.findByText('All matching boxes');
  await pressText(member.displayName);
  await pressText('Packing slip (PDF)');

  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  const [[uri]] = shareAsync.mock.calls;
  const slip = new File(uri);
  expect(Buffer.from(slip.bytesSync()).toString('latin1')).toMatch(/^%PDF.*%%EOF\s*$/s);

  await press('Back');
  await press('Account');
  await pressText('Sign out');
  await waitFor(() => expect(slip.exists).toBe(false));
});
