import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { PAPERS, type PaperName } from '@/domain/pdf';

/** Android's WebView drops a page of over 20 MB, counted in Base64, and expo-print then never answers. */
export const LONGEST_DOCUMENT: number = Platform.OS === 'android' ? 14_000_000 : Infinity;

/** Prints `html` to a PDF called `name`, and opens the share sheet. */
export async function deliverPdf(html: string, name: string, paper: PaperName): Promise<void> {
  // Android would otherwise scale the text by the phone's font size, which overfills the pages.
  const { uri } = await printToFileAsync({ html, ...PAPERS[paper], textZoom: 100 });
  const folder = new Directory(Paths.cache, 'pdf');
  folder.create({ idempotent: true });
  const file = new File(folder, `${name}.pdf`);
  await new File(uri).move(file, { overwrite: true });
  await shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf', dialogTitle: name });
}
