/** Scores 70. */
export const CREAM = 'Water, Isopropyl Myristate, Glycerin';
/** Scores 100, and shares nothing with the cream. */
export const LIPSTICK = 'Mica, Silica, Niacinamide, Phenoxyethanol, Limonene';
export const NOT_ENOUGH = 'Water, Glycerin, Vorplex, Qwzzt, Blinthium, Snargle';

export function scanOf(ingredientsRaw: string, fields = {}) {
  return { ingredientsRaw, category: 'skincare', ...fields };
}
