import { counted } from '@clothing-rental/rules/text';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { Touchable } from '../controls/Touchable';
import { Card, Column } from '../layout/Boxes';
import { Photo } from '../layout/Photo';
import { Text } from '../layout/Text';
import { LookByline } from './Byline';

export function LookCard({ look }) {
  const navigation = useNavigation();
  const counts = [
    counted(look.commentCount, 'comment'),
    look.photoUrls.length > 1 && counted(look.photoUrls.length, 'photo'),
    look.taggedItems.length > 0 && counted(look.taggedItems.length, 'tagged piece'),
  ];

  return (
    <Card style={styles.card}>
      <Touchable role="link" onPress={() => navigation.navigate('LookDetail', { lookId: look.id })}>
        <View style={styles.part}>
          <LookByline look={look} />
        </View>
        <Photo url={look.photoUrls[0]} size="full" isPrivate />
        <Column gap={4} style={styles.part}>
          {look.caption !== '' && <Text numberOfLines={3}>{look.caption}</Text>}
          <Text variant="small" tone="secondary">
            {counts.filter(Boolean).join(' · ')}
          </Text>
        </Column>
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  part: { padding: 12 },
});
