import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useColors } from '../../Context/AppearanceContext';
import { useUpdates } from '../../Context/UpdatesContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useOpenUpdate } from '../../hooks/useOpenUpdate';
import { PushService } from '../../services/push/PushService';
import { IconButton } from '../controls/IconButton';
import { Touchable } from '../controls/Touchable';
import { Card } from '../layout/Boxes';
import { UpdateSummary } from './UpdateSummary';

const SHOWN_MS = 6000;
const SHOWN_WHILE_OTHERS_WAIT_MS = 2500;

const BELOW_TOP_BAR = 62;

// A newer push about a box replaces the older one.
function withPush(waiting, push) {
  const shipmentId = push.data?.shipmentId;
  const stillCurrent = waiting.filter(({ data }) => !shipmentId || data?.shipmentId !== shipmentId);
  return [...stillCurrent, push];
}

/** Shows each push in turn at the top of the screen. */
export function PushBanner() {
  const navigation = useNavigation();
  const { top } = useSafeAreaInsets();
  const { scrim } = useColors();
  const openUpdate = useOpenUpdate();
  const [pushes, setPushes] = useState([]);
  const { goneIds } = useUpdates();
  // A banner must not go on quoting what has been removed, reported or blocked.
  const stillListed = pushes.filter(({ id, data }) => !(data?.lookId && goneIds.includes(id)));
  if (stillListed.length < pushes.length) setPushes(stillListed);
  const [shown] = pushes;
  const areOthersWaiting = pushes.length > 1;
  const dismiss = () => setPushes((waiting) => waiting.slice(1));

  useEffect(
    () =>
      PushService.onReceive((push) => {
        const isOnScreen =
          push.kind === 'stylist_message' && navigation.getCurrentRoute()?.name === 'StylistChat';
        if (!isOnScreen) setPushes((waiting) => withPush(waiting, push));
      }),
    [navigation],
  );

  useAnnouncement(shown && `${shown.title}. ${shown.body}`);

  useEffect(() => {
    if (!shown) return undefined;
    const timer = setTimeout(dismiss, areOthersWaiting ? SHOWN_WHILE_OTHERS_WAIT_MS : SHOWN_MS);
    return () => clearTimeout(timer);
  }, [shown, areOthersWaiting]);

  if (!shown) return null;

  function open() {
    dismiss();
    openUpdate(shown);
  }

  return (
    <Card
      role="alert"
      style={[styles.banner, { top: top + BELOW_TOP_BAR, boxShadow: `0 4px 20px ${scrim}` }]}
    >
      <Touchable onPress={open} style={styles.summary}>
        <UpdateSummary update={shown} bodyLines={2} />
      </Touchable>
      <IconButton icon="close" size={20} label="Dismiss notification" onPress={dismiss} />
    </Card>
  );
}

const styles = StyleSheet.create({
  banner: { position: 'absolute', left: 8, right: 8, flexDirection: 'row', padding: 0, gap: 0 },
  summary: { flex: 1, padding: 12, paddingRight: 0 },
});
