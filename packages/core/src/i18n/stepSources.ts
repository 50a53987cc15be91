import { defineTexts } from './text';

export const stepSourcesTexts = defineTexts({
  heading: { en: 'What causes emissions?', th: 'อะไรปล่อยคาร์บอนบ้าง' },
  views: { en: 'How to choose sources', th: 'วิธีเลือกแหล่งปล่อย' },
  questions: { en: 'Questions', th: 'คำถาม' },
  checklist: { en: 'Checklist', th: 'เลือกเอง' },
  suggest: { en: 'Suggest', th: 'แนะนำ' },
  answered: { en: '%{answered} of %{asked} answered', th: 'ตอบแล้ว %{answered} จาก %{asked} ข้อ' },
  needOne: { en: 'Choose at least one', th: 'เลือกอย่างน้อย 1 แหล่ง' },
  sources: { en: { one: '1 source', other: '%{count} sources' }, th: '%{count} แหล่งปล่อย' },

  aboutPeriod: {
    en: 'Answer for %{range}. You may skip a question: the report lists it as not assessed.',
    th: 'ตอบตามที่เกิดขึ้นในช่วง %{range} ข้อที่ข้ามไป รายงานจะระบุว่าไม่ได้ประเมิน',
  },
  yes: { en: 'Yes', th: 'ใช่' },
  no: { en: 'No', th: 'ไม่' },
  unsure: { en: 'Not sure', th: 'ไม่แน่ใจ' },
  remindLater: { en: 'We’ll remind you at Review.', th: 'แอปจะเตือนอีกครั้งในหน้าดูผล' },
  more: { en: 'More…', th: 'ดูเพิ่ม…' },
  nothingYet: { en: 'Nothing is counted until you choose above.', th: 'ยังไม่ได้นับข้อนี้ จนกว่าจะเลือกตัวเลือกด้านบน' },
  added: { en: 'Added: %{sources}', th: 'เพิ่มแล้ว: %{sources}' },
  addedBySuggest: { en: 'Suggested, so please check: %{sources}', th: 'แอปแนะนำให้ กรุณาตรวจว่ามีจริง: %{sources}' },
  followsLater: {
    en: 'It will be added with the fuel and electricity that you choose.',
    th: 'จะเพิ่มให้เองตามเชื้อเพลิงและไฟฟ้าที่เลือก',
  },
  notCovered: {
    en: 'We have no factor for this, so the report will say that it is not covered. Your real footprint is higher than the total shown.',
    th: 'แอปยังไม่มีค่าการปล่อยของส่วนนี้ รายงานจะระบุว่าไม่ครอบคลุม ยอดจริงจึงสูงกว่ายอดรวมที่แสดง',
  },
  reportSays: { en: 'The report will say: %{reason}', th: 'รายงานจะระบุว่า: %{reason}' },
  ownReason: { en: 'Give another reason', th: 'ระบุเหตุผลเอง' },
  reasonTitle: { en: 'Why is it left out?', th: 'ไม่นับเพราะอะไร' },
  reason: { en: 'Reason for the report', th: 'เหตุผลที่จะแสดงในรายงาน' },

  likely: { en: 'Beyond your own walls', th: 'นอกรั้วขององค์กร' },
  likelyAbout: {
    en: 'Scope 3: what others emit for you. Estimates are fine here.',
    th: 'ขอบเขตที่ 3 คือก๊าซที่ผู้อื่นปล่อยเพราะเรา ส่วนนี้ใช้ค่าประมาณได้',
  },
  unlikely: { en: 'Less likely for you', th: 'ข้อที่อาจไม่เกี่ยวกับองค์กรของคุณ' },
  unlikelyAbout: {
    en: 'The standard asks you to consider these too.',
    th: 'มาตรฐานกำหนดให้พิจารณาข้อเหล่านี้ด้วย',
  },
  noToRest: { en: 'No to the rest of these', th: 'ข้อที่เหลือในกลุ่มนี้ ตอบว่าไม่ทั้งหมด' },

  search: { en: 'Search sources', th: 'ค้นหาแหล่งปล่อย' },
  searchExample: { en: 'Search: diesel, aircon, water…', th: 'ค้นหา เช่น ดีเซล น้ำยาแอร์ ค่าไฟ' },
  clearSearch: { en: 'Clear the search', th: 'ล้างคำค้น' },
  moreMatches: { en: '%{count} more match. Add a word to narrow it.', th: 'ยังมีอีก %{count} รายการ พิมพ์เพิ่มเพื่อให้แคบลง' },
  onlyInScope3: {
    en: 'That is in Scope 3. To count it, go back and choose “The full picture”.',
    th: 'รายการนี้อยู่ในขอบเขตที่ 3 หากต้องการนับ ให้ย้อนกลับไปเลือก “ครบทุกด้าน”',
  },
  whatFor: { en: 'What is it for?', th: 'ใช้กับอะไร' },
  aboutSource: { en: 'About %{source}', th: 'เกี่ยวกับ %{source}' },

  suggested: { en: 'Suggested', th: 'แนะนำ' },
  suggestedCount: {
    en: {
      one: 'Ticked 1 source that organizations like yours usually have: %{sources}. Untick it if you don’t.',
      other:
        'Ticked %{count} sources that organizations like yours usually have: %{sources}. Untick any that you don’t.',
    },
    th: 'เลือกให้แล้ว %{count} แหล่งที่องค์กรแบบเดียวกันมักมี ได้แก่ %{sources} ข้อใดไม่มีให้กดเอาออก',
  },
  nothingToSuggest: {
    en: 'Nothing to add: your choices already cover the usual sources.',
    th: 'ไม่มีอะไรต้องเพิ่ม ที่เลือกและตอบไว้ครอบคลุมแหล่งปล่อยที่พบบ่อยแล้ว',
  },
  suggestFailed: {
    en: 'No suggestions came. %{cause} The questions and the checklist still work.',
    th: 'ขอคำแนะนำไม่สำเร็จ %{cause} ยังตอบคำถามหรือเลือกเองได้ตามปกติ',
  },
  suggestOffline: {
    en: 'Suggest needs a connection. The questions and the checklist work offline.',
    th: 'ปุ่มแนะนำต้องใช้อินเทอร์เน็ต ส่วนการตอบคำถามและเลือกเองใช้ออฟไลน์ได้',
  },

  removeTitle: { en: 'Remove %{sources}?', th: 'ลบ %{sources} หรือไม่' },
  removeEffect: {
    en: 'What was entered for it will be deleted too.',
    th: 'ตัวเลขและข้อมูลที่กรอกไว้ในแหล่งนี้จะถูกลบด้วย',
  },
  remove: { en: 'Remove', th: 'ลบออก' },
  keep: { en: 'Keep it', th: 'เก็บไว้' },
});
