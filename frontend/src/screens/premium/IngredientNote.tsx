import type { FC } from 'react';

export const IngredientNote: FC<{ ingredientId: string; onLeave: () => void }> = () => null;
