import { FITS } from '@clothing-rental/rules/reviews';
import { counted } from '@clothing-rental/rules/text';
import { StyleSheet } from 'react-native';
import { useMember } from '../../Context/SessionContext';
import { RADIUS } from '../../theme/metrics';
import { Strip } from '../controls/Chips';
import { Byline } from '../feed/Byline';
import { BylineActions } from '../feed/PostActions';
import { reviewChoices } from '../feed/postChoices';
import { Card, Row } from '../layout/Boxes';
import { Icon } from '../layout/Icon';
import { Photo } from '../layout/Photo';
import { Text } from '../layout/Text';
import { Pill } from '../status/Notes';

function StarRow({ stars }) {
  return (
    <Row gap={0} accessible role="img" aria-label={counted(stars, 'star')}>
      {[1, 2, 3, 4, 5].map((place) => (
        <Icon key={place} name={place <= stars ? 'star' : 'star-outline'} size={16} tone="star" />
      ))}
    </Row>
  );
}

export function ReviewContent({ review }) {
  const { author, fit, sizeWorn, stars, text, photoUrls } = review;
  return (
    <>
      <Row wrap gap={8}>
        <Pill tone={fit === 'true' ? 'success' : 'warning'} label={FITS[fit]} />
        <Pill label={`Wore ${sizeWorn}`} />
        {stars && <StarRow stars={stars} />}
      </Row>
      <Text>{text}</Text>
      {photoUrls.length > 0 && (
        <Strip label="Photos">
          {photoUrls.map((url, index) => (
            <Photo
              key={url}
              url={url}
              isPrivate
              label={`Photo ${index + 1} by ${author.displayName}`}
              style={styles.photo}
            />
          ))}
        </Strip>
      )}
    </>
  );
}

export function ReviewCard({ review }) {
  const choices = reviewChoices(useMember(), review);
  return (
    <Card style={styles.card}>
      <Byline post={review}>
        <BylineActions title={`Review by ${review.author.displayName}`} choices={choices} />
      </Byline>
      <ReviewContent review={review} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 8, paddingTop: 10 },
  photo: { width: 150, borderRadius: RADIUS.control },
});
