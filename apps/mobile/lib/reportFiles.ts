import { IBMPlexSansThai_400Regular } from '@expo-google-fonts/ibm-plex-sans-thai/400Regular';
import { IBMPlexSansThai_600SemiBold } from '@expo-google-fonts/ibm-plex-sans-thai/600SemiBold';
import type { Inventory } from '@footprint/core/contract/assessments';
import type { Locale } from '@footprint/core/i18n/text';
import { XLSX_MIME } from '@footprint/core/report/fileName';
import { buildReport } from '@footprint/core/report/model';
import { reportHtml } from '@footprint/core/report/print/html';
import { reportWorkbook } from '@footprint/core/report/workbook/workbook';
import { printPdf, readFont } from './print';
import { shareFile } from './share';

export type ReportFormat = 'excel' | 'pdf';
export type Exporters = Record<ReportFormat, (inventory: Inventory, locale: Locale) => Promise<void>>;

/** Once this has resolved, neither export needs the network. */
export const createExporters = async (): Promise<Exporters> => {
  const [regular, bold] = await Promise.all([
    readFont(IBMPlexSansThai_400Regular),
    readFont(IBMPlexSansThai_600SemiBold),
  ]);
  return {
    excel: (inventory, locale) => {
      const report = buildReport(inventory, locale);
      return shareFile({ name: report.name, mime: XLSX_MIME, bytes: reportWorkbook(report) });
    },
    pdf: (inventory, locale) => {
      const report = buildReport(inventory, locale);
      return printPdf(reportHtml(report, { regular, bold }), report.name);
    },
  };
};
