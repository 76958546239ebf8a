import { WebView } from 'react-native-webview';

// A URL outside the whitelist would open in the phone's browser, so every URL passes it and is then refused.
const ANY_ORIGIN = ['*'];
const isInlineDocument = ({ url }) => url === 'about:blank';

/** Shows a document's HTML, with scripts and navigation off. */
export function DocumentPreview({ html, title }) {
  return (
    <WebView
      accessibilityLabel={title}
      source={{ html }}
      javaScriptEnabled={false}
      originWhitelist={ANY_ORIGIN}
      onShouldStartLoadWithRequest={isInlineDocument}
      allowsLinkPreview={false}
      dataDetectorTypes={['none']}
      nestedScrollEnabled
    />
  );
}
