import { formatAsTyped, MEASUREMENTS } from '@clothing-rental/rules/measurements';
import { UNIT_NAMES, unitDoubt } from '@clothing-rental/rules/measurementUnits';
import { capitalize } from '@clothing-rental/rules/text';
import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { Platform } from 'react-native';
import { useMember } from '../../Context/SessionContext';
import { Button } from '../controls/Button';
import { Segments } from '../controls/Segments';
import { TextField } from '../forms/Fields';
import { Card, Column, Row } from '../layout/Boxes';

const NAMES = Object.keys(MEASUREMENTS);
const UNIT_LABELS = { cm: capitalize(UNIT_NAMES.cm), in: capitalize(UNIT_NAMES.in) };
const EXAMPLE_HEIGHT = { cm: '168', in: `5'6"` };

// 5'6", 28 3/4 and 1m68 need characters that number pads lack.
const KEYBOARD = Platform.select({ ios: 'numbers-and-punctuation', default: 'default' });

/**
 * The form holds only what the member types. A stored figure has no value in it until she edits it,
 * so it is shown in either unit and never sent again.
 */
export function unfilledMeasurements(member) {
  return Object.fromEntries(NAMES.map((name) => [name, member[name] ? undefined : '']));
}

function MeasurementField({ form, name, units, onChangeUnits }) {
  const storedCm = useMember()[name];
  const typed = useWatch({ control: form.control, name });
  const doubt = form.formState.errors[name] && unitDoubt(name, typed, units);
  const { label } = MEASUREMENTS[name];
  const isHeight = name === 'heightCm';

  // The other numbers are most likely in the same unit, so the switch follows the answer.
  function answer(unit) {
    form.setValue(name, `${typed.trim()} ${unit}`, { shouldDirty: true, shouldValidate: true });
    onChangeUnits(unit);
  }

  return (
    <Column gap={8}>
      <TextField
        form={form}
        name={name}
        value={typed ?? (storedCm ? formatAsTyped(name, storedCm, units) : '')}
        label={isHeight ? label : `${label} (optional)`}
        placeholder={isHeight ? `Such as ${EXAMPLE_HEIGHT[units]}` : units}
        keyboardType={KEYBOARD}
        autoCapitalize="none"
        autoCorrect={false}
      />
      {doubt && (
        <Row wrap gap={8}>
          {doubt.units.map((unit) => (
            <Button
              key={unit}
              small
              kind="secondary"
              label={`${doubt.number} ${UNIT_NAMES[unit]}`}
              fullLabel={`${label}: ${doubt.number} ${UNIT_NAMES[unit]}`}
              onPress={() => answer(unit)}
            />
          ))}
        </Row>
      )}
    </Column>
  );
}

export function MeasurementFields({ form, units, onChangeUnits }) {
  const { getValues, trigger } = form;

  // The switch changes what the member's numbers mean, and so which of them are in doubt.
  useEffect(() => {
    const filled = NAMES.filter((name) => getValues(name));
    if (filled.length > 0) trigger(filled);
  }, [units, getValues, trigger]);

  return (
    <Card>
      <Segments label="Units" options={UNIT_LABELS} value={units} onChange={onChangeUnits} />
      {NAMES.map((name) => (
        <MeasurementField
          key={name}
          form={form}
          name={name}
          units={units}
          onChangeUnits={onChangeUnits}
        />
      ))}
    </Card>
  );
}
