import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useRatePreview } from '../../hooks/data/useCatalog';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { usePages } from '../../hooks/data/useServerData';
import { catalogApi } from '../../services/api/catalog';
import * as queryKeys from '../../services/queryKeys';
import { GUTTER } from '../../theme/metrics';
import { Button } from '../controls/Button';
import { Column, Row } from '../layout/Boxes';
import { Text } from '../layout/Text';
import { EmptyState } from '../status/EmptyState';
import { Loaded } from '../status/Loaded';
import { ErrorNote } from '../status/Notes';
import { Stars, WouldRent } from './RatingControls';
import { PreviewFace, SwipeCard } from './SwipeCard';

function TopOfStack({ item, next, onSkip }) {
  const [rating, setRating] = useState({ stars: 0, wouldRent: false });
  const [needsStars, setNeedsStars] = useState(false);
  const save = useRatePreview(item);

  function finish(finished) {
    setRating(finished);
    if (finished.stars > 0) save.mutate(finished);
    else setNeedsStars(true);
  }

  const reminder = needsStars && rating.stars === 0 && 'Give it 1 to 5 stars first.';
  useAnnouncement(reminder);
  return (
    <Column grow gap={6} style={styles.stack}>
      <GestureHandlerRootView style={styles.cards}>
        {next && <PreviewFace aria-hidden item={next} style={styles.behind} />}
        <SwipeCard item={item} onSwipe={(wouldRent) => finish({ ...rating, wouldRent })} />
      </GestureHandlerRootView>
      <Text variant="caption" tone={reminder ? 'danger' : 'secondary'} center aria-live="polite">
        {reminder || 'Give it stars. Swipe right for “would rent”.'}
      </Text>
      <Column style={styles.centered}>
        <Stars rating={rating} onChange={setRating} />
      </Column>
      <ErrorNote error={save.error} />
      <Row gap={8}>
        {next && <Button kind="text" label="Skip" onPress={onSkip} />}
        <WouldRent rating={rating} onChange={setRating} />
        <Button
          grow
          small
          label="Save rating"
          isBusy={save.isPending}
          onPress={() => finish(rating)}
        />
      </Row>
    </Column>
  );
}

export function PreviewStack({ onSeeRated }) {
  const previews = usePages(queryKeys.previews(), catalogApi.previews, 'items');
  const [skipCount, setSkipCount] = useState(0);
  const { rows } = previews;
  const at = (place) => rows[(skipCount + place) % rows.length];

  function skip() {
    setSkipCount((skipCount % rows.length) + 1);
    previews.loadMore();
  }

  return (
    <Loaded query={previews}>
      {() =>
        rows.length > 0 ? (
          <TopOfStack key={at(0).id} item={at(0)} next={rows.length > 1 && at(1)} onSkip={skip} />
        ) : (
          <EmptyState
            icon="star-check-outline"
            message="You’ve seen every incoming style. More are on the way."
            action="See what you rated"
            onPress={onSeeRated}
          />
        )
      }
    </Loaded>
  );
}

const styles = StyleSheet.create({
  stack: { padding: GUTTER, overflow: 'hidden' },
  cards: { flex: 1, marginBottom: 12 },
  centered: { alignItems: 'center' },
  behind: { transform: [{ scale: 0.95 }, { translateY: 22 }] },
});
