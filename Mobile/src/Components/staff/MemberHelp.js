import { hasPaidPeriod } from '@clothing-rental/rules/billing/status';
import { emailSchema } from '@clothing-rental/rules/schemas/account';
import { formatDay } from '@clothing-rental/rules/text';
import { useState } from 'react';
import { useMessages } from '../../Context/MessagesContext';
import { useChange } from '../../hooks/data/useServerData';
import { useSchemaForm } from '../../hooks/forms/useSchemaForm';
import { staffApi } from '../../services/api/staff';
import * as queryKeys from '../../services/queryKeys';
import { formatMoment } from '../../services/timeFormats';
import { EmailField } from '../account/CredentialFields';
import { MenuGroup, MenuRow } from '../controls/MenuRows';
import { SubmitButton } from '../forms/Fields';
import { ConfirmSheet } from '../layout/ConfirmSheet';
import { Sheet } from '../layout/Sheet';
import { Text } from '../layout/Text';
import { SecretSheet } from './SecretSheet';

const IDENTITY_REMINDER =
  'First make sure that it is really her. She is told, and your name is recorded.';

const SIGNS_IN = 'She signs in with the new address at once.';
const LOCKS_OUT =
  'In case a stranger has the old address, this signs everyone out and stops her password. Issue a reset code next.';

const useAccountChange = (send, onSuccess) =>
  useChange(send, { refreshes: queryKeys.afterStaffChange, onSuccess });

function CorrectEmail({ member, onDone, onClose }) {
  const save = useAccountChange(
    (change) => staffApi.correctEmail(member.id, change),
    () => onDone('Email corrected'),
  );
  const form = useSchemaForm(emailSchema, { email: member.email }, save.mutateAsync);
  return (
    <Sheet
      title="Correct her email"
      isBusy={form.isSubmitting}
      onClose={onClose}
      footer={<SubmitButton form={form} label="Save email" />}
    >
      <Text>{`${member.emailConfirmed ? LOCKS_OUT : SIGNS_IN} ${IDENTITY_REMINDER}`}</Text>
      <EmailField form={form} autoComplete="off" onSubmitEditing={() => form.submit()} />
    </Sheet>
  );
}

function presentCode({ email, code, expiresAt }) {
  return {
    secret: `${code.slice(0, 4)} ${code.slice(4)}`,
    instructions: `She taps “Forgot your password?”, then “I already have a code”, and enters it with ${email}. It works once, until ${formatMoment(expiresAt)}, and is not shown again.`,
  };
}

function IssueCode({ member, onClose }) {
  return (
    <SecretSheet
      title="Reset code"
      message={`Whoever has the code can open her account. ${IDENTITY_REMINDER}`}
      action="Issue a code"
      change={useAccountChange(() => staffApi.issueResetCode(member.id))}
      present={presentCode}
      onClose={onClose}
    />
  );
}

function CancelPlan({ member, subscription, onDone, onClose }) {
  const ending = hasPaidPeriod(subscription)
    ? `It ends on ${formatDay(subscription.currentPeriodEnd)}, and can be kept until then.`
    : 'It ends now, and only she can restart it.';
  return (
    <ConfirmSheet
      title="Cancel her plan?"
      message={`${ending} ${IDENTITY_REMINDER}`}
      action="Yes, cancel it"
      kind="danger"
      change={useAccountChange(
        () => staffApi.cancelPlan(member.id),
        () => onDone('Cancellation saved'),
      )}
      onClose={onClose}
    />
  );
}

function KeepPlan({ member, subscription, onDone, onClose }) {
  return (
    <ConfirmSheet
      title="Keep her plan?"
      message={`It will renew on ${formatDay(subscription.currentPeriodEnd)}. ${IDENTITY_REMINDER}`}
      action="Yes, keep it"
      change={useAccountChange(
        () => staffApi.keepPlan(member.id),
        () => onDone('Cancellation taken back'),
      )}
      onClose={onClose}
    />
  );
}

const SHEETS = { email: CorrectEmail, code: IssueCode, cancel: CancelPlan, keep: KeepPlan };

/** What ops can do for a member who is locked out. */
export function MemberHelp({ member, subscription }) {
  const { confirm } = useMessages();
  const [openSheet, setOpenSheet] = useState(null);
  const OpenSheet = SHEETS[openSheet];
  const isEnding = subscription?.pendingStatus === 'canceled';
  const canCancel = subscription && subscription.status !== 'canceled' && !isEnding;

  function finish(confirmation) {
    setOpenSheet(null);
    confirm(confirmation);
  }

  return (
    <>
      <MenuGroup title="If she is locked out">
        <MenuRow
          icon="email-outline"
          title="Correct her email"
          subtitle={
            member.emailConfirmed ? 'Confirmed' : 'Not confirmed, so she gets no reset mail'
          }
          onPress={() => setOpenSheet('email')}
        />
        <MenuRow
          icon="lock-outline"
          title="Issue a reset code"
          onPress={() => setOpenSheet('code')}
        />
        {isEnding && (
          <MenuRow icon="undo" title="Keep her plan" onPress={() => setOpenSheet('keep')} />
        )}
        {canCancel && (
          <MenuRow
            icon="close"
            title="Cancel her plan"
            isDestructive
            onPress={() => setOpenSheet('cancel')}
          />
        )}
      </MenuGroup>
      {OpenSheet && (
        <OpenSheet
          member={member}
          subscription={subscription}
          onDone={finish}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </>
  );
}
