export const score: (
  files: string[],
  options: { json?: boolean; jsonl?: string },
) => Promise<void> = async () => {};
