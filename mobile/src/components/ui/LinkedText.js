import { StyleSheet } from 'react-native';
import { useOpenUrl } from '../../hooks/useOpenUrl.js';
import Text from './Text.js';

// Brackets belong to an address only in pairs, and the punctuation at its end is the sentence's.
const WEB_ADDRESS =
  /(https?:\/\/(?:[^\s<>"()]|\([^\s()]*\))*(?:[^\s<>"().,;:!?'’”»\]…।]|\([^\s()]*\)))/i;

// A keyboard capitalises an address that opens a sentence, and Android knows no "Https".
const withPlainScheme = (url) => url.replace(/^\w+/, (scheme) => scheme.toLowerCase());

/** A user's text, exactly as typed, in which web addresses can be tapped. */
export default function LinkedText({ children, ...props }) {
  const openUrl = useOpenUrl();
  const toLink = (url, key) => (
    <Text
      key={key}
      role="link"
      variant={props.variant}
      color="info"
      style={styles.link}
      onPress={() => openUrl(withPlainScheme(url))}
    >
      {url}
    </Text>
  );
  return (
    <Text selectable {...props}>
      {children.split(WEB_ADDRESS).map((part, index) => (index % 2 ? toLink(part, index) : part))}
    </Text>
  );
}

const styles = StyleSheet.create({ link: { textDecorationLine: 'underline' } });
