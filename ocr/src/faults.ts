export const MAX_PHOTO_BYTES = 40_000_000;
export const MAX_PHOTO_PIXELS = 64_000_000;
/** Photos are scaled down to this before reading. */
export const LONGEST_SIDE = 2200;

export const FAULT_MESSAGES = {
  corrupt: 'This file could not be opened as a photo. Use a JPEG, PNG or WebP, or type the list.',
  huge: `This photo is over ${MAX_PHOTO_PIXELS / 1e6} megapixels or ${MAX_PHOTO_BYTES / 1e6} MB. Crop it to the ingredients, or take a new one.`,
  dark: 'This photo is too dark to read. Retake it in better light or with the torch on, or type the list.',
  blurred:
    'This photo is too blurred to read. Hold still, move back a little so that it can focus, and retake it, or type the list.',
  unread:
    'The print in this photo could not be read. Only Latin letters can be, so look for the list in English, retake it closer, or type it.',
  empty:
    'No text was found in this photo. Retake it with the list filling the frame, or type the list.',
} as const;

export type Fault = keyof typeof FAULT_MESSAGES;
