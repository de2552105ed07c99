import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

/** A screen that is covered stays in the page, where the keyboard must not reach it. */
function ScreenLayer(props) {
  return <View inert={!useIsFocused()} style={styles.fill} {...props} />;
}

function focusTitle(screen) {
  const title = screen.querySelector('[role="heading"]');
  if (!title) return;
  title.tabIndex = -1;
  title.style.outline = 'none';
  title.focus({ preventScroll: true });
}

/** Focus moves to a new screen's title, and on going back to the control that led there. */
function StackLayer({ children }) {
  const isInFront = useIsFocused();
  const screen = useRef(null);
  const lastFocused = useRef(null);

  useEffect(() => {
    if (!isInFront) return;
    lastFocused.current?.focus({ preventScroll: true });
    if (!screen.current.contains(document.activeElement)) focusTitle(screen.current);
  }, [isInFront]);

  function remember({ target }) {
    // React also reports focus inside this screen's sheets, which are gone when the user returns.
    if (screen.current?.contains(target)) lastFocused.current = target;
  }

  return (
    <ScreenLayer ref={screen} onFocus={remember}>
      {children}
    </ScreenLayer>
  );
}

export const stackLayout = ({ children }) => <StackLayer>{children}</StackLayer>;
export const tabLayout = ({ children }) => <ScreenLayer>{children}</ScreenLayer>;

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
