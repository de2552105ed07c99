import { Linking } from 'react-native';
import { useMessages } from '../../Context/MessagesContext';
import { useSession } from '../../Context/SessionContext';
import { useUpdates } from '../../Context/UpdatesContext';
import { useChange } from '../../hooks/data/useServerData';
import { Button } from '../controls/Button';
import { MenuCard, SwitchRow } from '../controls/MenuRows';
import { Section } from '../layout/Boxes';
import { Text } from '../layout/Text';
import { Note } from '../status/Notes';

const TOGGLES = {
  shipments: {
    icon: 'truck-outline',
    title: 'Shipments',
    subtitle: 'Your box’s progress, when the next can ship, and stock in your closet',
  },
  feed: {
    icon: 'image-multiple-outline',
    title: 'Feed',
    subtitle: 'Fit requests in your size, and comments on your Looks',
  },
  stylist: { icon: 'creation', title: 'Stylist', subtitle: 'Messages and picks from your stylist' },
  promos: {
    icon: 'tag-outline',
    title: 'Offers',
    subtitle: 'Promotions, and arrivals that you said you’d rent',
  },
};

function Toggle({ name }) {
  const { member, updateMember } = useSession();
  const { showError } = useMessages();
  const save = useChange((isOn) => updateMember({ notifPrefs: { [name]: isOn } }), {
    onError: showError,
  });
  const value = save.isPending ? save.variables : member.notifPrefs[name];
  return <SwitchRow {...TOGGLES[name]} value={value} onChange={save.mutate} />;
}

function DeviceStatus() {
  const { status, setEnabled } = useUpdates().push;
  if (status === undefined) return null;
  if (status === 'on') {
    return (
      <Button
        kind="text"
        label="Turn off banners on this device"
        onPress={() => setEnabled(false)}
      />
    );
  }
  const [how, label, onPress] =
    status === 'denied'
      ? ['Allow them in your phone’s Settings.', 'Open Settings', () => Linking.openSettings()]
      : ['Updates still collect under the bell.', 'Turn on notifications', () => setEnabled(true)];
  return (
    <Note
      tone="warning"
      icon="bell-off-outline"
      text={`Notifications are off on this device. ${how}`}
    >
      <Button kind="secondary" small label={label} onPress={onPress} />
    </Note>
  );
}

export function NotificationToggles() {
  return (
    <Section title="Notifications">
      <MenuCard>
        {Object.keys(TOGGLES).map((name) => (
          <Toggle key={name} name={name} />
        ))}
      </MenuCard>
      <Text variant="caption" tone="secondary">
        Billing and service updates are always sent.
      </Text>
      <DeviceStatus />
    </Section>
  );
}
