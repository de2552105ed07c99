import { http, sendWithKey } from './client';

const REQUEST_OF_EDIT = {
  put: ({ item, size, position }) => ['put', `/closet/${item.id}`, { size, position }],
  remove: ({ itemIds: [itemId] }) => ['delete', `/closet/${itemId}`],
  order: ({ itemIds }) => ['post', '/closet/order', { itemIds }],
  toFavorites: ({ itemIds }) => ['post', '/closet/to-favorites', { itemIds }],
  heart: ({ item, isFavorite }) => [isFavorite ? 'put' : 'delete', `/favorites/${item.id}`],
};

export const closetApi = {
  read: () => http.get('/closet'),
  fill: (exceptItemIds) => http.post('/closet/fill', { exceptItemIds }),
  sendEdit: (edit) => sendWithKey(edit.key, ...REQUEST_OF_EDIT[edit.type](edit)),
};
