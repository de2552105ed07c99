import { QUICK_ANSWERS } from '@clothing-rental/rules/feed';
import { useMember } from '../../Context/SessionContext';
import { Card, Column, Row } from '../layout/Boxes';
import { Text } from '../layout/Text';
import { Pill } from '../status/Notes';
import { Byline } from './Byline';
import { BylineActions } from './PostActions';
import { commentChoices } from './postChoices';

/** Each member's latest quick answer counts once. */
export function AnswerTally({ comments }) {
  const answered = comments.filter((comment) => comment.quickAnswer);
  const answers = [...new Map(answered.map((row) => [row.authorId, row.quickAnswer])).values()];
  if (answers.length === 0) return null;
  return (
    <Row wrap gap={8}>
      {Object.entries(QUICK_ANSWERS).map(([name, label]) => (
        <Pill
          key={name}
          label={`${label} · ${answers.filter((answer) => answer === name).length}`}
        />
      ))}
    </Row>
  );
}

export function CommentCard({ comment, look }) {
  const choices = commentChoices(useMember(), comment, look);
  return (
    <Card>
      <Column gap={6}>
        <Byline post={comment}>
          <BylineActions title={`Comment by ${comment.author.displayName}`} choices={choices} />
        </Byline>
        <Text>{comment.text}</Text>
      </Column>
    </Card>
  );
}
