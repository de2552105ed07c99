import { formatAge } from '../../theme/formats';
import { Avatar } from '../account/Avatar';
import { Column, Row } from '../layout/Boxes';
import { Text } from '../layout/Text';

export function Byline({ post: { author, createdAt }, children }) {
  return (
    <Row gap={10}>
      <Avatar name={author.displayName} />
      <Column gap={0} grow>
        <Text variant="label" numberOfLines={1}>
          {author.displayName}
        </Text>
        <Text variant="caption" tone="secondary">
          {author.isSample ? `Sample · ${formatAge(createdAt)}` : formatAge(createdAt)}
        </Text>
      </Column>
      {children}
    </Row>
  );
}
