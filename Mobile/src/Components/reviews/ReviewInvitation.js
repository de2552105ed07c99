import { useNavigation } from '@react-navigation/native';
import { useUnreviewedItems } from '../../hooks/data/useReviews';
import { ItemLine } from '../catalog/ItemLine';
import { Button } from '../controls/Button';
import { Card, Section } from '../layout/Boxes';
import { Text } from '../layout/Text';

export function ReviewButton({ item }) {
  const navigation = useNavigation();
  return (
    <Button
      kind="secondary"
      small
      label="Review"
      fullLabel={`Review ${item.name}`}
      onPress={() => navigation.navigate('ReviewForm', { itemId: item.id })}
    />
  );
}

/** The latest pieces that the member has returned or bought, and not yet reviewed. */
export function ReviewInvitation() {
  const { rows } = useUnreviewedItems();
  if (rows.length === 0) return null;
  return (
    <Section title="How did they fit?">
      <Card>
        <Text variant="small" tone="secondary">
          A few words help other members choose their size.
        </Text>
        {rows.map((item) => (
          <ItemLine key={item.id} item={item} trailing={<ReviewButton item={item} />} />
        ))}
      </Card>
    </Section>
  );
}
