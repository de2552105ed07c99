import { StyleSheet, View } from 'react-native';
import { useColors } from '../../Context/AppearanceContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { RADIUS } from '../../theme/metrics';
import { Column, Row } from '../layout/Boxes';
import { Icon } from '../layout/Icon';
import { Text } from '../layout/Text';

/** @param tone 'info', 'success', 'warning' or 'danger' */
export function Note({ tone = 'info', icon = 'information-outline', text, children, ...props }) {
  const backgroundColor = useColors()[`${tone}Fill`];
  return (
    <Row top gap={10} style={[styles.note, { backgroundColor }]} {...props}>
      <Icon name={icon} size={20} tone={tone} />
      <Column gap={8} grow>
        <Text variant="small" tone={tone}>
          {text}
        </Text>
        {children}
      </Column>
    </Row>
  );
}

export function ErrorNote({ error, children }) {
  useAnnouncement(error?.message);
  if (!error) return null;
  const icon = error.code === 'offline' ? 'wifi-off' : 'alert-circle-outline';
  return (
    <Note role="alert" tone="danger" icon={icon} text={error.message}>
      {children}
    </Note>
  );
}

export function Pill({ label, tone = 'info' }) {
  return (
    <View style={[styles.pill, { backgroundColor: useColors()[`${tone}Fill`] }]}>
      <Text variant="tag" tone={tone}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { padding: 12, borderRadius: RADIUS.control },
  pill: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: 4,
    borderRadius: RADIUS.card,
  },
});
