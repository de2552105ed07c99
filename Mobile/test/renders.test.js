import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { ItemCard } from '../src/Components/catalog/ItemCard';
import { storage } from '../src/services/device/storage';
import { launchAs, press, world } from './support/app';
import { network } from './support/network';
import { closest } from './support/system';

const mockRenderedIds = new Set();

// A Profiler hears of a render anywhere in its card, and of one of the grid around it.
jest.mock('../src/Components/catalog/ItemCard', () => {
  const { Profiler } = require('react');
  const { ItemCard } = jest.requireActual('../src/Components/catalog/ItemCard');
  return {
    ItemCard: (props) => (
      <Profiler id={props.item.id} onRender={(id) => mockRenderedIds.add(id)}>
        <ItemCard {...props} />
      </Profiler>
    ),
  };
});

async function openGrid() {
  const member = await world.member();
  await world.items(5);
  await launchAs(member);
  await screen.findByText('Your next box');
  // Other tests stock the same shop, so the names on the cards may repeat.
  const [card] = await screen.findAllByLabelText(/^Favorite /);
  return { member, card: closest(card, ({ type }) => type === ItemCard) };
}

/** Holds every request until the returned function is called, and starts counting renders. */
function holdServer() {
  let release;
  network.hold = new Promise((resolve) => (release = resolve));
  mockRenderedIds.clear();
  return release;
}

async function queueIsSent(member) {
  await waitFor(async () => expect((await storage.read(`edits:${member.id}`)).edits).toEqual([]));
}

test('a heart fills before the server answers, and renders no other card', async () => {
  const { member, card } = await openGrid();
  const release = holdServer();
  fireEvent.press(within(card).getByRole('checkbox'));
  await waitFor(() => expect(within(card).getByRole('checkbox')).toBeChecked());

  release();
  await queueIsSent(member);
  expect((await member.get('/favorites')).items).toHaveLength(1);
  expect([...mockRenderedIds]).toEqual([card.props.item.id]);
});

test('a closet edit shows before the server answers, and renders no other card', async () => {
  const { member, card } = await openGrid();
  fireEvent.press(within(card).getByRole('link'));
  await screen.findByText('Why this piece');
  const release = holdServer();
  await press('Add size M to closet');
  await within(card).findByText('In your closet', { includeHiddenElements: true });

  release();
  await queueIsSent(member);
  expect((await member.get('/closet')).entries).toHaveLength(1);
  expect([...mockRenderedIds]).toEqual([card.props.item.id]);
});
