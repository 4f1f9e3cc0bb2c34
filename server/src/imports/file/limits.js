import { IMPORT_LIMITS } from '@punchline/rules/schemas/imports';
import { ApiError } from '../../http/errors.js';

/** How many rows may stand above the headings, or below the last lead. */
export const MARGIN_ROWS = 50;

export const tooLarge = (name) =>
  new ApiError(413, `imports:errors.${name}`, { params: IMPORT_LIMITS });
