import { useNavigation, useRoute } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { formatAge } from '../../services/timeFormats';
import { TOUCH_TARGET } from '../../theme/metrics';
import { Avatar } from '../account/Avatar';
import { Touchable } from '../controls/Touchable';
import { Column, Row } from '../layout/Boxes';
import { Text } from '../layout/Text';
import { Pill } from '../status/Notes';

/** Who posted something, and when. The name opens the author's Looks. */
export function Byline({ post: { author, createdAt }, children }) {
  const navigation = useNavigation();
  const isOnAuthorPage = useRoute().params?.authorId === author.id;
  return (
    <Row gap={10}>
      <Touchable
        role="link"
        accessibilityHint="Opens her Looks"
        disabled={isOnAuthorPage}
        style={styles.author}
        onPress={() => navigation.push('AuthorLooks', { authorId: author.id })}
      >
        <Avatar person={author} />
        <Column gap={0} grow>
          <Text variant="label" numberOfLines={1} style={styles.name}>
            {author.displayName}
          </Text>
          <Text variant="caption" tone="secondary">
            {author.isSample ? `Sample · ${formatAge(createdAt)}` : formatAge(createdAt)}
          </Text>
        </Column>
      </Touchable>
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

const styles = StyleSheet.create({
  author: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 10, minHeight: TOUCH_TARGET },
  // A name in a right-to-left script stays beside its avatar.
  name: { alignSelf: 'flex-start', maxWidth: '100%' },
});
