import { hasFitProfile } from '@clothing-rental/rules/score';
import { counted } from '@clothing-rental/rules/text';
import { useNavigation } from '@react-navigation/native';
import { useCloset } from '../../Context/ClosetContext';
import { useMember } from '../../Context/SessionContext';
import { usePages } from '../../hooks/data/useServerData';
import { useShipFix } from '../../hooks/useShipFix';
import { useShipmentList } from '../../hooks/data/useShipments';
import { catalogApi } from '../../services/api/catalog';
import * as queryKeys from '../../services/queryKeys';
import { EmailInvitation } from '../account/EmailInvitation';
import { MeasurementCheck } from '../account/MeasurementCheck';
import { SlotMeter } from '../closet/SlotMeter';
import { Button } from '../controls/Button';
import { MenuCard, MenuRow } from '../controls/MenuRows';
import { Card, Column, Row, SectionHeading } from '../layout/Boxes';
import { Text } from '../layout/Text';
import { headlineOf, nextStepOf } from '../shipments/shipmentWording';
import { PicksRow } from '../stylist/PicksRow';

const FILLING = [null, 'too_few', 'too_many'];

function BoxCard({ title, message, action, children }) {
  return (
    <Card>
      <Row>
        <Column gap={2} grow>
          <Text variant="name">{title}</Text>
          <Text variant="small" tone="secondary">
            {message}
          </Text>
        </Column>
        <Button small {...action} />
      </Row>
      {children}
    </Card>
  );
}

function PiecesOut({ shipments }) {
  const navigation = useNavigation();
  const { gate, standing } = useCloset();
  const [latest] = shipments;
  const isStatusOnly = shipments.length === 1 || !latest.deliveredAt;
  const action = isStatusOnly
    ? {
        label: 'View box',
        onPress: () => navigation.navigate('ShipmentDetail', { shipmentId: latest.id }),
      }
    : { label: 'View boxes', onPress: () => navigation.navigate('Shipments') };
  const title = isStatusOnly
    ? headlineOf(latest)
    : `${counted(standing.itemsOut, 'piece')} in ${shipments.length} boxes`;
  const message = isStatusOnly ? nextStepOf(latest) : gate.message;
  return <BoxCard title={title} message={message} action={{ kind: 'secondary', ...action }} />;
}

/** The status of the member's box, and the next action. */
function BoxStatus() {
  const navigation = useNavigation();
  const { gate } = useCloset();
  const fix = useShipFix();
  const shipments = useShipmentList(true).rows;
  if (!gate) return null;
  if (shipments.length > 0 && ['items_out', 'return_pending'].includes(gate.reason)) {
    return <PiecesOut shipments={shipments} />;
  }

  const review = {
    label: 'Review box',
    onPress: () => navigation.navigate('Closet', { view: 'closet' }),
  };
  const action = fix && gate.reason !== 'too_many' ? { kind: 'secondary', ...fix } : review;
  return (
    <BoxCard title="Your next box" message={gate.message} action={action}>
      {FILLING.includes(gate.reason) && <SlotMeter />}
    </BoxCard>
  );
}

export function ForYouHeader() {
  const navigation = useNavigation();
  const hasProfile = hasFitProfile(useMember());
  const previews = usePages(queryKeys.previews(), catalogApi.previews, 'items');
  const waiting = previews.rows.length;

  return (
    <>
      <BoxStatus />
      <EmailInvitation />
      <MeasurementCheck onEdit={() => navigation.navigate('FitProfile')} />
      <MenuCard>
        {!hasProfile && (
          <MenuRow
            icon="tape-measure"
            title="Make this yours"
            subtitle="Fill in your fit profile and we’ll rank every piece for you"
            onPress={() => navigation.navigate('FitProfile')}
          />
        )}
        <MenuRow
          icon="star-outline"
          title="Preview & Rate"
          subtitle={
            waiting > 0 && !previews.hasNextPage
              ? `${counted(waiting, 'incoming style')} to rate`
              : 'See styles before they arrive'
          }
          onPress={() => navigation.navigate('Preview')}
        />
      </MenuCard>
      <PicksRow />
      <SectionHeading>{hasProfile ? 'Chosen for you' : 'Newest arrivals'}</SectionHeading>
    </>
  );
}
