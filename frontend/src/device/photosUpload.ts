/** A picked photo as a part of a form. React Native streams it from its address. */
export async function photoPart(uri: string): Promise<Blob> {
  return { uri, name: 'photo.jpg', type: 'image/jpeg' } as unknown as Blob;
}
