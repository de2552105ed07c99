import { neverSendMatches } from '@clothing-rental/rules/catalog';
import { stockedSizesFor } from '@clothing-rental/rules/sizes';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useClosetPart } from '../../Context/ClosetContext';
import { useMember } from '../../Context/SessionContext';
import { RADIUS } from '../../theme/metrics';
import { Touchable } from '../controls/Touchable';
import { Card, Column } from '../layout/Boxes';
import { Photo } from '../layout/Photo';
import { Text } from '../layout/Text';
import { Pill } from '../status/Notes';
import { Heart } from './Heart';

function Availability({ item, member }) {
  const inStock = item.sizes.filter(({ stock }) => stock > 0).map(({ size }) => size);
  const matchingSizes = stockedSizesFor(item, member.sizes);
  const stocked = inStock.map((size) => (
    <Text
      key={size}
      variant={matchingSizes.includes(size) ? 'tag' : 'caption'}
      tone={matchingSizes.includes(size) ? 'success' : 'secondary'}
    >
      {`${size}  `}
    </Text>
  ));
  const unavailableText = {
    incoming: 'Coming soon',
    retired: 'No longer rented',
    live: 'Sold out',
  };

  return (
    <Text variant="caption" tone="secondary">
      {item.status === 'live' && inStock.length > 0 ? stocked : unavailableText[item.status]}
    </Text>
  );
}

function Mark({ item, member, showsReason }) {
  const isInCloset = useClosetPart(({ entries }) =>
    entries.some(({ itemId }) => itemId === item.id),
  );
  const heldState = useClosetPart(
    ({ pieces }) => pieces.find(({ itemId }) => itemId === item.id)?.state,
  );
  if (neverSendMatches(item, member.neverSend).length > 0) {
    return <Pill tone="warning" label="Never send" />;
  }
  if (isInCloset) return <Pill tone="success" label="In your closet" />;
  if (heldState)
    return <Pill tone="success" label={heldState === 'purchased' ? 'Yours' : 'Renting now'} />;
  return showsReason && item.reasons[0] ? <Pill label={item.reasons[0]} /> : null;
}

export const ItemCard = memo(function ItemCard({ item, showsReason, onOpen }) {
  const navigation = useNavigation();
  const member = useMember();

  function open() {
    onOpen?.();
    navigation.navigate('ItemDetail', { itemId: item.id });
  }

  return (
    <Card style={styles.card}>
      <Touchable role="link" onPress={open} style={styles.fill}>
        <View>
          <Photo url={item.photoUrls[0]} style={styles.photo} />
          <View style={styles.mark}>
            <Mark item={item} member={member} showsReason={showsReason} />
          </View>
        </View>
        <Column gap={3} style={styles.words}>
          <Text variant="overline" tone="secondary" numberOfLines={1}>
            {item.brand}
          </Text>
          <Text variant="name" numberOfLines={2} style={styles.fill}>
            {item.name}
          </Text>
          <Availability item={item} member={member} />
        </Column>
      </Touchable>
      <Heart item={item} style={styles.heart} />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flexGrow: 1, padding: 0, gap: 0 },
  fill: { flexGrow: 1 },
  photo: { borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  mark: { position: 'absolute', left: 8, right: 8, bottom: 8 },
  words: { flexGrow: 1, padding: 10 },
  heart: { position: 'absolute', top: 2, right: 2 },
});
