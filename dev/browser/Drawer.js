import { useState } from 'react';
import { GpsPanel } from './GpsPanel.js';
import { LoginsPanel } from './LoginsPanel.js';
import { MailPanel } from './MailPanel.js';
import { useSettings } from './settings.js';

const PANELS = { Logins: LoginsPanel, GPS: GpsPanel, Mail: MailPanel };

/** A bar below the app. It takes its own height from the page, so it covers no control, open or closed. */
export function Drawer() {
  const [panelName, setPanelName] = useState(null);
  const isAirplaneMode = useSettings((settings) => settings.isAirplaneMode);
  const Panel = PANELS[panelName];

  return (
    <aside className="dev-tools dev-drawer" aria-label="Development tools">
      {Panel && (
        <section aria-label={panelName}>
          <Panel onClose={() => setPanelName(null)} />
        </section>
      )}
      <footer>
        <strong>DEV</strong>
        {Object.keys(PANELS).map((name) => (
          <button
            key={name}
            aria-expanded={name === panelName}
            onClick={() => setPanelName(name === panelName ? null : name)}
          >
            {name}
          </button>
        ))}
        <label>
          <input
            type="checkbox"
            role="switch"
            checked={isAirplaneMode}
            onChange={({ target }) => useSettings.setState({ isAirplaneMode: target.checked })}
          />
          Airplane mode
        </label>
      </footer>
    </aside>
  );
}
