/** Shows a document's HTML. The empty `sandbox` turns off scripts, forms and access to the portal's origin. */
export function DocumentPreview({ html, title }) {
  return <iframe sandbox="" srcDoc={html} title={title} style={styles.frame} />;
}

const styles = {
  // Paper is white in dark mode too.
  frame: { flex: 1, width: '100%', minHeight: 0, border: 0, colorScheme: 'light', background: 'white' },
};
