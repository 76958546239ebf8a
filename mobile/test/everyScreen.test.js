import { screen } from '@testing-library/react-native';
import { BEHAVIORS } from '../../test/support/MemoryServer.js';
import { TestDevice } from '../../test/support/TestDevice.js';
import { MissingRecordScreen } from '../src/components/index.js';
import { SCREENS } from '../src/navigation/screens.js';
import { createSignedInDevice, renderApp } from './renderApp.js';
import { createSampleServer, getSampleParams } from './samples/index.js';

const DEVICE_FACTORIES_BY_GATE = {
  ready: createSignedInDevice,
  signedOut: (server) => new TestDevice(server),

  downloading(server) {
    server.setPathBehavior('/sync/pull', BEHAVIORS.offline);
    return createSignedInDevice(server);
  },

  signature(server) {
    const { records, repId } = server.company;
    records.put('users', { ...records.get('users', repId), signatureUrl: null });
    return createSignedInDevice(server);
  },

  async broken(server) {
    const device = await createSignedInDevice(server);
    device.storage.maxReadableSize = 0;
    return device;
  },
};

/** Returns the ids of the users who may open the screen, from the least to the most privileged. */
function listAllowedUserIds({ isAllowed = () => true }, { records, id, repId, managerId, adminId }) {
  const company = records.get('companies', id);
  return [repId, managerId, adminId].filter((userId) => isAllowed({ user: records.get('users', userId), company }));
}

function pickRequiredParams({ path }, sampleParams) {
  const names = [...path.matchAll(/:(\w+Id)\b(?!\?)/g)].map(([_match, name]) => name);
  const missingName = names.find((name) => !sampleParams[name]);
  if (missingName) throw new Error(`No sample record for the param "${missingName}". Add one in mobile/test/samples/.`);
  const documentParams = path.includes(':collection') && { collection: 'invoices', id: sampleParams.invoiceId };
  return { ...Object.fromEntries(names.map((name) => [name, sampleParams[name]])), ...documentParams };
}

const countRendered = (component) => screen.UNSAFE_queryAllByType(component).length;

describe.each(SCREENS)('$name', (definition) => {
  const { name, component, gates: [gate] = ['ready'] } = definition;

  async function renderScreen({ userIndex, hasOptionalParams }) {
    const server = createSampleServer();
    const sampleParams = getSampleParams(server.company);
    const userId = listAllowedUserIds(definition, server.company).at(userIndex);
    const params = { ...(hasOptionalParams && sampleParams), ...pickRequiredParams(definition, sampleParams) };
    await renderApp({ device: await DEVICE_FACTORIES_BY_GATE[gate](server, userId), screenName: name, params });
  }

  test('renders for its least privileged user', async () => {
    await renderScreen({ userIndex: 0, hasOptionalParams: false });

    expect(countRendered(component)).toBeGreaterThan(0);
  });

  test('shows its record to its most privileged user, given every optional param', async () => {
    await renderScreen({ userIndex: -1, hasOptionalParams: true });

    expect(countRendered(component)).toBeGreaterThan(0);
    expect(countRendered(MissingRecordScreen)).toBe(0);
  });
});
