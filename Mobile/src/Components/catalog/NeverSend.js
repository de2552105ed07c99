import { neverSendMatches } from '@clothing-rental/rules/catalog';
import { useState } from 'react';
import { useMessages } from '../../Context/MessagesContext';
import { useSession } from '../../Context/SessionContext';
import { useChange } from '../../hooks/data/useServerData';
import * as queryKeys from '../../services/queryKeys';
import { Button } from '../controls/Button';
import { MenuRow } from '../controls/MenuRows';
import { Column } from '../layout/Boxes';
import { Sheet } from '../layout/Sheet';
import { Text } from '../layout/Text';
import { Note } from '../status/Notes';

function choicesFor(item) {
  return [
    { entry: item.id, icon: 'hanger', title: 'This piece' },
    { entry: item.brand, icon: 'tag-outline', title: `Anything by ${item.brand}` },
    ...item.colors.map((color) => ({
      entry: color,
      icon: 'palette-outline',
      title: `Anything ${color}`,
    })),
  ];
}

/** Offers "Never send this", or says why the item is ruled out and offers to undo that. */
export function NeverSend({ item }) {
  const { member, setNeverSend } = useSession();
  const { confirm, showError } = useMessages();
  const [isChoosing, setIsChoosing] = useState(false);

  // For You hides listed items by itself, but must ask again for those that were left out.
  const allow = useChange((entry) => setNeverSend(entry, false), {
    refreshes: queryKeys.afterNeverSendRemoval,
    onError: showError,
  });
  const ruleOut = useChange((entry) => setNeverSend(entry, true), {
    onError: showError,
    onSuccess: (_member, entry) =>
      confirm('Added to your never-send list', {
        label: 'Undo',
        onPress: () => allow.mutate(entry),
      }),
  });

  function choose(entry) {
    setIsChoosing(false);
    ruleOut.mutate(entry);
  }

  const [match] = neverSendMatches(item, member.neverSend);
  if (match) {
    const what = match === item.id ? 'This piece' : `“${match}”`;
    return (
      <Note tone="warning" icon="cancel" text={`${what} is on your never-send list.`}>
        <Button kind="secondary" small label="Allow it again" onPress={() => allow.mutate(match)} />
      </Note>
    );
  }

  return (
    <>
      <Button
        kind="text"
        icon="cancel"
        label="Never send this"
        onPress={() => setIsChoosing(true)}
      />
      {isChoosing && (
        <Sheet title="Never send" onClose={() => setIsChoosing(false)}>
          <Text variant="small" tone="secondary">
            It leaves For You at once. You can change this in your fit profile.
          </Text>
          <Column gap={0}>
            {choicesFor(item).map(({ entry, ...row }) => (
              <MenuRow key={entry} leadsOn={false} onPress={() => choose(entry)} {...row} />
            ))}
          </Column>
        </Sheet>
      )}
    </>
  );
}
