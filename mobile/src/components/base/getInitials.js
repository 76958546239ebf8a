/** Returns the first letters of the first two words of `name`, in upper case. */
export function getInitials(name) {
  const firstLetters = name.split(/\s+/).flatMap((word) => word.match(/[\p{L}\p{N}]/u) ?? []);
  return firstLetters.slice(0, 2).join('').toUpperCase();
}
