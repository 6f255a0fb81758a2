import { create } from 'zustand';
import { portablePhoto } from './portablePhoto';
import type { Progress, Recognise, Recognition } from './types';

/** The workers hold a few hundred megabytes, but a second photo should not wait for them again. */
const KEEP_WARM_MS = 90_000;

interface Job {
  id: number;
  wholePack: boolean;
  /** Null until the photo is in a form that the page can open. */
  uri: string | null;
  report: (progress: Progress) => void;
  finish: (recognition: Recognition | null) => void;
}

export const useJobs = create<{ isWanted: boolean; job: Job | null }>(() => ({
  isWanted: false,
  job: null,
}));

let users = 0;
let lastId = 0;
let coolDown: ReturnType<typeof setTimeout> | undefined;

/** Loads the recogniser, and keeps it until a while after the returned function is called. */
export function warmRecogniser(): () => void {
  users++;
  clearTimeout(coolDown);
  useJobs.setState({ isWanted: true });
  return () => {
    if (--users > 0) return;
    coolDown = setTimeout(() => useJobs.setState({ isWanted: false }), KEEP_WARM_MS);
  };
}

export function jobWithId(id: number): Job | undefined {
  const { job } = useJobs.getState();
  return job?.id === id ? job : undefined;
}

/** Reads a photo on the device, through the page that `RecognitionHost` keeps. */
export const recognise: Recognise = (imageUri, { wholePack = false, onProgress, signal } = {}) =>
  new Promise((resolve) => {
    if (signal?.aborted) return resolve(null);
    useJobs.getState().job?.finish(null);
    const id = ++lastId;
    const release = warmRecogniser();
    const finish = (recognition: Recognition | null) => {
      if (!jobWithId(id)) return;
      useJobs.setState({ job: null });
      release();
      resolve(recognition);
    };
    const job: Job = {
      id,
      wholePack,
      uri: null,
      finish,
      report: (progress) => onProgress?.(progress),
    };
    useJobs.setState({ job });
    signal?.addEventListener('abort', () => finish(null));

    portablePhoto(imageUri).then(
      (uri) => jobWithId(id) && useJobs.setState({ job: { ...job, uri } }),
      () => finish({ fault: 'corrupt' }),
    );
  });
