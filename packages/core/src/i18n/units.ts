import type { Text } from './text';

/** `name` is what people call the unit, for pickers; `symbol` follows a figure. */
type UnitText = { name: Text; symbol: Text };

const unit = (en: string, th: string, symbolEn = en, symbolTh = th): UnitText => ({
  name: { en, th },
  symbol: { en: symbolEn, th: symbolTh },
});

export const unitTexts = {
  kWh: unit('kWh (units)', 'หน่วย (kWh)', 'kWh', 'kWh'),
  MWh: unit('MWh', 'เมกะวัตต์ชั่วโมง (MWh)', 'MWh', 'MWh'),
  GWh: unit('GWh', 'กิกะวัตต์ชั่วโมง (GWh)', 'GWh', 'GWh'),
  MJ: unit('megajoules (MJ)', 'เมกะจูล (MJ)', 'MJ', 'MJ'),
  GJ: unit('gigajoules (GJ)', 'กิกะจูล (GJ)', 'GJ', 'GJ'),
  MMBtu: unit('MMBtu', 'ล้านบีทียู (MMBtu)', 'MMBtu', 'MMBtu'),
  therm: unit('therms', 'เธิร์ม (therm)', 'therm', 'therm'),
  L: unit('litres', 'ลิตร', 'L'),
  m3: unit('cubic metres (m³)', 'ลูกบาศก์เมตร (คิว)', 'm³', 'ลบ.ม.'),
  ft3: unit('cubic feet', 'ลูกบาศก์ฟุต', 'ft³', 'ลบ.ฟุต'),
  scf: unit('standard cubic feet (scf)', 'ลูกบาศก์ฟุตมาตรฐาน (scf)', 'scf', 'scf'),
  'US-gallon': unit('US gallons', 'แกลลอนสหรัฐ', 'US gal'),
  'UK-gallon': unit('UK gallons', 'แกลลอนอังกฤษ', 'UK gal'),
  kg: unit('kg', 'กิโลกรัม', 'kg', 'กก.'),
  g: unit('grams', 'กรัม', 'g'),
  t: unit('tonnes', 'ตัน', 't'),
  lb: unit('pounds (lb)', 'ปอนด์', 'lb'),
  'short-ton': unit('US short tons', 'ตันสหรัฐ (short ton)', 'short ton', 'ตันสหรัฐ'),
  '7-kg-cylinder': unit('7 kg cylinders', 'ถัง 7 กก.', 'cylinders (7 kg)', 'ถัง (7 กก.)'),
  '15-kg-cylinder': unit('15 kg cylinders', 'ถัง 15 กก.', 'cylinders (15 kg)', 'ถัง (15 กก.)'),
  '48-kg-cylinder': unit('48 kg cylinders', 'ถัง 48 กก.', 'cylinders (48 kg)', 'ถัง (48 กก.)'),
  'ream-A4-80-gsm': unit('reams, A4 80 gsm', 'รีม A4 80 แกรม', 'reams', 'รีม'),
  'ream-A4-70-gsm': unit('reams, A4 70 gsm', 'รีม A4 70 แกรม', 'reams', 'รีม'),
  'ream-A3-80-gsm': unit('reams, A3 80 gsm', 'รีม A3 80 แกรม', 'reams', 'รีม'),
  'sheet-A4-80-gsm': unit('sheets, A4 80 gsm', 'แผ่น A4 80 แกรม', 'sheets', 'แผ่น'),
  'passenger-km': unit('passenger-km', 'คน-กิโลเมตร', 'passenger-km', 'คน-กม.'),
  'vehicle-km': unit('km driven', 'กิโลเมตรที่รถวิ่ง', 'km', 'กม.'),
  mile: unit('miles', 'ไมล์'),
  'nautical-mile': unit('nautical miles', 'ไมล์ทะเล'),
  'tonne-km': unit('tonne-km', 'ตัน-กิโลเมตร', 'tonne-km', 'ตัน-กม.'),
  'kg-km': unit('kg-km', 'กิโลกรัม-กิโลเมตร', 'kg-km', 'กก.-กม.'),
  'person-day': unit('person-days', 'คน-วัน'),
  'person-hour': unit('person-hours', 'คน-ชั่วโมง'),
  'room-night': unit('room-nights', 'ห้อง-คืน'),
  'kg-COD': unit('kg of COD', 'กก. COD', 'kg COD'),
  'kg-N': unit('kg of nitrogen', 'กก. ไนโตรเจน', 'kg N'),
  'kg-CO2e': unit('kg CO₂e', 'กก. CO₂e'),
  't-CO2e': unit('tonnes CO₂e', 'ตัน CO₂e', 'tCO₂e', 'tCO₂e'),
  THB: unit('baht', 'บาท'),
  USD: unit('US dollars', 'ดอลลาร์สหรัฐ', 'USD', 'USD'),
  USD2022: unit('US dollars of 2022', 'ดอลลาร์สหรัฐปี 2565', 'USD (2022)', 'USD (ปี 2565)'),
} satisfies Record<string, UnitText>;

export type UnitId = keyof typeof unitTexts;

/** The English symbols that are plural words. Thai has no plural forms. */
const SINGULARS: Partial<Record<UnitId, string>> = {
  '7-kg-cylinder': 'cylinder (7 kg)',
  '15-kg-cylinder': 'cylinder (15 kg)',
  '48-kg-cylinder': 'cylinder (48 kg)',
  'ream-A4-80-gsm': 'ream',
  'ream-A4-70-gsm': 'ream',
  'ream-A3-80-gsm': 'ream',
  'sheet-A4-80-gsm': 'sheet',
  mile: 'mile',
  'nautical-mile': 'nautical mile',
  'person-day': 'person-day',
  'person-hour': 'person-hour',
  'room-night': 'room-night',
};

/** The symbol for one of a unit, as in "1 ream" and "kg/ream". */
export const singularOf = (id: UnitId): Text => {
  const { en, th } = unitTexts[id].symbol;
  return { en: SINGULARS[id] ?? en, th };
};
