import { stockCount } from '@clothing-rental/rules/schemas/catalog';
import { size as sizeField } from '@clothing-rental/rules/schemas/fields';
import { SIZES } from '@clothing-rental/rules/sizes';
import { useState } from 'react';
import { z } from 'zod';
import { useSchemaForm } from '../../hooks/forms/useSchemaForm';
import { useChange } from '../../hooks/data/useServerData';
import { staffApi } from '../../services/api/staff';
import * as queryKeys from '../../services/queryKeys';
import { Button } from '../controls/Button';
import { MenuCard, MenuRow } from '../controls/MenuRows';
import { ChoiceField, SubmitButton, TextField } from '../forms/Fields';
import { Section } from '../layout/Boxes';
import { Sheet } from '../layout/Sheet';

const PLACES = {
  out: 'out',
  cleaning: 'in cleaning',
  sold: 'sold',
  retired: 'retired',
  writtenOff: 'written off',
};

const countSchema = z.object({
  size: sizeField,
  stock: z.preprocess((typed) => (typed.trim() ? Number(typed) : NaN), stockCount),
});

function elsewhere(item, size) {
  const away = item.away.find((row) => row.size === size) ?? {};
  const places = Object.entries(PLACES).filter(([place]) => away[place] > 0);
  return places.map(([place, words]) => `${away[place]} ${words}`).join(', ') || undefined;
}

function CountSheet({ item, row, onClose }) {
  // The count that ops saw, so that a box shipped meanwhile is not silently counted back in.
  const [expectedStock, setExpectedStock] = useState(row?.stock ?? 0);
  const save = useChange((count) => staffApi.setStock(item.id, { ...count, expectedStock }), {
    refreshes: queryKeys.afterStaffChange,
    onSuccess: onClose,
    onError: (error) => error.code === 'stock_changed' && setExpectedStock(error.details.stock),
  });
  const values = { size: row?.size ?? '', stock: String(row?.stock ?? '') };
  const form = useSchemaForm(countSchema, values, save.mutateAsync);
  const newSizes = SIZES.filter((size) => !item.sizes.some((listed) => listed.size === size));

  return (
    <Sheet
      title={row ? `Size ${row.size}` : 'Add a size'}
      onClose={onClose}
      footer={<SubmitButton form={form} label="Set stock" />}
    >
      {!row && <ChoiceField form={form} name="size" label="Size" options={newSizes} />}
      <TextField
        form={form}
        name="stock"
        label="Garments on the shelf"
        hint="Count only what is ready to ship."
        inputMode="numeric"
        selectTextOnFocus
        onSubmitEditing={() => form.submit()}
      />
    </Sheet>
  );
}

export function StockCounts({ item }) {
  const [counting, setCounting] = useState(null);
  return (
    <Section
      title="Stock"
      action={<Button kind="text" icon="plus" label="Add a size" onPress={() => setCounting({})} />}
    >
      {item.sizes.length > 0 && (
        <MenuCard>
          {item.sizes.map((row) => (
            <MenuRow
              key={row.size}
              title={`Size ${row.size}: ${row.stock} on the shelf`}
              subtitle={elsewhere(item, row.size)}
              onPress={() => setCounting({ row })}
            />
          ))}
        </MenuCard>
      )}
      {counting && <CountSheet item={item} row={counting.row} onClose={() => setCounting(null)} />}
    </Section>
  );
}
