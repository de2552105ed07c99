import { File, Paths } from 'expo-file-system';
import * as Sharing from 'expo-sharing';

/** Hands a PDF to the share sheet, which can print it. */
export async function openPdf(bytes, name) {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(new Uint8Array(bytes));
  await Sharing.shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
}
