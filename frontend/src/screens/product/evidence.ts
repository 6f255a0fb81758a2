import type { Evidence } from '@porescore/core/ingredients';

export const EVIDENCE_MEANINGS: Record<Evidence, { name: string; meaning: string }> = {
  study: { name: 'In a study', meaning: 'The rating comes from a published laboratory test.' },
  reported: {
    name: 'On published lists',
    meaning:
      'The rating is the middle figure of published lists, which rarely say how they tested.',
  },
  disputed: {
    name: 'On some lists, not counted',
    meaning: 'Some lists flag it, but too few agree, or the studies do not.',
  },
  none: {
    name: 'No rating on record',
    meaning:
      'The name is recognised, but none of our sources rates it. That is not a finding either way.',
  },
};
