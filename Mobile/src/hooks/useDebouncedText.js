import { useDebounce } from 'use-debounce';

const DEBOUNCE_MS = 200;

/** What is typed in a search box, as of the last pause in typing. */
export function useDebouncedText(text) {
  const [debounced] = useDebounce(text.trim(), DEBOUNCE_MS);
  return debounced;
}
