import { counted } from '@clothing-rental/rules/text';
import { Chip } from '../controls/Chips';
import { IconButton } from '../controls/IconButton';
import { Row } from '../layout/Boxes';

const STAR_COUNTS = [1, 2, 3, 4, 5];

export function Stars({ rating, onChange }) {
  return (
    <Row gap={0} role="radiogroup" aria-label="Stars">
      {STAR_COUNTS.map((stars) => (
        <IconButton
          key={stars}
          role="radio"
          aria-checked={stars === rating.stars}
          label={counted(stars, 'star')}
          icon={stars <= rating.stars ? 'star' : 'star-outline'}
          size={32}
          tone="star"
          onPress={() => onChange({ ...rating, stars })}
        />
      ))}
    </Row>
  );
}

export function WouldRent({ rating, onChange }) {
  return (
    <Chip
      role="checkbox"
      label="Would rent"
      isSelected={rating.wouldRent}
      onPress={() => onChange({ ...rating, wouldRent: !rating.wouldRent })}
    />
  );
}
