import { onlineManager } from '@tanstack/react-query';
import { act, render, screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';
import * as SecureStore from 'expo-secure-store';
import { Icon } from '../src/Components/layout/Icon';
import { Photo } from '../src/Components/layout/Photo';
import { PreviewFace } from '../src/Components/preview/SwipeCard';
import { AppearanceProvider } from '../src/Context/AppearanceContext';
import { launchAs, press, type, world } from './support/app';
import { picker, resizer } from './support/camera';
import { network } from './support/network';
import { nativeStyleOf } from './support/system';

async function startLook() {
  const member = await world.member();
  const caption = `A Look by ${member.id}`;
  await launchAs(member);
  await press('Feed');
  await press('New Look');
  await type('Caption', caption);
  const posted = async () =>
    (await member.get('/looks')).looks.filter((look) => look.caption === caption);
  return { member, posted };
}

const shownSources = () => screen.UNSAFE_getAllByType(Image).map((image) => image.props.source);

async function expectPrivatePhoto(member, url) {
  const stored = await member.http.get(`${world.url}${url}`);
  expect(stored.headers['content-type']).toMatch(/^image\//);

  const headers = { Authorization: `Bearer ${await SecureStore.getItemAsync('sessionToken')}` };
  const uri = expect.stringContaining(url);
  await waitFor(() => expect(shownSources()).toContainEqual({ uri, headers }));
}

test('chosen photos are shrunk, uploaded, and fetched back with her token', async () => {
  const { member, posted } = await startLook();
  await press('Library');
  await screen.findByText(/^Photos \(2 of/);
  expect(resizer.resize.mock.calls).toEqual([[{ height: 1600 }], [{ height: 1600 }]]);
  expect(resizer.save).toHaveBeenCalledWith(expect.objectContaining({ format: 'jpeg' }));
  expect(resizer.release).toHaveBeenCalledTimes(4);

  await press('Post');
  await screen.findByText('Your Look is posted');
  const [{ photoUrls }] = await posted();
  expect(photoUrls).toHaveLength(2);
  await expectPrivatePhoto(member, photoUrls[0]);
});

test('a post that fails offline keeps its photo, and goes once on the next try', async () => {
  const { posted } = await startLook();
  await press('Camera');
  await screen.findByText(/^Photos \(1 of/);
  network.isDown = true;
  await press('Post');
  await screen.findByLabelText('Try again');

  network.isDown = false;
  await press('Try again');
  await screen.findByText('Your Look is posted');
  expect(await posted()).toHaveLength(1);
});

test('closing the picker changes nothing, and a camera that cannot open is explained', async () => {
  picker.launchImageLibraryAsync.mockResolvedValueOnce({ canceled: true, assets: null });
  picker.launchCameraAsync.mockRejectedValueOnce(new Error('Camera not available'));
  await startLook();
  await press('Library');
  await press('Camera');
  expect(await screen.findByText(/^We couldn’t open the camera/)).toBeOnTheScreen();
  expect(screen.getByText(/^Photos \(0 of/)).toBeOnTheScreen();
});

test('her new avatar is uploaded, and fetched back with her token', async () => {
  const member = await world.member();
  await launchAs(member);
  await press('Account');
  await press(/^Edit name and photo/);
  await press('Library');
  await screen.findByLabelText('Remove photo');
  await press('Save');
  await screen.findByText('Profile saved');

  const { avatarUrl } = (await member.get('/members/me')).member;
  await expectPrivatePhoto(member, avatarUrl);
});

test('a large photo that fails leaves the grid’s in its place, until the network returns', async () => {
  render(<Photo url="/api/media/1" size="full" />, { wrapper: AppearanceProvider });
  const widths = () => shownSources().map(({ uri }) => uri.split('?w=')[1]);
  await waitFor(() => expect(widths()).toEqual(['480', '960']));

  act(() => screen.UNSAFE_getAllByType(Image)[1].props.onError());
  expect(widths()).toEqual(['480']);
  expect(screen.UNSAFE_getByType(Icon).props.name).toBe('hanger');

  act(() => [false, true].forEach((isOnline) => onlineManager.setOnline(isOnline)));
  expect(widths()).toEqual(['480', '960']);
});

test('a screen reader stops on a photo that has a label, once, and on no other', async () => {
  const photos = (
    <>
      <Photo url="/api/media/1" size="full" label="Silk Dress" />
      <Photo url="/api/media/2" />
    </>
  );
  render(photos, { wrapper: AppearanceProvider });
  await waitFor(() => expect(shownSources()).toHaveLength(3));
  const stops = screen.UNSAFE_getAllByType(Image).filter(({ props }) => props.accessible);
  expect(stops.map(({ props }) => props.accessibilityLabel)).toEqual(['Silk Dress']);
});

test('a preview’s photo fills its card, while others keep their shape', async () => {
  const item = { name: 'Silk Dress', brand: 'Sample', photoUrls: ['/api/media/1'] };
  const photos = (
    <>
      <PreviewFace item={item} />
      <Photo url="/api/media/2" />
    </>
  );
  render(photos, { wrapper: AppearanceProvider });
  await screen.findByText(item.name);
  const [preview, other] = screen.UNSAFE_getAllByType(Photo).map(nativeStyleOf);
  expect(preview.flex).toBe(1);
  expect(preview.aspectRatio).toBeUndefined();
  expect(other.aspectRatio).toBe(3 / 4);
});
