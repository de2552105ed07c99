import { createStore, useStore } from 'zustand';

const DOUBLE_TAP_MS = 500;

const store = createStore(() => ({ wasJustTapped: false }));
let timer = null;

/*
 * A tap often puts another button under the finger: the next step, or the next member's box. So
 * after one, no button takes a tap for as long as the second half of a double tap could come.
 */

export function noteTap() {
  clearTimeout(timer);
  timer = setTimeout(() => store.setState({ wasJustTapped: false }), DOUBLE_TAP_MS);
  store.setState({ wasJustTapped: true });
}

export function useWasJustTapped() {
  return useStore(store, ({ wasJustTapped }) => wasJustTapped);
}
