import { defineTexts } from './text';

/** Why a paste was not read, and what to do. */
export const pasteProblemTexts = defineTexts({
  nothing: { en: 'There are no figures here yet.', th: 'ยังไม่พบตัวเลข' },
  tooLong: {
    en: 'This is over 5,000 characters. Copy only one row or column.',
    th: 'ข้อความยาวเกิน 5,000 ตัวอักษร กรุณาคัดลอกมาเพียงแถวเดียวหรือคอลัมน์เดียว',
  },
  severalColumns: {
    en: 'There is more than one figure for a month. Copy only the quantities, with or without the months’ names.',
    th: 'มีตัวเลขมากกว่าหนึ่งค่าต่อเดือน กรุณาคัดลอกเฉพาะปริมาณ จะมีชื่อเดือนด้วยก็ได้',
  },
  tooMany: {
    en: 'There are more cells than months. Copy only this period’s, or copy the months’ names too.',
    th: 'จำนวนช่องมากกว่าจำนวนเดือน กรุณาคัดลอกเฉพาะช่วงเวลานี้ หรือคัดลอกชื่อเดือนมาด้วย',
  },
  outsidePeriod: { en: 'This month is outside the period.', th: 'เดือนนี้อยู่นอกช่วงเวลาประเมิน' },
  repeated: {
    en: 'This month comes twice. Paste one site at a time.',
    th: 'เดือนนี้ซ้ำกัน กรุณาวางทีละสถานที่',
  },
  noMonth: {
    en: 'This figure has no month, and is not the total of the rest.',
    th: 'ตัวเลขนี้ไม่มีชื่อเดือน และไม่ใช่ยอดรวมของเดือนอื่น',
  },
  unaligned: {
    en: 'The figures do not line up with the months. Put each on a line of its own, after its month.',
    th: 'จำนวนตัวเลขไม่ตรงกับจำนวนเดือน กรุณาใส่บรรทัดละเดือน โดยขึ้นต้นด้วยชื่อเดือน',
  },
  blankFirst: {
    en: 'The blank cell after the heading could be a month, or only a gap. Copy the figures without the heading.',
    th: 'ช่องว่างถัดจากหัวตารางอาจเป็นเดือนที่เว้นไว้ หรือเป็นเพียงช่องคั่น กรุณาคัดลอกโดยไม่เอาหัวตาราง',
  },
  spaces: {
    en: 'The spaces could part months, part thousands or hide a blank month. Paste it again here, or put each month on its own line.',
    th: 'ช่องว่างอาจคั่นเดือน คั่นหลักพัน หรือเป็นเดือนที่เว้นไว้ กรุณาวางใหม่ในช่องนี้ หรือใส่บรรทัดละเดือน',
  },
  commas: {
    en: 'The commas could part months or thousands. Put each month on its own line.',
    th: 'จุลภาคอาจคั่นเดือนหรือคั่นหลักพัน กรุณาใส่บรรทัดละเดือน',
  },
  separators: {
    en: 'This could be thousands or decimals. Copy the figures without thousands separators.',
    th: 'อ่านได้ทั้งเป็นหลักพันและทศนิยม กรุณาคัดลอกตัวเลขแบบไม่มีตัวคั่นหลักพัน',
  },
});
