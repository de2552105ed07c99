import { addressSchema } from '@clothing-rental/rules/schemas/account';
import { useSession } from '../../Context/SessionContext';
import { useSchemaForm } from '../../hooks/forms/useSchemaForm';
import { TextField } from '../forms/Fields';
import { Column, Row } from '../layout/Boxes';

const BLANK = { line1: '', city: '', region: '', postalCode: '', country: 'United States' };

export function useAddressForm(onSaved) {
  const { member, updateMember } = useSession();
  const saved = member.shippingAddress;
  const values = { ...BLANK, name: member.displayName, ...saved, line2: saved?.line2 ?? '' };
  const save = async (shippingAddress) => {
    await updateMember({ shippingAddress });
    onSaved();
  };
  return useSchemaForm(addressSchema, values, save, { followsValues: true });
}

export function AddressFields({ form }) {
  const field = (name, label, autoComplete) => ({
    form,
    name,
    label,
    autoComplete,
    autoCapitalize: 'words',
  });
  return (
    <Column>
      <TextField {...field('name', 'Full name', 'name')} />
      <TextField {...field('line1', 'Street address', 'address-line1')} />
      <TextField {...field('line2', 'Apartment or suite (optional)', 'address-line2')} />
      <TextField {...field('city', 'City')} />
      <Row top>
        <TextField grow {...field('region', 'State')} />
        <TextField
          grow
          {...field('postalCode', 'ZIP code', 'postal-code')}
          autoCapitalize="characters"
        />
      </Row>
      <TextField {...field('country', 'Country', 'country')} />
    </Column>
  );
}
