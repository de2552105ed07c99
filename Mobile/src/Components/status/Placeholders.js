import { useEffect, useState } from 'react';
import { Animated, Platform, StyleSheet, View } from 'react-native';
import { useColors } from '../../Context/AppearanceContext';
import { GUTTER, RADIUS } from '../../theme/metrics';

const PULSE_MS = 700;

function Pulse({ count, style, blockStyle }) {
  const backgroundColor = useColors().quiet;
  const [opacity] = useState(() => new Animated.Value(1));

  useEffect(() => {
    const options = { duration: PULSE_MS, useNativeDriver: Platform.OS !== 'web' };
    const fades = [0.4, 1].map((toValue) => Animated.timing(opacity, { toValue, ...options }));
    const pulse = Animated.loop(Animated.sequence(fades));
    pulse.start();
    return () => pulse.stop();
  }, [opacity]);

  return (
    <Animated.View accessible role="progressbar" aria-label="Loading" style={[style, { opacity }]}>
      {Array.from({ length: count }, (_unused, index) => (
        <View key={index} style={[styles.block, blockStyle, { backgroundColor }]} />
      ))}
    </Animated.View>
  );
}

export function RowPlaceholders({ count = 4, padded }) {
  return (
    <Pulse count={count} style={[styles.rows, padded && styles.padded]} blockStyle={styles.row} />
  );
}

export function GridPlaceholders() {
  return <Pulse count={4} style={styles.grid} blockStyle={styles.tile} />;
}

const styles = StyleSheet.create({
  block: { borderRadius: RADIUS.card },
  rows: { gap: 12 },
  padded: { padding: GUTTER },
  row: { height: 104 },
  grid: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', rowGap: 12 },
  tile: { width: '48%', height: 300 },
});
