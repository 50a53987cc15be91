import type { Paper } from './print';

/** A made-up bill in the style of Bangkok's, with its baht, readings and account number as decoys. */
export const electricityBill = ({ kwh = 1250, date = '15/01/2568' } = {}): Paper => ({
  lines: [
    '#ใบแจ้งค่าไฟฟ้า (ตัวอย่าง)',
    `บัญชีแสดงสัญญา 014522871|วันที่ ${date}`,
    '+เลขอ่านครั้งหลัง|เลขอ่านครั้งก่อน|จำนวนหน่วย',
    `+${40_210 + kwh}|40210|${kwh.toLocaleString('en')}`,
    'ค่าพลังงานไฟฟ้า|5,450.00',
    'ภาษีมูลค่าเพิ่ม 7%|381.50',
    'รวมเงินที่ต้องชำระ|5,831.50 บาท',
  ],
});
