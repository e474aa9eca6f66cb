import { idField } from '@amberlap/shared';
import { ApiError } from '../ApiError.js';

/** A path parameter that is not a UUID identifies no record, so it gives 404. */
export function parseIdParameter(request, response, next, value, name) {
  const id = idField.safeParse(value).data;
  if (!id) throw new ApiError('NOT_FOUND', `${name} must be a UUID`);
  request.params[name] = id;
  next();
}
