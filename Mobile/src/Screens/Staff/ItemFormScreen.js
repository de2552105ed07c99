import { CATEGORIES, OCCASIONS, STYLE_TAGS } from '@clothing-rental/rules/catalog';
import { ITEM_PHOTO_LIMIT } from '@clothing-rental/rules/schemas/catalog';
import { capitalize } from '@clothing-rental/rules/text';
import { ChoiceField, SubmitButton, TextField } from '../../Components/forms/Fields';
import { PhotoChooser } from '../../Components/forms/PhotoChooser';
import { UnsavedGuard } from '../../Components/forms/UnsavedGuard';
import { Card, Row } from '../../Components/layout/Boxes';
import { Page, Scroll } from '../../Components/layout/Page';
import { itemFormSchema, itemFormValues } from '../../Components/staff/itemForm';
import { Loaded } from '../../Components/status/Loaded';
import { usePhotosField } from '../../hooks/forms/usePhotosField';
import { useSchemaForm } from '../../hooks/forms/useSchemaForm';
import { useStaffItem } from '../../hooks/data/useStaffData';
import { staffApi } from '../../services/api/staff';

function ItemForm({ item, navigation }) {
  const form = useSchemaForm(itemFormSchema, itemFormValues(item), save);
  const photos = usePhotosField(form);

  async function save({ photos: _photos, ...fields }) {
    const changes = { ...fields, photoUrls: await photos.upload() };
    const saved = await (item
      ? staffApi.updateItem(item.id, changes)
      : staffApi.createItem(changes));
    if (navigation.isFocused()) navigation.popTo('StockItem', { itemId: saved.id });
  }

  const choice = { form, labelOf: capitalize };
  return (
    <Page
      title={item ? 'Edit style' : 'New style'}
      footer={<SubmitButton form={form} isLong label={item ? 'Save' : 'Save and add stock'} />}
    >
      <Scroll isLocked={form.isSubmitting}>
        <PhotoChooser photos={photos.value} limit={ITEM_PHOTO_LIMIT} onChange={photos.onChange} />
        <Card>
          <TextField form={form} name="brand" label="Brand" autoCapitalize="words" />
          <TextField form={form} name="name" label="Name" autoCapitalize="words" />
          <TextField
            form={form}
            name="colors"
            label="Colors"
            placeholder="navy, white"
            autoCapitalize="none"
          />
          <Row top>
            <TextField
              grow
              form={form}
              name="retailPrice"
              label="Retail price ($)"
              inputMode="decimal"
            />
            <TextField
              grow
              form={form}
              name="purchasePrice"
              label="Member price ($)"
              inputMode="decimal"
            />
          </Row>
        </Card>
        <Card>
          <ChoiceField {...choice} name="category" label="Category" options={CATEGORIES} />
          <ChoiceField {...choice} name="occasions" label="Occasions" options={OCCASIONS} />
          <ChoiceField {...choice} name="styleTags" label="Style tags" options={STYLE_TAGS} />
        </Card>
      </Scroll>
      <UnsavedGuard form={form} />
    </Page>
  );
}

export function ItemFormScreen({ navigation, route }) {
  const itemId = route.params?.itemId;
  const query = useStaffItem(itemId);
  if (!itemId || query.data) return <ItemForm item={query.data} navigation={navigation} />;
  return (
    <Page title="Edit style">
      <Loaded query={query}>{() => null}</Loaded>
    </Page>
  );
}
