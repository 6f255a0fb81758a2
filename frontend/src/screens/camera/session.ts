import { useStore } from 'zustand';
import { loadLabelReader } from '@/api/ingredients';
import { onSignOut } from '@/api/session';
import { choosePhoto, discardPhoto } from '@/device/camera';
import { recognise } from '@/device/recognition';
import { useScanDraft } from '@/store/scanDraft';
import { createPhotoSession, type PhotoPurpose } from './photoSession';

export const session = createPhotoSession({
  recognise,
  loadReader: loadLabelReader,
  discardPhoto,
  draft: {
    read: () => useScanDraft.getState().text,
    write: (text) => useScanDraft.setState({ text, list: 0 }),
  },
});

export const usePhotoSession = () => useStore(session.store);

/** False if the member backs out of the picker. */
export async function addChosenPhoto(purpose: PhotoPurpose): Promise<boolean> {
  try {
    const uri = await choosePhoto();
    if (uri) void session.addPhoto(uri, purpose);
    return uri !== null;
  } catch {
    session.fail('corrupt', purpose);
    return true;
  }
}

// A draft that is submitted or cleared takes its photos with it.
useScanDraft.subscribe((draft) => draft === useScanDraft.getInitialState() && session.reset());
onSignOut(async () => session.reset());
