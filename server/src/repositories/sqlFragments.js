// Arguments are SQL from this directory, never request values.

/** An expression for the JSON object whose keys are the aliases in `columns`. */
export const buildJsonObject = columns => `(SELECT row_to_json(o) FROM (SELECT ${columns}) o)`;

/** An expression for the JSON array of the rows of `query`, in its order. */
export const buildJsonArray = query => `array_to_json(ARRAY(SELECT r FROM (${query}) r))`;
