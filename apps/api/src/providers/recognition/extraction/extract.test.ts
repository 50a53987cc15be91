import { describe, expect, it } from 'vitest';
import { extract } from './extract';

const widthOf = (text) => text.replace(/\p{M}/gu, '').length;

/** Two or more spaces divide cells. With `|`, the columns are equally wide. */
const pageOf = (text, confidence) =>
  text.split('\n').map((line) =>
    line.includes('|')
      ? line
          .split('|')
          .flatMap((cell, column) =>
            cell.trim() ? { text: cell.trim(), left: column * 20, right: column * 20 + 12, confidence } : [],
          )
      : [...line.matchAll(/\S+( \S+)*/g)].map(({ 0: cell, index }) => ({
          text: cell,
          left: index,
          right: index + widthOf(cell),
          confidence,
        })),
  );

const read = (lines, expected = null, confidence = 95) =>
  extract(pageOf(lines.join('\n'), confidence), expected, '2026-06-01');
const used = (...args) => {
  const { quantity, unit } = read(...args);
  return quantity && `${quantity} ${unit}`;
};

const CITY_HEADING = ['ใบแจ้งค่าไฟฟ้า', 'วันที่จดเลขอ่าน|เลขอ่านครั้งหลัง|เลขอ่านครั้งก่อน|จำนวนหน่วย|ตัวคูณ'];

describe('electricity', () => {
  it.each([
    ['a table', [...CITY_HEADING, '15/01/68|48640|40210|8,430|', 'รวมเงินที่ต้องชำระ  39,452.40 บาท'], '8430 kWh'],
    ['a multiplier', [...CITY_HEADING, '15/01/68|1312|1250|2,480|40'], '2480 kWh'],
    [
      'charges below an empty multiplier column',
      [...CITY_HEADING, '15/01/68|48640|40210|8,430|', 'ภาษี 7%||||726.00'],
      '8430 kWh',
    ],
    ['a month with no use', [...CITY_HEADING, '15/01/68|1250|1250|0|'], '0 kWh'],
    ['a comma read as a point', [...CITY_HEADING, '15/01/68|48640|40210|8.430|'], '8430 kWh'],
    ['headings too blurred to read', ['ค่าไฟฟ้า', 'xx|yy|zz', '48640|40210|8430'], '8430 kWh'],
    ['Thai digits', ['ค่าไฟฟ้า', 'จำนวนหน่วย  ๑,๒๕๐'], '1250 kWh'],
    ['Thai as recognition spells it', ['ใบ แจ ้งค่า ไฟฟ้า', 'จ ํานวน หน่ว ย  1,250'], '1250 kWh'],
    ['label and value', ['Account no. 4471023', 'Energy used: 1,250 kWh', 'Amount due: 5,831.50 THB'], '1250 kWh'],
    ['a sentence', ['Electricity', 'You used 1,250 kWh in 31 days, an average of 40.3 kWh per day'], '1250 kWh'],
    [
      'steps that add up to it',
      [
        'Electricity',
        'Block|kWh|Rate|Amount',
        'First 150|150|3.2484|487.26',
        'Next 250|250|4.2218|1,055.45',
        'Over 400|850|4.4217|3,758.45',
        'Total|1,250||5,301.16',
      ],
      '1250 kWh',
    ],
    [
      'a line among other charges',
      ['Item|Oty|Unit orice|Line total', 'Rent|1|42,000.00|42,000.00', 'Electricity (kWh)|3,465|6.25|21,656.25'],
      '3465 kWh',
    ],
    [
      'a rate that explains no sum',
      ['ค่าไฟฟ้า', 'จำนวนหน่วย 1,250', 'อัตราค่าไฟฟ้าผันแปร 0.3972', 'รวมเงิน 5,831.50'],
      '1250 kWh',
    ],
    [
      'a line beside a common-area fee',
      ['รายการ|จำนวน|หน่วยละ|เงิน', 'ค่าไฟฟ้า|1,250|5.00|6,250.00', 'ค่าส่วนกลาง|120|40.00|4,800.00'],
      '1250 kWh',
    ],
    ['readings whose headings are lost', ['ค่าไฟฟ้า', 'พลังงานไฟฟ้า|89106.000|85215.000|3891.00'], '3891 kWh'],
    ['megawatt-hours', ['Electricity supplied  1.5 MWh'], '1.5 MWh'],
    ['a charge line', ['ค่าไฟฟ้า 1,250 หน่วย x 4.50  5,625.00'], '1250 kWh'],
    ['steps beside the total', ['ค่าไฟฟ้า', 'หน่วยที่ใช้  520', '150 หน่วยแรก  487.26', '250 หน่วยต่อไป  1,055.45'], '520 kWh'],
    [
      'earlier months beside this one',
      ['ค่าไฟฟ้า', 'จำนวนหน่วย  520', 'ประวัติการใช้ไฟฟ้า', 'จำนวนหน่วย|498|530|512'],
      '520 kWh',
    ],
    [
      'two meters and their total',
      ['Electricity', 'Meter|Previous|Present|Units', 'A|1000|1400|400', 'B|5200|5450|250', 'Total|||650'],
      '650 kWh',
    ],
  ])('reads %s', (_name, lines, expected) => {
    expect(used(lines)).toBe(expected);
  });

  it.each([
    ['only baht', ['ใบแจ้งค่าไฟฟ้า', 'ค่าพลังงานไฟฟ้า  5,250.00', 'ภาษี 7%  367.50', 'รวมเงิน  5,617.50 บาท']],
    ['only a meter reading', ['Electricity', 'Meter reading  48,640 kWh']],
    ['only an account number', ['ค่าไฟฟ้า', 'หมายเลขผู้ใช้ไฟฟ้า  020012345']],
    ['only demand', ['Electricity', 'Maximum demand  85 kW']],
    ['a figure that its readings contradict', [...CITY_HEADING, '15/01/68|48640|40210|8,480|']],
    ['two figures that disagree', ['Energy used  1,250 kWh', 'Consumption  1,260 kWh']],
    ['two meters with no total', ['Electricity', 'Meter|Previous|Present|Units', 'A|1000|1400|400', 'B|5200|5450|250']],
    ['a point that may be a comma', ['Energy used  1.250 kWh']],
    [
      'a difference that is still to be multiplied',
      ['ค่าไฟฟ้า', 'เลขอ่านครั้งหลัง  1312', 'เลขอ่านครั้งก่อน  1250', 'หน่วยที่อ่านได้  62', 'ตัวคูณ  40'],
    ],
    ['a code under a heading that names units', ['ค่าไฟฟ้า', 'รหัส|หน่วย', 'H41348|0571']],
    ['a credit', ['Energy used  -120 kWh']],
    ['nothing', []],
  ])('leaves the quantity blank for %s', (_name, lines) => {
    expect(read(lines)).toMatchObject({ quantity: null, unit: null });
  });

  it('takes a doubtful figure only when the bill confirms it', () => {
    expect(used(['Energy used  1,250 kWh'], null, 60)).toBeNull();
    expect(used([...CITY_HEADING, '15/01/68|48640|40210|8,430|'], null, 60)).toBe('8430 kWh');
  });
});

