import path from 'node:path';
import { parseArgs } from 'node:util';
import { SHOTS } from './shots.js';
import { STATES } from './states.js';

const VIEWPORTS = {
  320: { width: 320, height: 690 },
  390: { width: 390, height: 844 },
  // Scrolled, so that the end of a long screen is captured too.
  dark: { width: 390, height: 844, colorScheme: 'dark', isScrolledToEnd: true },
  900: { width: 900, height: 700 },
  1360: { width: 1360, height: 800 },
};
const DEFAULT_WIDTHS = '320,390,dark,1360';

/** Splits the comma-separated `text` of an option. Without the option, returns every one of `knownValues`. */
function parseList(optionName, text, knownValues) {
  const values = text?.split(',') ?? knownValues;
  const unknownValue = values.find((value) => !knownValues.includes(value));
  if (unknownValue !== undefined)
    throw new Error(`Unknown --${optionName} "${unknownValue}". Use ${knownValues.join(', ')}.`);
  return knownValues.filter((value) => values.includes(value));
}

export function parseOptions() {
  const { values } = parseArgs({
    options: {
      screen: { type: 'string' },
      state: { type: 'string' },
      width: { type: 'string', default: DEFAULT_WIDTHS },
      bundle: { type: 'string' },
    },
  });
  const screenNames = parseList('screen', values.screen, [...new Set(SHOTS.map(({ screen }) => screen))]);
  return {
    shots: SHOTS.filter(({ screen }) => screenNames.includes(screen)),
    stateNames: parseList('state', values.state, Object.keys(STATES)),
    viewports: parseList('width', values.width, Object.keys(VIEWPORTS)).map((name) => ({ name, ...VIEWPORTS[name] })),
    bundleDirectory: values.bundle && path.resolve(values.bundle),
  };
}
