import type { MissingPart } from '@porescore/core/joining';
import { FAULT_MESSAGES } from '@porescore/ocr/faults';
import type { PhotoFault } from './photoSession';

export const FAULTS: Record<PhotoFault, string> = {
  ...FAULT_MESSAGES,
  'no list':
    'No ingredient list was found in this photo. Retake it with the list filling the frame, or type the list.',
  unloaded:
    'The label reader could not be loaded. In a browser it needs a connection the first time. Try again, or type the list.',
  failed: 'Something went wrong while reading. Try again, or type the list.',
};

export const MISSING: Record<MissingPart, string> = {
  sides: 'Its lines seem to run out of sight. Turn the pack a little and add a photo.',
  start: 'Its start seems to be missing.',
  end: 'Its end seems to be missing.',
  between: 'The photos do not overlap, so check that nothing is missing between them.',
};
