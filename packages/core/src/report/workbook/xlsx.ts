import type * as Xlsx from 'xlsx';
// @ts-expect-error This build ships no types of its own.
import mini from 'xlsx/dist/xlsx.mini.min.js';

/** SheetJS's build for .xlsx alone, without the legacy formats and code pages. We only write with it. */
export const { CFB, utils, write } = mini as typeof Xlsx;
