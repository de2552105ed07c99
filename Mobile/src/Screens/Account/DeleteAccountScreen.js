import { deletionBlock } from '@clothing-rental/rules/account';
import { useState } from 'react';
import { Button } from '../../Components/controls/Button';
import { Card, Section } from '../../Components/layout/Boxes';
import { ConfirmSheet } from '../../Components/layout/ConfirmSheet';
import { Page, Scroll } from '../../Components/layout/Page';
import { Text } from '../../Components/layout/Text';
import { Note } from '../../Components/status/Notes';
import { useSession } from '../../Context/SessionContext';
import { useMembership } from '../../hooks/data/useBilling';
import { useChange } from '../../hooks/data/useServerData';

const CONSEQUENCES = {
  'What goes':
    'Your profile, address, closet, favorites, Looks, photos, comments, likes, reviews, stylist chat, searches and updates.',
  'Your membership':
    'It ends at once, and you are never charged again. The rest of a paid month is not refunded.',
  'What stays': 'Past charges and shipments stay in our books, without your name or address.',
};

export function DeleteAccountScreen({ navigation }) {
  const { deleteAccount } = useSession();
  const [isAsking, setIsAsking] = useState(false);
  const block = deletionBlock(useMembership().data?.subscription?.itemsOut ?? 0);
  const deletion = useChange(deleteAccount);

  const footer = (
    <Button
      kind="danger"
      label="Delete my account"
      disabled={Boolean(block)}
      onPress={() => setIsAsking(true)}
    />
  );

  return (
    <Page title="Delete account" footer={footer}>
      <Scroll>
        {block && (
          <Note role="alert" tone="warning" icon="package-variant" text={block.message}>
            <Button
              kind="secondary"
              small
              label="See my pieces"
              onPress={() => navigation.popTo('Tabs', { screen: 'Shipments' })}
            />
          </Note>
        )}
        {Object.entries(CONSEQUENCES).map(([title, text]) => (
          <Section key={title} title={title}>
            <Card>
              <Text>{text}</Text>
            </Card>
          </Section>
        ))}
      </Scroll>
      {isAsking && (
        <ConfirmSheet
          title="Delete your account?"
          message="This can’t be undone."
          action="Yes, delete everything"
          kind="danger"
          change={deletion}
          onClose={() => setIsAsking(false)}
        />
      )}
    </Page>
  );
}
