import { screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { FIT_PROFILE } from '../../testing/world';
import { launchAs, press, type, world } from './support/app';

test('a stored figure can be retyped as a fraction, on a keyboard that has one', async () => {
  const member = await world.member({ profile: { ...FIT_PROFILE, waistCm: 43, hipCm: 96.3 } });
  await launchAs(member);
  await press('Edit measurements');
  const waist = await screen.findByLabelText('Waist (optional)');
  expect(waist).toHaveProp(
    'keyboardType',
    Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'default',
  );

  await type('Waist (optional)', '28 3/4');
  await press('Save');
  await press('Waist: 28.75 inches');
  expect(screen.getByLabelText('Hip (optional)')).toHaveDisplayValue('37.9');
  await press('Save');
  await waitFor(async () => {
    const saved = (await member.get('/members/me')).member;
    expect(saved).toMatchObject({ heightCm: 168, waistCm: 73, hipCm: 96.3, units: 'in' });
  });
});
