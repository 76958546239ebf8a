import { createAddressCodec } from '@roadtill/mobile/src/navigation/linking.js';
import { SCREENS } from '@roadtill/mobile/src/navigation/screens.js';
import { useClient, useServices, useSessionState } from '@roadtill/mobile/src/store/index.js';
import { useQueryClient } from '@tanstack/react-query';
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
  const queryClient = useQueryClient();
  const { status } = useSessionState();
  const isDrawerHidden = useSettings((settings) => settings.isDrawerHidden);
  const openFile = useOutputs((outputs) => outputs.openFile);

  // Browser journeys and screenshots drive the app and the stand-ins through this object.
  useEffect(() => {
    window.roadtillDev = {
      client,
      queryClient,
      screenNames: SCREENS.map(({ name }) => name),
      addressCodec: createAddressCodec(SCREENS, services.linking.basePath),
      services,
      browserServices,
      sessionStatus: status,
      settings: useSettings,
      outputs: useOutputs,
    };
  }, [client, queryClient, services, browserServices, status]);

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
