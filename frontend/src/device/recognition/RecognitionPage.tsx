'use dom';

import type { DOMProps } from 'expo/dom';
import { useEffect, useEffectEvent, useRef } from 'react';
import { openRecogniser, type Recogniser } from '@porescore/ocr/browser';
import type { Progress, Recognition } from './types';

const FOLDER_URL = `${(process.env.EXPO_BASE_URL ?? '').replace(/\/$/, '')}/ocr`;

interface RecognitionPageProps {
  jobId: number;
  /** Null while there is nothing to read. */
  uri: string | null;
  wholePack: boolean;
  onProgress: (jobId: number, progress: Progress) => Promise<void>;
  onDone: (jobId: number, recognition: Recognition) => Promise<void>;
  dom?: DOMProps;
}

/** Draws nothing. On a phone it runs in a web view, and on the web in the app's own page. */
export default function RecognitionPage(props: RecognitionPageProps) {
  const { jobId, uri, wholePack } = props;
  const opened = useRef<Promise<Recogniser | null>>(null);
  const report = useEffectEvent((progress: Progress) => void props.onProgress(jobId, progress));
  const finish = useEffectEvent(
    (recognition: Recognition) => void props.onDone(jobId, recognition),
  );

  useEffect(() => {
    let isCurrent = true;
    opened.current ??= openRecogniser(FOLDER_URL, (fraction) =>
      report({ stage: 'loading', fraction }),
    ).catch((error: unknown) => {
      console.warn(error);
      return (opened.current = null);
    });
    const opening = opened.current;
    if (!uri) return;

    async function read(photo: string): Promise<Recognition | null> {
      const recogniser = await opening;
      if (!isCurrent) return null;
      if (!recogniser) return { fault: 'unloaded' };
      try {
        return await recogniser.read(photo, wholePack, (fraction) => {
          if (isCurrent) report({ stage: 'reading', fraction });
        });
      } catch (error) {
        if (!isCurrent) return null;
        console.warn(error);
        // A worker that has failed may be out of memory, so the next photo gets new ones.
        recogniser.close();
        opened.current = null;
        return { fault: 'failed' };
      }
    }

    void read(uri).then((recognition) => isCurrent && recognition && finish(recognition));
    return () => {
      isCurrent = false;
      void opening.then((recogniser) => recogniser?.cancel());
    };
  }, [jobId, uri, wholePack]);

  useEffect(
    () => () => {
      void opened.current?.then((recogniser) => recogniser?.close());
      opened.current = null;
    },
    [],
  );

  return null;
}
