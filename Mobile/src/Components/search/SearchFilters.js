import { capitalize } from '@clothing-rental/rules/text';
import { useState } from 'react';
import { useMember } from '../../Context/SessionContext';
import { useVocabulary } from '../../hooks/data/useCatalog';
import { Button } from '../controls/Button';
import { Chip, ChipGroup, Strip } from '../controls/Chips';
import { Sheet } from '../layout/Sheet';
import { Loaded } from '../status/Loaded';

// Each filter, and the list of the catalog's words that it picks from.
const VOCABULARY_OF_FILTER = {
  category: 'categories',
  size: 'sizes',
  brand: 'brands',
  occasion: 'occasions',
  color: 'colors',
};

export function filterLabel(name, value) {
  if (name === 'inMySize') return 'In my size';
  return name === 'size' ? `Size ${value}` : capitalize(value);
}

function FilterSheet({ name, value, onChoose, onClose }) {
  const vocabulary = useVocabulary();
  const clear = <Button kind="secondary" label={`Any ${name}`} onPress={() => onChoose(null)} />;
  return (
    <Sheet title={capitalize(name)} onClose={onClose} footer={value && clear}>
      <Loaded query={vocabulary}>
        {(words) => (
          <ChipGroup
            label={capitalize(name)}
            options={words[VOCABULARY_OF_FILTER[name]]}
            labelOf={capitalize}
            value={value}
            onChange={onChoose}
          />
        )}
      </Loaded>
    </Sheet>
  );
}

export function SearchFilters({ filters, onChange }) {
  const { sizes } = useMember();
  const [openName, setOpenName] = useState(null);

  function set(name, value) {
    const { [name]: _replaced, ...others } = filters;
    onChange(value ? { ...others, [name]: value } : others);
    setOpenName(null);
  }

  return (
    <>
      <Strip>
        {sizes && (
          <Chip
            role="checkbox"
            label="In my size"
            fullLabel="Available in my size"
            isSelected={filters.inMySize}
            onPress={() => set('inMySize', !filters.inMySize)}
          />
        )}
        {Object.keys(VOCABULARY_OF_FILTER).map((name) => (
          <Chip
            key={name}
            label={filters[name] ? filterLabel(name, filters[name]) : capitalize(name)}
            fullLabel={`${capitalize(name)}: ${filters[name] ?? 'any'}`}
            icon="chevron-down"
            isSelected={Boolean(filters[name])}
            onPress={() => setOpenName(name)}
          />
        ))}
      </Strip>
      {openName && (
        <FilterSheet
          name={openName}
          value={filters[openName]}
          onChoose={(value) => set(openName, value)}
          onClose={() => setOpenName(null)}
        />
      )}
    </>
  );
}
