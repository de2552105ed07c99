import { screen, waitFor } from '@testing-library/react-native';
import { shareAsync } from 'expo-sharing';
import { Buffer } from 'node:buffer';
import { pressText, resumeAs, type, world } from './support/app';

const mockFiles = new Map();

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: class {
    constructor(...parts) {
      this.uri = parts.join('/');
    }
    create() {}
    write(bytes) {
      mockFiles.set(this.uri, bytes);
    }
  },
}));

test('a packing slip reaches the share sheet as a whole PDF', async () => {
  const member = await world.member({ name: `Slip ${Date.now()}` });
  await world.box(member, { status: 'packing' });
  await resumeAs(world.ops);
  await type('Member, box or tracking code', member.displayName);
  await screen.findByText('All matching boxes');
  await pressText(member.displayName);
  await pressText('Packing slip (PDF)');

  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  const [[uri]] = shareAsync.mock.calls;
  expect(Buffer.from(mockFiles.get(uri)).toString('latin1')).toMatch(/^%PDF.*%%EOF\s*$/s);
});
