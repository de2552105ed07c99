import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { isOutcomeUnknown } from '../services/api/client';
import { feedApi } from '../services/api/feed';
import { mediaApi } from '../services/api/media';
import { randomId } from '../services/device/randomId';
import { useChange } from './useServerData';

const DRAFT = ['lookDraft'];

function newDraft() {
  return { key: randomId(), photos: [], caption: '', taggedItemIds: [], askFeedback: false };
}

/** The Look that she is writing. It waits in her account's cache if she leaves the screen. */
export function useLookDraft(onPosted) {
  const client = useQueryClient();
  const [draft, setDraft] = useState(() => client.getQueryData(DRAFT) ?? newDraft());
  const change = (changes) => setDraft((earlier) => ({ ...earlier, ...changes }));

  useEffect(() => {
    client.setQueryData(DRAFT, draft);
  }, [client, draft]);

  async function send({ key, photos, ...words }) {
    const photoUrls = await mediaApi.uploadAll(photos, (uploaded) => change({ photos: uploaded }));
    try {
      await feedApi.postLook(key, { ...words, photoUrls });
    } catch (error) {
      if (error.code === 'key_reused') {
        error.message =
          'Your earlier try was posted after all. Look in the feed before posting again.';
      }
      // The key stays for as long as an earlier try might have gone through.
      if (!isOutcomeUnknown(error)) {
        change({ key: randomId(), photos: photos.map(({ uri }) => ({ uri })) });
      }
      throw error;
    }
  }

  const post = useChange(() => send(draft), {
    refreshes: ['looks'],
    onSuccess() {
      client.removeQueries({ queryKey: DRAFT });
      onPosted();
    },
  });

  return { draft, change, post };
}
