import { ACCOUNT_ACTIONS } from '@clothing-rental/rules/account';
import { usePages } from '../../hooks/data/useServerData';
import { staffApi } from '../../services/api/staff';
import * as queryKeys from '../../services/queryKeys';
import { formatMoment } from '../../services/timeFormats';
import { Button } from '../controls/Button';
import { Card, Column, Section } from '../layout/Boxes';
import { Text } from '../layout/Text';
import { ErrorNote } from '../status/Notes';

function Event({ action, detail, actorName, createdAt }) {
  return (
    <Column gap={2}>
      <Text>{ACCOUNT_ACTIONS[action]}</Text>
      {detail && <Text variant="small">{detail}</Text>}
      <Text variant="small" tone="secondary">
        {`${actorName ?? 'The staff command'} · ${formatMoment(createdAt)}`}
      </Text>
    </Column>
  );
}

/** What staff have done to an account, if anything. */
export function AccountHistory({ memberId }) {
  const events = usePages(queryKeys.staffEvents(memberId), staffApi.events(memberId), 'events');
  if (events.rows.length === 0 && !events.error) return null;
  return (
    <Section title="Changes by staff">
      <Card>
        {events.rows.map((event) => (
          <Event key={event.id} {...event} />
        ))}
        <ErrorNote error={events.error} />
        {events.hasNextPage && (
          <Button kind="text" label="Show earlier" onPress={events.loadMore} />
        )}
      </Card>
    </Section>
  );
}
