import { onlineManager } from '@tanstack/react-query';
import { createContext, use, useEffect, useMemo, useState } from 'react';
import { OFFLINE_MESSAGE } from '../services/api/client';

const MessagesContext = createContext(null);
const ShownContext = createContext(null);

/**
 * A confirmation fades by itself. An error stays until dismissed, and later ones wait behind it.
 */
export function MessagesProvider({ children }) {
  const [toast, setToast] = useState(null);
  const [errors, setErrors] = useState([]);
  const [barsHeight, setBarsHeight] = useState(0);

  useEffect(
    () =>
      onlineManager.subscribe((isOnline) => {
        if (isOnline) setErrors((shown) => shown.filter((message) => message !== OFFLINE_MESSAGE));
      }),
    [],
  );

  const messages = useMemo(
    () => ({
      /** @param action an optional `{ label, onPress }` */
      confirm: (text, action) => setToast({ text, action }),
      /** How much of the screen's bottom a message must leave uncovered. */
      setBarsHeight,
      showError: ({ message }) => setErrors((shown) => [...new Set([...shown, message])]),
    }),
    [],
  );

  const shown = {
    above: barsHeight,
    toast,
    error: errors[0],
    onToastGone: () => setToast(null),
    onErrorDismissed: () => setErrors((waiting) => waiting.slice(1)),
  };
  return (
    <MessagesContext value={messages}>
      <ShownContext value={shown}>{children}</ShownContext>
    </MessagesContext>
  );
}

export const useMessages = () => use(MessagesContext);
export const useShownMessages = () => use(ShownContext);
