import { useMutation } from '@tanstack/react-query';
import { pickPhotos } from '@/device/photos';

const UNREADABLE = 'That photo could not be opened. Choose a JPEG or PNG.';

export function usePhotoPicker(onPicked: (uris: string[]) => void) {
  const { mutate, isPending, isError } = useMutation({
    mutationFn: pickPhotos,
    onSuccess: (uris) => uris.length > 0 && onPicked(uris),
  });
  return { pick: mutate, isPicking: isPending, error: isError ? UNREADABLE : undefined };
}
