import { mayPostToFeed } from '@clothing-rental/rules/feed';
import { LookThread } from '../../Components/feed/LookThread';
import { RentableItem } from '../../Components/feed/RentableItem';
import { useCloset } from '../../Context/ClosetContext';

export function LookDetailScreen({ route }) {
  const { lookId } = route.params;
  const mayComment = mayPostToFeed(useCloset().standing?.subscription);
  return (
    <LookThread key={lookId} lookId={lookId} mayComment={mayComment} TaggedItem={RentableItem} />
  );
}
