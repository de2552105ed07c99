// A page has no cache folder, and the browser checks the session before it reuses a private photo.
export async function clearCachedFiles() {}
