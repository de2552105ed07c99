import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../../theme/metrics';
import { Strip } from '../controls/Chips';
import { IconButton } from '../controls/IconButton';
import { Photo } from '../layout/Photo';
import { Labelled } from './Input';
import { PhotoSources } from './PhotoSources';

/** @param photos each has a `uri` on this device, a `url` on the server, or both */
export function PhotoChooser({ photos, limit, onChange }) {
  // The user can remove a photo while those that she has just picked are being resized.
  const latest = useRef(photos);
  useEffect(() => {
    latest.current = photos;
  }, [photos]);

  return (
    <Labelled label={`Photos (${photos.length} of ${limit})`}>
      {photos.length > 0 && (
        <Strip>
          {photos.map((photo, index) => (
            <View key={photo.uri ?? photo.url}>
              <Photo localUri={photo.uri} url={photo.url} isPrivate style={styles.photo} />
              <IconButton
                icon="close"
                fill="card"
                label={`Remove photo ${index + 1}`}
                style={styles.remove}
                onPress={() => onChange(photos.filter((other) => other !== photo))}
              />
            </View>
          ))}
        </Strip>
      )}
      <PhotoSources
        room={limit - photos.length}
        onPicked={(picked) => onChange([...latest.current, ...picked])}
      />
    </Labelled>
  );
}

const styles = StyleSheet.create({
  photo: { width: 132, borderRadius: RADIUS.control },
  remove: { position: 'absolute', top: 0, right: 0 },
});
