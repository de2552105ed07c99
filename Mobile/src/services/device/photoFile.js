/** A local photo in the form that FormData takes on a phone. */
export async function photoFile(uri) {
  return { uri, name: 'photo.jpg', type: 'image/jpeg' };
}
