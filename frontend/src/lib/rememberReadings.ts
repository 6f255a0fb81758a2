import type { LabelReader, LabelResult } from '@porescore/core/reading';

const KEPT_READINGS = 4;

/** The box, the submit and the result all ask for the same label, which is then read once. */
export function rememberReadings(reader: LabelReader): LabelReader {
  const readings = new Map<string, LabelResult>();
  return {
    ...reader,
    read(text, choices) {
      const key = JSON.stringify([choices?.list ?? 0, choices?.words ?? []]) + text;
      const reading = readings.get(key) ?? reader.read(text, choices);
      // A map keeps the order of insertion, so its first key is the least recently used.
      readings.delete(key);
      readings.set(key, reading);
      if (readings.size > KEPT_READINGS) readings.delete(readings.keys().next().value!);
      return reading;
    },
  };
}
