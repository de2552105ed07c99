import { formatAsTyped, MEASUREMENTS } from '@clothing-rental/rules/measurements';
import { useMessages } from '../../Context/MessagesContext';
import { useSession } from '../../Context/SessionContext';
import { useChange } from '../../hooks/data/useServerData';
import { useConfirmedFigures } from '../../hooks/useConfirmedFigures';
import { Button } from '../controls/Button';
import { Card, Column, Row } from '../layout/Boxes';
import { Text } from '../layout/Text';

function questionFor({ field, cm, inches }, units) {
  const saved = `${formatAsTyped(field, cm, units)} ${units}`;
  return `${MEASUREMENTS[field].label} is saved as ${saved}. Did you mean ${inches}\u00A0in?`;
}

/**
 * Asks about stored figures that look like inches saved as centimeters, until the member has
 * answered.
 */
export function MeasurementCheck({ onEdit }) {
  const { member, updateMember } = useSession();
  const { confirm, showError } = useMessages();
  const { toCheck, confirmFigures, askAgain } = useConfirmedFigures();

  const fix = useChange(({ fixed }) => updateMember(fixed), {
    onError: showError,
    onSuccess(_result, { stored }) {
      const undo = () => updateMember(stored).catch(showError);
      confirm('Measurements corrected', { label: 'Undo', onPress: undo });
    },
  });
  if (toCheck.length === 0) return null;

  const isOne = toCheck.length === 1;
  const figuresBy = (key) => Object.fromEntries(toCheck.map((each) => [each.field, each[key]]));

  function correct() {
    fix.mutate({
      fixed: { ...figuresBy('fixedCm'), units: 'in' },
      stored: { ...figuresBy('cm'), units: member.units },
    });
  }

  function keep() {
    confirmFigures(member);
    confirm('Measurements kept as they are', { label: 'Undo', onPress: askAgain });
  }

  return (
    <Card>
      <Row spread>
        <Column grow>
          <Text variant="name">Check your measurements</Text>
        </Column>
        {onEdit && (
          <Button kind="text" label="Edit" fullLabel="Edit measurements" onPress={onEdit} />
        )}
      </Row>
      <Column gap={2}>
        {toCheck.map((figure) => (
          <Text key={figure.field} variant="small" tone="secondary">
            {questionFor(figure, member.units)}
          </Text>
        ))}
      </Column>
      <Row wrap gap={8}>
        <Button
          small
          label={isOne ? 'Yes, correct it' : 'Yes, correct them'}
          isBusy={fix.isPending}
          onPress={correct}
        />
        <Button
          small
          kind="secondary"
          label={isOne ? 'No, it’s right' : 'No, they’re right'}
          disabled={fix.isPending}
          onPress={keep}
        />
      </Row>
    </Card>
  );
}
