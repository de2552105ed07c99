export const PAGE = { limit: 24, cursor: '999999' };
export const FIRST_PAGE = { limit: 24, cursor: '0' };

export const plain = () => ({});
export const paged = () => ({ query: PAGE });
export const aboutItem = ({ item }) => ({ params: { itemId: item.id } });
