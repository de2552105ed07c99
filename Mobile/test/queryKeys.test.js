import { partialMatchKey } from '@tanstack/react-query';
import PHONE_STORAGE from '../../Server/test/released/phoneStorage.json';
import * as queryKeys from '../src/services/queryKeys';

const isKeptOffline = (key) =>
  queryKeys.keptOffline.some(({ kind }) => partialMatchKey(key, kind()));

test('no two kinds of query share a key', () => {
  const kinds = Object.values(queryKeys).filter((value) => typeof value === 'function');
  const names = kinds.map((kind) => kind().join('/'));
  expect(names).toEqual([...new Set(names)]);
});

test('what devices have stored is still kept under the same keys', () => {
  const { queries } = PHONE_STORAGE[`cache:${PHONE_STORAGE.member.id}`].clientState;
  const drafts = [['lookDraft'], ['chatDraft', 'id'], ['commentDraft', 'id'], ['emailInvitation']];
  const stored = [...queries.map(({ queryKey }) => queryKey), ...drafts];
  expect(stored.filter((key) => !isKeptOffline(key))).toEqual([]);
});
