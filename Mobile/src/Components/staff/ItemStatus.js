import { capitalize } from '@clothing-rental/rules/text';
import { useState } from 'react';
import { useChange } from '../../hooks/data/useServerData';
import { staffApi } from '../../services/api/staff';
import * as queryKeys from '../../services/queryKeys';
import { Button } from '../controls/Button';
import { Row } from '../layout/Boxes';
import { ConfirmSheet } from '../layout/ConfirmSheet';
import { Note, Pill } from '../status/Notes';

const TONES = { incoming: 'warning', live: 'success', retired: 'info' };

const MOVES = {
  live: {
    action: 'Go live',
    message: 'Members can rent it at once, and previews close. This can’t be undone.',
  },
  retired: {
    action: 'Retire style',
    kind: 'danger',
    message:
      'Nobody can rent it again. Garments that are out can still come home. This can’t be undone.',
  },
};

export function ItemStatusPill({ item }) {
  return <Pill label={capitalize(item.status)} tone={TONES[item.status]} />;
}

export function ItemStatusMoves({ item }) {
  const [target, setTarget] = useState(null);
  const close = () => setTarget(null);
  const change = useChange((status) => staffApi.updateItem(item.id, { status }), {
    refreshes: queryKeys.afterStaffChange,
    onSuccess: close,
  });
  const targets = { incoming: ['retired', 'live'], live: ['retired'], retired: [] }[item.status];
  if (targets.length === 0) return null;

  return (
    <Row>
      {targets.map((status) => (
        <Button
          key={status}
          small
          grow
          label={MOVES[status].action}
          kind={MOVES[status].kind}
          onPress={() => setTarget(status)}
        />
      ))}
      {target && (
        <ConfirmSheet
          {...MOVES[target]}
          title={`${MOVES[target].action}?`}
          change={change}
          input={target}
          onClose={close}
        >
          {target === 'live' && item.sizes.every(({ stock }) => stock === 0) && (
            <Note
              tone="warning"
              text="It has no stock yet, so members will find every size sold out."
            />
          )}
        </ConfirmSheet>
      )}
    </Row>
  );
}
