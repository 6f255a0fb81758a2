export const EVIDENCE_LEVELS = ['study', 'reported', 'disputed', 'none'] as const;
export type Evidence = (typeof EVIDENCE_LEVELS)[number];

export interface Ingredient {
  /** Stable across versions of the table. */
  id: string;
  inciName: string;
  aliases: string[];
  /** 0 to 5; always 0 where the evidence is `disputed` or `none`. */
  rating: number;
  evidence: Evidence;
  /** Ids of the sources behind the rating. */
  sources: string[];
}

export interface Source {
  id: string;
  citation: string;
  url: string | null;
  /** Only on the studies that show what ratings can and cannot tell. */
  finding?: string;
}

/** What every member may see. Notes are premium, so they are never part of it. */
export interface IngredientTable {
  /** Changes whenever the content does; the ETag of `GET /ingredients`. */
  version: string;
  ingredients: Ingredient[];
  sources: Source[];
}
