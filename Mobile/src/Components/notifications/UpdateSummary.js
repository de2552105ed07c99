import { Column, Row } from '../layout/Boxes';
import { IconCircle } from '../layout/Icon';
import { Text } from '../layout/Text';
import { ICON_OF_KIND } from './updateIcons';

export function UpdateSummary({ update, bodyLines, children }) {
  const paint = update.readAt ? {} : { tone: 'onAccent', fill: 'accent' };
  return (
    <Row top>
      <IconCircle name={ICON_OF_KIND[update.kind] ?? 'bell-outline'} {...paint} />
      <Column gap={2} grow>
        <Text variant="label">{update.title}</Text>
        <Text variant="small" numberOfLines={bodyLines}>
          {update.body}
        </Text>
        {children}
      </Column>
    </Row>
  );
}
