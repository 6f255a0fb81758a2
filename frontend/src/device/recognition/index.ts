export { recognise, warmRecogniser } from './jobs';
export { RecognitionHost } from './RecognitionHost';
export type { Progress, Recognise, Recognition, RecognitionFault } from './types';
