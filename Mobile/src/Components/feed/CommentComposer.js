import { COMMENT_LIMIT, QUICK_ANSWERS } from '@clothing-rental/rules/feed';
import { useChange } from '../../hooks/data/useServerData';
import { useDraft } from '../../hooks/forms/useDraft';
import { feedApi } from '../../services/api/feed';
import * as queryKeys from '../../services/queryKeys';
import { Button } from '../controls/Button';
import { Strip } from '../controls/Chips';
import { Composer } from '../forms/Composer';
import { ErrorNote } from '../status/Notes';

const BLANK = { text: '' };

export function CommentComposer({ lookId, offersQuickAnswers, onPosted }) {
  const [{ text }, changeDraft] = useDraft(queryKeys.commentDraft(lookId), BLANK);
  const post = useChange((comment) => feedApi.postComment(lookId, comment), {
    onSuccess(comment, sent) {
      // The member may have gone on typing while it was sent.
      if (!sent.quickAnswer) changeDraft((typed) => ({ text: typed.text.replace(sent.text, '') }));
      onPosted(comment);
    },
  });
  const send = (comment) => !post.isPending && comment.text.trim() && post.mutate(comment);

  return (
    <>
      <ErrorNote error={post.error} />
      {offersQuickAnswers && (
        <Strip>
          {Object.entries(QUICK_ANSWERS).map(([quickAnswer, label]) => (
            <Button
              key={quickAnswer}
              kind="secondary"
              small
              label={label}
              onPress={() => send({ text: label, quickAnswer })}
            />
          ))}
        </Strip>
      )}
      <Composer
        label="Add a comment"
        limit={COMMENT_LIMIT}
        value={text}
        onChangeText={(typed) => changeDraft({ text: typed })}
        onSend={() => send({ text })}
      />
    </>
  );
}
