import { formatMoney } from '@clothing-rental/rules/money';
import { capitalize, counted } from '@clothing-rental/rules/text';
import { Card, Column, Fact, Row, Section } from '../layout/Boxes';
import { Icon } from '../layout/Icon';
import { Text } from '../layout/Text';

export function ratingText({ avgRating, ratingCount }) {
  return `${avgRating.toFixed(1)} from ${counted(ratingCount, 'rating')}`;
}

export function ItemTitle({ item }) {
  return (
    <Column gap={4}>
      <Text variant="overline" tone="secondary">
        {item.isSample ? `${item.brand} · Sample` : item.brand}
      </Text>
      <Text variant="display" role="heading">
        {item.name}
      </Text>
      {item.ratingCount > 0 && (
        <Row gap={4}>
          <Icon name="star" size={16} tone="star" />
          <Text variant="small" tone="secondary">
            {ratingText(item)}
          </Text>
        </Row>
      )}
    </Column>
  );
}

export function Prices({ item, note }) {
  const price = (label, cents, tone) => (
    <Column gap={2} grow>
      <Text variant="overline" tone="secondary">
        {label}
      </Text>
      <Text variant="title" tone={tone}>
        {formatMoney(cents)}
      </Text>
    </Column>
  );
  return (
    <Card>
      <Row top>
        {price('Retail', item.retailPrice, 'secondary')}
        {price('Member price', item.purchasePrice)}
      </Row>
      {note && (
        <Text variant="caption" tone="secondary">
          {note}
        </Text>
      )}
    </Card>
  );
}

export function ItemDetails({ item }) {
  const facts = Object.entries({
    Category: [item.category],
    Color: item.colors,
    Occasion: item.occasions,
    Style: item.styleTags,
  }).filter(([, words]) => words.length > 0);

  return (
    <Section title="Details">
      <Card>
        {facts.map(([label, words]) => (
          <Fact key={label} label={label} value={capitalize(words.join(', '))} />
        ))}
      </Card>
    </Section>
  );
}
