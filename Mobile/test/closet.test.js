import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { launchAs, press, pressText, world } from './support/app';

async function closetIds(member) {
  return (await member.get('/closet')).entries.map((entry) => entry.itemId);
}

test('Ship is disabled at three pieces, enabled at four, and ships them', async () => {
  const member = await world.member();
  await world.fillCloset(member, await world.items(3));
  const fourth = await world.item({ name: `Fourth ${member.id}` });
  await launchAs(member);
  await press('Closet');
  expect(await screen.findByLabelText('Ship')).toBeDisabled();

  await press('For You');
  await pressText(fourth.name);
  await press('Add size M to closet');
  await press('In your closet · View');
  await waitFor(() => expect(screen.getByLabelText('Ship')).toBeEnabled());

  await press('Ship');
  await press('Confirm and ship');
  expect(await screen.findByLabelText('Cancel box')).toBeOnTheScreen();
  expect((await member.get('/subscription')).subscription.itemsOut).toBe(4);
});

test('a screen reader can move an entry down', async () => {
  const member = await world.member();
  const [first, second] = await world.items(2);
  await world.fillCloset(member, [first, second]);
  await launchAs(member);
  await press('Closet');

  const entry = await screen.findByLabelText(`${first.brand} ${first.name}, size M, edit`);
  fireEvent(entry, 'accessibilityAction', { nativeEvent: { actionName: 'moveDown' } });
  await waitFor(async () => expect(await closetIds(member)).toEqual([second.id, first.id]));
});

// Phones keep this across updates, so every later release must still replay it.
test('a queue stored in format 1 is replayed whole', async () => {
  const member = await world.member();
  const [kept, moved, removed, hearted, last] = await world.items(5);
  const put = (item) => ({ type: 'put', item, size: 'M' });
  const edits = [
    ...[kept, moved, removed, last].map(put),
    { type: 'order', itemIds: [last.id] },
    { type: 'remove', itemIds: [removed.id] },
    { type: 'toFavorites', itemIds: [moved.id], items: [moved] },
    { type: 'heart', item: hearted, isFavorite: true },
  ].map((edit, index) => ({ ...edit, key: `key-${index}` }));
  await AsyncStorage.setItem(`edits:${member.id}`, JSON.stringify({ version: 1, edits }));
  await launchAs(member);

  const favoriteIds = async () => (await member.get('/favorites')).items.map((item) => item.id);
  await waitFor(async () => expect(await favoriteIds()).toEqual([hearted.id, moved.id]));
  expect(await closetIds(member)).toEqual([last.id, kept.id]);
});
