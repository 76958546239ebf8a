export const fonts = { regular: 'Inter_400Regular', semibold: 'Inter_600SemiBold', bold: 'Inter_700Bold' };

const tabularDigits = { fontVariant: ['tabular-nums'] };

const variants = {
  pageTitle: { fontFamily: fonts.bold, fontSize: 28, lineHeight: 36, letterSpacing: -0.5 },
  figure: { fontFamily: fonts.bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.6, ...tabularDigits },
  total: { fontFamily: fonts.bold, fontSize: 20, lineHeight: 26, letterSpacing: -0.3, ...tabularDigits },
  title: { fontFamily: fonts.semibold, fontSize: 20, lineHeight: 26, letterSpacing: -0.2 },
  heading: { fontFamily: fonts.semibold, fontSize: 17, lineHeight: 22 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 22 },
  strong: { fontFamily: fonts.semibold, fontSize: 16, lineHeight: 22, letterSpacing: -0.1 },
  amount: { fontFamily: fonts.bold, fontSize: 16, lineHeight: 22, letterSpacing: -0.2, ...tabularDigits },
  label: { fontFamily: fonts.semibold, fontSize: 15, lineHeight: 20 },
  small: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 20 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: fonts.semibold, fontSize: 13, lineHeight: 18 },
  badge: { fontFamily: fonts.semibold, fontSize: 12, lineHeight: 16 },
};

// The screens are in English. Without a direction, a line that starts with an Arabic name or amount is reversed.
export const typography = Object.fromEntries(
  Object.entries(variants).map(([name, style]) => [name, { ...style, writingDirection: 'ltr' }]),
);
