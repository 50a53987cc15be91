import { defineTexts } from './text';

/** Step 3 and its cards. */
export const entryTexts = defineTexts({
  title: { en: 'Enter what you used', th: 'กรอกปริมาณที่ใช้' },
  progress: {
    en: { one: '%{filled} of 1 source', other: '%{filled} of %{count} sources' },
    th: 'กรอกแล้ว %{filled} จาก %{count} แหล่ง',
  },
  total: { en: '%{tonnes} tCO₂e', th: '%{tonnes} tCO₂e' },
  review: { en: 'Review', th: 'ดูผล' },
  noSources: { en: 'No sources yet', th: 'ยังไม่ได้เลือกแหล่งปล่อย' },
  noSourcesHelp: {
    en: 'Answer a few questions in Step 2, and a card appears here for each source.',
    th: 'ตอบคำถามในขั้นที่ 2 แล้วจะมีช่องให้กรอกของแต่ละแหล่งปล่อยที่นี่',
  },
  chooseSources: { en: 'Choose sources', th: 'เลือกแหล่งปล่อย' },
  addSource: { en: 'Add another source', th: 'เพิ่มแหล่งปล่อยอื่น' },
  locked: {
    en: 'This assessment is finalized, so its entries cannot be changed.',
    th: 'การประเมินนี้ยืนยันผลแล้ว จึงแก้ไขรายการไม่ได้',
  },

  editedBy: { en: 'edited by %{name}, %{day}', th: '%{name} แก้ไข%{day}' },
  editedByYou: { en: 'edited by you, %{day}', th: 'คุณแก้ไข%{day}' },
  today: { en: 'today', th: 'วันนี้' },
  onDate: { en: '%{date}', th: 'เมื่อ %{date}' },
  memo: { en: 'Memo', th: 'บันทึกประกอบ' },
  besideTotal: { en: 'Beside the total', th: 'รายงานแยก' },
  nonKyoto: {
    en: 'R-22 is not a Kyoto gas, so it is reported beside the total and not in it.',
    th: 'R-22 ไม่ใช่ก๊าซตามพิธีสารเกียวโต จึงรายงานแยกและไม่นับในยอดรวม',
  },
  memoHelp: {
    en: 'For the record. It adds nothing to the total, and takes nothing off.',
    th: 'บันทึกไว้ประกอบรายงาน ไม่บวกเพิ่มและไม่หักออกจากยอดรวม',
  },
  follows: { en: 'Nothing to type: this follows %{sources}.', th: 'ไม่ต้องกรอก แอปคำนวณให้จาก %{sources}' },
  followsLater: {
    en: 'Nothing to type: this follows your fuel or electricity, once that is entered.',
    th: 'ไม่ต้องกรอก แอปจะคำนวณให้เมื่อกรอกเชื้อเพลิงหรือไฟฟ้าแล้ว',
  },

  totalFor: { en: 'Total for %{from} – %{to}', th: 'ยอดรวม %{from} – %{to}' },
  addedIn: { en: 'Gas added, %{from} – %{to}', th: 'น้ำยาที่เติม %{from} – %{to}' },
  addedHint: {
    en: 'Only the kg that were topped up, not what the machine holds. If none, enter 0.',
    th: 'กรอกเฉพาะกิโลกรัมที่เติม ไม่ใช่ความจุของเครื่อง ถ้าไม่ได้เติมให้กรอก 0',
  },
  unit: { en: 'Unit', th: 'หน่วยวัด' },
  note: { en: 'Note', th: 'หมายเหตุ' },
  notePrompt: { en: 'Note (optional)', th: 'หมายเหตุ (ไม่บังคับ)' },

  factorFrom: { en: 'Factor: %{citation}', th: 'ค่าการปล่อย: %{citation}' },
  biogenic: { en: 'Biogenic CO₂, reported apart: %{kg} kg', th: 'CO₂ จากชีวมวล รายงานแยก: %{kg} กก.' },
  otherFactors: { en: 'With other factors and units: %{kg} kg in all', th: 'รวมค่าการปล่อยและหน่วยอื่นแล้วเป็น %{kg} กก.' },

  stale: {
    en: {
      one: 'The figures behind one calculated entry have changed.',
      other: 'The figures behind %{count} calculated entries have changed.',
    },
    th: 'ตัวเลขที่ใช้คำนวณ %{count} รายการเปลี่ยนไปแล้ว',
  },
  recalculate: { en: 'Recalculate', th: 'คำนวณใหม่' },

  guide: { en: 'Where do I find this?', th: 'หาตัวเลขนี้จากไหน' },
  otherWays: { en: 'What do you have?', th: 'มีข้อมูลแบบไหน' },
  addBill: { en: 'Add a bill', th: 'เพิ่มบิล' },
  byMonth: { en: 'By month', th: 'กรอกรายเดือน' },
  more: { en: 'More', th: 'เพิ่มเติม' },
  details: { en: 'Site, dates and baht paid', th: 'สถานที่ วันที่ และยอดเงิน' },
  removeSource: { en: 'Remove this source', th: 'ลบแหล่งปล่อยนี้' },
  remove: { en: 'Remove', th: 'ลบ' },

  wholePeriod: { en: 'The whole period', th: 'ทั้งช่วงเวลา' },
  noSite: { en: 'No site name', th: 'ไม่ระบุสถานที่' },
  blank: { en: 'No quantity yet', th: 'ยังไม่มีปริมาณ' },
  stranded: { en: 'Outside the period', th: 'อยู่นอกช่วงเวลา' },
  showEntries: { en: 'Show all %{count} entries', th: 'ดูทั้ง %{count} รายการ' },
  hideEntries: { en: 'Hide the entries', th: 'ซ่อนรายการ' },
  pageOf: { en: '%{first}–%{last} of %{all}', th: '%{first}–%{last} จาก %{all}' },
  earlierPage: { en: 'Earlier entries', th: 'รายการก่อนหน้า' },
  laterPage: { en: 'Later entries', th: 'รายการถัดไป' },
  moreSites: {
    en: { one: 'One more site is in the list below.', other: '%{count} more sites are in the list below.' },
    th: 'อีก %{count} สถานที่อยู่ในรายการด้านล่าง',
  },
});

