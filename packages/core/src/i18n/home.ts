import { defineTexts } from './text';

export const homeTexts = defineTexts({
  people: {
    en: { one: '%{sector} · 1 person', other: '%{sector} · %{people} people' },
    th: '%{sector} · %{people} คน',
  },
  newAssessment: { en: 'New assessment', th: 'เริ่มการประเมินใหม่' },
  continue: { en: 'Continue', th: 'ทำต่อ' },
  soFar: { en: 'So far. This draft is not finalized.', th: 'ยอดถึงตอนนี้ ยังไม่ได้ยืนยันผล' },
  against: { en: '%{change} against %{period}', th: '%{change} จาก %{period}' },
  againstOnTwo: {
    en: '%{change} against %{period}, on Scopes 1 and 2',
    th: '%{change} จาก %{period} เฉพาะขอบเขตที่ 1 และ 2',
  },
  perPerson: { en: '%{tonnes} t per person', th: '%{tonnes} ตันต่อคน' },
  otherDrafts: { en: 'Drafts to finish', th: 'ฉบับร่างที่ยังทำไม่เสร็จ' },
  trend: { en: 'Your trend', th: 'แนวโน้มขององค์กร' },
  firstPoint: {
    en: 'Finalize another period to see how your footprint changes.',
    th: 'เมื่อยืนยันผลอีกช่วงหนึ่ง จะเห็นว่าคาร์บอนฟุตพริ้นท์เปลี่ยนไปอย่างไร',
  },
  notComparable: { en: '%{period} is not on the line: %{why}.', th: '%{period} ไม่ได้อยู่บนเส้น เพราะ%{why}' },
});

export const scopeTileTexts = defineTexts({
  1: { en: 'Direct', th: 'ทางตรง' },
  2: { en: 'Energy', th: 'พลังงาน' },
  3: { en: 'Other', th: 'อื่น ๆ' },
});

export const unlikeTexts = defineTexts({
  scopes: { en: 'it covers %{scopes}', th: 'ประเมิน%{scopes} ต่างจากช่วงอื่น' },
  length: { en: 'it is %{days} days long', th: 'ยาว %{days} วัน ไม่เท่าช่วงอื่น' },
  boundary: { en: 'it counts places and vehicles by another rule', th: 'ใช้เกณฑ์นับสถานที่และยานพาหนะต่างกัน' },
  overlap: { en: 'it overlaps a later assessment', th: 'ซ้อนกับการประเมินชุดที่ใหม่กว่า' },
});

export const historyTexts = defineTexts({
  title: { en: 'History', th: 'ประวัติ' },
  empty: { en: 'No assessments yet', th: 'ยังไม่มีการประเมิน' },
  emptyForOwner: {
    en: 'Four short steps take you from your bills to your carbon footprint. An electricity bill is enough to begin.',
    th: 'เพียง 4 ขั้นตอน จากบิลที่มีอยู่สู่คาร์บอนฟุตพริ้นท์ขององค์กร มีแค่บิลค่าไฟก็เริ่มได้',
  },
  emptyForMember: {
    en: 'Once the owner starts one, you can add bills to it here.',
    th: 'เมื่อเจ้าขององค์กรเริ่มการประเมินแล้ว คุณจะช่วยกรอกบิลได้ที่นี่',
  },
  notLoaded: {
    en: 'Your assessments could not be loaded. Check the connection.',
    th: 'โหลดรายการประเมินไม่ได้ โปรดตรวจสอบการเชื่อมต่อ',
  },
  start: { en: 'Start', th: 'เริ่มเลย' },
  year: { en: 'Year in which the period ends', th: 'ปีที่ช่วงเวลาสิ้นสุด' },
  allYears: { en: 'All', th: 'ทั้งหมด' },
  certificate: { en: 'Certificate', th: 'ใบรับรอง' },
  certificateOf: { en: 'Certificate: %{title}', th: 'ใบรับรอง: %{title}' },
});
