const TOO_BIG_CODES = { string: 'tooLong', array: 'tooMany' };

/** The zod error map for issues whose schema names no member of FIELD_ERROR_CODES. */
export function getFieldErrorCode(issue) {
  if (issue.input === undefined || issue.input === null || issue.input === '') return 'required';
  if (issue.code === 'too_big') return TOO_BIG_CODES[issue.origin] ?? 'outOfRange';
  if (issue.code === 'too_small') return 'outOfRange';
  return 'invalid';
}

/**
 * Returns `{ data }`, or `{ fieldErrors, issues }` with the first issue of each field.
 * `fieldErrors` maps a dotted field path to a member of FIELD_ERROR_CODES.
 */
export function validateInput(schema, input) {
  const result = schema.safeParse(input, { error: getFieldErrorCode, reportInput: true });
  if (result.success) return { data: result.data };

  const fieldErrors = {};
  const issues = [];
  for (const issue of result.error.issues) {
    const fieldPath = issue.path.join('.') || 'body';
    if (fieldPath in fieldErrors) continue;
    fieldErrors[fieldPath] = issue.message;
    issues.push({ ...issue, fieldPath });
  }
  return { fieldErrors, issues };
}
