import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useLooks } from '../../hooks/data/useFeed';
import { RADIUS } from '../../theme/metrics';
import { Strip } from '../controls/Chips';
import { Touchable } from '../controls/Touchable';
import { Section } from '../layout/Boxes';
import { Photo } from '../layout/Photo';

export function TaggedLooks({ itemId }) {
  const navigation = useNavigation();
  const { rows } = useLooks({ itemId });
  if (rows.length === 0) return null;

  return (
    <Section title="Worn by members">
      <Strip>
        {rows.map((look) => (
          <Touchable
            key={look.id}
            role="link"
            label={`Look by ${look.author.displayName}`}
            onPress={() => navigation.push('LookDetail', { lookId: look.id })}
          >
            <Photo url={look.photoUrls[0]} isPrivate style={styles.photo} />
          </Touchable>
        ))}
      </Strip>
    </Section>
  );
}

const styles = StyleSheet.create({
  photo: { width: 132, borderRadius: RADIUS.card },
});
