import { DEMO_PASSWORD, DEMO_USERS } from '../demo/users.js';

function listPhoneLines({ serverUrl, bundlerUrl }) {
  return [
    'On a phone on the same network, open your development build of Roadtill and enter',
    `  ${bundlerUrl}`,
    `Its server address is ${serverUrl}. Anyone on this network can reach both.`,
    '',
  ];
}

/** Returns what `npm run dev` prints once the app will load. `phoneUrls` is set by `npm run dev:phone`. */
export function formatBanner({ appUrl, phoneUrls }) {
  return [
    '',
    `Roadtill is ready at ${appUrl}`,
    '',
    ...(phoneUrls ? listPhoneLines(phoneUrls) : []),
    `Sign in with one tap from Logins at the foot of the page, or with the password ${DEMO_PASSWORD}`,
    ...Object.values(DEMO_USERS).map(({ email, description }) => `  ${email.padEnd(28)}${description}`),
    '',
    'Press Ctrl-C to stop.',
  ].join('\n');
}
