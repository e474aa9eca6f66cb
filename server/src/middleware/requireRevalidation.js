/** Without Cache-Control, a phone's HTTP cache may reuse a response and hide a cancellation. */
export function requireRevalidation(request, response, next) {
  response.setHeader('Cache-Control', 'no-cache');
  next();
}
