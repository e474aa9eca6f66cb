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

/** Like parseInput, for the JSON body of `request`. A body of another type is not ignored. */
export function parseBody(schema, request) {
  const isEmpty = request.get('Content-Length') === '0';
  if (request.is('json') === false && !isEmpty) {
    throw new ApiError('INVALID_INPUT', 'Content-Type must be application/json');
  }
  return parseInput(schema, request.body);
}
