import { addressLines } from '@clothing-rental/rules/address';
import { ItemLine } from '../catalog/ItemLine';
import { Card, Column, Section } from '../layout/Boxes';
import { Text } from '../layout/Text';
import { Note, Pill } from '../status/Notes';
import { piecePill } from './shipmentWording';

export function CoveredNote() {
  const text = 'Dry cleaning and minor wear are covered. Send pieces back as they are.';
  return <Note tone="success" icon="shield-check-outline" text={text} />;
}

export function TrackingCode({ code }) {
  if (!code) return null;
  return (
    <Column gap={2}>
      <Text variant="overline" tone="secondary">
        Delivery tracking code
      </Text>
      <Text variant="strong" selectable>
        {code}
      </Text>
    </Column>
  );
}

export function PieceLine({ shipment, piece, detail = `Size ${piece.size}`, ...line }) {
  return (
    <ItemLine item={piece.item} detail={detail} {...line}>
      <Pill {...piecePill(shipment, piece)} />
    </ItemLine>
  );
}

export function ShippingAddress({ address }) {
  // A deleted account leaves its shipments without one.
  if (!address) return null;
  return (
    <Section title="Address">
      <Card>
        <Text variant="small" selectable>
          {addressLines(address).join('\n')}
        </Text>
      </Card>
    </Section>
  );
}
