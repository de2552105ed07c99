import { announcementSchema } from '@clothing-rental/rules/schemas/feed';
import { ChoiceField, SubmitButton, TextField } from '../../Components/forms/Fields';
import { UnsavedGuard } from '../../Components/forms/UnsavedGuard';
import { Card } from '../../Components/layout/Boxes';
import { Page, Scroll } from '../../Components/layout/Page';
import { useFinish } from '../../hooks/forms/useFinish';
import { useSchemaForm } from '../../hooks/forms/useSchemaForm';
import { staffApi } from '../../services/api/staff';

const KINDS = { promo: 'Promotion', service: 'Service update' };

export function AnnounceScreen() {
  const finish = useFinish();
  const form = useSchemaForm(
    announcementSchema,
    { kind: 'promo', title: '', body: '' },
    async (update) => {
      await staffApi.announce(update);
      finish('Your update is on its way');
    },
  );

  return (
    <Page title="Send an update" footer={<SubmitButton form={form} label="Send to members" />}>
      <Scroll>
        <Card>
          <ChoiceField
            form={form}
            name="kind"
            label="Kind"
            hint="A promotion reaches members who turned on Offers. A service update reaches everyone."
            options={Object.keys(KINDS)}
            labelOf={(kind) => KINDS[kind]}
          />
          <TextField form={form} name="title" label="Title" />
          <TextField form={form} name="body" label="Message" multiline />
        </Card>
      </Scroll>
      <UnsavedGuard form={form} />
    </Page>
  );
}
