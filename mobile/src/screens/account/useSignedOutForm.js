import { useEffect } from 'react';
import { z } from 'zod';
import { useAppForm } from '../../components/index.js';
import { useClient, useSessionState } from '../../store/index.js';

const serverUrlSchema = z.string().trim().min(1, 'Enter the server address that your Admin gave you.');

/** `useAppForm` with a `serverUrl` field for ServerAddressField. A changed address is stored before `onSubmit`. */
export function useSignedOutForm({ schema, defaultValues, onSubmit }) {
  const client = useClient();
  const session = useSessionState();
  const form = useAppForm({
    schema: schema.extend({ serverUrl: serverUrlSchema }),
    defaultValues: { ...defaultValues, serverUrl: session.serverUrl },
    async onSubmit({ serverUrl, ...values }) {
      if (serverUrl !== session.serverUrl) await client.setServerUrl(serverUrl);
      return onSubmit(values);
    },
  });
  const { setValue } = form;
  // Sign-in stays mounted while a screen above it changes the address.
  useEffect(() => setValue('serverUrl', session.serverUrl), [setValue, session.serverUrl]);
  return form;
}
