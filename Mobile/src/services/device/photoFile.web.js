export async function photoFile(uri) {
  const blob = await (await fetch(uri)).blob();
  return new File([blob], 'photo.jpg', { type: 'image/jpeg' });
}

/** A browser forgets a chosen photo when the page reloads. */
export function isOnDevice(uri) {
  return fetch(uri).then(
    () => true,
    () => false,
  );
}
