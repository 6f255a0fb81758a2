export const importIngredients: (file: string) => Promise<void> = async () => {};
