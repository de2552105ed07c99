import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import * as SecureStore from 'expo-secure-store';
import { apiClient } from '../../testing/client';
import { PASSWORD } from '../../testing/world';
import { launch, launchAs, press, type, world } from './support/app';

test('signing up leads through the fit profile, with its errors inline, to three plans', async () => {
  launch();
  await type('Name', 'Sample Noor');
  await type('Email', ` Noor-${Date.now()}@Example.com `);
  await type('Password', PASSWORD);
  await press('Create account');

  for (const label of ['Tops', 'Bottoms', 'Dresses']) {
    await press(new RegExp(`^${label} size`));
    await press('M');
  }
  await press('Centimeters');
  await type('Height', '167,5');
  await type('Waist (optional)', '-5');
  await press('Save and see plans');
  expect(await screen.findByText('Waist must be a positive number.')).toBeOnTheScreen();

  await type('Waist (optional)', '75');
  await press('Save and see plans');
  expect(await screen.findAllByLabelText(/^Choose /)).toHaveLength(3);
});

test('a wrong password is explained', async () => {
  const { email } = await world.member();
  launch();
  await press('I’m a member');
  await type('Email', email);
  await type('Password', 'not her password');
  await press('Sign in');
  expect(await screen.findByText('That email and password don’t match.')).toBeOnTheScreen();
});

test('the token is kept only in the keychain, and opens the app on the next launch', async () => {
  const member = await world.member();
  await launchAs(member);
  const token = await SecureStore.getItemAsync('sessionToken');
  expect((await apiClient(world.url, token).get('/members/me')).member.id).toBe(member.id);
  const keychainAccessible = SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY;
  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('sessionToken', token, {
    keychainAccessible,
  });
  const stored = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(JSON.stringify(stored)).not.toContain(token);

  screen.unmount();
  launch();
  expect(await screen.findByText('Your next box')).toBeOnTheScreen();
});
