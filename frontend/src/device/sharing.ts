import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { Shareable, ShareOutcome } from './sharingTypes';

export async function shareOutside({ title, drawPicture }: Shareable): Promise<ShareOutcome> {
  const file = new File(Paths.cache, 'pore-score.png');
  file.create({ overwrite: true });
  file.write(await drawPicture(), { encoding: 'base64' });
  await shareAsync(file.uri, { dialogTitle: title, mimeType: 'image/png', UTI: 'public.png' });
  return 'offered';
}
