import type { Recognise, Recognition } from './types';

/** For tests: answers each address with the text or fault given for it. The app never imports it. */
export function recogniseFixedText(answers: Record<string, string | Recognition>): Recognise {
  return async (imageUri, { signal } = {}) => {
    const answer = await (answers[imageUri] ?? { fault: 'corrupt' as const });
    if (signal?.aborted) return null;
    return typeof answer === 'string' ? { text: answer, isWholePack: true } : answer;
  };
}
