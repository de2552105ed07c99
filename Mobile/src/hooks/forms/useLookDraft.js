import { useIsMutating } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { isOutcomeUnknown } from '../../services/api/client';
import { feedApi } from '../../services/api/feed';
import { mediaApi } from '../../services/api/media';
import { isOnDevice } from '../../services/device/photoFile';
import { randomId } from '../../services/device/randomId';
import * as queryKeys from '../../services/queryKeys';
import { useDraft } from './useDraft';
import { useChange } from '../data/useServerData';

const BLANK = { key: null, photos: [], caption: '', taggedItemIds: [], askFeedback: false };
const ALREADY_POSTED =
  'Your earlier try was posted after all. Check the feed before posting again.';

async function dropVanishedPhotos({ photos }, change) {
  const areUsable = await Promise.all(photos.map(({ uri }) => isOnDevice(uri)));
  if (areUsable.every(Boolean)) return;
  change({ photos: photos.filter((_photo, index) => areUsable[index]) });
}

async function postDraft({ key: earlierKey, photos, ...words }, change) {
  // The key stays for as long as an earlier try might have gone through.
  const key = earlierKey ?? randomId();
  change({ key });
  const photoUrls = await mediaApi.uploadAll(photos, (uploaded) => change({ photos: uploaded }));
  try {
    await feedApi.postLook(key, { ...words, photoUrls });
  } catch (error) {
    if (!isOutcomeUnknown(error)) change({ key: null, photos: photos.map(({ uri }) => ({ uri })) });
    // A tagged piece's box may have been canceled since, which leaves the member no way to untag
    // it.
    if (error.details?.fields?.taggedItemIds) change({ taggedItemIds: [] });
    if (error.code === 'key_reused') error.message = ALREADY_POSTED;
    throw error;
  }
}

/** The Look that the member is writing, and the way to post it. */
export function useLookDraft({ onPosted, onFailed }) {
  const [draft, change] = useDraft(queryKeys.lookDraft(), BLANK);

  const checkPhotos = useEffectEvent(() => dropVanishedPhotos(draft, change));
  useEffect(() => {
    checkPhotos();
  }, []);

  const post = useChange(() => postDraft(draft, change), {
    mutationKey: queryKeys.postLook(),
    refreshes: queryKeys.afterNewLook,
    onError: onFailed,
    onSuccess() {
      change(BLANK);
      onPosted();
    },
  });

  // The member may have left and come back while an earlier visit was still posting it.
  const isPosting = useIsMutating({ mutationKey: queryKeys.postLook() }) > 0;

  return { draft, change, post, isPosting };
}
