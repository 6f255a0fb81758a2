/** What each bundled ingredient is used for. Only the server reads it, to choose a note. */
export { ingredientIdsByClass } from '../../generated/classes';
