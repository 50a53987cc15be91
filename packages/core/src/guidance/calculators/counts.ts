import { daysIn, rangeOf } from '../../calculation/dates';
import { product, quotient } from '../../calculation/decimal';
import { followsOthers } from '../../calculation/card';
import type { UnitId } from '../../i18n/units';
import { isMaterial } from '../sourceTraits';
import { people, unitOf, workingDays } from './fields';
import { defineCalculator } from './types';

export const peopleDays = defineCalculator({
  id: 'people_days',
  title: { en: 'Work it out from people and days', th: 'คำนวณจากจำนวนคนและวันทำงาน' },
  fits: ({ baseUnit }) => baseUnit === 'person-day',
  estimated: true,
  fields: { people: { ...people, initial: ({ assessment }) => String(assessment.employeeCount) }, days: workingDays },
  compute: (given) => ({ quantity: product(given.people, given.days), unit: 'person-day' }),
  working: { en: '%{people} people × %{days} days', th: '%{people} คน × %{days} วัน' },
});

export const homeHours = defineCalculator({
  id: 'home_hours',
  title: { en: 'Work it out from people and days', th: 'คำนวณจากจำนวนคนและวันทำงาน' },
  fits: ({ baseUnit }) => baseUnit === 'person-hour',
  estimated: true,
  fields: {
    people,
    days: { kind: 'number', label: { en: 'Days at home, for each', th: 'จำนวนวันที่ทำงานที่บ้านต่อคน' }, max: '367' },
    hours: { kind: 'number', label: { en: 'Hours a day', th: 'ชั่วโมงต่อวัน' }, max: '24', initial: () => '8' },
  },
  compute: (given) => ({ quantity: product(given.people, given.days, given.hours), unit: 'person-hour' }),
  working: {
    en: '%{people} people × %{days} days × %{hours} hours',
    th: '%{people} คน × %{days} วัน × %{hours} ชั่วโมง',
  },
});

export const wastewaterCod = defineCalculator({
  id: 'wastewater_cod',
  title: { en: 'Work it out from volume and COD', th: 'คำนวณจากปริมาณน้ำเสียและค่า COD' },
  fits: ({ baseUnit }) => baseUnit === 'kg-COD',
  estimated: false,
  fields: {
    volume: { kind: 'number', label: { en: 'Wastewater (m³)', th: 'ปริมาณน้ำเสีย (ลบ.ม.)' } },
    cod: {
      kind: 'number',
      label: { en: 'COD (mg/L)', th: 'ค่า COD (มก./ลิตร)' },
      hint: { en: 'From the lab report on the water going in.', th: 'ดูจากผลตรวจน้ำเสียก่อนเข้าระบบบำบัด' },
    },
  },
  compute: (given) => ({ quantity: quotient(product(given.volume, given.cod), '1000'), unit: 'kg-COD' }),
  working: { en: '%{volume} m³ × %{cod} mg/L ÷ 1,000', th: '%{volume} ลบ.ม. × %{cod} มก./ลิตร ÷ 1,000' },
});

export const fertiliser = defineCalculator({
  id: 'fertiliser',
  title: { en: 'Work it out from bags', th: 'คำนวณจากจำนวนกระสอบ' },
  fits: ({ baseUnit }) => baseUnit === 'kg-N',
  estimated: false,
  fields: {
    bags: { kind: 'number', label: { en: 'Bags', th: 'จำนวนกระสอบ' } },
    bagKg: { kind: 'number', label: { en: 'Weight of a bag (kg)', th: 'น้ำหนักต่อกระสอบ (กก.)' } },
    nitrogen: {
      kind: 'number',
      label: { en: 'Nitrogen (%)', th: 'ไนโตรเจน (%)' },
      hint: { en: 'The first number on the bag: 16 for 16-20-0.', th: 'เลขตัวแรกของสูตรปุ๋ย เช่น สูตร 16-20-0 ให้กรอก 16' },
      max: '100',
    },
  },
  compute: (given) => ({ quantity: product(given.bags, given.bagKg, given.nitrogen, '0.01'), unit: 'kg-N' }),
  working: {
    en: '%{bags} bags × %{bagKg} kg × %{nitrogen}% nitrogen',
    th: '%{bags} กระสอบ × %{bagKg} กก. × ไนโตรเจน %{nitrogen}%',
  },
});

