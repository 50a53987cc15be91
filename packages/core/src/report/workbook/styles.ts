import { CFB } from './xlsx';

// xlsx writes number formats and no other styling. So each style of text travels as a built-in number format that
// we have no use for, and the list of styles that xlsx wrote is then amended.
export const TEXT_STYLES = {
  plain: { format: '@', formatId: 49, heading: false, align: 'left' },
  figure: { format: '##0.0E+0', formatId: 48, heading: false, align: 'right' },
  heading: { format: '0.00E+00', formatId: 11, heading: true, align: 'left' },
  figureHeading: { format: '# ?/?', formatId: 12, heading: true, align: 'right' },
} as const;
export type TextStyle = keyof typeof TEXT_STYLES;

const STYLES_PATH = '/xl/styles.xml';
const BOLD = '<font><b/><sz val="12"/><color rgb="FF14201C"/><name val="Calibri"/><family val="2"/></font>';
const TINT = '<fill><patternFill patternType="solid"><fgColor rgb="FFE3F0EA"/></patternFill></fill>';

const cellStyle = (formatId: number): string => {
  const text = Object.values(TEXT_STYLES).find((style) => style.formatId === formatId);
  const look = text?.heading ? 'fontId="1" fillId="2" applyFont="1" applyFill="1"' : 'fontId="0" fillId="0"';
  return (
    `<xf numFmtId="${text ? TEXT_STYLES.plain.formatId : formatId}" ${look} borderId="0" xfId="0" applyNumberFormat="1" applyAlignment="1">` +
    `<alignment horizontal="${text?.align ?? 'right'}" indent="1" vertical="top" wrapText="1"/></xf>`
  );
};

const amended = (styles: string): string =>
  styles
    .replace(/<fonts count="1">(.*?)<\/fonts>/, `<fonts count="2">$1${BOLD}</fonts>`)
    .replace(/<fills count="2">(.*?)<\/fills>/, `<fills count="3">$1${TINT}</fills>`)
    .replace(/<xf numFmtId="([1-9]\d*)"[^>]*\/>/g, (_, formatId: string) => cellStyle(Number(formatId)));

/** Restyles and compresses a workbook that xlsx has just written. It is never given anyone else's file. */
export const withStyles = (workbook: Uint8Array): Uint8Array => {
  const zip = CFB.read(workbook, { type: 'array' });
  const styles = amended(String.fromCharCode(...CFB.find(zip, STYLES_PATH).content));
  CFB.utils.cfb_add(
    zip,
    STYLES_PATH,
    Uint8Array.from(styles, (byte) => byte.charCodeAt(0)),
  );
  return new Uint8Array(CFB.write(zip, { fileType: 'zip', type: 'array', compression: true }));
};
