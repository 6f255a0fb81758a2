import { createStore } from 'zustand';
import { listFromPhotos, type MissingPart } from '@porescore/core/joining';
import type { LabelReader } from '@porescore/core/reading';
import type { Progress, Recognise, RecognitionFault } from '@/device/recognition/types';

/** `new` starts a list; `more` adds to the photos already read. */
export type PhotoPurpose = 'new' | 'more';
export type PhotoFault = RecognitionFault | 'no list';

export interface ReadPhoto {
  uri: string;
  text: string;
  isWholePack: boolean;
}

export interface PhotoSession {
  /** The photos behind the list in the box. */
  photos: ReadPhoto[];
  missing: MissingPart[];
  /** What the member had typed or corrected, where a photo's list has replaced it. */
  replaced: string | null;
  progress: Progress | null;
  failure: { fault: PhotoFault; purpose: PhotoPurpose; uri?: string; text?: string } | null;
}

interface Needs {
  recognise: Recognise;
  loadReader: () => Promise<LabelReader>;
  discardPhoto: (uri: string) => void;
  draft: { read: () => string; write: (text: string) => void };
}

const EMPTY: PhotoSession = {
  photos: [],
  missing: [],
  replaced: null,
  progress: null,
  failure: null,
};

const urisIn = ({ photos, failure }: PhotoSession) =>
  [...photos, failure].flatMap((photo) => photo?.uri ?? []);

/** Takes photos to the list in the scan's box. The box changes only when a list has been read. */
export function createPhotoSession({ recognise, loadReader, discardPhoto, draft }: Needs) {
  const store = createStore<PhotoSession>(() => EMPTY);
  let reading: { uri: string; control: AbortController } | undefined;
  let lastWritten = '';

  store.subscribe((now, before) => {
    const kept = [...urisIn(now), reading?.uri];
    urisIn(before)
      .filter((uri) => !kept.includes(uri))
      .forEach(discardPhoto);
  });

  function cancel() {
    if (!reading) return;
    reading.control.abort();
    discardPhoto(reading.uri);
    reading = undefined;
    store.setState({ progress: null });
  }

  function write(text: string) {
    const current = draft.read();
    if (current.trim() && current !== lastWritten && current !== text)
      store.setState({ replaced: current });
    draft.write((lastWritten = text));
  }

  async function addPhoto(uri: string, purpose: PhotoPurpose) {
    cancel();
    const { signal } = (reading = { uri, control: new AbortController() }).control;
    store.setState({ failure: null, progress: { stage: 'loading', fraction: 0 } });
    const [recognition, reader] = await Promise.all([
      recognise(uri, { signal, onProgress: (progress) => store.setState({ progress }) }),
      loadReader().catch(() => null),
    ]);
    if (signal.aborted) return;
    if (!recognition) return cancel();
    reading = undefined;

    const fail = (fault: PhotoFault, text?: string) =>
      store.setState({ progress: null, failure: { fault, purpose, uri, text } });
    if ('fault' in recognition) return fail(recognition.fault);
    if (!reader) return fail('unloaded');
    let list = listFromPhotos([recognition.text], reader);
    if (!list.text) return fail('no list', recognition.text);

    const photos = [
      ...(purpose === 'more' ? store.getState().photos : []),
      { uri, ...recognition },
    ];
    if (photos.length > 1)
      list = listFromPhotos(
        photos.map(({ text }) => text),
        reader,
      );
    if (!list.text) return fail('no list', recognition.text);
    store.setState({ photos, missing: list.missing, progress: null });
    write(list.text);
  }

  function reset() {
    cancel();
    store.setState(EMPTY);
  }

  return {
    store,
    addPhoto,
    cancel,
    reset,
    write,
    /** For a photo that could not be taken or opened at all. */
    fail: (fault: PhotoFault, purpose: PhotoPurpose) =>
      store.setState({ failure: { fault, purpose } }),
    putBack() {
      const { replaced } = store.getState();
      reset();
      if (replaced !== null) draft.write(replaced);
    },
    /** Every line of the photos, reading now those that were passed over. Null if that fails. */
    async readWholePack(signal: AbortSignal): Promise<string | null> {
      const texts: string[] = [];
      for (const photo of store.getState().photos) {
        const whole = photo.isWholePack
          ? photo
          : await recognise(photo.uri, { wholePack: true, signal });
        if (!whole || 'fault' in whole) return null;
        texts.push(whole.text);
      }
      return texts.join('\n\n');
    },
  };
}
