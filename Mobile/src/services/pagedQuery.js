/** The options of an infinite query over a list that the server pages by cursor. */
export function pagedQuery(queryKey, fetchPage) {
  return {
    queryKey,
    queryFn: ({ pageParam, signal }) => fetchPage(pageParam, signal),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
  };
}
