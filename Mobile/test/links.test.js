import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { scheme } from '../app.config';
import { launch, launchAs, signIn, world } from './support/app';

test('a link opens its piece while the app is running', async () => {
  const item = await world.item();
  await launchAs(await world.member());
  const url = `${scheme}://items/${item.id}`;
  act(() => Linking.addEventListener.mock.calls.forEach(([, open]) => open({ url })));
  expect(await screen.findByLabelText('Add size M to closet')).toBeOnTheScreen();
});

test('a link that starts the app opens its piece once she has signed in', async () => {
  const item = await world.item();
  Linking.getInitialURL.mockReturnValue(`${scheme}://items/${item.id}`);
  launch();
  await signIn(await world.member());
  expect(await screen.findByLabelText('Add size M to closet')).toBeOnTheScreen();
});
