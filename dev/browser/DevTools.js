import { useClient, useServices, useSessionState } from '@roadtill/mobile/src/store/index.js';
import { useEffect } from 'react';
import { createPortal } from 'react-dom';
import './devTools.css';
import { Drawer } from './Drawer.js';
import { useOutputs } from './outputs.js';
import { useSettings } from './settings.js';
import { ShareSheet } from './ShareSheet.js';

export function DevTools({ browserServices }) {
  const services = useServices();
  const client = useClient();
  const { status } = useSessionState();
  const isDrawerHidden = useSettings((settings) => settings.isDrawerHidden);
  const openFile = useOutputs((outputs) => outputs.openFile);

  // Browser journeys drive the stand-ins through this object.
  useEffect(() => {
    window.roadtillDev = {
      client,
      services,
      browserServices,
      sessionStatus: status,
      settings: useSettings,
      outputs: useOutputs,
    };
  }, [client, services, browserServices, status]);

  return createPortal(
    <>
      {!isDrawerHidden && <Drawer />}
      {openFile && (
        <ShareSheet
          file={openFile}
          hasPreview={!isDrawerHidden}
          onClose={() => useOutputs.setState({ openFile: null })}
        />
      )}
    </>,
    document.body,
  );
}
