import { useState } from 'react';
import { useMember } from '../../Context/SessionContext';
import { useChange } from '../../hooks/data/useServerData';
import { staffApi } from '../../services/api/staff';
import * as queryKeys from '../../services/queryKeys';
import { MenuCard, MenuRow } from '../controls/MenuRows';
import { ConfirmSheet } from '../layout/ConfirmSheet';
import { SecretSheet } from './SecretSheet';

const CHANGES = {
  promote: {
    icon: 'account-star-outline',
    title: 'Make manager',
    message: 'A manager can deactivate staff and give them new passwords.',
    input: { manager: true },
  },
  demote: {
    icon: 'account-minus-outline',
    title: 'Remove as manager',
    message: 'The account keeps its ops work, and can no longer change staff.',
    input: { manager: false },
  },
  reactivate: {
    icon: 'undo',
    title: 'Reactivate',
    message: 'The account can sign in again, with its last password.',
    input: { active: true },
  },
  deactivate: {
    icon: 'account-cancel-outline',
    title: 'Deactivate',
    message: 'The account is signed out everywhere at once. Its history and messages stay.',
    input: { active: false },
    kind: 'danger',
  },
};

function changesFor({ role, active, manager }) {
  if (!active) return ['reactivate'];
  if (role !== 'ops') return ['deactivate'];
  return [manager ? 'demote' : 'promote', 'deactivate'];
}

function ChangeSheet({ colleague, name, onClose }) {
  const { title, message, input, kind } = CHANGES[name];
  const change = useChange((changes) => staffApi.updateStaff(colleague.id, changes), {
    refreshes: queryKeys.afterStaffChange,
    onSuccess: onClose,
  });
  return (
    <ConfirmSheet
      title={colleague.displayName}
      message={message}
      action={title}
      kind={kind}
      change={change}
      input={input}
      onClose={onClose}
    />
  );
}

function NewPasswordSheet({ colleague, onClose }) {
  return (
    <SecretSheet
      title={colleague.displayName}
      message="The old password stops working, and the account is signed out everywhere."
      action="Make a new password"
      change={useChange(() => staffApi.giveNewPassword(colleague.id), {
        refreshes: queryKeys.afterStaffChange,
      })}
      present={({ password }) => ({
        secret: password,
        instructions: `Pass it on to ${colleague.displayName}, who can change it under Account. It is not shown again.`,
      })}
      onClose={onClose}
    />
  );
}

/** What a manager can do to a staff account. */
export function ColleagueTools({ colleague }) {
  const isOwn = useMember().id === colleague.id;
  const [openSheet, setOpenSheet] = useState(null);
  const close = () => setOpenSheet(null);

  return (
    <>
      <MenuCard>
        {!isOwn && (
          <MenuRow
            icon="lock-outline"
            title="New password"
            onPress={() => setOpenSheet('password')}
          />
        )}
        {changesFor(colleague).map((name) => (
          <MenuRow
            key={name}
            icon={CHANGES[name].icon}
            title={CHANGES[name].title}
            isDestructive={CHANGES[name].kind === 'danger'}
            onPress={() => setOpenSheet(name)}
          />
        ))}
      </MenuCard>
      {openSheet === 'password' && <NewPasswordSheet colleague={colleague} onClose={close} />}
      {openSheet in CHANGES && (
        <ChangeSheet colleague={colleague} name={openSheet} onClose={close} />
      )}
    </>
  );
}
