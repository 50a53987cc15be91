import { CFB } from './xlsx';

// xlsx writes number formats and no other styling. So a built-in format that we never use for numbers marks the
// headings, and the style list that xlsx wrote is then amended: headings are bold on a tint, and all text wraps.
export const TEXT_FORMAT = '@';
export const HEADING_FORMAT = '0.00E+00';
const TEXT_FORMAT_ID = 49;
const HEADING_FORMAT_ID = 11;

const STYLES_PATH = '/xl/styles.xml';
const BOLD = '<font><b/><sz val="12"/><color rgb="FF14201C"/><name val="Calibri"/><family val="2"/></font>';
const TINT = '<fill><patternFill patternType="solid"><fgColor rgb="FFE3F0EA"/></patternFill></fill>';

const amended = (styles: string): string =>
  styles
    .replace(/<fonts count="1">(.*?)<\/fonts>/, `<fonts count="2">$1${BOLD}</fonts>`)
    .replace(/<fills count="2">(.*?)<\/fills>/, `<fills count="3">$1${TINT}</fills>`)
    .replace(
      `numFmtId="${HEADING_FORMAT_ID}" fontId="0" fillId="0"`,
      `numFmtId="${TEXT_FORMAT_ID}" fontId="1" fillId="2" applyFont="1" applyFill="1"`,
    )
    .replace(/(applyNumberFormat="1")\/>/g, '$1 applyAlignment="1"><alignment vertical="top" wrapText="1"/></xf>');

/** Restyles and compresses a workbook that xlsx has just written. It is never given anyone else's file. */
export const withStyles = (workbook: Uint8Array): Uint8Array => {
  const zip = CFB.read(workbook, { type: 'array' });
  const styles = String.fromCharCode(...CFB.find(zip, STYLES_PATH).content);
  CFB.utils.cfb_add(
    zip,
    STYLES_PATH,
    Uint8Array.from(amended(styles), (byte) => byte.charCodeAt(0)),
  );
  return new Uint8Array(CFB.write(zip, { fileType: 'zip', type: 'array', compression: true }));
};
