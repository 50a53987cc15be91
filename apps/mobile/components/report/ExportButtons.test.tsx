import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { useFeedback } from '@/store/feedback';
import { setLocale } from '@/store/language';
import { useSync } from '@/store/sync';
import { finalized, sampleOffice } from '../../../../packages/core/test/sampleOffice';
import { readWorkbook, rowNamed } from '../../../../packages/core/test/workbook';
import { ExportButtons } from './ExportButtons';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-asset', () => ({
  Asset: { fromModule: () => ({ downloadAsync: async () => ({ localUri: 'file:///mock/cache/font.ttf' }) }) },
}));
// Jest cannot run import().
jest.mock('@/lib/exporters', () => ({ loadExporters: jest.requireActual('@/lib/reportFiles').createExporters }));

const office = finalized(sampleOffice({ title: 'สาขา 1.2 / R&D <Q1>' }));
const printed = new File(Paths.cache, 'random.pdf');

const tap = async (name) => {
  shareAsync.mockClear();
  fireEvent.press(screen.getByRole('button', { name }));
  await waitFor(() => expect(screen.getByRole('button', { name })).toBeEnabled(), { timeout: 30_000 });
  return shareAsync.mock.calls[0] ?? [];
};

beforeEach(() => {
  setLocale('en');
  useSync.setState({ inventories: { office } });
  new File(Paths.cache, 'font.ttf').write('FONT');
  printToFileAsync.mockImplementation(async () => (printed.write('%PDF-1.4'), { uri: printed.uri }));
});

test('Export Excel shares the workbook under a safe name, and can do so again', async () => {
  render(<ExportButtons assessmentId="office" />);
  await tap('Export Excel');
  const [uri, { mimeType }] = await tap('Export Excel');
  expect(decodeURIComponent(uri)).toBe('file:///mock/cache/สาขา 1.2 R&D Q1 - Sample Co., Ltd.xlsx');
  expect(mimeType).toBe('application/vnd.openxmlformats-officedocument.spreadsheetml.sheet');
  expect(rowNamed(readWorkbook(await new File(uri).bytes()).rows('Summary'), 'Total')[2]).toBe('86364.844128');
});

test('Export PDF prints A4 in the current language with the font inside, and shares it renamed', async () => {
  setLocale('th');
  render(<ExportButtons assessmentId="office" />);
  const [uri, { mimeType }] = await tap('ส่งออก PDF');
  const [{ html, ...page }] = printToFileAsync.mock.lastCall;
  expect(page).toMatchObject({ width: 595, height: 842, margins: { left: 42 } });
  expect(html).toContain('รายงานการปล่อยก๊าซเรือนกระจก');
  expect(html).toContain(`data:font/ttf;base64,${btoa('FONT')}`);
  expect([decodeURIComponent(uri), mimeType]).toEqual([expect.stringMatching(/R&D Q1 - .*\.pdf$/), 'application/pdf']);
  expect(await new File(uri).text()).toBe('%PDF-1.4');
  expect(printed.exists).toBe(false);
});

test('a print that fails is shown, and nothing is shared', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  printToFileAsync.mockRejectedValue(new Error('No space left on device'));
  render(<ExportButtons assessmentId="office" />);
  expect(await tap('Export PDF')).toEqual([]);
  expect(useFeedback.getState().toast).toMatchObject({
    tone: 'danger',
    message: expect.stringContaining('could not be made'),
  });
});
