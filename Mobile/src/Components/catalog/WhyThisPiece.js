import { WEIGHTS } from '@clothing-rental/rules/score';

import { StyleSheet, View } from 'react-native';
import { useColors } from '../../Context/AppearanceContext';
import { useMember } from '../../Context/SessionContext';
import { Card, Column, Row, Section } from '../layout/Boxes';
import { Text } from '../layout/Text';
import { Pill } from '../status/Notes';
import { ratingText } from './ItemFacts';

function explain(item, member) {
  const shared = item.styleTags.filter((tag) => member.styleTags.includes(tag));
  const { size, favorite, wouldRent } = item.terms;
  return {
    style: [
      'Your style',
      shared.length > 0 ? `Shares ${shared.join(', ')}` : 'No styles in common',
    ],
    size: ['Your size', size ? 'In stock' : 'Not in stock'],
    rating: [
      'Member rating',
      item.ratingCount > 0 ? ratingText(item) : 'Not rated yet, so it counts as 3 stars',
    ],
    favorite: ['Your favorites', favorite ? 'You favor this category' : 'None in this category'],
    wouldRent: ['Your preview', wouldRent ? 'You said you’d rent it' : 'No “would rent” from you'],
  };
}

const points = (share) => Math.round(share * 100);

function Term({ title, detail, weight, value }) {
  const colors = useColors();
  return (
    <Column gap={4}>
      <Row spread>
        <Text variant="label">{title}</Text>
        <Text
          variant="small"
          tone="secondary"
        >{`${points(weight * value)} of ${points(weight)}`}</Text>
      </Row>
      <View style={[styles.track, { backgroundColor: colors.quiet }]}>
        <View
          style={[styles.track, { backgroundColor: colors.accent, width: `${points(value)}%` }]}
        />
      </View>
      <Text variant="caption" tone="secondary">
        {detail}
      </Text>
    </Column>
  );
}

export function WhyThisPiece({ item }) {
  const explained = explain(item, useMember());
  return (
    <Section title="Why this piece" action={<Pill label={`${points(item.score)}% match`} />}>
      <Card>
        {Object.entries(explained).map(([name, [title, detail]]) => (
          <Term
            key={name}
            title={title}
            detail={detail}
            weight={WEIGHTS[name]}
            value={item.terms[name]}
          />
        ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  track: { height: 6, borderRadius: 3 },
});
