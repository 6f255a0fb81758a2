import { launchImageLibraryAsync } from 'expo-image-picker';

/** The system's picker, which needs no permission. Null if the member backs out. */
export async function choosePhoto(): Promise<string | null> {
  const { assets } = await launchImageLibraryAsync({ mediaTypes: 'images', quality: 1 });
  return assets?.[0]?.uri ?? null;
}
