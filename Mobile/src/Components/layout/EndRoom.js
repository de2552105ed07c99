import { createContext, use } from 'react';
import { GUTTER } from '../../theme/metrics';

/** The height of what floats over the bottom of a page. */
export const EndRoomContext = createContext(0);

/** A style for scrolling content, so that its end can be scrolled clear of what floats. */
export function useEndRoom() {
  return { paddingBottom: GUTTER + use(EndRoomContext) };
}