describe('time of use', () => {
  const provincial = [
    'หนังสือแจ้งค่าไฟฟ้า  ตัวคูณ 1000',
    'รายการ|เลขอ่านครั้งหลัง|เลขอ่านครั้งก่อน|จำนวนที่ใช้',
    'พลังไฟฟ้าสูงสุด P|12.480|12.346|134.00',
    'OP|10.220|10.100|120.00',
    'H|9.410|9.300|110.00',
    'พลังงานไฟฟ้า P|848.640|830.210|18430.00',
    'OP|512.500|502.100|10400.00',
    'H|410.750|403.500|7250.00',
  ];

  it('adds the energy bands and leaves out demand', () => {
    expect(used(provincial)).toBe('36080 kWh');
    expect(used([...provincial, 'รวม|||36080.00'])).toBe('36080 kWh');
    expect(used(['On Peak  1,200 kWh', 'Off Peak  800 kWh', 'Peak demand  85 kW'])).toBe('2000 kWh');
  });

  it('never passes off some bands as the whole', () => {
    expect(used(provincial.with(7, 'H|410.750|403.500|7Z5O'))).toBeNull();
    expect(used(provincial.with(7, 'w|410.750|403.500|7250.00'))).not.toBe('28830 kWh');
    expect(used(['On Peak  1,200 kWh', 'Off Peak  8OO kWh'])).toBeNull();
    expect(used(['On Peak  1,200 kWh'])).toBeNull();
  });
});

describe('water', () => {
  const readings = ['การประปา', 'เลขในมาตรครั้งก่อน  1,234', 'เลขในมาตรครั้งนี้  1,259'];

  it.each([
    ['cubic metres', [...readings, 'จำนวนน้ำใช้  25 ลบ.ม.'], '25 m3'],
    ['units', [...readings, 'จำนวนน้ำใช้  25 หน่วย'], '25 m3'],
    ['litres', [...readings, 'จำนวนน้ำใช้ (ลิตร)  25,000'], '25000 L'],
    ['litres whose comma was read as a point', [...readings, 'จำนวนน้ำใช้  25.000 ลิตร'], '25000 L'],
    ['litres that only the meter reveals', [...readings, 'จำนวนน้ำใช้  25,000'], '25000 L'],
    ['a round thousand with no unit', ['การประปา', 'จำนวนน้ำใช้  25,000'], '25000 null'],
    ['a unit that ends a sentence', ['Water supplied this month was 80 m3.'], '80 m3'],
    ['a unit as the heading', ['Description|Cubic metres|Rate|Amount', 'Water|1,785|27.50|49,087.50'], '1785 m3'],
    ['English', ['Water consumption  84 m3', 'Same month last year  91 m3'], '84 m3'],
  ])('reads %s', (_name, lines, expected) => {
    expect(used(lines)).toBe(expected);
  });

  it("takes from a landlord's invoice the utility that is being entered", () => {
    const invoice = [
      'รายการ|ครั้งก่อน|ครั้งนี้|หน่วยที่ใช้|ราคา/หน่วย|จำนวนเงิน',
      'ค่าที่จอดรถ|||2|500.00|1,000.00',
      'ค่าไฟฟ้า|64727|65351|624|6.50|4,056.00',
      'ค่าน้ำ|338|408|70|22.00|1,540.00',
    ];
    expect(used(invoice, 'electricity')).toBe('624 kWh');
    expect(used(invoice, 'water')).toBe('70 m3');
    expect(used(invoice.with(3, 'ค่าน้ำ|338|408||22.00|1,540.00'), 'water')).toBeNull();
  });
});

