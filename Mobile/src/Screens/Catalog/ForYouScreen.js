import { isInStock, neverSendMatches } from '@clothing-rental/rules/catalog';
import { useEffect, useMemo } from 'react';
import { ForYouHeader } from '../../Components/catalog/ForYouHeader';
import { ItemGrid } from '../../Components/catalog/ItemGrid';
import { MemberTab } from '../../Components/layout/MemberTab';
import { EmptyState } from '../../Components/status/EmptyState';
import { useMember } from '../../Context/SessionContext';
import { usePages } from '../../hooks/data/useServerData';
import { catalogApi } from '../../services/api/catalog';
import * as queryKeys from '../../services/queryKeys';

// The order stays the same while a member browses, until she refreshes or 15 minutes pass.
const STABLE_ORDER = { staleTime: 15 * 60 * 1000 };

export function ForYouScreen({ navigation }) {
  const { neverSend, sizes, styleTags } = useMember();

  const queryKey = queryKeys.forYou({ sizes, styleTags });
  const list = usePages(queryKey, catalogApi.forYou, 'items', STABLE_ORDER);
  const { refetch } = list;

  useEffect(
    () => navigation.addListener('tabPress', () => navigation.isFocused() && refetch()),
    [navigation, refetch],
  );

  const rows = useMemo(
    () =>
      list.rows.filter((item) => isInStock(item) && neverSendMatches(item, neverSend).length === 0),
    [list.rows, neverSend],
  );

  return (
    <MemberTab isWordmark>
      <ItemGrid
        list={list}
        rows={rows}
        showsReason
        header={<ForYouHeader />}
        empty={
          <EmptyState
            icon="hanger"
            message="Nothing is in stock for you right now."
            action="Browse everything"
            onPress={() => navigation.navigate('Browse')}
          />
        }
      />
    </MemberTab>
  );
}
