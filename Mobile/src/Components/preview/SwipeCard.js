import { StyleSheet } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { RADIUS } from '../../theme/metrics';
import { Card, Column } from '../layout/Boxes';
import { Photo } from '../layout/Photo';
import { Text } from '../layout/Text';
import { Pill } from '../status/Notes';

const SWIPE_DISTANCE = 100;
const DEGREES_PER_POINT = 0.04;

export function PreviewFace({ item, style, ...props }) {
  return (
    <Card style={[styles.face, style]} {...props}>
      <Photo
        url={item.photoUrls[0]}
        size="full"
        fit="contain"
        grow
        label={item.name}
        style={styles.photo}
      />
      <Column gap={2} style={styles.words}>
        <Text variant="overline" tone="secondary">
          {item.brand}
        </Text>
        <Text variant="title" numberOfLines={2}>
          {item.name}
        </Text>
      </Column>
    </Card>
  );
}

/** @param onSwipe gets true for a swipe to the right, which means "would rent" */
export function SwipeCard({ item, onSwipe }) {
  const offset = useSharedValue(0);

  const pan = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-10, 10])
    .onUpdate(({ translationX }) => offset.set(translationX))
    .onEnd(({ translationX }) => {
      if (Math.abs(translationX) > SWIPE_DISTANCE) onSwipe(translationX > 0);
    })
    .onFinalize(() => offset.set(withSpring(0)));

  const moved = useAnimatedStyle(() => ({
    transform: [{ translateX: offset.get() }, { rotate: `${offset.get() * DEGREES_PER_POINT}deg` }],
  }));
  const towardsYes = useAnimatedStyle(() => ({ opacity: offset.get() / SWIPE_DISTANCE }));
  const towardsNo = useAnimatedStyle(() => ({ opacity: -offset.get() / SWIPE_DISTANCE }));

  return (
    <GestureDetector gesture={pan}>
      <Animated.View style={[StyleSheet.absoluteFill, moved]}>
        <PreviewFace item={item} />
        <Animated.View aria-hidden style={[styles.stamp, styles.yes, towardsYes]}>
          <Pill tone="success" label="Would rent" />
        </Animated.View>
        <Animated.View aria-hidden style={[styles.stamp, styles.no, towardsNo]}>
          <Pill tone="danger" label="Not for me" />
        </Animated.View>
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  face: { flex: 1, padding: 0, gap: 0 },
  photo: {
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
  words: { padding: 14 },
  stamp: { position: 'absolute', top: 16 },
  yes: { left: 16 },
  no: { right: 16 },
});
