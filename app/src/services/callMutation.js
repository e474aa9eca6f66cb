/** Returns a thunk that sends a mutation and resolves to `{ data }` or `{ error }`. */
export const callMutation = (endpoint, argument) => endpoint.initiate(argument, { track: false });
