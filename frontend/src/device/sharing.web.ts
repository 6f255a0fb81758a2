import { setStringAsync } from 'expo-clipboard';
import type { Shareable, ShareOutcome } from './sharingTypes';

export async function shareOutside({ title, text }: Shareable): Promise<ShareOutcome> {
  if (!navigator.share) {
    if (!(await setStringAsync(text))) throw new Error('The clipboard refused the text.');
    return 'copied';
  }
  await navigator.share({ title, text }).catch((error: Error) => {
    // Closing the sheet without choosing is not a failure.
    if (error.name !== 'AbortError') throw error;
  });
  return 'offered';
}
