import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useCloset } from '../../Context/ClosetContext';
import { usePages } from '../../hooks/data/useServerData';
import { catalogApi } from '../../services/api/catalog';
import { favoritesWith } from '../../services/pendingEdits';
import * as queryKeys from '../../services/queryKeys';
import { ItemGrid } from '../catalog/ItemGrid';
import { EmptyState } from '../status/EmptyState';

export function FavoritesGrid() {
  const navigation = useNavigation();
  const { edits } = useCloset();
  const favorites = usePages(queryKeys.favorites(), catalogApi.favorites, 'items');
  const rows = useMemo(() => favoritesWith(favorites.rows, edits), [favorites.rows, edits]);

  return (
    <ItemGrid
      list={favorites}
      rows={rows}
      empty={
        <EmptyState
          icon="heart-outline"
          message="Tap the heart on anything you love, and find it here."
          action="Find pieces"
          onPress={() => navigation.navigate('ForYou')}
        />
      }
    />
  );
}
