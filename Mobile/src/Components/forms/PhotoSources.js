import { counted } from '@clothing-rental/rules/text';
import { useState } from 'react';
import { Linking } from 'react-native';
import { pickPhotos } from '../../services/device/photoPicker';
import { Button } from '../controls/Button';
import { Row } from '../layout/Boxes';
import { ErrorNote } from '../status/Notes';

/**
 * The Camera and Library buttons.
 * @param room how many photos the user may pick
 * @param onPicked gets one or more `{ uri }`
 */
export function PhotoSources({ room, onPicked }) {
  const [problem, setProblem] = useState(null);

  async function pickFrom(source) {
    setProblem(null);
    try {
      const { uris, leftOut } = await pickPhotos(source, room);
      if (uris.length > 0) onPicked(uris.map((uri) => ({ uri })));
      if (leftOut > 0) {
        setProblem({
          message: `There is room for ${room}, so we left out ${counted(leftOut, 'photo')}.`,
        });
      }
    } catch (error) {
      setProblem(error);
    }
  }

  const button = { kind: 'secondary', grow: true, disabled: room <= 0 };
  return (
    <>
      <Row>
        <Button
          {...button}
          icon="camera-outline"
          label="Camera"
          onPress={() => pickFrom('camera')}
        />
        <Button
          {...button}
          icon="image-outline"
          label="Library"
          onPress={() => pickFrom('library')}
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
    </>
  );
}
