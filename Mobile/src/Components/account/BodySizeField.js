import { LETTER_SIZES, NUMBER_SIZES } from '@clothing-rental/rules/sizes';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { Chip, ChipGroup } from '../controls/Chips';
import { Labelled } from '../forms/Input';
import { Section } from '../layout/Boxes';
import { Sheet } from '../layout/Sheet';

export function BodySizeField({ form, name, label }) {
  const { field, fieldState } = useController({ control: form.control, name });
  const [isOpen, setIsOpen] = useState(false);

  function choose(size) {
    field.onChange(size);
    setIsOpen(false);
  }

  const group = (title, options) => (
    <Section title={title}>
      <ChipGroup label={title} options={options} value={field.value} onChange={choose} />
    </Section>
  );

  return (
    <Labelled grow label={label} error={fieldState.error?.message}>
      <Chip
        label={field.value || 'Choose'}
        fullLabel={`${label} size: ${field.value || 'choose'}`}
        icon="chevron-down"
        isSelected={Boolean(field.value)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={`${label}: your usual size`} onClose={() => setIsOpen(false)}>
          {group('Letter sizes', LETTER_SIZES)}
          {group('US sizes', NUMBER_SIZES)}
        </Sheet>
      )}
    </Labelled>
  );
}
