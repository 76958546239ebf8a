const HOUR_MS = 3_600_000;
const CLOCK_ERRORS_IN_HOURS = [-24 * 400, -30, -1, 2, 30, 24 * 400];

/** What can happen to a device between two actions, with its probability in thousandths. */
const DEVICE_FAULTS = {
  signalLost: { probability: 25, apply: ({ device }) => device.setOnline(false) },
  killedBetweenWrites: {
    probability: 60,
    apply(user) {
      user.pickApp().remainingWriteCount = user.random.nextInteger(0, 25);
    },
  },
  storageFull: {
    probability: 8,
    apply({ device: { storage }, random }) {
      storage.capacity = storage.size + random.nextInteger(0, 5000);
    },
  },
  wrongClock: {
    probability: 8,
    apply({ device, random }) {
      device.clockOffsetMs = random.pickOne(CLOCK_ERRORS_IN_HOURS) * HOUR_MS;
    },
  },
  cacheChunkLost: {
    probability: 4,
    async apply(user) {
      const { storage } = user.device;
      user.mayLackCache = true;
      await user.device.shutDown();
      await storage.remove(user.random.pickMany(storage.findKeys(/\/cache\//), 1));
    },
  },
  signedOut: { probability: 3, apply: (user) => Promise.allSettled([user.pickApp().client.signOut()]) },
};

const RECOVERIES = [
  { probability: 70, apply: ({ device }) => device.isOnline || device.setOnline(true) },
  { probability: 200, apply: ({ device }) => (device.storage.capacity = Infinity) },
  { probability: 30, apply: ({ device }) => (device.clockOffsetMs = 0) },
  { probability: 100, apply: ({ network }) => network.deliverLateRequests() },
];

/** Ends some of the faults of the user's device, and starts at most one. */
export async function changeDeviceFaults(user) {
  const isDue = ({ probability }) => user.random.nextInteger(1, 1000) <= probability;
  for (const recovery of RECOVERIES.filter(isDue)) await recovery.apply(user);
  const faultName = Object.keys(DEVICE_FAULTS).find((name) => isDue(DEVICE_FAULTS[name]));
  if (!faultName || user.device.runningApps.size === 0) return;
  user.episode.tally.add('faults', faultName);
  await DEVICE_FAULTS[faultName].apply(user);
}

export async function endDeviceFaults(user) {
  for (const app of user.device.runningApps) app.remainingWriteCount = Infinity;
  for (const recovery of RECOVERIES) await recovery.apply(user);
}
