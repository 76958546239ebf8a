const COLOR_NAMES = {
  default: 'text',
  secondary: 'secondaryText',
  accent: 'accent',
  link: 'link',
  inverse: 'onPrimary',
};

export function listTones(colors) {
  return [...Object.keys(COLOR_NAMES), ...Object.keys(colors.tones)];
}

/** Resolves the `tone` prop of text and icons. `usage` is "text" or "icon". */
export function getToneColor(colors, tone, usage) {
  return colors.tones[tone]?.[usage] ?? colors[COLOR_NAMES[tone]];
}
