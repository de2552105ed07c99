import { formatMeasurement } from '@clothing-rental/rules/measurements';
import { chartBandOf, profileSizeFor, SIZE_CHART } from '@clothing-rental/rules/sizes';
import { StyleSheet, View } from 'react-native';
import { useColors } from '../../Context/AppearanceContext';
import { useMember } from '../../Context/SessionContext';
import { RADIUS } from '../../theme/metrics';
import { Row } from '../layout/Boxes';
import { Sheet } from '../layout/Sheet';
import { Text } from '../layout/Text';

function ChartRow({ cells, variant = 'small', isProfileSize }) {
  const { infoFill } = useColors();
  return (
    <Row gap={4} style={[styles.row, isProfileSize && { backgroundColor: infoFill }]}>
      {cells.map((cell, index) => (
        <Text key={index} variant={isProfileSize ? 'label' : variant} style={styles.cell}>
          {cell}
        </Text>
      ))}
    </Row>
  );
}

export function SizeChart({ category, onClose }) {
  const { sizes, units } = useMember();
  const profileBand = chartBandOf(profileSizeFor(category, sizes));

  return (
    <Sheet title={`Size chart (${units})`} onClose={onClose}>
      <View>
        <ChartRow variant="overline" cells={['Size', 'US', 'Bust', 'Waist', 'Hip']} />
        {SIZE_CHART.map((band) => (
          <ChartRow
            key={band.letter}
            isProfileSize={band === profileBand}
            cells={[
              band === profileBand ? `${band.letter} · you` : band.letter,
              band.numbers.join('–'),
              ...['bust', 'waist', 'hip'].map((part) =>
                formatMeasurement(`${part}Cm`, band[part], units),
              ),
            ]}
          />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { padding: 8, borderRadius: RADIUS.control },
  cell: { flex: 1 },
});
