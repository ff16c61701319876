/** Lower-case words with no accents or punctuation. Newlines survive, so a whole column folds in one pass. */
export function plainWords(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/['‘’`\u0300-\u036f]/g, '')
    .replace(/[^a-z0-9\n]+/g, ' ');
}

export function spellOut(words: string): string {
  return words.replace(/\bst\b/g, 'saint').replace(/\bmt\b/g, 'mount');
}

/** The same for every spelling of one name: "St. Kilda", "saint kilda" and "StKilda". */
export function nameKey(name: string): string {
  return plainWords(name).replace(/\s/g, '').replace(/saint/g, 'st').replace(/mount/g, 'mt');
}
