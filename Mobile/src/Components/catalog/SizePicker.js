import { profileSizeFor, sizesMatch } from '@clothing-rental/rules/sizes';
import { useMember } from '../../Context/SessionContext';
import { Chip } from '../controls/Chips';
import { Row } from '../layout/Boxes';

const FEW_LEFT = 2;

function stockNote(stock) {
  if (stock === 0) return 'Sold out';
  return stock <= FEW_LEFT ? `${stock} left` : 'In stock';
}

/** An item's sizes with their availability. Those that match the profile are marked. */
export function SizePicker({ item, value, onChange }) {
  const profileSize = profileSizeFor(item.category, useMember().sizes);
  return (
    <Row wrap gap={8} role="radiogroup" aria-label="Size">
      {item.sizes.map(({ size, stock }) => {
        const isProfileSize = sizesMatch(profileSize, size);
        return (
          <Chip
            key={size}
            role="radio"
            label={size}
            note={stockNote(stock)}
            icon={isProfileSize ? 'account-check' : undefined}
            fullLabel={`Size ${size}, ${stockNote(stock)}${isProfileSize ? ', your size' : ''}`}
            isSelected={size === value}
            isMuted={stock === 0}
            onPress={() => onChange(size)}
          />
        );
      })}
    </Row>
  );
}
