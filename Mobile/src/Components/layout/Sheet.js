import { useNavigation } from '@react-navigation/native';
import { useEffect, useLayoutEffect } from 'react';
import {
  Keyboard,
  KeyboardAvoidingView,
  Modal,
  Platform,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useColors } from '../../Context/AppearanceContext';
import { useFieldInView } from '../../hooks/forms/useFieldInView';
import { COLUMN_WIDTH, GUTTER, RADIUS } from '../../theme/metrics';
import { IconButton } from '../controls/IconButton';
import { scrollStop } from '../focus/scrollStop';
import { Row } from './Boxes';
import { Text } from './Text';

// On the web, Modal would put the focus even on an index of -1.
const NEVER_FOCUSED = Platform.OS === 'web' ? null : -1;

/** A bottom sheet, shown for as long as it is rendered. It cannot be closed while `isBusy`. */
export function Sheet({ title, onClose, isBusy, footer, children }) {
  const colors = useColors();
  const { top, bottom } = useSafeAreaInsets();
  const fieldInView = useFieldInView();
  const close = () => !isBusy && onClose();

  // A browser's Back button can leave the screen from under its sheet.
  const navigation = useNavigation();
  useEffect(() => navigation.addListener('blur', onClose), [navigation, onClose]);

  // A sheet would open under a keyboard that is already up, as it hears only of changes.
  useLayoutEffect(() => {
    if (Keyboard.isVisible()) Keyboard.dismiss();
  }, []);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={close}
    >
      <KeyboardAvoidingView
        behavior="padding"
        // The keyboard takes the place of the home bar.
        keyboardVerticalOffset={-bottom}
        style={[styles.screen, { backgroundColor: colors.scrim, paddingTop: top + 32 }]}
      >
        <Pressable
          aria-hidden
          tabIndex={NEVER_FOCUSED}
          style={StyleSheet.absoluteFill}
          onPress={close}
        />
        <View style={[styles.sheet, { backgroundColor: colors.card, paddingBottom: bottom }]}>
          <Row style={styles.heading}>
            <Text variant="title" role="heading" style={styles.title}>
              {title}
            </Text>
            <IconButton icon="close" label="Close" onPress={close} />
          </Row>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
            {...scrollStop('Details')}
            {...fieldInView}
          >
            {children}
          </ScrollView>
          {footer && <View style={[styles.footer, { borderColor: colors.quiet }]}>{footer}</View>}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, justifyContent: 'flex-end', alignItems: 'center' },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
  heading: { paddingLeft: GUTTER, paddingRight: 6, paddingTop: 10, paddingBottom: 4 },
  title: { flex: 1 },
  content: { paddingHorizontal: GUTTER, paddingTop: 4, paddingBottom: GUTTER, gap: 16 },
  footer: { padding: GUTTER, paddingTop: 12, gap: 8, borderTopWidth: 1 },
});
