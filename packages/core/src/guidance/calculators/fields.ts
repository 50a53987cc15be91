import type { Field, Inputs } from './types';

// Fields that several calculators ask for.

export const unit: Field = { kind: 'unit', label: { en: 'Unit', th: 'หน่วยวัด' } };

export const unitOf = (field: string): Field => ({ ...unit, kind: 'unit', of: field });

export const people: Field = { kind: 'number', label: { en: 'People', th: 'จำนวนคน' } };

export const workingDays: Field = {
  kind: 'number',
  label: { en: 'Working days', th: 'จำนวนวันทำงาน' },
  hint: {
    en: 'For one person. A year of five-day weeks, less holidays, is about 245.',
    th: 'นับต่อคน ทำงานสัปดาห์ละ 5 วันทั้งปี หักวันหยุดแล้วได้ราว 245 วัน',
  },
  max: '367',
};

export const oneWayKm: Field = { kind: 'number', label: { en: 'Distance one way (km)', th: 'ระยะทางขาเดียว (กม.)' } };

export const trips: Field = { kind: 'number', label: { en: 'Trips', th: 'จำนวนครั้งที่เดินทาง' }, initial: () => '1' };

export const journey: Field = {
  kind: 'choice',
  label: { en: 'Journey', th: 'การเดินทาง' },
  options: { return: { en: 'Return', th: 'ไป-กลับ' }, single: { en: 'One way', th: 'เที่ยวเดียว' } },
  initial: () => 'return',
};

/** "%{trips} trip" or "%{trips} trips", for an English working. */
export const counted = (inputs: Partial<Inputs>, name: string, noun: string): string =>
  `%{${name}} ${noun}${inputs[name] === '1' ? '' : 's'}`;

export const legsOf = (chosenJourney: string): string => (chosenJourney === 'return' ? '2' : '1');
