import { useCloset } from '../../Context/ClosetContext';
import { IconButton } from '../controls/IconButton';

export function Heart({ item, ...button }) {
  const { favoriteIds, edit } = useCloset();
  const isFavorite = favoriteIds.has(item.id);
  return (
    <IconButton
      icon={isFavorite ? 'heart' : 'heart-outline'}
      tone={isFavorite ? 'heart' : 'text'}
      fill="card"
      role="checkbox"
      aria-checked={isFavorite}
      label={`Favorite ${item.name}`}
      onPress={() => edit({ type: 'heart', item, isFavorite: !isFavorite })}
      {...button}
    />
  );
}
