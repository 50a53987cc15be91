import { PDF_MIME, safeFileName } from '@footprint/core/report/fileName';
import { Asset } from 'expo-asset';

export const readFont = async (font: number): Promise<string> => {
  const response = await fetch(Asset.fromModule(font).uri);
  if (!response.ok) throw new Error(`The report's font answered ${response.status}`);
  return btoa(Array.from(new Uint8Array(await response.arrayBuffer()), (byte) => String.fromCharCode(byte)).join(''));
};

let frame: HTMLIFrameElement | undefined;

/** Opens the print dialog, which can save a PDF. expo-print would print the app's own page instead. */
export const printPdf = async (html: string, name: string): Promise<void> => {
  // The last frame stays until now, because not every browser waits for its dialog to close.
  frame?.remove();
  const current = (frame = document.createElement('iframe'));
  current.sandbox.add('allow-same-origin', 'allow-modals');
  current.title = name;
  current.srcdoc = html;
  current.style.cssText = 'position:fixed;width:0;height:0;border:0;visibility:hidden';
  await new Promise((loaded) => document.body.appendChild(current).addEventListener('load', loaded));
  await current.contentDocument?.fonts.ready;

  // The dialog takes the file's name from the outer page's title.
  const { title } = document;
  document.title = safeFileName(name, PDF_MIME).replace(/\.pdf$/, '');
  current.contentWindow?.print();
  document.title = title;
};
