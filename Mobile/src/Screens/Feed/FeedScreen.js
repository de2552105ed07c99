import { IconButton } from '../../Components/controls/IconButton';
import { Feed } from '../../Components/feed/Feed';
import { MemberTab } from '../../Components/layout/MemberTab';
import { Note } from '../../Components/status/Notes';
import { useMayPost } from '../../hooks/data/useFeed';

const READ_ONLY = 'You can still look around. Restart your membership to post, like and comment.';

export function FeedScreen({ navigation }) {
  const mayPost = useMayPost();
  const newLook = (
    <IconButton
      icon="camera-plus-outline"
      tone="onHeader"
      label="New Look"
      onPress={() => navigation.navigate('NewLook')}
    />
  );

  return (
    <MemberTab title="Feed" actions={mayPost && newLook}>
      <Feed
        views={['newest', 'trending', 'mySize']}
        header={mayPost === false && <Note text={READ_ONLY} />}
      />
    </MemberTab>
  );
}
