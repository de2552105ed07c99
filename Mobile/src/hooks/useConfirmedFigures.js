import { figuresToCheck } from '@clothing-rental/rules/measurementUnits';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useMember } from '../Context/SessionContext';
import { confirmedFigures } from '../services/confirmedFigures';
import * as queryKeys from '../services/queryKeys';

/** The member's stored figures that are still `toCheck`, and her answers, kept on the device. */
export function useConfirmedFigures() {
  const member = useMember();
  const client = useQueryClient();
  const { data: confirmed } = useQuery({
    queryKey: queryKeys.confirmedFigures(),
    queryFn: () => confirmedFigures.read(member.id),
    networkMode: 'always',
    staleTime: Infinity,
  });

  function keep(figures) {
    client.setQueryData(queryKeys.confirmedFigures(), figures);
    // If the device can't store the member's answer, she is only asked again.
    return confirmedFigures.write(member.id, figures).catch(() => {});
  }

  /** Only figures that would be asked about are kept, so most members store none. */
  async function confirmFigures(profile) {
    const unusual = figuresToCheck(profile).map(({ field, cm }) => [field, cm]);
    if (unusual.length > 0) await keep({ ...confirmed, ...Object.fromEntries(unusual) });
  }

  return {
    toCheck: confirmed ? figuresToCheck(member, confirmed) : [],
    confirmFigures,
    askAgain: () => keep({}),
  };
}
