import { CAPTION_LIMIT, LOOK_PHOTO_LIMIT } from '@clothing-rental/rules/feed';
import { characterCount } from '@clothing-rental/rules/text';
import { Button } from '../../Components/controls/Button';
import { MenuCard, SwitchRow } from '../../Components/controls/MenuRows';
import { TagPicker } from '../../Components/feed/TagPicker';
import { Input } from '../../Components/forms/Input';
import { PhotoChooser } from '../../Components/forms/PhotoChooser';
import { Page, Scroll } from '../../Components/layout/Page';
import { PushInvitation } from '../../Components/notifications/PushInvitation';
import { ErrorNote } from '../../Components/status/Notes';
import { useMessages } from '../../Context/MessagesContext';
import { useMember } from '../../Context/SessionContext';
import { useLookDraft } from '../../hooks/forms/useLookDraft';

export function NewLookScreen({ navigation }) {
  const dressSize = useMember().sizes?.dress;
  const { confirm, showError } = useMessages();
  const { draft, change, post, isPosting } = useLookDraft({
    onPosted() {
      confirm('Your Look is posted');
      if (navigation.isFocused())
        navigation.popTo('Tabs', { screen: 'Feed', params: { postedAt: Date.now() } });
    },
    onFailed({ message }) {
      if (!navigation.isFocused()) showError({ message: `Your Look is still a draft. ${message}` });
    },
  });
  const isComplete =
    draft.photos.length > 0 && characterCount(draft.caption.trim()) <= CAPTION_LIMIT;

  const footer = (
    <>
      <ErrorNote error={post.error} />
      <Button
        label={post.error ? 'Try again' : 'Post'}
        disabled={!isComplete}
        isBusy={isPosting}
        onPress={post.mutate}
      />
    </>
  );

  return (
    <Page title="New Look" footer={footer}>
      <Scroll isLocked={isPosting}>
        <PhotoChooser
          photos={draft.photos}
          limit={LOOK_PHOTO_LIMIT}
          onChange={(photos) => change({ photos })}
        />
        <Input
          label="Caption"
          placeholder="Where are you wearing it? How does it fit?"
          multiline
          readOnly={isPosting}
          limit={CAPTION_LIMIT}
          value={draft.caption}
          onChangeText={(caption) => change({ caption })}
        />
        <MenuCard>
          <SwitchRow
            icon="mirror"
            title="Ask for fit feedback"
            subtitle={
              dressSize
                ? `Shows your dress size (${dressSize}) and notifies members who share it`
                : 'Needs a dress size in your fit profile'
            }
            value={draft.askFeedback}
            onChange={(askFeedback) => change({ askFeedback })}
          />
        </MenuCard>
        {draft.askFeedback && <PushInvitation reason="Want to hear as the answers come in?" />}
        <TagPicker
          value={draft.taggedItemIds}
          onChange={(taggedItemIds) => change({ taggedItemIds })}
        />
      </Scroll>
    </Page>
  );
}
