import type { Text } from '../../i18n/text';

/** `take` marks the figure to enter, and `never` the one that people enter by mistake. */
export type SampleField = { label: Text; value: string; mark?: 'take' | 'never' };

/** A made-up paper. English keeps the Thai label, since that is what the real one prints. */
export type SampleDocument = { title: Text; rows: SampleField[][] };

const printed = (th: string, en: string): Text => ({ th, en: `${th}\n${en}` });

export const sampleDocuments = {
  electricity: {
    title: { en: 'Electricity bill (sample)', th: 'ใบแจ้งค่าไฟฟ้า (ตัวอย่าง)' },
    rows: [
      [
        { label: printed('เลขอ่านครั้งหลัง', 'Latest reading'), value: '48,640' },
        { label: printed('เลขอ่านครั้งก่อน', 'Previous reading'), value: '40,210' },
        { label: printed('จำนวนหน่วย', 'Units used'), value: '8,430', mark: 'take' },
      ],
      [{ label: printed('รวมเงินที่ต้องชำระ', 'Amount due'), value: '฿39,452.40', mark: 'never' }],
    ],
  },
  water: {
    title: { en: 'Water bill (sample)', th: 'ใบแจ้งค่าน้ำประปา (ตัวอย่าง)' },
    rows: [
      [
        { label: printed('เลขในมาตร', 'Meter reading'), value: '3,582', mark: 'never' },
        { label: printed('จำนวนน้ำใช้', 'Water used'), value: '96', mark: 'take' },
      ],
      [{ label: printed('รวมเงิน', 'Amount due'), value: '฿1,603.20', mark: 'never' }],
    ],
  },
  fuel: {
    title: { en: 'Fuel receipt (sample)', th: 'ใบเสร็จค่าน้ำมัน (ตัวอย่าง)' },
    rows: [
      [
        { label: printed('รายการ', 'Grade'), value: 'DIESEL B7' },
        { label: printed('ราคา/ลิตร', 'Price a litre'), value: '32.00' },
        { label: printed('ลิตร', 'Litres'), value: '46.875', mark: 'take' },
      ],
      [{ label: printed('รวมเป็นเงิน', 'Total'), value: '฿1,500.00', mark: 'never' }],
    ],
  },
  refrigerant: {
    title: { en: 'Service report (sample)', th: 'ใบรายงานซ่อมแอร์ (ตัวอย่าง)' },
    rows: [
      [
        { label: printed('ชนิดน้ำยา', 'Gas'), value: 'R-32' },
        { label: printed('ปริมาณบรรจุ', 'Capacity'), value: '1.8 kg', mark: 'never' },
        { label: printed('เติมน้ำยาแอร์', 'Gas added'), value: '0.6 kg', mark: 'take' },
      ],
      [{ label: printed('แรงดัน (ปอนด์)', 'Pressure'), value: '140 psi', mark: 'never' }],
    ],
  },
} satisfies Record<string, SampleDocument>;

export type SampleDocumentId = keyof typeof sampleDocuments;
