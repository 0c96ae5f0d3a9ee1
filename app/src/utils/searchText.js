// Letters that Unicode decomposition leaves unchanged.
const LETTER_REPLACEMENTS = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ł: 'l',
  ı: 'i',
  ς: 'σ',
};

function removeAccentsAndPunctuation(text) {
  // Unicode classes are several times slower, and most rows of a download are ASCII.
  if (/^[ -~]*$/.test(text)) return text.toLowerCase().replace(/[^a-z0-9 ]+/g, '');
  return text
    .replace(/[´ʼ]/g, '')
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[ßæœøđðþłıς]/g, (letter) => LETTER_REPLACEMENTS[letter])
    .replace(/[^\p{L}\p{N}\s]+/gu, '');
}

/** Returns the stored and matched form: lower case, without accents or punctuation. */
export function normalizeSearchText(text) {
  return removeAccentsAndPunctuation(text ?? '')
    .replace(/\s+/g, ' ')
    .trim();
}

/** Returns the words that a row must all contain to match `query`. */
export function splitSearchTerms(query) {
  return normalizeSearchText(query).split(' ').filter(Boolean);
}

/** Returns a key whose binary order is natural: each number is prefixed with its length. */
export function createSortKey(text) {
  const prefixNumber = (_, digits) => String(digits.length).padStart(2, '0') + digits;
  return normalizeSearchText((text ?? '').replace(/0*(\d+)/g, prefixNumber));
}

/** Splits `text` into `{ text, isMatch }` segments for the terms of `query`. */
export function splitByMatches(text, query) {
  const characters = Array.from(text);
  const normalizedCharacters = characters.map(removeAccentsAndPunctuation);
  const normalizedText = normalizedCharacters.join('');
  const sourceIndexes = normalizedCharacters.flatMap((normalized, index) =>
    Array(normalized.length).fill(index),
  );

  const matchFlags = characters.map(() => false);
  for (const term of splitSearchTerms(query)) {
    const start = normalizedText.indexOf(term);
    if (start === -1) continue;
    matchFlags.fill(true, sourceIndexes[start], sourceIndexes[start + term.length - 1] + 1);
  }

  const segments = [];
  characters.forEach((character, index) => {
    const lastSegment = segments[segments.length - 1];
    if (lastSegment?.isMatch === matchFlags[index]) lastSegment.text += character;
    else segments.push({ text: character, isMatch: matchFlags[index] });
  });
  return segments;
}
