import { act, fireEvent, screen } from '@testing-library/react-native';
import { BEHAVIORS } from '../../../../test/support/MemoryServer.js';
import { SyncFixture } from '../../../../test/support/SyncFixture.js';
import { pressButton } from '../../../test/interactions.js';
import { renderApp, settleRenders } from '../../../test/renderApp.js';

/** Signs in, runs `prepare(fixture)` on the bare client, and then opens the app on the same device. */
async function openAfter(prepare, screenName = 'SyncQueue') {
  const fixture = new SyncFixture();
  await fixture.restart();
  await fixture.signIn(fixture.company.repId);
  await prepare(fixture);
  await fixture.device.shutDown();
  const { client } = await renderApp({ device: fixture.device, screenName });
  return { fixture, client };
}

const failPayment = (fixture) => fixture.commitBeforeUserChange(fixture.buildPayment(60), { journalIds: [] });

function queueSaleOffline(fixture) {
  fixture.goOffline();
  return fixture.client.commit(fixture.buildSale(5));
}

async function goOnline({ device }) {
  await act(async () => device.setOnline(true));
  await settleRenders();
}

describe('the Sync queue', () => {
  it('lists a sale once, with its customer and TMP number', async () => {
    await openAfter(queueSaleOffline);
    expect(screen.getAllByText('Order · Corner Pantry')).toHaveLength(1);
    expect(screen.getByText(/^TMP-\w+-001/)).toBeOnTheScreen();
  });

  it('says when it will try again after the server could not be reached', async () => {
    await openAfter(({ server }) => (server.behavior = BEHAVIORS.offline));
    expect(screen.getByText(/Next try in \d+ s/)).toBeOnTheScreen();
  });

  it('shows why a payment failed, and offers no Discard', async () => {
    await openAfter(failPayment);
    expect(screen.getByText(/is not one of your journals/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Discard' })).toBeNull();
  });

  it('posts a failed payment on Retry', async () => {
    const { fixture } = await openAfter(failPayment);
    fixture.updateRep({ journalIds: [fixture.company.journalId] });
    await pressButton('Retry');
    expect(fixture.company.customer.balance).toBe(-60);
    expect(screen.getByText('Nothing is waiting')).toBeOnTheScreen();
  });

  it('discards a refused customer after asking', async () => {
    await openAfter((fixture) => {
      fixture.company.addCustomer({ code: 'N' });
      return fixture.commitAndSync(fixture.buildCustomer());
    });
    await pressButton('Discard');
    fireEvent.press(screen.getAllByRole('button', { name: 'Discard' }).at(-1));
    await settleRenders();
    expect(screen.getByText('Nothing is waiting')).toBeOnTheScreen();
  });
});

describe('a toast', () => {
  it('says when offline work has synced', async () => {
    const { fixture } = await openAfter(queueSaleOffline);
    await goOnline(fixture);
    expect(screen.getByText('Everything has reached the office')).toBeOnTheScreen();
  });

  it('says when the office refuses something', async () => {
    const { fixture } = await openAfter(queueSaleOffline);
    fixture.updateRep({ warehouseIds: [] });
    await goOnline(fixture);
    expect(screen.getByText('The office refused 1 item. See the Sync queue.')).toBeOnTheScreen();
  });
});

it('a download that failed finishes on Try again', async () => {
  const { fixture } = await openAfter(({ server, device: { storage } }) => {
    server.behavior = BEHAVIORS.offline;
    return storage.remove(storage.findKeys(/\/cache\//));
  }, null);
  fixture.server.behavior = BEHAVIORS.normal;
  await pressButton('Try again');
  expect(screen.getByRole('button', { name: 'Sync status: Synced' })).toBeOnTheScreen();
});

it('an unreadable queue stops the app with a warning', async () => {
  await openAfter(async (fixture) => {
    await queueSaleOffline(fixture);
    const { storage } = fixture.device;
    await storage.set(storage.findKeys(/\/queue\//)[0], '{');
  }, null);
  expect(screen.getByText('Don’t uninstall Roadtill or clear its data')).toBeOnTheScreen();
});
