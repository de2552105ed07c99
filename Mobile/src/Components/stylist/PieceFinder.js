import { useState } from 'react';
import { useSearchPages } from '../../hooks/data/useServerData';
import { useDebouncedText } from '../../hooks/useDebouncedText';
import { catalogApi } from '../../services/api/catalog';
import * as queryKeys from '../../services/queryKeys';
import { Button } from '../controls/Button';
import { SearchBox } from '../controls/SearchBox';
import { Sheet } from '../layout/Sheet';
import { Text } from '../layout/Text';
import { Loaded } from '../status/Loaded';
import { RowPlaceholders } from '../status/Placeholders';
import { ErrorNote } from '../status/Notes';
import { ClientItem } from './ClientItem';

/** A search of the catalog for one member. `buttonFor` gives the props of each piece's button. */
export function PieceFinder({ title, client, buttonFor, error, onClose }) {
  const [text, setText] = useState('');
  const search = { query: useDebouncedText(text), filters: {} };
  const results = useSearchPages(queryKeys.search(search), catalogApi.search(search), 'items');

  function renderResults() {
    if (results.rows.length === 0) return <Text tone="secondary">Nothing matches that.</Text>;
    return results.rows.map((item) => {
      const button = buttonFor(item);
      const fullLabel = `${button.label}: ${item.name}`;
      return (
        <ClientItem
          key={item.id}
          item={item}
          client={client}
          trailing={<Button kind="secondary" small fullLabel={fullLabel} {...button} />}
        />
      );
    });
  }

  const footer = (
    <>
      <ErrorNote error={error} />
      <Button label="Done" onPress={onClose} />
    </>
  );

  return (
    <Sheet title={title} footer={footer} onClose={onClose}>
      <SearchBox label="Search pieces, brands, colors" value={text} onChange={setText} />
      <Loaded query={results} placeholder={<RowPlaceholders />}>
        {renderResults}
      </Loaded>
      {results.hasNextPage && <Button kind="text" label="Show more" onPress={results.loadMore} />}
    </Sheet>
  );
}
