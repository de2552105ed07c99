import { useNavigation } from '@react-navigation/native';
import { updatesApi } from '../services/api/updates';
import { useMarkRead } from './data/useMarkRead';

const tab = (screen, params) => ['Tabs', { screen, params }, { pop: true }];
const closet = () => tab('Closet', { view: 'closet' });
const item = ({ itemId }) => ['ItemDetail', { itemId }];
const look = ({ lookId }) => ['LookDetail', { lookId }];

const SUBJECT_OF_KIND = {
  closet_sold_out: closet,
  closet_back_in_stock: closet,
  box_ready: closet,
  shipment_status: ({ shipmentId }) => ['ShipmentDetail', { shipmentId }],
  fit_feedback: look,
  look_comment: look,
  stylist_message: () => ['StylistChat'],
  stylist_pick: item,
  preview_live: item,
  billing: () => ['Membership'],
};

/** Marks an update read and opens its subject. One with no subject is read in the list. */
export function useOpenUpdate() {
  const navigation = useNavigation();
  const { mutate: markRead } = useMarkRead(updatesApi.markRead);

  return ({ id, kind, data, readAt }) => {
    if (!readAt) markRead(id);
    navigation.navigate(...(SUBJECT_OF_KIND[kind]?.(data) ?? ['Updates']));
  };
}
