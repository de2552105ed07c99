import { STYLE_TAGS } from '@clothing-rental/rules/catalog';
import { startingUnit } from '@clothing-rental/rules/measurementUnits';
import { FIT_PREFS, fitProfileSchema } from '@clothing-rental/rules/schemas/account';
import { capitalize } from '@clothing-rental/rules/text';
import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { BodySizeField } from '../../Components/account/BodySizeField';
import { MeasurementCheck } from '../../Components/account/MeasurementCheck';
import {
  MeasurementFields,
  unfilledMeasurements,
} from '../../Components/account/MeasurementFields';
import { NeverSendField } from '../../Components/account/NeverSendField';
import { SkipToHome } from '../../Components/account/SkipToHome';
import { ChoiceField, SubmitButton } from '../../Components/forms/Fields';
import { UnsavedGuard } from '../../Components/forms/UnsavedGuard';
import { Card, Row, Section } from '../../Components/layout/Boxes';
import { Page, Scroll } from '../../Components/layout/Page';
import { Text } from '../../Components/layout/Text';
import { useMessages } from '../../Context/MessagesContext';
import { useSession } from '../../Context/SessionContext';
import { useSchemaForm } from '../../hooks/forms/useSchemaForm';
import { useConfirmedFigures } from '../../hooks/useConfirmedFigures';
import { deviceLocale } from '../../services/device/locale';
import * as queryKeys from '../../services/queryKeys';
import { invalidate } from '../../services/refreshing';

function valuesOf(member) {
  return {
    ...unfilledMeasurements(member),
    sizes: { top: '', bottom: '', dress: '', ...member.sizes },
    fitPref: member.fitPref ?? 'fitted',
    styleTags: member.styleTags,
    neverSend: member.neverSend,
  };
}

export function FitProfileScreen({ navigation }) {
  const { member, updateMember } = useSession();
  const { confirm } = useMessages();
  const client = useQueryClient();
  const { confirmFigures } = useConfirmedFigures();
  const [chosenUnits, setUnits] = useState(null);
  const units = chosenUnits ?? startingUnit(member, deviceLocale());
  const isOnboarding = !navigation.canGoBack();

  const form = useSchemaForm(fitProfileSchema(units), valuesOf(member), async (profile) => {
    // What the member typed has passed the form's own question, so For You need not ask again.
    await confirmFigures(profile);
    await updateMember({ ...profile, units });
    for (const kind of queryKeys.resetByFitProfileChange) client.resetQueries({ queryKey: kind() });
    invalidate(client, queryKeys.afterFitProfileChange);
    if (!isOnboarding) confirm('Fit profile saved');
    if (!navigation.isFocused()) return;
    if (isOnboarding) navigation.replace('Plans');
    else navigation.goBack();
  });

  return (
    <Page
      title="Fit Profile"
      actions={isOnboarding && <SkipToHome />}
      footer={
        <SubmitButton form={form} isLong label={isOnboarding ? 'Save and see plans' : 'Save'} />
      }
    >
      <Scroll>
        <Text tone="secondary">
          We rank every piece by your sizes and style. Your measurements stay private.
        </Text>
        <Section title="Your sizes">
          <Card>
            <Row top gap={8}>
              <BodySizeField form={form} name="sizes.top" label="Tops" />
              <BodySizeField form={form} name="sizes.bottom" label="Bottoms" />
              <BodySizeField form={form} name="sizes.dress" label="Dresses" />
            </Row>
            <ChoiceField
              form={form}
              name="fitPref"
              label="Fit preference"
              options={FIT_PREFS}
              labelOf={capitalize}
            />
          </Card>
        </Section>
        <Section title="Measurements">
          <MeasurementCheck />
          <MeasurementFields form={form} units={units} onChangeUnits={setUnits} />
        </Section>
        <Section title="Your style">
          <Card>
            <ChoiceField
              form={form}
              name="styleTags"
              label="Style tags"
              hint="Two or three work best."
              options={STYLE_TAGS}
              labelOf={capitalize}
            />
            <NeverSendField form={form} />
          </Card>
        </Section>
      </Scroll>
      <UnsavedGuard form={form} />
    </Page>
  );
}
