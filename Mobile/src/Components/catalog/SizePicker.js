import { profileSizeFor, sizesMatch } from '@clothing-rental/rules/sizes';
import { useMember } from '../../Context/SessionContext';
import { Chip } from '../controls/Chips';
import { Row } from '../layout/Boxes';

const FEW_LEFT = 2;

function stockNote(stock) {
  if (stock === 0) return 'Sold out';
  return stock <= FEW_LEFT ? `${stock} left` : 'In stock';
}

/** An item's sizes with their availability. Hers carry a mark. */
export function SizePicker({ item, value, onChange }) {
  const herSize = profileSizeFor(item.category, useMember().sizes);
  return (
    <Row wrap gap={8} role="radiogroup" aria-label="Size">
      {item.sizes.map(({ size, stock }) => {
        const isHers = sizesMatch(herSize, size);
        return (
          <Chip
            key={size}
            role="radio"
            label={size}
            note={stockNote(stock)}
            icon={isHers ? 'account-check' : undefined}
            fullLabel={`Size ${size}, ${stockNote(stock)}${isHers ? ', your size' : ''}`}
            isSelected={size === value}
            isMuted={stock === 0}
            onPress={() => onChange(size)}
          />
        );
      })}
    </Row>
  );
}
