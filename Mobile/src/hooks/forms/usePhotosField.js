import { useController } from 'react-hook-form';
import { z } from 'zod';
import { mediaApi } from '../../services/api/media';

export const photosSchema = z.array(z.any());

export const savedPhotos = (urls = []) => urls.map((url) => ({ url }));

/** A form's `photos`. `upload` sends those that are new, and resolves to the urls of all. */
export function usePhotosField(form) {
  const { value, onChange } = useController({ control: form.control, name: 'photos' }).field;
  return { value, onChange, upload: () => mediaApi.uploadAll(value, onChange) };
}
