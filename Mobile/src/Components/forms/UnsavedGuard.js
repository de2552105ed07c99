import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { Button } from '../controls/Button';
import { Sheet } from '../layout/Sheet';
import { Text } from '../layout/Text';

/** Asks before leaving a form with changes. A form that has been saved leaves freely. */
export function UnsavedGuard({ form }) {
  const navigation = useNavigation();
  const [heldAction, setHeldAction] = useState(null);
  usePreventRemove(form.isDirty && !form.isSubmitting, ({ data }) => setHeldAction(data.action));
  if (!heldAction) return null;

  const stay = () => setHeldAction(null);
  return (
    <Sheet title="Discard your changes?" onClose={stay}>
      <Text>What you entered here hasn’t been saved.</Text>
      <Button label="Keep editing" onPress={stay} />
      <Button kind="danger" label="Discard" onPress={() => navigation.dispatch(heldAction)} />
    </Sheet>
  );
}
