// A phone knows the zones of its own release, so an older one needs a name from before 2016 with the same rules.
const OLDER_NAMES_BY_ZONE = new Map([
  ['America/Ciudad_Juarez', 'America/Denver'],
  ['America/Coyhaique', 'America/Argentina/Buenos_Aires'],
  ['America/Nuuk', 'America/Godthab'],
  ['America/Punta_Arenas', 'America/Argentina/Buenos_Aires'],
  ['Asia/Atyrau', 'Asia/Aqtau'],
  ['Asia/Famagusta', 'Asia/Nicosia'],
  ['Asia/Qostanay', 'Asia/Aqtau'],
  ['Asia/Yangon', 'Asia/Rangoon'],
  ['Europe/Kyiv', 'Europe/Kiev'],
  ['Europe/Saratov', 'Europe/Samara'],
  ['Pacific/Kanton', 'Pacific/Enderbury'],
]);

function isKnownTimeZone(timeZone) {
  try {
    new Intl.DateTimeFormat('en-US', { timeZone });
    return true;
  } catch {
    return false;
  }
}

/** Returns the name to give `Intl.DateTimeFormat` for `timeZone`, which throws on a name that it does not know. */
export function resolveTimeZone(timeZone) {
  const olderName = OLDER_NAMES_BY_ZONE.get(timeZone);
  return olderName && !isKnownTimeZone(timeZone) ? olderName : timeZone;
}

export function isValidTimeZone(timeZone) {
  // Offsets such as "+03:00" are excluded: PostgreSQL reads their sign the opposite way.
  return /^[a-z]/i.test(timeZone) && isKnownTimeZone(resolveTimeZone(timeZone));
}
