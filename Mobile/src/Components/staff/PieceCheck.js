import { CONDITIONS } from '@clothing-rental/rules/shipmentSteps';
import { capitalize } from '@clothing-rental/rules/text';
import { ItemLine } from '../catalog/ItemLine';
import { ChipGroup } from '../controls/Chips';
import { SwitchRow } from '../controls/MenuRows';
import { Card, Column } from '../layout/Boxes';

export const UNDAMAGED = { condition: 'good', retire: false, retireStyle: false };

export function conditionLabel(condition) {
  return capitalize(condition.replace('_', ' '));
}

export function PieceCheck({ piece, check, onChange }) {
  const isDamaged = check.condition.endsWith('damage');
  return (
    <Card role="group" aria-label={piece.item.name}>
      <ItemLine item={piece.item} detail={`Size ${piece.size}`} />
      <ChipGroup
        label="Condition"
        options={CONDITIONS}
        labelOf={conditionLabel}
        value={check.condition}
        onChange={(condition) => onChange({ ...UNDAMAGED, condition })}
      />
      {isDamaged && (
        <Column gap={0}>
          <SwitchRow
            title="Retire this garment"
            subtitle="It won’t go back on the shelf"
            value={check.retire}
            onChange={(retire) => onChange({ ...check, retire })}
          />
          <SwitchRow
            title="Retire the whole style"
            subtitle="Nobody can rent it again"
            value={check.retireStyle}
            onChange={(retireStyle) => onChange({ ...check, retireStyle })}
          />
        </Column>
      )}
    </Card>
  );
}
