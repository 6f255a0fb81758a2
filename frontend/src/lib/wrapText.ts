/** Breaks text into lines of at most `width` characters. What exceeds `maxLines` becomes "…". */
export function wrapText(text: string, width: number, maxLines = Infinity): string[] {
  const line = new RegExp(`\\S.{0,${width - 1}}(?=\\s|$)|\\S{${width}}`, 'gu');
  const lines = (text.match(line) ?? []).map((found) => found.trimEnd());
  if (lines.length <= maxLines) return lines;
  const last = [...(lines[maxLines - 1] ?? '')].slice(0, width - 1).join('');
  return [...lines.slice(0, maxLines - 1), `${last}…`];
}
