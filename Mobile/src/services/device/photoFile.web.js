export async function photoFile(uri) {
  const blob = await (await fetch(uri)).blob();
  return new File([blob], 'photo.jpg', { type: 'image/jpeg' });
}
