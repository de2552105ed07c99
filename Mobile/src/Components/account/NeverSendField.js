import { STYLE_TAGS } from '@clothing-rental/rules/catalog';
import { id } from '@clothing-rental/rules/schemas/fields';
import { capitalize } from '@clothing-rental/rules/text';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useItem, useVocabulary } from '../../hooks/data/useCatalog';
import { Button } from '../controls/Button';
import { Chip, ChipGroup, toggled } from '../controls/Chips';
import { Labelled } from '../forms/Input';
import { Row, Section } from '../layout/Boxes';
import { Sheet } from '../layout/Sheet';
import { Loaded } from '../status/Loaded';

function Listed({ label, onRemove }) {
  return (
    <Chip isSelected icon="close" label={label} fullLabel={`Remove ${label}`} onPress={onRemove} />
  );
}

function ListedPiece({ itemId, onRemove }) {
  return <Listed label={useItem(itemId).data?.name ?? 'One piece'} onRemove={onRemove} />;
}

function WordPicker({ value, onChange, onClose }) {
  const vocabulary = useVocabulary();
  const groups = ({ categories, colors, brands }) =>
    Object.entries({ Categories: categories, Colors: colors, Styles: STYLE_TAGS, Brands: brands });

  return (
    <Sheet title="Never send" onClose={onClose} footer={<Button label="Done" onPress={onClose} />}>
      <Loaded query={vocabulary}>
        {(words) =>
          groups(words).map(([title, options]) => (
            <Section key={title} title={title}>
              <ChipGroup
                label={title}
                options={options}
                labelOf={capitalize}
                value={value}
                onChange={onChange}
              />
            </Section>
          ))
        }
      </Loaded>
    </Sheet>
  );
}

export function NeverSendField({ form }) {
  const { field, fieldState } = useController({ control: form.control, name: 'neverSend' });
  const [isPicking, setIsPicking] = useState(false);

  return (
    <Labelled
      label="Never send"
      hint="These stay out of For You."
      error={fieldState.error?.message}
    >
      <Row wrap gap={8}>
        {field.value.map((entry) => {
          const remove = () => field.onChange(toggled(field.value, entry));
          return id.safeParse(entry).success ? (
            <ListedPiece key={entry} itemId={entry} onRemove={remove} />
          ) : (
            <Listed key={entry} label={capitalize(entry)} onRemove={remove} />
          );
        })}
        <Chip
          label="Add"
          fullLabel="Add to never send"
          icon="plus"
          onPress={() => setIsPicking(true)}
        />
      </Row>
      {isPicking && (
        <WordPicker
          value={field.value}
          onChange={field.onChange}
          onClose={() => setIsPicking(false)}
        />
      )}
    </Labelled>
  );
}
