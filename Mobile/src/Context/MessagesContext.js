import { createContext, use, useMemo, useState } from 'react';
import { MessageBar } from '../Components/status/MessageBar';

const MessagesContext = createContext(null);

/** A confirmation fades by itself. An error stays until dismissed, and later ones wait behind it. */
export function MessagesProvider({ children }) {
  const [toast, setToast] = useState(null);
  const [errors, setErrors] = useState([]);

  const messages = useMemo(
    () => ({
      /** @param action an optional `{ label, onPress }` */
      confirm: (text, action) => setToast({ text, action }),
      showError: ({ message }) => setErrors((shown) => [...new Set([...shown, message])]),
    }),
    [],
  );

  return (
    <MessagesContext value={messages}>
      {children}
      <MessageBar
        toast={toast}
        error={errors[0]}
        onToastGone={() => setToast(null)}
        onErrorDismissed={() => setErrors((shown) => shown.slice(1))}
      />
    </MessagesContext>
  );
}

export const useMessages = () => use(MessagesContext);
