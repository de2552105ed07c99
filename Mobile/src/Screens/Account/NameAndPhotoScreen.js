import { displayNameSchema } from '@clothing-rental/rules/schemas/account';
import { StyleSheet } from 'react-native';
import { Avatar } from '../../Components/account/Avatar';
import { Button } from '../../Components/controls/Button';
import { SubmitButton, TextField } from '../../Components/forms/Fields';
import { PhotoSources } from '../../Components/forms/PhotoSources';
import { UnsavedGuard } from '../../Components/forms/UnsavedGuard';
import { Card, Column } from '../../Components/layout/Boxes';
import { Page, Scroll } from '../../Components/layout/Page';
import { useSession } from '../../Context/SessionContext';
import { useFinish } from '../../hooks/forms/useFinish';
import { photosSchema, usePhotosField } from '../../hooks/forms/usePhotosField';
import { useSchemaForm } from '../../hooks/forms/useSchemaForm';

const formSchema = displayNameSchema.extend({ photos: photosSchema });

export function NameAndPhotoScreen() {
  const { member, updateMember } = useSession();
  const finish = useFinish();
  const saved = {
    displayName: member.displayName,
    photos: member.avatarUrl ? [{ url: member.avatarUrl }] : [],
  };
  const form = useSchemaForm(formSchema, saved, save);
  const photos = usePhotosField(form);
  const [photo] = photos.value;

  async function save({ displayName }) {
    const [avatarUrl = null] = await photos.upload();
    await updateMember({ displayName, avatarUrl });
    finish('Profile saved');
  }

  return (
    <Page title="Name and photo" footer={<SubmitButton form={form} label="Save" />}>
      <Scroll isLocked={form.isSubmitting}>
        <Card>
          <Column gap={4} style={styles.portrait}>
            <Avatar
              person={{ ...member, avatarUrl: photo?.url }}
              localUri={photo?.uri}
              size={112}
            />
            {photo && (
              <Button kind="text" label="Remove photo" onPress={() => photos.onChange([])} />
            )}
          </Column>
          <PhotoSources room={1} onPicked={photos.onChange} />
        </Card>
        <Card>
          <TextField
            form={form}
            name="displayName"
            label="Name"
            hint="Members see your name and photo beside what you write."
            autoComplete="name"
            autoCapitalize="words"
          />
        </Card>
      </Scroll>
      <UnsavedGuard form={form} />
    </Page>
  );
}

const styles = StyleSheet.create({
  portrait: { alignItems: 'center' },
});
