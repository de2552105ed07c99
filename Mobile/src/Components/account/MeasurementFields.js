import {
  formatMeasurement,
  MEASUREMENTS,
  readMeasurement,
} from '@clothing-rental/rules/measurements';
import { Platform } from 'react-native';
import { Segments } from '../controls/Segments';
import { TextField } from '../forms/Fields';
import { Card } from '../layout/Boxes';

const UNITS = { cm: 'Centimeters', in: 'Inches' };
const EXAMPLE_HEIGHT = { cm: '168', in: `5'6"` };

export function typedMeasurements(member) {
  const typed = (name) => (member[name] ? formatMeasurement(name, member[name], member.units) : '');
  return Object.fromEntries(Object.keys(MEASUREMENTS).map((name) => [name, typed(name)]));
}

export function MeasurementFields({ form, units, onChangeUnits }) {
  // What she has typed is converted. What cannot be read yet may have been meant in the new unit.
  function changeUnits(next) {
    for (const name of Object.keys(MEASUREMENTS)) {
      const { cm } = readMeasurement(name, form.getValues(name), units);
      if (cm) form.setValue(name, formatMeasurement(name, cm, next));
      form.clearErrors(name);
    }
    onChangeUnits(next);
  }

  // A height in feet needs quote marks, which number pads lack.
  const heightKeyboard = Platform.select({ ios: 'numbers-and-punctuation', default: 'default' });

  return (
    <Card>
      <Segments label="Units" options={UNITS} value={units} onChange={changeUnits} />
      <TextField
        form={form}
        name="heightCm"
        label="Height"
        placeholder={`Such as ${EXAMPLE_HEIGHT[units]}`}
        keyboardType={units === 'cm' ? 'decimal-pad' : heightKeyboard}
      />
      {['bustCm', 'waistCm', 'hipCm'].map((name) => (
        <TextField
          key={name}
          form={form}
          name={name}
          label={`${MEASUREMENTS[name].label} (optional)`}
          placeholder={units}
          keyboardType="decimal-pad"
        />
      ))}
    </Card>
  );
}
