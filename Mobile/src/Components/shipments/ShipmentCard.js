import { formatDate } from '../../services/timeFormats';
import { Touchable } from '../controls/Touchable';
import { Card, Column, Row } from '../layout/Boxes';
import { Thumbnail } from '../layout/Photo';
import { Text } from '../layout/Text';
import { Pill } from '../status/Notes';
import { boxName, STEPS } from './shipmentWording';

export function ShipmentHeading({ shipment, title = boxName(shipment), subtitle }) {
  const { pill, tone } = STEPS[shipment.status];
  return (
    <Row top>
      <Column gap={2} grow>
        <Text variant="name">{title}</Text>
        <Text variant="small" tone="secondary">
          {subtitle ?? `Ordered ${formatDate(shipment.createdAt)}`}
        </Text>
      </Column>
      <Pill label={pill} tone={tone} />
    </Row>
  );
}

/** @param children a next action, beneath the part that opens the shipment */
export function ShipmentCard({
  shipment,
  pieces = shipment.items,
  summary,
  photoWidth,
  onOpen,
  children,
  ...heading
}) {
  return (
    <Card>
      <Touchable role="link" onPress={onOpen}>
        <Column>
          <ShipmentHeading shipment={shipment} {...heading} />
          <Row wrap gap={6}>
            {pieces.map(({ itemId, item }) => (
              <Thumbnail key={itemId} item={item} width={photoWidth} />
            ))}
          </Row>
          {summary && <Text variant="small">{summary}</Text>}
        </Column>
      </Touchable>
      {children}
    </Card>
  );
}
