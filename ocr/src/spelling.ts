const CONTEXT_LENGTH = 4;
const SYMBOL_COUNT = 32;
/** The share of text assumed to be no ingredient, which caps the cost of any one character. */
const OTHER_TEXT = 0.03;
const LABEL_WORDS = ['active ingredients', 'inactive ingredients', 'ingredients', 'may contain'];

export interface Familiarity {
  familiar: number;
  runs: number;
}

/** Case and the kind of separator say nothing about a name, and no digit is likelier than another. */
export function symbolOf(character: string): string {
  if (/\d/.test(character)) return '0';
  if (/[,.;:•()[\]*]/.test(character)) return ',';
  const letter = character.normalize('NFD')[0]!.toLowerCase();
  return /[a-z /-]/.test(letter) ? letter : '?';
}

/** How ingredient names are spelt: the chance of a character, given the four before it. */
export class Spelling {
  private readonly counts = new Map<string, number>();
  private readonly contexts = new Map<string, { total: number; kinds: number }>();

  constructor(names: readonly string[]) {
    for (const name of [...names, ...LABEL_WORDS]) {
      let context = ',';
      for (const symbol of [...name, ','].map(symbolOf)) {
        if (isSilent(context, symbol)) continue;
        for (let start = 0; start <= context.length; start++)
          this.count(context.slice(start), symbol);
        context = advance(context, symbol);
      }
    }
  }

  /** Witten-Bell interpolation, from the shortest context to the longest. */
  logChance(context: string, symbol: string): number {
    let chance = 1 / SYMBOL_COUNT;
    for (let start = context.length; start >= 0; start--) {
      const before = context.slice(start);
      const seen = this.contexts.get(before);
      if (!seen) break;
      chance =
        ((this.counts.get(before + symbol) ?? 0) + seen.kinds * chance) / (seen.total + seen.kinds);
    }
    return Math.log((1 - OTHER_TEXT) * chance + OTHER_TEXT / SYMBOL_COUNT);
  }

  /** Counts a text's runs of five letters, and how many of them occur in an ingredient's name. */
  familiarity(text: string): Familiarity {
    let context = '';
    const tally = { familiar: 0, runs: 0 };
    for (const symbol of [...text].map(symbolOf)) {
      if (isSilent(context, symbol)) continue;
      const run = context + symbol;
      if (/^[a-z ]{5}$/.test(run)) {
        tally.runs++;
        if (this.counts.has(run)) tally.familiar++;
      }
      context = advance(context, symbol);
    }
    return tally;
  }

  private count(context: string, symbol: string): void {
    const count = this.counts.get(context + symbol) ?? 0;
    this.counts.set(context + symbol, count + 1);
    const { total = 0, kinds = 0 } = this.contexts.get(context) ?? {};
    this.contexts.set(context, { total: total + 1, kinds: count ? kinds : kinds + 1 });
  }
}

/** Whether text is mostly spelt like ingredients, and long enough to tell. */
export function isFamiliar({ familiar, runs }: Familiarity): boolean {
  return familiar >= 5 && familiar >= 0.5 * runs;
}

/** A space or mark straight after a separator adds nothing. */
export function isSilent(context: string, symbol: string): boolean {
  return context.endsWith(',') && (symbol === ' ' || symbol === ',');
}

export function advance(context: string, symbol: string): string {
  return symbol === ',' ? symbol : (context + symbol).slice(-CONTEXT_LENGTH);
}
