/** Shown on plain http away from localhost, where browsers withhold Web Locks and geolocation. */
export function InsecureContextNotice() {
  return (
    <main style={styles.page}>
      <h1>Roadtill needs a secure connection</h1>
      <p>Open this page at an address that starts with https://. If there is none, ask whoever runs your server.</p>
    </main>
  );
}

const styles = {
  page: { margin: 'auto', maxWidth: 520, padding: 24, font: '16px/1.5 system-ui, sans-serif' },
};
