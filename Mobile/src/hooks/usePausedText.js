import { useDebounce } from 'use-debounce';

const TYPING_PAUSE_MS = 200;

/** What is typed in a search box, as of the last pause in typing. */
export function usePausedText(text) {
  const [paused] = useDebounce(text.trim(), TYPING_PAUSE_MS);
  return paused;
}
