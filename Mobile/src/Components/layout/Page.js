import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useFocusEffect, useNavigationState, useRoute } from '@react-navigation/native';
import { use, useCallback, useState } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useColors } from '../../Context/AppearanceContext';
import { useMessages } from '../../Context/MessagesContext';
import { GUTTER } from '../../theme/metrics';
import { scrollStop } from '../focus/scrollStop';
import { OfflineNote } from '../status/OfflineNote';
import { useFieldInView } from '../../hooks/forms/useFieldInView';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { useEndRoom } from './EndRoom';
import { TopBar } from './TopBar';

/**
 * A screen's frame: the top bar, the offline note, its content, and a sticky `footer`.
 * Everything stays clear of the keyboard and the home bar.
 */
export function Page({ footer, children, ...topBar }) {
  const colors = useColors();
  const route = useRoute();
  const tabBarHeight = use(BottomTabBarHeightContext);
  const isTab = tabBarHeight !== undefined;
  const isFirst = useNavigationState((state) => state.routes[0].key === route.key);
  const { bottom } = useSafeAreaInsets();
  const [pageHeight, setPageHeight] = useState(0);
  const [contentEnd, setContentEnd] = useState(0);
  const { setBarsHeight } = useMessages();
  // The footer, the home bar and the keyboard all lie between the two.
  const barsHeight = (tabBarHeight ?? 0) + pageHeight - contentEnd;
  useFocusEffect(useCallback(() => setBarsHeight(barsHeight), [setBarsHeight, barsHeight]));

  return (
    <View
      onLayout={({ nativeEvent }) => setPageHeight(nativeEvent.layout.height)}
      style={[
        styles.fill,
        { backgroundColor: footer ? colors.card : colors.page, paddingBottom: isTab ? 0 : bottom },
      ]}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <TopBar hasBack={!isTab && !isFirst} {...topBar} />
        <OfflineNote />
        <View
          onLayout={({ nativeEvent: { layout } }) => setContentEnd(layout.y + layout.height)}
          style={[styles.fill, { backgroundColor: colors.page }]}
        >
          {children}
        </View>
        {footer && <View style={[styles.footer, { borderColor: colors.quiet }]}>{footer}</View>}
      </KeyboardAvoidingView>
    </View>
  );
}

/** A page's scrolling content. Given its `query`, it can be pulled to refresh. */
export function Scroll({ query, flush, isLocked, ...props }) {
  const endRoom = useEndRoom();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      {...scrollStop('Page')}
      {...useFieldInView()}
      refreshControl={usePullToRefresh(query)}
      style={isLocked && styles.locked}
      contentContainerStyle={!flush && [styles.content, endRoom]}
      {...props}
    />
  );
}

export function Padded({ style, ...props }) {
  return <View style={[styles.content, style]} {...props} />;
}

/** Controls that stay put above a page's list. */
export function Toolbar({ children }) {
  return <View style={styles.toolbar}>{children}</View>;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  locked: { pointerEvents: 'none', opacity: 0.6 },
  content: { padding: GUTTER, gap: 20 },
  toolbar: { paddingHorizontal: GUTTER, paddingTop: 12, paddingBottom: 4, gap: 10 },
  footer: { paddingHorizontal: GUTTER, paddingVertical: 12, gap: 10, borderTopWidth: 1 },
});
