import { useMessages } from '../../Context/MessagesContext';
import { useChange, useRecord } from '../../hooks/data/useServerData';
import { catalogApi } from '../../services/api/catalog';
import * as queryKeys from '../../services/queryKeys';
import { Button } from '../controls/Button';
import { Chip, Strip } from '../controls/Chips';
import { Section } from '../layout/Boxes';
import { filterLabel } from './SearchFilters';

function describe({ query, filters }) {
  const chosen = Object.entries(filters).map(([name, value]) => filterLabel(name, value));
  return [query, ...chosen].filter(Boolean).join(' · ');
}

export function RecentSearches({ onChoose }) {
  const { showError } = useMessages();
  const { data: searches } = useRecord(queryKeys.searchHistory(), catalogApi.recentSearches);
  const clear = useChange(catalogApi.clearSearches, {
    refreshes: queryKeys.afterSearchHistoryChange,
    onError: showError,
  });
  if (!searches?.length) return null;

  return (
    <Section
      title="Recent searches"
      action={<Button kind="text" label="Clear" fullLabel="Clear history" onPress={clear.mutate} />}
    >
      <Strip>
        {searches.map((search) => (
          <Chip
            key={search.id}
            icon="history"
            label={describe(search)}
            onPress={() => onChoose(search)}
          />
        ))}
      </Strip>
    </Section>
  );
}
