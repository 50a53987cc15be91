import { PDF_MIME } from '@footprint/core/report/fileName';
import { PAGE } from '@footprint/core/report/print/styles';
import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareFile } from './share';

/** A bundled font as base64. "Downloading" only unpacks it from the app, so this works offline. */
export const readFont = async (font: number): Promise<string> => {
  const { localUri, uri } = await Asset.fromModule(font).downloadAsync();
  return new File(localUri ?? uri).base64();
};

/** Makes an A4 PDF and shares it as `name`, in place of the random name that expo-print gives it. */
export const printPdf = async (html: string, name: string): Promise<void> => {
  // Android would otherwise scale the report's text by the phone's own text size.
  const { uri } = await printToFileAsync({ html, ...PAGE, textZoom: 100 });
  const printed = new File(uri);
  const bytes = await printed.bytes();
  printed.delete();
  await shareFile({ name, mime: PDF_MIME, bytes });
};
