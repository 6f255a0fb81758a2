/** Names with one key are one name: case, accents, spaces and punctuation tell nothing apart. */
export function nameKey(name: string): string {
  return plainLetters(name).replace(/[^a-z0-9]/g, '');
}

export function ingredientIdOf(inciName: string): string {
  return plainLetters(inciName)
    .replace(/[^a-z0-9]+/g, '-')
    .replace(/^-|-$/g, '');
}

function plainLetters(name: string): string {
  return name
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}
