import { useChange } from './useServerData';

export function useMarkRead(mark, handlers) {
  return useChange(mark, { refreshes: ['updates', 'latestUpdates'], ...handlers });
}
