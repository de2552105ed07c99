import { Image } from 'expo-image';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors } from '../../Context/AppearanceContext';
import { useOnline } from '../../hooks/useOnline';
import { authHeaders } from '../../services/api/client';
import { SERVER_URL } from '../../services/device/serverAddress';
import { PHOTO_RATIO } from '../../theme/metrics';
import { Icon } from './Icon';

const WIDTHS = { thumbnail: 160, card: 480, full: 960 };

/**
 * @param url a photo on the server; `isPrivate` if it is a member's
 * @param localUri a photo on this device, shown instead
 */
export function Photo({ url, localUri, size = 'card', fit, isPrivate, label, style }) {
  const source = useMemo(() => {
    if (localUri) return { uri: localUri };
    const headers = isPrivate ? authHeaders() : undefined;
    return url && { uri: `${SERVER_URL}${url}?w=${WIDTHS[size]}`, headers };
  }, [url, localUri, size, isPrivate]);

  // One that could not load is tried again when the network is back.
  const [failedUri, setFailedUri] = useState(null);
  const isOnline = useOnline();
  const isWaiting = !isOnline && failedUri === source?.uri;

  return (
    <View style={[styles.frame, { backgroundColor: useColors().quiet }, style]}>
      {source && !isWaiting ? (
        <Image
          // A recycled cell must go blank, not keep the last item's photo while it loads.
          key={source.uri}
          source={source}
          accessibilityLabel={label ?? ''}
          contentFit={fit}
          cachePolicy="memory-disk"
          draggable={false}
          onError={() => setFailedUri(source.uri)}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon name="hanger" size={size === 'thumbnail' ? 22 : 48} tone="outline" />
      )}
    </View>
  );
}

export function Thumbnail({ item, width = 54, isDimmed }) {
  const style = [styles.thumbnail, { width }, isDimmed && styles.dimmed];
  return <Photo url={item.photoUrls[0]} size={width > 60 ? 'card' : 'thumbnail'} style={style} />;
}

const styles = StyleSheet.create({
  frame: {
    aspectRatio: PHOTO_RATIO,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
  thumbnail: { borderRadius: 6 },
  dimmed: { opacity: 0.45 },
});
