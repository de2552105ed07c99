import { PagedList } from '../layout/PagedList';
import { GridPlaceholders } from '../status/Placeholders';
import { ItemCard } from './ItemCard';

export function ItemGrid({ showsReason, onOpen, ...list }) {
  return (
    <PagedList
      columns={2}
      placeholder={<GridPlaceholders />}
      renderRow={(item) => <ItemCard item={item} showsReason={showsReason} onOpen={onOpen} />}
      {...list}
    />
  );
}
