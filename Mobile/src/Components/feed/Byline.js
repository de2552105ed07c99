import { formatAge } from '../../services/timeFormats';
import { Avatar } from '../account/Avatar';
import { Column, Row } from '../layout/Boxes';
import { Text } from '../layout/Text';
import { Pill } from '../status/Notes';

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

export function LookByline({ look }) {
  return (
    <Byline post={look}>
      {look.askFeedback && (
        <Column>
          <Pill tone="warning" label={`Fit check · size ${look.feedbackSize}`} />
        </Column>
      )}
    </Byline>
  );
}
