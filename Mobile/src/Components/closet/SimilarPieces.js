import { preferredSize } from '@clothing-rental/rules/sizes';
import { useCloset } from '../../Context/ClosetContext';
import { useMember } from '../../Context/SessionContext';
import { useRecord } from '../../hooks/data/useServerData';
import { catalogApi } from '../../services/api/catalog';
import * as queryKeys from '../../services/queryKeys';
import { ItemLine } from '../catalog/ItemLine';
import { Button } from '../controls/Button';
import { Section } from '../layout/Boxes';
import { Text } from '../layout/Text';
import { Loaded } from '../status/Loaded';
import { RowPlaceholders } from '../status/Placeholders';

const SHOWN = 4;

export function SimilarPieces({ itemId, onChoose }) {
  const member = useMember();
  const { entries } = useCloset();
  const similar = useRecord(queryKeys.similar(itemId), () => catalogApi.similar(itemId));

  function list(items) {
    const offers = items
      .filter((item) => !entries.some((entry) => entry.itemId === item.id))
      .map((item) => ({ item, size: preferredSize(item, member) }))
      .filter(({ size }) => size)
      .slice(0, SHOWN);
    if (offers.length === 0) {
      return <Text tone="secondary">Nothing similar is in your size right now.</Text>;
    }
    return offers.map(({ item, size }) => (
      <ItemLine
        key={item.id}
        item={item}
        detail={`Size ${size}`}
        trailing={
          <Button
            kind="secondary"
            small
            label="Swap in"
            fullLabel={`Swap in ${item.name}`}
            onPress={() => onChoose(item, size)}
          />
        }
      />
    ));
  }

  return (
    <Section title="Similar, in your size">
      <Loaded query={similar} placeholder={<RowPlaceholders count={1} />}>
        {list}
      </Loaded>
    </Section>
  );
}
