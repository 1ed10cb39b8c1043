const EXCERPT_LENGTH = 160;

/** The number of unchanged characters kept before the first difference. */
const CONTEXT_LENGTH = 40;

/** Returns the part of each text around their first difference, with "…" where it is cut. */
export function getChangedExcerpts(before: string, after: string): [from: string, to: string] {
  // Code points, so that a cut never splits a surrogate pair.
  const beforeCharacters = [...before];
  const afterCharacters = [...after];
  if (Math.max(beforeCharacters.length, afterCharacters.length) <= EXCERPT_LENGTH) {
    return [before, after];
  }
  const differenceIndex = beforeCharacters.findIndex(
    (character, index) => character !== afterCharacters[index],
  );
  const prefixLength = differenceIndex === -1 ? beforeCharacters.length : differenceIndex;
  const startIndex = Math.max(0, prefixLength - CONTEXT_LENGTH);
  return [sliceExcerpt(beforeCharacters, startIndex), sliceExcerpt(afterCharacters, startIndex)];
}

function sliceExcerpt(characters: string[], startIndex: number): string {
  const endIndex = startIndex + EXCERPT_LENGTH;
  const excerpt = characters.slice(startIndex, endIndex).join('');
  return `${startIndex > 0 ? '…' : ''}${excerpt}${endIndex < characters.length ? '…' : ''}`;
}
