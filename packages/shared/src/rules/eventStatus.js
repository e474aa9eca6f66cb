/** A public event is either published or cancelled. */
export const isPublished = event => event.status === 'published';
