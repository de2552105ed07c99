import { onlineManager } from '@tanstack/react-query';
import { Image } from 'expo-image';
import { useEffect, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors } from '../../Context/AppearanceContext';
import { authHeaders } from '../../services/api/client';
import { SERVER_URL } from '../../services/device/serverAddress';
import { PHOTO_RATIO } from '../../theme/metrics';
import { Icon } from './Icon';

const WIDTHS = { thumbnail: 160, card: 480, full: 960 };

const sizedUri = (url, size) => `${SERVER_URL}${url}?w=${WIDTHS[size]}`;

/** Whether `uri` could not load. It is tried again when the network comes back. */
function useFailure(uri) {
  const [failedUri, setFailedUri] = useState(null);
  useEffect(() => onlineManager.subscribe((isOnline) => isOnline && setFailedUri(null)), []);
  return [failedUri === uri, () => setFailedUri(uri)];
}

function Layer({ uri, isPrivate, label = '', fit, onError }) {
  const source = useMemo(
    () => ({ uri, headers: isPrivate ? authHeaders() : undefined }),
    [uri, isPrivate],
  );
  return (
    <Image
      // A recycled cell must go blank, not keep the last item's photo while it loads.
      key={uri}
      source={source}
      // VoiceOver passes over a label without this.
      accessible={label !== ''}
      accessibilityLabel={label}
      contentFit={fit}
      cachePolicy="memory-disk"
      draggable={false}
      onError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}

/**
 * @param url a photo on the server; `isPrivate` if it is a member's
 * @param localUri a photo on this device, shown instead
 * @param grow to fill the room that it is given, in place of keeping a photo's shape
 */
export function Photo({ url, localUri, size = 'card', fit, isPrivate, label, grow, style }) {
  const uri = localUri ?? (url && sizedUri(url, size));
  const [hasFailed, fail] = useFailure(uri);
  const isShown = Boolean(uri) && !hasFailed;
  // The grid has cached this size, so it shows at once, and offline.
  const hasCardBeneath = size === 'full' && Boolean(url) && !isPrivate;
  // On a phone, a later `aspectRatio: 'auto'` would not undo a ratio.
  const shape = grow ? styles.grown : styles.portrait;

  return (
    <View style={[styles.frame, shape, { backgroundColor: useColors().quiet }, style]}>
      {!isShown && <Icon name="hanger" size={size === 'thumbnail' ? 22 : 48} tone="outline" />}
      {hasCardBeneath && <Layer uri={sizedUri(url, 'card')} fit={fit} />}
      {isShown && (
        <Layer
          uri={uri}
          isPrivate={isPrivate && !localUri}
          label={label}
          fit={fit}
          onError={fail}
        />
      )}
    </View>
  );
}

export function Thumbnail({ item, width = 54, isDimmed }) {
  const style = [styles.thumbnail, { width }, isDimmed && styles.dimmed];
  return <Photo url={item.photoUrls[0]} size={width > 60 ? 'card' : 'thumbnail'} style={style} />;
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  portrait: { aspectRatio: PHOTO_RATIO },
  grown: { flex: 1 },
  thumbnail: { borderRadius: 6 },
  dimmed: { opacity: 0.45 },
});
