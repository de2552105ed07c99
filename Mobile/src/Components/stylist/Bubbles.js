import { StyleSheet, View } from 'react-native';
import { useColors } from '../../Context/AppearanceContext';
import { formatMoment } from '../../services/timeFormats';
import { RADIUS } from '../../theme/metrics';
import { Button } from '../controls/Button';
import { Card, Column, Row } from '../layout/Boxes';
import { Text } from '../layout/Text';

function Bubble({ text, items, isOwn, renderItem, children }) {
  const colors = useColors();
  const side = isOwn ? styles.own : styles.other;
  return (
    <Column gap={4}>
      {text !== '' && (
        <View
          style={[styles.bubble, side, { backgroundColor: isOwn ? colors.accent : colors.card }]}
        >
          <Text tone={isOwn ? 'onAccent' : 'text'} selectable>
            {text}
          </Text>
        </View>
      )}
      {items.length > 0 && <Card style={styles.items}>{items.map(renderItem)}</Card>}
      <View style={side}>{children}</View>
    </Column>
  );
}

/** @param isOwn whether it stands on the viewer's side of the chat */
export function SentMessage({ message, ...bubble }) {
  const { text, suggestedItems, sender, senderId, threadId, createdAt } = message;
  const stylistName = senderId !== threadId && sender.displayName;
  return (
    <Bubble text={text} items={suggestedItems} {...bubble}>
      <Text variant="caption" tone="secondary" numberOfLines={1}>
        {[formatMoment(createdAt), stylistName].filter(Boolean).join(' · ')}
      </Text>
    </Bubble>
  );
}

export function UnsentMessage({ outgoing, renderItem, onRetry, onDiscard }) {
  const { text, items, isSending, problem } = outgoing;
  return (
    <Bubble isOwn text={text} items={items} renderItem={renderItem}>
      {isSending ? (
        <Text variant="caption" tone="secondary">
          Sending…
        </Text>
      ) : (
        <>
          <Text variant="small" tone="danger" role="alert" style={styles.problem}>
            {['Not sent.', problem].filter(Boolean).join(' ')}
          </Text>
          <Row gap={8} style={styles.own}>
            <Button kind="text" label="Discard" onPress={onDiscard} />
            <Button kind="text" icon="refresh" label="Retry" onPress={onRetry} />
          </Row>
        </>
      )}
    </Bubble>
  );
}

const styles = StyleSheet.create({
  bubble: { paddingHorizontal: 14, paddingVertical: 10, borderRadius: RADIUS.sheet },
  own: { alignSelf: 'flex-end', maxWidth: '85%' },
  other: { alignSelf: 'flex-start', maxWidth: '85%' },
  items: { padding: 10 },
  problem: { textAlign: 'right' },
});
