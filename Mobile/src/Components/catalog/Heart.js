import { useClosetPart } from '../../Context/ClosetContext';
import { IconButton } from '../controls/IconButton';

export function Heart({ item, ...button }) {
  const isFavorite = useClosetPart(({ favoriteIds }) => favoriteIds.has(item.id));
  const edit = useClosetPart((closet) => closet.edit);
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
