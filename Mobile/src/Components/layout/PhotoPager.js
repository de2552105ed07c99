import { useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useColors } from '../../Context/AppearanceContext';
import { useColumnWidth } from '../../hooks/useColumnWidth';
import { RADIUS } from '../../theme/metrics';
import { Touchable } from '../controls/Touchable';
import { scrollStop } from '../focus/scrollStop';
import { Photo } from './Photo';
import { Text } from './Text';

/** Full-width photos to swipe through. The counter steps on for those who cannot swipe. */
export function PhotoPager({ urls, label, isPrivate }) {
  const width = useColumnWidth();
  const colors = useColors();
  const scroller = useRef(null);
  const [index, setIndex] = useState(0);
  const place = `${index + 1} / ${urls.length}`;

  if (urls.length === 0) return <Photo size="full" />;
  return (
    <View>
      <ScrollView
        ref={scroller}
        {...scrollStop('Photos')}
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={50}
        onScroll={({ nativeEvent }) => setIndex(Math.round(nativeEvent.contentOffset.x / width))}
      >
        {urls.map((url, urlIndex) => (
          <Photo
            key={url}
            url={url}
            size="full"
            isPrivate={isPrivate}
            label={`${label}, photo ${urlIndex + 1}`}
            style={{ width }}
          />
        ))}
      </ScrollView>
      {urls.length > 1 && (
        <Touchable
          label={`Photo ${place}. Next photo`}
          style={styles.counterTarget}
          onPress={() => scroller.current.scrollTo({ x: ((index + 1) % urls.length) * width })}
        >
          <View style={[styles.counter, { backgroundColor: colors.card }]}>
            <Text variant="tag">{place}</Text>
          </View>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  counterTarget: { position: 'absolute', right: 4, bottom: 4, padding: 10 },
  counter: { paddingHorizontal: 10, paddingVertical: 4, borderRadius: RADIUS.round },
});
