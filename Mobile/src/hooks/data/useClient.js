import { stylistApi } from '../../services/api/stylist';
import * as queryKeys from '../../services/queryKeys';
import { useRecord } from './useServerData';

/** What a stylist knows of a `member`: her fit profile, her closet's `entries`, and her `picks`. */
export function useClient(memberId) {
  return useRecord(queryKeys.client(memberId), () => stylistApi.client(memberId));
}
