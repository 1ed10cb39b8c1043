/** Returns the upper-case first characters of the first and the last word of `name`. */
export function getInitials(name: string): string {
  const [firstWord = '', ...otherWords] = name.trim().split(/\s+/);
  // Destructuring iterates by code point, so a surrogate pair is not split.
  const [firstInitial = '?'] = firstWord;
  const [lastInitial = ''] = otherWords.at(-1) ?? '';
  return `${firstInitial}${lastInitial}`.toUpperCase();
}
