import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import { launchAs, press, type, world } from './support/app';
import { network } from './support/network';
import {
  closest,
  hideKeyboard,
  INSETS,
  KEYBOARD_HEIGHT,
  keyboardRoomOf,
  layOut,
  SCREEN,
  showKeyboard,
  styleOf,
} from './support/system';

async function openChat() {
  const member = await world.member();
  const thread = `/chat/${member.id}/messages`;
  await launchAs(member);
  await press('Chat with your stylist');
  await screen.findByText(/^Ask what to wear/);
  const storedTexts = async () => (await member.get(thread)).messages.map(({ text }) => text);
  return { member, thread, storedTexts };
}

test('she writes, and her stylist’s answer arrives with a piece that she can add', async () => {
  const { member, thread, storedTexts } = await openChat();
  const item = await world.item({ name: `Suggested to ${member.id}` });
  await type('Message', 'What about\na wedding?');
  // Return breaks the line on a phone.
  fireEvent(screen.getByLabelText('Message'), 'keyPress', { nativeEvent: { key: 'Enter' } });
  expect(screen.getByLabelText('Message')).toHaveDisplayValue(/wedding/);
  await press('Send');
  await waitFor(async () => expect(await storedTexts()).toEqual(['What about\na wedding?']));

  const stylist = await world.staff('stylist');
  await stylist.post(thread, { text: 'Try this one.', suggestedItemIds: [item.id] });
  await screen.findByText('Try this one.');
  await press(new RegExp(`^Rent ${item.name}`));
  await waitFor(async () => expect((await member.get('/closet')).entries).toHaveLength(1));
});

test('a message that fails stays, and a retry sends it once', async () => {
  const { storedTexts } = await openChat();
  network.isDown = true;
  await type('Message', 'Are you there?');
  await press('Send');
  await screen.findByText(/^Not sent/);

  network.isDown = false;
  await press('Retry');
  await waitFor(async () => expect(await storedTexts()).toEqual(['Are you there?']));
  await waitFor(() => expect(screen.getAllByText('Are you there?')).toHaveLength(1));
});

test('the composer rises with the keyboard, and the latest message with it', async () => {
  await openChat();
  const room = keyboardRoomOf(screen.getByLabelText('Message'));
  const messages = closest(
    screen.getByText(/^Ask what to wear/),
    ({ type }) => type === ScrollView,
  );
  messages.instance.scrollToEnd = jest.fn();

  await layOut(room, { height: SCREEN.height - INSETS.bottom });
  await showKeyboard();
  expect(styleOf(room).paddingBottom + INSETS.bottom).toBe(KEYBOARD_HEIGHT);
  await layOut(messages, { height: 300 });
  expect(messages.instance.scrollToEnd).toHaveBeenCalled();
  await hideKeyboard();
});