export const countSize = defineCalculator({
  id: 'count_size',
  title: { en: 'I know how many, and their size', th: 'รู้จำนวนและขนาดต่อชิ้น' },
  intro: {
    en: 'Such as four extinguishers of 10 lb, or 30 drums of 200 litres.',
    th: 'เช่น ถังดับเพลิง 10 ปอนด์ 4 ถัง หรือถัง 200 ลิตร 30 ถัง',
  },
  fits: (source) => isMaterial(source) && !followsOthers(source),
  estimated: false,
  fields: {
    pieces: { kind: 'number', label: { en: 'How many', th: 'จำนวนชิ้นหรือถัง' } },
    size: { kind: 'number', label: { en: 'Size of each', th: 'ขนาดต่อชิ้น' } },
    unit: unitOf('size'),
  },
  compute: (given) => ({ quantity: product(given.pieces, given.size), unit: given.unit as UnitId }),
  working: { en: '%{pieces} × %{size} %{unit}', th: '%{pieces} × %{size} %{unit}' },
});

const DAYS_IN: Record<string, number> = { day: 1, week: 7, month: 365.25 / 12 };

export const recurring = defineCalculator({
  id: 'recurring',
  title: { en: 'I know it per week or month', th: 'รู้ปริมาณต่อสัปดาห์หรือต่อเดือน' },
  fits: (source) => !followsOthers(source) && !/^(s1_fugitive|s1_land|s3_cat02)/.test(source.categories[0]),
  estimated: true,
  fields: {
    amount: { kind: 'number', label: { en: 'Usual amount', th: 'ปริมาณโดยปกติ' } },
    unit: unitOf('amount'),
    per: {
      kind: 'choice',
      label: { en: 'How often', th: 'ความถี่' },
      options: {
        day: { en: 'a day', th: 'ต่อวัน' },
        week: { en: 'a week', th: 'ต่อสัปดาห์' },
        month: { en: 'a month', th: 'ต่อเดือน' },
      },
    },
    times: {
      kind: 'number',
      label: { en: 'Number of days, weeks or months', th: 'จำนวนวัน สัปดาห์ หรือเดือน' },
      hint: { en: 'Lower it if you were closed for some.', th: 'ปรับลดได้ถ้ามีช่วงที่หยุดกิจการ' },
      max: '367',
      when: ({ per }) => Boolean(per),
      initial: ({ assessment, dates }, { per = '' }) =>
        String(Math.round(daysIn(dates ?? rangeOf(assessment)) / (DAYS_IN[per] ?? 1)) || ''),
    },
  },
  compute: (given) => ({ quantity: product(given.amount, given.times), unit: given.unit as UnitId }),
  working: { en: '%{amount} %{unit} %{per} × %{times}', th: '%{amount} %{unit} %{per} × %{times}' },
});

export const lifetimeUse = defineCalculator({
  id: 'lifetime_use',
  title: { en: 'Work it out from products sold', th: 'คำนวณจากจำนวนสินค้าที่ขาย' },
  fits: ({ id }) => id === 'use_sold_electricity',
  estimated: true,
  fields: {
    sold: { kind: 'number', label: { en: 'Products sold', th: 'จำนวนชิ้นที่ขาย' } },
    yearlyKwh: { kind: 'number', label: { en: 'kWh that one uses in a year', th: 'ไฟฟ้าที่ใช้ต่อชิ้นต่อปี (kWh)' } },
    years: { kind: 'number', label: { en: 'Years of use', th: 'อายุการใช้งาน (ปี)' } },
  },
  compute: (given) => ({ quantity: product(given.sold, given.yearlyKwh, given.years), unit: 'kWh' }),
  working: {
    en: '%{sold} sold × %{yearlyKwh} kWh a year × %{years} years',
    th: '%{sold} ชิ้น × %{yearlyKwh} kWh ต่อปี × %{years} ปี',
  },
});

export const ownShare = defineCalculator({
  id: 'own_share',
  title: { en: 'Work out our share', th: 'คำนวณตามสัดส่วนของเรา' },
  fits: ({ id }) => id === 'investments_reported',
  estimated: false,
  fields: {
    reported: { kind: 'number', label: { en: 'Their reported emissions', th: 'ปริมาณการปล่อยที่กิจการนั้นรายงาน' } },
    unit: unitOf('reported'),
    share: { kind: 'number', label: { en: 'Your share (%)', th: 'สัดส่วนของเรา (%)' }, max: '100' },
  },
  compute: (given) => ({ quantity: product(given.reported, given.share, '0.01'), unit: given.unit as UnitId }),
  working: { en: '%{reported} %{unit} × %{share}%', th: '%{reported} %{unit} × %{share}%' },
});
