import { compact } from 'es-toolkit';
import { normalizeText } from '../normalizeText';

const EXCERPT_LEADING_WORD_COUNT = 4;
const EXCERPT_WORD_COUNT = 40;

interface TextSegment {
  text: string;
  isMatch: boolean;
}

export function containsAnyTerm(text: string, terms: string[]): boolean {
  const normalizedText = normalizeText(text);
  return terms.some(term => normalizedText.includes(term));
}

/**
 * Splits `text` around the words that contain one of `terms`. Whole words are marked, so that no
 * segment boundary separates joined letters or the parts of an emoji.
 */
export function splitByMatches(text: string, terms: string[]): TextSegment[] {
  const segments: TextSegment[] = [];
  for (const token of text.match(/\s+|\S+/g) ?? []) {
    const isMatch = containsAnyTerm(token, terms);
    const lastSegment = segments[segments.length - 1];
    if (lastSegment?.isMatch === isMatch) lastSegment.text += token;
    else segments.push({ text: token, isMatch });
  }
  return segments;
}

/** Returns the words around the first match of `terms` in `text`, or null without a match. */
export function findExcerpt(text: string, terms: string[]): string | null {
  const matchIndex = normalizeText(text)
    .split(/\s/)
    .findIndex(word => terms.some(term => word.includes(term)));
  if (matchIndex === -1) return null;

  // Normalization preserves each whitespace character, so both splits have the same indexes.
  const words = text.split(/\s/);
  const startIndex = Math.max(0, matchIndex - EXCERPT_LEADING_WORD_COUNT);
  const endIndex = startIndex + EXCERPT_WORD_COUNT;
  const excerpt = compact(words.slice(startIndex, endIndex)).join(' ');
  return `${startIndex > 0 ? '…' : ''}${excerpt}${endIndex < words.length ? '…' : ''}`;
}
