import { formatMeasurement, MEASUREMENTS } from '@clothing-rental/rules/measurements';
import { id } from '@clothing-rental/rules/schemas/fields';
import { capitalize, counted } from '@clothing-rental/rules/text';
import { Card, Fact } from '../layout/Boxes';
import { Text } from '../layout/Text';

function neverSendText(neverSend) {
  const words = neverSend.filter((entry) => !id.safeParse(entry).success);
  const pieceCount = neverSend.length - words.length;
  return [...words, pieceCount > 0 && counted(pieceCount, 'piece')].filter(Boolean).join(', ');
}

function measurementText(name, { units, [name]: cm }) {
  if (!cm) return null;
  const figure = formatMeasurement(name, cm, units);
  return figure.endsWith('"') ? figure : `${figure} ${units}`;
}

export function ClientProfile({ client }) {
  const measurements = Object.entries(MEASUREMENTS).map(([name, { label }]) => [
    label,
    measurementText(name, client),
  ]);
  const facts = [
    ['Tops', client.sizes?.top],
    ['Bottoms', client.sizes?.bottom],
    ['Dresses', client.sizes?.dress],
    ...measurements,
    ['Fit', client.fitPref],
    ['Style', client.styleTags.join(', ')],
    ['Never send', neverSendText(client.neverSend)],
  ].filter(([, value]) => value);

  return (
    <Card>
      {facts.length === 0 && <Text tone="secondary">She hasn’t filled it in yet.</Text>}
      {facts.map(([label, value]) => (
        <Fact key={label} label={label} value={capitalize(value)} />
      ))}
    </Card>
  );
}
