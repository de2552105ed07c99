import { useState } from 'react';
import { Button } from '../../Components/controls/Button';
import { IconButton } from '../../Components/controls/IconButton';
import { Card, Section } from '../../Components/layout/Boxes';
import { Page, Scroll } from '../../Components/layout/Page';
import { Text } from '../../Components/layout/Text';
import { Loaded } from '../../Components/status/Loaded';
import { ClientItem, neverSendWarning } from '../../Components/stylist/ClientItem';
import { ClientProfile } from '../../Components/stylist/ClientProfile';
import { PieceFinder } from '../../Components/stylist/PieceFinder';
import { useMessages } from '../../Context/MessagesContext';
import { useClient } from '../../hooks/data/useClient';
import { useChange } from '../../hooks/data/useServerData';
import { stylistApi } from '../../services/api/stylist';
import * as queryKeys from '../../services/queryKeys';

function Picks({ client, picks }) {
  const { showError } = useMessages();
  const [isFinding, setIsFinding] = useState(false);
  const add = useChange((item) => stylistApi.addPick(client.id, item.id), {
    refreshes: queryKeys.afterPickChange,
  });
  const remove = useChange((item) => stylistApi.removePick(client.id, item.id), {
    refreshes: queryKeys.afterPickChange,
    onError: showError,
  });

  function buttonFor(item) {
    if (picks.some(({ id }) => id === item.id)) {
      return { label: 'Picked', kind: 'primary', onPress: () => remove.mutate(item) };
    }
    return {
      label: 'Pick',
      disabled: Boolean(neverSendWarning(item, client)),
      isBusy: add.isPending && add.variables === item,
      onPress: () => add.mutate(item),
    };
  }

  function closeFinder() {
    add.reset();
    setIsFinding(false);
  }

  const renderPick = (item) => (
    <ClientItem
      key={item.id}
      item={item}
      client={client}
      trailing={
        <IconButton
          icon="close"
          label={`Remove ${item.name}`}
          onPress={() => remove.mutate(item)}
        />
      }
    />
  );

  return (
    <Section
      title="Picks for her"
      action={
        <Button kind="text" icon="plus" label="Add picks" onPress={() => setIsFinding(true)} />
      }
    >
      <Card>
        {picks.length === 0 && (
          <Text tone="secondary">Picks stand in their own row at the top of her For You.</Text>
        )}
        {picks.map(renderPick)}
      </Card>
      {isFinding && (
        <PieceFinder
          title="Add picks"
          client={client}
          buttonFor={buttonFor}
          error={add.error}
          onClose={closeFinder}
        />
      )}
    </Section>
  );
}

function ClientCloset({ client, entries }) {
  return (
    <Section title="Her closet">
      <Card>
        {entries.length === 0 && <Text tone="secondary">Her closet is empty.</Text>}
        {entries.map(({ item, size, available }) => (
          <ClientItem
            key={item.id}
            item={item}
            client={client}
            detail={available ? `Size ${size}` : `Size ${size} · Unavailable`}
          />
        ))}
      </Card>
    </Section>
  );
}

function ClientPieces({ client, pieces }) {
  if (pieces.length === 0) return null;
  return (
    <Section title="Renting and owned">
      <Card>
        {pieces.map(({ item, size, state, shipmentId }) => (
          <ClientItem
            key={`${shipmentId} ${item.id}`}
            item={item}
            client={client}
            detail={`Size ${size} · ${state === 'purchased' ? 'Owned' : 'Renting now'}`}
          />
        ))}
      </Card>
    </Section>
  );
}

export function ClientScreen({ route }) {
  const query = useClient(route.params.memberId);
  return (
    <Page title={query.data?.member.displayName ?? 'Member'}>
      <Loaded query={query}>
        {({ member, entries, pieces, picks }) => (
          <Scroll query={query}>
            <Section title="Fit profile">
              <ClientProfile client={member} />
            </Section>
            <Picks client={member} picks={picks} />
            <ClientCloset client={member} entries={entries} />
            <ClientPieces client={member} pieces={pieces} />
          </Scroll>
        )}
      </Loaded>
    </Page>
  );
}
