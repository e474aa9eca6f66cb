import { validateInput } from '@amberlap/shared';
import { ApiError } from './ApiError.js';

function describeIssue({ fieldPath, message, minimum, maximum, input }) {
  const details = [
    minimum !== undefined && `minimum ${minimum}`,
    maximum !== undefined && `maximum ${maximum}`,
    typeof input === 'number' && `received ${input}`,
  ];
  return [`${fieldPath}: ${message}`, ...details.filter(Boolean)].join(', ');
}

/** Returns the output of `schema`, or throws INVALID_INPUT with the first issue of each field. */
export function parseInput(schema, input = {}) {
  const { data, fieldErrors, issues } = validateInput(schema, input);
  if (fieldErrors) {
    throw new ApiError('INVALID_INPUT', issues.map(describeIssue).join('; '), { fieldErrors });
  }
  return data;
}
