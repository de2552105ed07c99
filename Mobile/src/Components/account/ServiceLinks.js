import { useState } from 'react';
import { Linking, StyleSheet } from 'react-native';
import { useService } from '../../hooks/useService';
import { TOUCH_TARGET } from '../../theme/metrics';
import { MenuGroup, MenuRow } from '../controls/MenuRows';
import { Touchable } from '../controls/Touchable';
import { Column, Row } from '../layout/Boxes';
import { Text } from '../layout/Text';
import { ErrorNote } from '../status/Notes';

/** The links that the operator has set, and the `error` if this device could not open one. */
function useServiceLinks() {
  const { supportEmail, privacyUrl, termsUrl } = useService();
  const [error, setError] = useState(null);

  function open({ url, address = url }) {
    setError(null);
    Linking.openURL(url).catch(() => setError({ message: `No app here can open ${address}` }));
  }

  const links = [
    { title: 'Privacy policy', icon: 'shield-lock-outline', url: privacyUrl },
    { title: 'Terms', icon: 'file-document-outline', url: termsUrl },
    {
      title: 'Email support',
      icon: 'email-outline',
      url: supportEmail && `mailto:${supportEmail}`,
      address: supportEmail,
    },
  ];
  return { links: links.filter((link) => link.url), open, error };
}

/** At the foot of Welcome. */
export function ServiceLinks() {
  const { links, open, error } = useServiceLinks();
  if (links.length === 0) return null;
  return (
    <Column>
      <Row wrap gap={0} style={styles.links}>
        {links.map((link) => (
          <Touchable key={link.title} style={styles.link} onPress={() => open(link)}>
            <Text variant="label" tone="accent" center>
              {link.address ?? link.title}
            </Text>
          </Touchable>
        ))}
      </Row>
      <ErrorNote error={error} />
    </Column>
  );
}

/** At the foot of Account. */
export function ServiceRows() {
  const { name } = useService();
  const { links, open, error } = useServiceLinks();
  return (
    <>
      {links.length > 0 && (
        <MenuGroup title="Help and policies">
          {links.map((link) => (
            <MenuRow
              key={link.title}
              icon={link.icon}
              title={link.title}
              subtitle={link.address}
              onPress={() => open(link)}
            />
          ))}
        </MenuGroup>
      )}
      <ErrorNote error={error} />
      <Text variant="caption" tone="secondary" center>
        {name}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  links: { justifyContent: 'center' },
  link: {
    justifyContent: 'center',
    minHeight: TOUCH_TARGET,
    maxWidth: '100%',
    paddingHorizontal: 10,
  },
});
