import { useEffect, useState } from 'react';
import { Linking } from 'react-native';

function createLinkHolder() {
  let waiting = Linking.getInitialURL();
  let open = null;

  function receive({ url }) {
    if (open) open(url);
    else waiting = url;
  }

  return {
    receive,
    linking: {
      // A link opens once, so it is not for whoever signs in after a sign-out.
      getInitialURL() {
        const url = waiting;
        waiting = null;
        return url;
      },
      subscribe(listener) {
        open = listener;
        return () => {
          open = null;
        };
      },
    },
  };
}

/**
 * React Navigation's `linking` options for a phone, which hold the latest link until someone is
 * signed in. A browser holds it in the address bar.
 */
export function useIncomingLinks() {
  const [{ receive, linking }] = useState(createLinkHolder);
  useEffect(() => {
    const subscription = Linking.addEventListener('url', receive);
    return () => subscription.remove();
  }, [receive]);
  return linking;
}
