import { useEffect, useRef } from 'react';
import { Keyboard, TextInput } from 'react-native';

const ROOM_FOR_ERROR = 40;

/**
 * Props for a ScrollView that the keyboard shortens, to keep the focused field in sight.
 * Android does this by itself; iOS does not.
 */
export function useFieldInView() {
  const ref = useRef(null);
  const viewport = useRef({ top: 0, height: 0 });

  useEffect(() => {
    function reveal(_x, top, _width, height) {
      const y = Math.min(top, top + height + ROOM_FOR_ERROR - viewport.current.height);
      if (y > viewport.current.top) ref.current?.scrollTo({ y });
    }
    const shown = Keyboard.addListener('keyboardDidShow', () => {
      const content = ref.current?.getInnerViewRef();
      if (content) TextInput.State.currentlyFocusedInput()?.measureLayout(content, reveal);
    });
    return () => shown.remove();
  }, []);

  return {
    ref,
    scrollEventThrottle: 16,
    onScroll: ({ nativeEvent }) => (viewport.current.top = nativeEvent.contentOffset.y),
    onLayout: ({ nativeEvent }) => (viewport.current.height = nativeEvent.layout.height),
  };
}