describe('fuel', () => {
  const heading = 'รายการ|ราคา/หน่วย|จำนวน|จำนวนเงิน';

  it.each([
    ['label and value', ['ดีเซล B7', 'ราคา/ลิตร  29.94', 'ลิตร  33.400', 'รวมเป็นเงิน  1,000.00'], '33.4 L'],
    ['one line', ['Pump 4 DIESEL B7', '33.40 L @ 29.94  1,000.00'], '33.4 L'],
    ['a price after a times sign', ['ดีเซล', '34.98 ลิตร x 40.02  1,400.00'], '34.98 L'],
    ['a lost decimal point', ['DIESEL', 'Price/L  30.00', 'Litres  4500', 'Amount  1,350.00'], '45 L'],
    ['ลิตร read as "ans"', ['ดีเซล', '45.00 ans  30.00  1,350.00'], '45 L'],
    ['shop goods beside the fuel', [heading, 'แก๊สโซฮอล์ 95|35.05|28.53|1,000.00', 'กาแฟ|45.00|2|90.00'], '28.53 L'],
    [
      'two fills and their total',
      [heading, 'ดีเซล|30.00|30.00|900.00', 'ดีเซล|30.00|30.00|900.00', 'รวม||60.00|1,800.00'],
      '60 L',
    ],
    ['gas sold by weight', ['NGV', 'ปริมาณ  12.50 กก.', 'ราคา  18.00', 'จำนวนเงิน  225.00'], '12.5 kg'],
  ])('reads %s', (_name, lines, expected) => {
    expect(used(lines)).toBe(expected);
  });

  it.each([
    ['litres × price is not the amount', ['DIESEL', 'Price/L  30.00', 'Litres  46.00', 'Amount  1,350.00']],
    ['there are two fuels', [heading, 'แก๊สโซฮอล์ 95|35.05|28.53|1,000.00', 'ดีเซล|30.00|45.00|1,350.00']],
    ['two equal fills have no total', [heading, 'ดีเซล|30.00|45.00|1,350.00', 'ดีเซล|30.00|45.00|1,350.00']],
    ['only the baht is printed', ['ดีเซล B7', 'ราคา 29.94 บาท/ลิตร', 'รวมเป็นเงิน  1,000.00']],
  ])('leaves the quantity blank when %s', (_name, lines) => {
    expect(used(lines)).toBeNull();
  });
});

describe('dates', () => {
  it('a Buddhist year on a bill is not a date five centuries ahead', () => {
    expect(read(['วันที่ 15/01/2568']).date).toBe('2025-01-15');
    expect(read(['วันที่ 29 กุมภาพันธ์ 2567']).date).toBe('2024-02-29');
  });

  it.each([
    '15/01/68',
    '15-01-25',
    '15.01.2025',
    '2025-01-15',
    '15 ม.ค. 68',
    '๑๕ มกราคม พ.ศ. ๒๕๖๘',
    '15 Jan 2025',
    '15-JAN-25',
    'January 15, 2025',
    '15/01/2025 14:32',
  ])('reads %s', (printed) => {
    expect(read([printed]).date).toBe('2025-01-15');
  });

  it('never takes the due date, an impossible date or one of two unexplained ones', () => {
    expect(read(['กำหนดชำระ 29/01/2568', 'วันที่ 15/01/2568']).date).toBe('2025-01-15');
    expect(read(['Due date  29/01/2025']).date).toBeNull();
    expect(read(['Date  30/02/2025']).date).toBeNull();
    expect(read(['15/01/2025', '29/01/2025']).date).toBeNull();
  });

  it('tells the month that a bill is for from the day that it was issued', () => {
    const february = { date: '2025-02-03', month: '2025-01' };
    expect(read(['วันที่ 03/02/2568', 'ประจำเดือน 01/2568'])).toMatchObject(february);
    expect(read(['วันที่ 03/02/2568', 'ค่าไฟฟ้าประจำเดือน มกราคม 2568'])).toMatchObject(february);
    expect(read(['Date 3 Feb 2025', 'Billing period 01/01/2025 - 31/01/2025'])).toMatchObject(february);
    expect(read(['Date 3 Feb 2025', 'Period 1 Jan 2025 to 31 Jan 2025'])).toMatchObject(february);
  });
});
