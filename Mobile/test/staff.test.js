import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import * as SecureStore from 'expo-secure-store';
import { launch, press, type, world } from './support/app';

async function resumeAs({ token, id, role, displayName, email }) {
  await SecureStore.setItemAsync('sessionToken', token);
  await AsyncStorage.setItem('member', JSON.stringify({ id, role, displayName, email }));
  launch();
}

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
  expect(screen.queryByLabelText('Work')).toBeNull();
});
