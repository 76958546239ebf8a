import { createFormatters, PAPERS, parseInput } from '@roadtill/core';
import { z } from 'zod';

const LOCALE_MESSAGE = 'Use a language tag such as en-GB.';

function isLanguageTag(text) {
  try {
    Intl.getCanonicalLocales(text);
    return true;
  } catch {
    return false;
  }
}

const printQuerySchema = z.object({
  paper: z.enum(Object.keys(PAPERS), 'Paper must be a4 or roll.').default('a4'),
  locale: z.string(LOCALE_MESSAGE).max(64, LOCALE_MESSAGE).refine(isLanguageTag, LOCALE_MESSAGE).default('en-US'),
});

/** Returns the template options that `paper` and `locale` in `query` ask for. */
export function parsePrintOptions(query, company) {
  const { paper, locale } = parseInput(printQuerySchema, query);
  return { company, paper, formatters: createFormatters(company, locale) };
}
