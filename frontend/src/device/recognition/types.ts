import type { PhotoText } from '@porescore/ocr/browser';
import type { Fault } from '@porescore/ocr/faults';

/** A fault of the photo, or else the recogniser could not be loaded or broke down. */
export type RecognitionFault = Fault | 'unloaded' | 'failed';
export type Recognition = PhotoText | { fault: RecognitionFault };

export interface Progress {
  stage: 'loading' | 'reading';
  fraction: number;
}

export interface RecogniseOptions {
  /** Reads every line, not only the ingredient panel. */
  wholePack?: boolean;
  onProgress?: (progress: Progress) => void;
  signal?: AbortSignal;
}

/** Never rejects. Gives null if it was cancelled, or if a later photo took its place. */
export type Recognise = (
  imageUri: string,
  options?: RecogniseOptions,
) => Promise<Recognition | null>;
