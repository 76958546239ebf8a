import { createDemoCompany, createEmptyCompany } from './companies.js';
import { createLongCompany } from './longCompany.js';

const SERVER_ERROR = {
  code: 'internal',
  message: 'Something went wrong on the server. Try again, or tell your Admin.',
};

const isApiUrl = ({ pathname }) => !pathname.startsWith('/portal');

function failRequests(device) {
  device.allowConsoleError(/status of 500/);
  return device.page.route(isApiUrl, (route) => route.fulfill({ status: 500, json: { error: SERVER_ERROR } }));
}

/**
 * `apply(device)` runs once the session is open. A state with `needsQuery` is captured only on the screens that ask
 * the server for data, and one with `isPending` does not wait for the answer.
 */
export const STATES = {
  full: { createCompany: createDemoCompany },
  long: { createCompany: createLongCompany },
  empty: { createCompany: createEmptyCompany },
  offline: { createCompany: createDemoCompany, apply: (device) => device.setAirplaneMode(true) },
  error: { createCompany: createDemoCompany, apply: failRequests, needsQuery: true },
  loading: {
    createCompany: createDemoCompany,
    apply: ({ page }) => page.route(isApiUrl, () => {}),
    needsQuery: true,
    isPending: true,
  },
};
