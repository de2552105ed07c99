import { useSyncExternalStore } from 'react';

const DOUBLE_TAP_MS = 500;

const listeners = new Set();
let timer = null;

function setTimer(next) {
  clearTimeout(timer);
  timer = next;
  listeners.forEach((listener) => listener());
}

function subscribe(listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/*
 * A tap often puts another button under the finger: the next step, or the next member's box. So
 * after one, no button takes a tap for as long as the second half of a double tap could come.
 */

export function noteTap() {
  setTimer(setTimeout(() => setTimer(null), DOUBLE_TAP_MS));
}

export function useWasJustTapped() {
  return useSyncExternalStore(subscribe, () => timer !== null);
}
