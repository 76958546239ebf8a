/** What the user can do about each `failure` of getFreshFix. */
export const FIX_FAILURE_MESSAGES = {
  permission_denied: 'Allow Roadtill to use your location in this device’s settings.',
  unavailable: 'Turn on Location on this device.',
  timeout: 'No GPS signal yet. Step outside or closer to a window.',
  stale: 'This device only knows where it was earlier. Step outside, and check that its clock is right.',
  mocked: 'Another app is setting this device’s location. Turn it off.',
};
