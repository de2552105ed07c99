import { screen } from '@testing-library/react-native';
import { press, resumeAs, type, world } from './support/app';

test('ops finds a member’s box and starts packing it', async () => {
  const member = await world.member({ name: `Packed ${Date.now()}` });
  const box = await world.box(member, { status: 'queued' });
  await resumeAs(world.ops);
  await type('Member, box or tracking code', member.displayName);
  await screen.findByText('All matching boxes');
  await screen.findByText(member.displayName);
  await press('Start packing');

  expect(await screen.findByLabelText('Add tracking and ship')).toBeOnTheScreen();
  expect((await member.get(`/shipments/${box.id}`)).shipment.status).toBe('packing');
});

test('a stylist has the feed, and none of ops’ tabs', async () => {
  await resumeAs(await world.staff('stylist'));
  expect(await screen.findByLabelText('Feed')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Stock')).toBeNull();
});
