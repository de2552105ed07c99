import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';
import { isOutcomeUnknown } from '../services/api/client';
import { feedApi } from '../services/api/feed';
import { mediaApi } from '../services/api/media';
import { isOnDevice } from '../services/device/photoFile';
import { randomId } from '../services/device/randomId';
import { useChange } from './data/useServerData';

const DRAFT = ['lookDraft'];
const BLANK = { key: null, photos: [], caption: '', taggedItemIds: [], askFeedback: false };
const ALREADY_POSTED =
  'Your earlier try was posted after all. Check the feed before posting again.';

function changeDraft(client, changes) {
  client.setQueryData(DRAFT, (draft) => ({ ...BLANK, ...draft, ...changes }));
}

async function dropVanishedPhotos(client) {
  const photos = client.getQueryData(DRAFT)?.photos ?? [];
  const areUsable = await Promise.all(photos.map(({ uri }) => isOnDevice(uri)));
  if (!areUsable.every(Boolean))
    changeDraft(client, { photos: photos.filter((_photo, index) => areUsable[index]) });
}

async function postDraft(client, { key: earlierKey, photos, ...words }) {
  // The key stays for as long as an earlier try might have gone through.
  const key = earlierKey ?? randomId();
  changeDraft(client, { key });
  const photoUrls = await mediaApi.uploadAll(photos, (uploaded) =>
    changeDraft(client, { photos: uploaded }),
  );
  try {
    await feedApi.postLook(key, { ...words, photoUrls });
  } catch (error) {
    if (!isOutcomeUnknown(error))
      changeDraft(client, { key: null, photos: photos.map(({ uri }) => ({ uri })) });
    if (error.code === 'key_reused') error.message = ALREADY_POSTED;
    throw error;
  }
}

/** The Look that she is writing. It is stored with her account's cache, so it outlives the screen. */
export function useLookDraft({ onPosted, onFailed }) {
  const client = useQueryClient();
  // Not useQuery, which reports a change a tick late and would make the caption's cursor jump.
  const draft = useSyncExternalStore(
    client.getQueryCache().subscribe,
    () => client.getQueryData(DRAFT) ?? BLANK,
  );

  useEffect(() => {
    dropVanishedPhotos(client);
  }, [client]);

  const post = useChange(() => postDraft(client, draft), {
    refreshes: ['looks'],
    onError: onFailed,
    onSuccess() {
      changeDraft(client, BLANK);
      onPosted();
    },
  });

  return { draft, change: (changes) => changeDraft(client, changes), post };
}
