import * as queryKeys from '../../services/queryKeys';
import { useChange } from './useServerData';

export function useMarkRead(mark, handlers) {
  return useChange(mark, { refreshes: queryKeys.afterMarkRead, ...handlers });
}
