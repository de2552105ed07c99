import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { scheme } from '../app.config';
import { launch, launchAs, press, pressText, signIn, world } from './support/app';

const listeners = new Set();

Linking.addEventListener.mockImplementation((_event, listener) => {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
});

beforeEach(() => Linking.getInitialURL.mockResolvedValue(null));

const tapLink = (url) => act(() => listeners.forEach((listener) => listener({ url })));
const linkToPiece = async () => `${scheme}://items/${(await world.item()).id}`;
const findPiece = () => screen.findByLabelText('Add size M to closet');

async function signOut() {
  await press('Account');
  await pressText('Sign out');
  await screen.findByText('You are signed out.');
}

test('a link opens its piece while the app is running', async () => {
  await launchAs(await world.member());
  tapLink(await linkToPiece());
  expect(await findPiece()).toBeOnTheScreen();
});

test('a link that starts the app opens after sign-in, and not for the next person', async () => {
  Linking.getInitialURL.mockResolvedValue(await linkToPiece());
  launch();
  await signIn(await world.member());
  await findPiece();

  await press('Back');
  await signOut();
  await signIn(await world.member());
  expect(await screen.findByText('Your next box')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Back')).toBeNull();
});

test('a link tapped while Welcome is open wins over the one that started the app', async () => {
  Linking.getInitialURL.mockResolvedValue(`${scheme}://closet`);
  launch();
  await screen.findByLabelText('Create account');
  tapLink(await linkToPiece());
  await signIn(await world.member());
  expect(await findPiece()).toBeOnTheScreen();
});

test('a link tapped after a sign-out opens for whoever signs in', async () => {
  await launchAs(await world.member());
  await signOut();
  tapLink(await linkToPiece());
  await signIn(await world.member());
  expect(await findPiece()).toBeOnTheScreen();
});