/** The month grid, its strip and pasting. */
export const monthTexts = defineTexts({
  billed: { en: 'Entered', th: 'กรอกแล้ว' },
  estimated: { en: 'Estimated', th: 'ค่าประมาณ' },
  partial: { en: 'Partly covered', th: 'มีบางวัน' },
  missing: { en: 'Missing', th: 'ยังไม่มี' },
  help: { en: 'Leave a lost month blank. Enter 0 if nothing was used.', th: 'บิลหายให้เว้นว่าง ไม่ได้ใช้เลยให้กรอก 0' },
  inBill: { en: 'In a bill', th: 'อยู่ในบิล' },
  anotherSite: { en: 'Another site', th: 'เพิ่มสถานที่' },
  siteName: { en: 'Site name', th: 'ชื่อสถานที่' },
  addSite: { en: 'Add the site', th: 'เพิ่มสถานที่นี้' },
  hasTotal: {
    en: 'There is already a total of %{quantity} for the whole period. Months would be counted on top of it.',
    th: 'มียอดรวมทั้งช่วงเวลาอยู่แล้ว %{quantity} ถ้ากรอกรายเดือนอีกจะนับซ้ำ',
  },
  replaceTotal: { en: 'Clear the total and enter months', th: 'ล้างยอดรวม แล้วกรอกรายเดือน' },
  done: { en: 'Done', th: 'เสร็จแล้ว' },
  paste: { en: 'Paste from Excel', th: 'วางจาก Excel' },
  pasted: { en: 'A row or a column, in %{unit}', th: 'ข้อมูลหนึ่งแถวหรือหนึ่งคอลัมน์ เป็น%{unit}' },
  pasteHint: {
    en: 'Month names, a heading and a total may come too. With no names, the first cell is %{month}.',
    th: 'มีชื่อเดือน หัวตาราง หรือยอดรวมติดมาด้วยก็ได้ ถ้าไม่มีชื่อเดือน ช่องแรกคือ %{month}',
  },
  totalLeftOut: {
    en: '%{total} is the total of the rest, so it is left out.',
    th: '%{total} เป็นยอดรวมของช่องอื่น จึงไม่นับซ้ำ',
  },
  replaces: { en: 'replaces %{old}', th: 'แทน %{old}' },
  taken: {
    en: '%{month} is already in another bill. Take it out of the paste, or remove that bill first.',
    th: '%{month} อยู่ในบิลอื่นแล้ว กรุณาเอาเดือนนี้ออก หรือลบบิลนั้นก่อน',
  },
  fill: { en: { one: 'Fill in 1 month', other: 'Fill in %{count} months' }, th: 'กรอก %{count} เดือน' },
});

