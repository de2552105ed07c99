import { Card, Fact, Section } from '../layout/Boxes';
import { Text } from '../layout/Text';

/** How members rated a style before it arrived. */
export function PreviewRatings({ item }) {
  const { ratingCount, avgStars, wouldRentCount } = item.previews;
  if (ratingCount === 0 && item.status !== 'incoming') return null;
  return (
    <Section title="Preview ratings">
      <Card>
        {ratingCount === 0 ? (
          <Text tone="secondary">No member has rated it yet.</Text>
        ) : (
          <>
            <Fact strong label="Average stars" value={`${avgStars.toFixed(1)} of 5`} />
            <Fact label="Would rent" value={`${wouldRentCount} of ${ratingCount} members`} />
          </>
        )}
      </Card>
    </Section>
  );
}
