// PostgreSQL builds the JSON of the frequent reads, and routes send that text without parsing it.
// Arguments are SQL from this directory, never request values.

/** An expression for the JSON object whose keys are the aliases in `columns`. */
export const buildJsonObject = columns => `(SELECT row_to_json(o) FROM (SELECT ${columns}) o)`;

/** An expression for the JSON array of the rows of `query`, in its order. */
export const buildJsonArray = query => `array_to_json(ARRAY(SELECT r FROM (${query}) r))`;

/** A query for the text of `{ "items": [...] }`. */
export const buildListQuery = query => `SELECT '{"items":' || ${buildJsonArray(query)} || '}'`;

/** An expression for the timestamp `column` in the format of Date.prototype.toISOString. */
export const buildIsoInstant = column =>
  `to_char(${column} AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
