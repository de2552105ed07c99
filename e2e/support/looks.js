import { upload } from '../../testing/photos.js';
import { eventually } from './stage.js';

export async function postLook(author, fields) {
  return (await author.post('/looks', { photoUrls: [await upload(author)], ...fields })).look;
}

export async function looksBy(member) {
  return (await member.get('/looks')).looks.filter((look) => look.authorId === member.id);
}

export async function startLook(device, photos, caption) {
  await device.tab('Feed');
  await device.tap('New Look');
  await device.choosePhotos(photos);
  await device.field('Caption').fill(caption);
}

/** The labels of the Looks in the feed on screen, from the top. */
export function looksOnScreen(device) {
  return device
    .control('link', /^Look by /)
    .evaluateAll((links) => links.map((link) => link.ariaLabel));
}

/** The devices of a new Look's author and of a reader, both showing its comments. */
export async function twoDevicesOnOneLook(stage, name) {
  const author = await stage.member({ name });
  const look = await postLook(author, { caption: 'Too long?', askFeedback: true });
  const devices = [];
  for (const member of [author, await stage.member()]) {
    const device = await stage.deviceOf(member, { path: `/looks/${look.id}` });
    await device.see('No comments yet.');
    devices.push(device);
  }
  return devices;
}

export async function comment(device, words) {
  await device.field('Add a comment').fill(words);
  await device.tap('Send');
  await eventually(() => device.field('Add a comment').inputValue(), '');
}

export const bylineOf = (device, name) => device.control('link').filter({ hasText: name }).first();
