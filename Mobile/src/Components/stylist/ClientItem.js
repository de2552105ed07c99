import { neverSendMatches } from '@clothing-rental/rules/catalog';
import { stockedSizesFor } from '@clothing-rental/rules/sizes';
import { ItemLine } from '../catalog/ItemLine';
import { Pill } from '../status/Notes';

export function neverSendWarning(item, client) {
  const [match] = neverSendMatches(item, client.neverSend);
  if (!match) return null;
  return `Never send: ${match === item.id ? 'this piece' : match}`;
}

/** An item as a stylist sees it for a member: in her size or not, and whether she rules it out. */
export function ClientItem({ item, client, ...line }) {
  const sizes = stockedSizesFor(item, client.sizes);
  const warning = neverSendWarning(item, client);
  const stock = sizes.length > 0 ? `In her size: ${sizes.join(', ')}` : 'Not in her size';
  return (
    <ItemLine item={item} detail={client.sizes ? stock : undefined} {...line}>
      {warning && <Pill tone="danger" label={warning} />}
    </ItemLine>
  );
}
