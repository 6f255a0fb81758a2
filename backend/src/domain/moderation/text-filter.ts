import { DataSet, englishDataset, englishRecommendedTransformers, RegExpMatcher } from 'obscenity';
import { fieldRefusal } from '../../platform/errors';

/** Slurs and strong abuse only: cosmetics are named Orgasm or Better Than Sex, and people Dick. */
const REFUSED = new Set(
  `africoon arabush bitch blowjob boonga chingchong chink cunt deepthroat fag fuck gangbang handjob
  jizz nigger porn retard shit slut spastic tranny twat wank whore`.split(/\s+/),
);
const PREFIXES = /^(mother|bull|dip|horse|dumb)?$/i;
const SUFFIXES = /^(t?[sy]|g?ots?|e[sd]|ers?|ing?|heads?|holes?|faces?|off|you|u)?$/i;

const matcher = new RegExpMatcher({
  ...new DataSet<{ originalWord: string }>()
    .addAll(englishDataset)
    .removePhrasesIf(({ metadata }) => !REFUSED.has(metadata?.originalWord ?? ''))
    .build(),
  ...englishRecommendedTransformers,
});

/** Whole words only, so that shiitake, fagus and Scunthorpe pass. */
export function isObjectionable(text: string): boolean {
  return matcher.getAllMatches(text).some(({ startIndex, endIndex }) => {
    const before = /\p{L}{0,10}$/u.exec(text.slice(Math.max(0, startIndex - 10), startIndex));
    const after = /^\p{L}{0,10}/u.exec(text.slice(endIndex + 1));
    return PREFIXES.test(before?.[0] ?? '') && SUFFIXES.test(after?.[0] ?? '');
  });
}

export function refuseObjectionable(fields: Record<string, string | undefined>): void {
  for (const [field, text] of Object.entries(fields)) {
    if (!text || !isObjectionable(text)) continue;
    const message = 'Please reword this without abusive or obscene language.';
    throw fieldRefusal(422, 'objectionable_text', field, message);
  }
}
