import { useMember } from '../../Context/SessionContext';
import { ItemLine } from '../catalog/ItemLine';
import { RentableItem } from './RentableItem';

/** A piece in a Look, which members can rent and staff cannot. */
export function TaggedItem(line) {
  return useMember().role === 'member' ? <RentableItem {...line} /> : <ItemLine {...line} />;
}
