import { StyleSheet, View } from 'react-native';
import { useRecord } from '../../hooks/data/useServerData';
import { stylistApi } from '../../services/api/stylist';
import * as queryKeys from '../../services/queryKeys';
import { ItemCard } from '../catalog/ItemCard';
import { Strip } from '../controls/Chips';
import { Section } from '../layout/Boxes';

export function PicksRow() {
  const { data: items } = useRecord(queryKeys.picks(), stylistApi.picks);
  if (!items?.length) return null;
  return (
    <Section title="From your stylist">
      <Strip gap={12}>
        {items.map((item) => (
          <View key={item.id} style={styles.pick}>
            <ItemCard item={item} />
          </View>
        ))}
      </Strip>
    </Section>
  );
}

const styles = StyleSheet.create({
  // The margin is room for the card's shadow.
  pick: { width: 148, marginBottom: 8 },
});
