import { counted } from '@clothing-rental/rules/text';
import { ItemGrid } from '../../Components/catalog/ItemGrid';
import { MemberTab } from '../../Components/layout/MemberTab';
import { RecentSearches } from '../../Components/search/RecentSearches';
import { SearchFilters } from '../../Components/search/SearchFilters';
import { Button } from '../../Components/controls/Button';
import { SearchBox } from '../../Components/controls/SearchBox';
import { Row } from '../../Components/layout/Boxes';
import { Toolbar } from '../../Components/layout/Page';
import { Text } from '../../Components/layout/Text';
import { EmptyState } from '../../Components/status/EmptyState';
import { useSearch } from '../../hooks/data/useSearch';

export function BrowseScreen() {
  const { text, type, filters, filter, isBlank, search, results, settle, replace } = useSearch();
  const clearAll = () => replace({ query: '', filters: {} });
  const total = results.firstPage?.total;

  const header = (
    <>
      {isBlank && <RecentSearches onChoose={replace} />}
      <Row spread>
        <Text variant="small" tone="secondary" aria-live="polite">
          {total === undefined ? ' ' : counted(total, 'piece')}
        </Text>
        {Object.keys(filters).length > 0 && (
          <Button
            kind="text"
            label="Clear filters"
            onPress={() => replace({ query: text, filters: {} })}
          />
        )}
      </Row>
    </>
  );

  return (
    <MemberTab title="Browse">
      <Toolbar>
        <SearchBox
          label="Search pieces, brands, colors"
          value={text}
          onChange={type}
          onClear={() => replace({ query: '', filters })}
          onSubmit={settle}
        />
        <SearchFilters filters={filters} onChange={filter} />
      </Toolbar>
      <ItemGrid
        list={results}
        topKey={search}
        onOpen={settle}
        header={header}
        empty={
          <EmptyState
            icon="magnify"
            message="Nothing matches that."
            action="Show everything"
            onPress={clearAll}
          />
        }
      />
    </MemberTab>
  );
}
