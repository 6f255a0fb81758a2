/** Folds what differs when two people type one name: case, Latin accents, quotes and spacing. */
function fold(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f\u00ad\u200b-\u200d\ufeff®©]/g, '')
    .normalize('NFC')
    .replace(/[‘’`]/g, "'")
    .replace(/[‐-―]/g, '-')
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .trim();
}

/** Equal for two names of the same shared product. */
export function productKey(brand: string | null | undefined, name: string): string {
  return `${fold(brand ?? '')}\n${fold(name)}`;
}

export function searchWords(text: string): string[] {
  return (
    fold(text.replaceAll('™', ''))
      .replaceAll("'", '')
      .match(/[\p{L}\p{M}\p{N}]+/gu) ?? []
  );
}
