export { askForCamera, useCameraAccess } from './access';
export { choosePhoto } from './choosePhoto';
export { discardPhoto } from './discardPhoto';
export { LiveCamera } from './LiveCamera';
export type { Shutter } from './types';
