const OUTCOME = String.raw`(?:acne|breakouts?|pimples|blackheads|comedones)`;
const CLOG = String.raw`(?:clog|block)s? (?:\w+ )?pores`;
const HARM = `(?:(?:cause|give you|trigger|lead to|prevent|cure|clear) (?:\\w+ )?${OUTCOME}|${CLOG}|(?:make you break|break you) out)`;

const CLAIMS = [
  String.raw`\b(?:will|won['’]?t|can['’]?t|cannot|does not|doesn['’]?t|never|always|guaranteed to) (?:\w+ ){0,2}${HARM}`,
  String.raw`\b(?:causes|cures|prevents|treats|triggers) ${OUTCOME}`,
  String.raw`\b(?:acne|pore|skin)[- ]safe\b|\bsafe (?:for (?:\w+ )?(?:acne|skin|pores)|ingredients?|products?)`,
].map((pattern) => new RegExp(pattern, 'i'));

/** The words, if any, that promise what a product does to someone's skin. Ratings cannot tell. */
export function findMedicalClaim(text: string): string | undefined {
  const spaced = text.replace(/\s+/g, ' ');
  return CLAIMS.map((claim) => claim.exec(spaced)?.[0]).find(Boolean);
}
