import { counted } from '@clothing-rental/rules/text';
import { useState } from 'react';
import { Linking, StyleSheet, View } from 'react-native';
import { pickPhotos } from '../../services/device/photoPicker';
import { RADIUS } from '../../theme/metrics';
import { Button } from '../controls/Button';
import { Strip } from '../controls/Chips';
import { IconButton } from '../controls/IconButton';
import { Row } from '../layout/Boxes';
import { Photo } from '../layout/Photo';
import { ErrorNote } from '../status/Notes';
import { Labelled } from './Input';

/** @param photos each has a `uri` on this device, a `url` on the server, or both */
export function PhotoChooser({ photos, limit, onChange }) {
  const [problem, setProblem] = useState(null);

  async function addFrom(source) {
    setProblem(null);
    try {
      const { uris, leftOut } = await pickPhotos(source, limit - photos.length);
      onChange([...photos, ...uris.map((uri) => ({ uri }))]);
      if (leftOut > 0) {
        setProblem({
          message: `The limit is ${limit}, so we left out ${counted(leftOut, 'photo')}.`,
        });
      }
    } catch (error) {
      setProblem(error);
    }
  }

  const adder = { kind: 'secondary', grow: true, disabled: photos.length >= limit };
  return (
    <Labelled label={`Photos (${photos.length} of ${limit})`}>
      {photos.length > 0 && (
        <Strip>
          {photos.map((photo, index) => (
            <View key={photo.uri ?? photo.url}>
              <Photo localUri={photo.uri} url={photo.url} style={styles.photo} />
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
      <Row>
        <Button {...adder} icon="camera-outline" label="Camera" onPress={() => addFrom('camera')} />
        <Button
          {...adder}
          icon="image-outline"
          label="Library"
          onPress={() => addFrom('library')}
        />
      </Row>
      <ErrorNote error={problem}>
        {problem?.code === 'permission_denied' && (
          <Button
            kind="secondary"
            small
            label="Open Settings"
            onPress={() => Linking.openSettings()}
          />
        )}
      </ErrorNote>
    </Labelled>
  );
}

const styles = StyleSheet.create({
  photo: { width: 132, borderRadius: RADIUS.control },
  remove: { position: 'absolute', top: 0, right: 0 },
});
