import { displayNameSchema } from '@clothing-rental/rules/schemas/account';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { z } from 'zod';
import { Avatar } from '../../Components/account/Avatar';
import { Button } from '../../Components/controls/Button';
import { SubmitButton, TextField } from '../../Components/forms/Fields';
import { PhotoSources } from '../../Components/forms/PhotoSources';
import { UnsavedGuard } from '../../Components/forms/UnsavedGuard';
import { Card, Column } from '../../Components/layout/Boxes';
import { Page, Scroll } from '../../Components/layout/Page';
import { useMessages } from '../../Context/MessagesContext';
import { useSession } from '../../Context/SessionContext';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { mediaApi } from '../../services/api/media';

const formSchema = displayNameSchema.extend({ photos: z.array(z.any()) });

export function NameAndPhotoScreen({ navigation }) {
  const { member, updateMember } = useSession();
  const { confirm } = useMessages();
  const saved = {
    displayName: member.displayName,
    photos: member.avatarUrl ? [{ url: member.avatarUrl }] : [],
  };
  const form = useSchemaForm(formSchema, saved, save);
  const photos = useController({ control: form.control, name: 'photos' }).field;
  const [photo] = photos.value;

  async function save({ displayName, photos: chosen }) {
    const [avatarUrl = null] = await mediaApi.uploadAll(chosen, photos.onChange);
    await updateMember({ displayName, avatarUrl });
    confirm('Profile saved');
    if (navigation.isFocused()) navigation.goBack();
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
