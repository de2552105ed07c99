import { counted } from '@clothing-rental/rules/text';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { Button } from '../controls/Button';
import { Touchable } from '../controls/Touchable';
import { Card, Column, Divider, Row } from '../layout/Boxes';
import { Photo } from '../layout/Photo';
import { Text } from '../layout/Text';
import { Pill } from '../status/Notes';
import { LookByline } from './Byline';
import { LikeButton } from './LikeButton';
import { TaggedItem } from './TaggedItem';

const TAGS_SHOWN = 2;

export function LookCard({ look }) {
  const navigation = useNavigation();
  const { author, photoUrls, caption, taggedItems } = look;
  const photoCount = photoUrls.length > 1 && counted(photoUrls.length, 'photo');
  const label = [`Look by ${author.displayName}`, photoCount, caption].filter(Boolean).join('. ');
  const open = () => navigation.push('LookDetail', { lookId: look.id });

  return (
    <Card style={styles.card}>
      <View style={styles.byline}>
        <LookByline look={look} />
      </View>
      <Touchable role="link" label={label} onPress={open}>
        <Photo url={photoUrls[0]} size="full" isPrivate />
        {photoCount && (
          <View style={styles.photoCount}>
            <Pill label={photoCount} />
          </View>
        )}
        {caption !== '' && (
          <Text numberOfLines={3} style={styles.caption}>
            {caption}
          </Text>
        )}
      </Touchable>
      <Row gap={4} style={styles.reactions}>
        <Button
          kind="text"
          icon="comment-outline"
          label={counted(look.commentCount, 'comment')}
          onPress={open}
        />
        <LikeButton look={look} />
      </Row>
      {taggedItems.length > 0 && (
        <Column gap={10} style={styles.tags}>
          <Divider />
          {taggedItems.slice(0, TAGS_SHOWN).map((item) => (
            <TaggedItem key={item.id} item={item} photoWidth={40} />
          ))}
          {taggedItems.length > TAGS_SHOWN && (
            <Button kind="text" label={`See all ${taggedItems.length} pieces`} onPress={open} />
          )}
        </Column>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0 },
  byline: { paddingHorizontal: 12, paddingVertical: 8 },
  photoCount: { position: 'absolute', top: 10, right: 10 },
  caption: { paddingHorizontal: 12, paddingTop: 12 },
  reactions: { justifyContent: 'flex-end', paddingHorizontal: 6 },
  tags: { paddingHorizontal: 12, paddingBottom: 12 },
});
