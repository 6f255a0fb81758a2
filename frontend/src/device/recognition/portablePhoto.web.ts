/** In a browser the photo already has an address that the page can open. */
export async function portablePhoto(uri: string): Promise<string> {
  return uri;
}
