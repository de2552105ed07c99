import { pendingChangeText } from '../../Components/billing/billingWording';
import { ChargeCard } from '../../Components/billing/Charges';
import { PlanSummary } from '../../Components/billing/PlanSummary';
import { Card, SectionHeading } from '../../Components/layout/Boxes';
import { Page } from '../../Components/layout/Page';
import { PagedList } from '../../Components/layout/PagedList';
import { Text } from '../../Components/layout/Text';
import { AccountHistory } from '../../Components/staff/AccountHistory';
import { MemberHelp } from '../../Components/staff/MemberHelp';
import { MemberLine } from '../../Components/staff/MemberLine';
import { Loaded } from '../../Components/status/Loaded';
import { Note } from '../../Components/status/Notes';
import { usePages, useRecord } from '../../hooks/data/useServerData';
import { staffApi } from '../../services/api/staff';
import { BillingService } from '../../services/billing/BillingService';
import * as queryKeys from '../../services/queryKeys';

async function readMember(memberId) {
  const [found, plans] = await Promise.all([staffApi.member(memberId), BillingService.getPlans()]);
  return { ...found, plans };
}

function MemberHeader({ member, subscription, plans }) {
  const pending = subscription && pendingChangeText(subscription, plans);
  return (
    <>
      <Card>
        <MemberLine member={member} />
      </Card>
      {subscription && (
        <PlanSummary subscription={subscription} plans={plans}>
          {pending && <Note tone="warning" text={`She has been told: “${pending}”`} />}
        </PlanSummary>
      )}
      <MemberHelp member={member} subscription={subscription} />
      <AccountHistory memberId={member.id} />
      <SectionHeading>Charges</SectionHeading>
    </>
  );
}

export function MemberScreen({ route }) {
  const { memberId } = route.params;
  const query = useRecord(queryKeys.staffMember(memberId), () => readMember(memberId));
  const charges = usePages(queryKeys.staffCharges(memberId), staffApi.charges(memberId), 'charges');

  return (
    <Page title="Member">
      <Loaded query={query}>
        {(data) => (
          <PagedList
            list={charges}
            header={<MemberHeader {...data} />}
            renderRow={(charge) => <ChargeCard charge={charge} />}
            empty={<Text tone="secondary">She hasn’t been charged anything.</Text>}
          />
        )}
      </Loaded>
    </Page>
  );
}
