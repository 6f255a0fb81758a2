export { decodePhoto } from './decode-photo';
export { loadModels } from './models';
export { INGREDIENT_NAMES } from './names';
