// Code that passes in Node and Chromium, and fails only on a phone.

const MISSING_ON_HERMES = 'Hermes, the JavaScript engine of the phone app, does not have it on both platforms.';

const MISSING_MEMBERS_BY_OBJECT = {
  Array: ['fromAsync'],
  Intl: [
    'DisplayNames',
    'DurationFormat',
    'ListFormat',
    'Locale',
    'PluralRules',
    'RelativeTimeFormat',
    'Segmenter',
    'supportedValuesOf',
  ],
  Map: ['groupBy'],
  Object: ['groupBy'],
  RegExp: ['escape'],
};
const MISSING_METHODS = ['formatRange', 'formatToParts', 'toSorted'];

const ITERATOR_HELPER =
  'MemberExpression[property.name=/^(map|filter|find|some|every|reduce|forEach|flatMap|take|drop|toArray)$/]' +
  '[object.callee.property.name=/^(keys|values|entries)$/][object.arguments.length=0]';
const NON_TEXT_ELEMENT = 'JSXElement[openingElement.name.name!=/Text$/]';

export const phoneRules = {
  'no-restricted-globals': [
    'error',
    ...['FinalizationRegistry', 'Iterator'].map((name) => ({ name, message: MISSING_ON_HERMES })),
  ],
  'no-restricted-properties': [
    'error',
    ...MISSING_METHODS.map((property) => ({ property, message: MISSING_ON_HERMES })),
    ...Object.entries(MISSING_MEMBERS_BY_OBJECT).flatMap(([object, properties]) =>
      properties.map((property) => ({ object, property, message: MISSING_ON_HERMES })),
    ),
  ],
  'no-restricted-syntax': [
    'error',
    { selector: ITERATOR_HELPER, message: 'Hermes has no iterator helpers. Spread the iterator into an array.' },
    { selector: 'Literal[regex.flags=/v/]', message: 'Hermes has no v flag for regular expressions. Use u.' },
    { selector: 'JSXOpeningElement[name.name=/^[a-z]/]', message: 'React Native has no DOM elements.' },
    {
      selector: 'JSXAttribute[name.name=/^(className|dataSet|onClick|onMouse.+)$/]',
      message: 'React Native ignores this prop.',
    },
    {
      selector: `${NON_TEXT_ELEMENT} > :matches(JSXText[value=/\\S/], JSXExpressionContainer[expression.type=/Literal$/])`,
      message: 'React Native renders text only inside <Text>.',
    },
  ],
};