/** The sheet for a bill or a calculator. */
export const billTexts = defineTexts({
  editEntry: { en: 'Edit the entry', th: 'แก้ไขรายการ' },
  covers: { en: 'Covers', th: 'เป็นยอดของช่วงไหน' },
  exactDates: { en: 'The dates on the bill', th: 'ระบุวันที่ตามบิล' },
  firstDay: { en: 'First day', th: 'ตั้งแต่วันที่' },
  lastDay: { en: 'Last day', th: 'ถึงวันที่' },
  lastDayHint: { en: 'Leave it blank for a receipt with one date.', th: 'ใบเสร็จที่มีวันเดียวให้เว้นว่าง' },
  straddleHint: {
    en: 'If the bill runs outside the period, we work out the share that counts.',
    th: 'ถ้าบิลคาบเกี่ยวนอกช่วงเวลาประเมิน แอปจะคิดสัดส่วนตามจำนวนวันให้',
  },
  site: { en: 'Site', th: 'สถานที่' },
  siteOptional: { en: 'Site, meter or vehicle (optional)', th: 'สถานที่ มิเตอร์ หรือทะเบียนรถ (ไม่บังคับ)' },
  paid: { en: 'Baht paid (optional)', th: 'ยอดเงินที่จ่าย (บาท ไม่บังคับ)' },
  paidHint: { en: 'Only used to check the quantity.', th: 'ใช้ตรวจทานปริมาณเท่านั้น' },
  typeInstead: { en: 'Type the quantity instead', th: 'กรอกปริมาณจริงแทน' },
  goesTo: { en: 'This goes on the card “%{name}”.', th: 'รายการนี้จะอยู่ใน “%{name}”' },
  wentTo: { en: 'Saved under “%{name}”.', th: 'บันทึกไว้ใน “%{name}” แล้ว' },
  incomplete: { en: 'Check the fields marked above.', th: 'กรุณาตรวจช่องที่มีข้อความสีแดงด้านบน' },
  rivals: { en: 'Already entered for these days: %{entries}', th: 'ช่วงวันเดียวกันมีรายการอยู่แล้ว: %{entries}' },
  replace: { en: 'Replace it', th: 'ใช้รายการใหม่แทน' },
  keepBoth: { en: 'Count both', th: 'นับทั้งคู่' },
  removeEntry: { en: 'Remove this entry', th: 'ลบรายการนี้' },
  removeEntryTitle: { en: 'Remove this entry?', th: 'ลบรายการนี้หรือไม่' },
});

export const ownFactorTexts = defineTexts({
  title: { en: 'Use your own factor', th: 'ระบุค่าการปล่อยเอง' },
  forCard: { en: 'It applies to every entry on this card.', th: 'ใช้กับทุกรายการของแหล่งปล่อยนี้' },
  forEntry: { en: 'It applies to this entry alone.', th: 'ใช้กับรายการนี้เท่านั้น' },
  catalogValue: { en: 'The catalog has %{factor}.', th: 'ค่ามาตรฐานคือ %{factor}' },
  factor: { en: 'Your factor (kg CO₂e per %{unit})', th: 'ค่าการปล่อย (กก. CO₂e ต่อ %{unit})' },
  farOff: {
    en: 'This is far from the catalog’s figure. Check that yours is in kg, and per %{unit}.',
    th: 'ค่านี้ต่างจากค่ามาตรฐานมาก ตรวจดูว่าเป็นกิโลกรัม และต่อ %{unit} จริง',
  },
  source: { en: 'Where it comes from', th: 'ที่มาของค่านี้' },
  sourceHint: {
    en: 'Such as a supplier’s certificate. The report prints it.',
    th: 'เช่น ใบรับรองจากผู้ขาย ข้อความนี้จะแสดงในรายงาน',
  },
  biogenic: { en: 'Biogenic CO₂, kg per %{unit} (optional)', th: 'CO₂ จากชีวมวล กก. ต่อ %{unit} (ไม่บังคับ)' },
  biogenicHint: { en: 'Left blank, it stays %{factor}.', th: 'ถ้าเว้นว่างจะใช้ %{factor}' },
  earlier: {
    en: 'Your period starts before this factor came into force on %{date}. Keep it, unless you must match an older report.',
    th: 'ช่วงเวลาประเมินเริ่มก่อนค่านี้มีผลใช้เมื่อ %{date} แนะนำให้ใช้ค่าปัจจุบัน เว้นแต่ต้องการให้ตรงกับรายงานฉบับเก่า',
  },
  useEarlier: { en: 'Use the earlier factor, %{factor}', th: 'ใช้ค่าเดิม %{factor}' },
  earlierSource: { en: '%{publisher}, the edition in force before %{date}', th: '%{publisher} ฉบับที่ใช้ก่อน %{date}' },
  useCatalog: { en: 'Go back to the catalog’s factor', th: 'กลับไปใช้ค่ามาตรฐาน' },
});
