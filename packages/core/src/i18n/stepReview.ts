import { defineTexts } from './text';

export const reviewTexts = defineTexts({
  title: { en: 'Your footprint', th: 'คาร์บอนฟุตพริ้นท์ของคุณ' },
  total: { en: 'Total', th: 'รวมทั้งหมด' },
  totalLabel: { en: 'Total %{tonnes} tCO₂e. Show the arithmetic', th: 'รวม %{tonnes} tCO₂e ดูวิธีคำนวณ' },
  tonnes: { en: '%{tonnes} t', th: '%{tonnes} ตัน' },
  exactKg: { en: '%{kg} kg CO₂e', th: '%{kg} กก. CO₂e' },
  perPerson: { en: 'Per person', th: 'เฉลี่ยต่อคน' },
  perPersonWorking: {
    en: '%{totalKg} kg ÷ a staff of %{people} = %{kg} kg',
    th: '%{totalKg} กก. ÷ พนักงาน %{people} คน = %{kg} กก.',
  },
  perPersonNote: {
    en: 'Use it to compare your own years as the organization grows or shrinks. The headcount is set in Step 1.',
    th: 'ใช้เทียบกับปีอื่นขององค์กรเองเมื่อขนาดองค์กรเปลี่ยน จำนวนพนักงานแก้ได้ในขั้นที่ 1',
  },
  estimatedShare: { en: 'Estimated share', th: 'สัดส่วนค่าประมาณ' },
  estimatedWorking: { en: '%{kg} kg ÷ %{totalKg} kg = %{share}', th: '%{kg} กก. ÷ %{totalKg} กก. = %{share}' },
  estimatedNote: {
    en: 'The part of the total that comes from a calculator’s estimate rather than a bill or a count. Estimates are allowed, and the report marks each one.',
    th: 'ส่วนของยอดรวมที่ได้จากการประมาณแทนบิลหรือการนับจริง ใช้ค่าประมาณได้ และรายงานจะระบุไว้ทุกรายการ',
  },
  scopeEmpty: { en: 'No source in this scope has a value.', th: 'ยังไม่มีแหล่งปล่อยที่กรอกค่าไว้ในขอบเขตนี้' },
  scopeNotAssessed: {
    en: 'This assessment covers Scopes 1 and 2 only. Scope 3 is unknown, which is not the same as zero.',
    th: 'การประเมินนี้ครอบคลุมเฉพาะขอบเขตที่ 1 และ 2 ขอบเขตที่ 3 จึงยังไม่ทราบค่า ซึ่งไม่ได้แปลว่าเป็นศูนย์',
  },

  bySource: { en: 'By source', th: 'แยกตามแหล่งปล่อย' },
  tapForWorking: {
    en: 'In tonnes of CO₂e. Tap any figure for its arithmetic.',
    th: 'หน่วยเป็นตัน CO₂e แตะตัวเลขเพื่อดูวิธีคำนวณ',
  },
  showMore: { en: 'Show %{count} more', th: 'แสดงอีก %{count} รายการ' },
  noValue: { en: 'No value yet', th: 'ยังไม่ได้กรอก' },
  noSources: { en: 'No source is chosen yet.', th: 'ยังไม่ได้เลือกแหล่งปล่อย' },
  chooseSources: { en: 'Choose sources', th: 'เลือกแหล่งปล่อย' },
  wholePeriod: { en: 'Whole period', th: 'ทั้งช่วงประเมิน' },
  follows: { en: 'Follows what you entered', th: 'คำนวณตามที่กรอกไว้' },
  factorFrom: { en: 'Where the factor comes from', th: 'ที่มาของค่าการปล่อย' },
  edition: { en: 'Factor edition %{version}', th: 'ค่าการปล่อยฉบับ %{version}' },
  alsoBiogenic: {
    en: 'It also gave off %{kg} kg of biogenic CO₂, reported beside the scopes.',
    th: 'แหล่งนี้ยังปล่อย CO₂ จากชีวมวล %{kg} กก. ซึ่งรายงานแยกและไม่นับในยอดรวม',
  },
  seeEntries: { en: 'See the entries', th: 'ดูรายการและเอกสาร' },
  editEntries: { en: 'Edit the entries', th: 'แก้ไขรายการ' },

  beside: { en: 'Reported beside the scopes', th: 'รายงานแยกจากยอดรวม' },
  besideNote: { en: 'None of these is in the total.', th: 'รายการเหล่านี้ไม่นับในยอดรวม' },
  biogenicNote: {
    en: 'CO₂ from wood, charcoal and the biofuel in diesel and gasohol. Plants took it from the air, so the standard reports it apart.',
    th: 'CO₂ จากฟืน ถ่าน และเชื้อเพลิงชีวภาพที่ผสมในดีเซลและแก๊สโซฮอล์ เป็นคาร์บอนที่พืชดูดซับมาจากอากาศ มาตรฐานจึงให้รายงานแยก',
  },
  nonKyotoNote: {
    en: 'This gas warms the climate but is outside the Kyoto Protocol, so it is reported apart and is in no total.',
    th: 'ก๊าซนี้ทำให้โลกร้อนแต่อยู่นอกพิธีสารเกียวโต จึงรายงานแยกและไม่นับในยอดรวม',
  },
  memoNote: {
    en: 'A memo for the reader. It is neither added to the footprint nor taken off it.',
    th: 'เป็นข้อมูลประกอบสำหรับผู้อ่าน ไม่นำไปบวกหรือหักจากคาร์บอนฟุตพริ้นท์',
  },
  marketBasedNote: {
    en: 'Scope 2 with the electricity under renewable certificates counted as zero. The total counts all of your electricity, which is called location-based.',
    th: 'ขอบเขตที่ 2 เมื่อนับไฟฟ้าส่วนที่มีใบรับรองพลังงานหมุนเวียนเป็นศูนย์ ส่วนยอดรวมยังนับไฟฟ้าทุกหน่วย ซึ่งเรียกว่าแบบอิงพื้นที่',
  },
  marketBasedWorking: {
    en: '%{scope2Kg} kg − %{coveredKg} kg under certificates = %{kg} kg',
    th: '%{scope2Kg} กก. − ส่วนที่มีใบรับรอง %{coveredKg} กก. = %{kg} กก.',
  },

  against: { en: 'Against %{period}', th: 'เทียบกับ %{period}' },
  fromTo: { en: '%{before} → %{after}\u00A0t', th: '%{before} → %{after} ตัน' },
  changeWorking: {
    en: '%{afterKg} kg − %{beforeKg} kg = %{deltaKg} kg',
    th: '%{afterKg} กก. − %{beforeKg} กก. = %{deltaKg} กก.',
  },
  newSource: { en: 'Not counted then', th: 'ช่วงก่อนไม่ได้นับ' },
  goneSource: { en: 'Not counted now', th: 'ช่วงนี้ไม่ได้นับ' },
  draftChange: {
    en: 'This is a draft: anything not entered yet shows as a fall.',
    th: 'นี่ยังเป็นฉบับร่าง ส่วนที่ยังไม่ได้กรอกจะดูเหมือนลดลง',
  },

  cutFirst: { en: 'Where to cut first', th: 'ควรเริ่มลดตรงไหน' },
  cutIntro: {
    en: 'Try a percentage on your own figures. It is a what-if, not a promise of what these steps save.',
    th: 'ลองใส่เปอร์เซ็นต์เพื่อคำนวณจากตัวเลขของคุณเอง เป็นเพียงการสมมติ ไม่ใช่ผลที่รับรองว่าจะลดได้',
  },
  cutBy: { en: 'Cut %{name} by', th: 'ลด %{name} ลง' },
  cutRange: { en: 'Enter 0 to 100.', th: 'กรอก 0 ถึง 100' },
  saves: { en: 'saves %{tonnes} t', th: 'ลดได้ %{tonnes} ตัน' },
  savesWorking: { en: '%{kg} kg × %{percent}% = %{savedKg} kg', th: '%{kg} กก. × %{percent}% = %{savedKg} กก.' },
  savesUpstream: {
    en: ', and %{tonnes} t more upstream in Scope 3',
    th: ' และลดส่วนต้นน้ำในขอบเขตที่ 3 ได้อีก %{tonnes} ตัน',
  },

  leftOut: { en: 'Left out', th: 'สิ่งที่ไม่ได้นับ' },
  leftOutCount: {
    en: {
      one: 'The report lists 1 exclusion, with its reason.',
      other: 'The report lists %{count} exclusions, with reasons.',
    },
    th: 'รายงานจะระบุ %{count} รายการพร้อมเหตุผล',
  },
});

export const checkTexts = defineTexts({
  toCheck: { en: { one: '1 thing to check', other: '%{count} things to check' }, th: 'มี %{count} เรื่องที่ควรตรวจ' },
  leftOpenCount: {
    en: { one: '1 check left open', other: '%{count} checks left open' },
    th: 'มี %{count} เรื่องที่ยังค้างตรวจ',
  },
  confirmedCount: {
    en: { one: '1 check confirmed', other: '%{count} checks confirmed' },
    th: 'ยืนยันว่าถูกต้องแล้ว %{count} เรื่อง',
  },
  allClear: { en: 'Our checks found nothing unusual.', th: 'ตรวจแล้วไม่พบสิ่งผิดปกติ' },
  checks: { en: 'Checks', th: 'ผลการตรวจ' },
  fix: { en: 'Fix', th: 'แก้ไข' },
  see: { en: 'See', th: 'ดู' },
  moreAtReview: { en: '%{count} more at Review.', th: 'ดูอีก %{count} เรื่องในหน้าดูผล' },
  itIsRight: { en: 'It is right as it is', th: 'ข้อมูลนี้ถูกต้องแล้ว' },
  reason: { en: 'Why is it right?', th: 'ถูกต้องเพราะอะไร' },
  reasonHint: { en: 'The report prints your reason.', th: 'เหตุผลนี้จะแสดงในรายงาน' },
  confirm: { en: 'Confirm', th: 'ยืนยัน' },
  leaveOpen: { en: 'Leave it open', th: 'ค้างไว้ก่อน' },
  leaveOpenHint: {
    en: 'A check that you leave open is printed in the report.',
    th: 'เรื่องที่ค้างไว้จะแสดงในรายงาน',
  },
  confirmed: { en: 'Confirmed', th: 'ยืนยันแล้ว' },
  leftOpen: { en: 'Left open', th: 'ค้างไว้' },
  takeBack: { en: 'Take this back', th: 'ยกเลิกการยืนยัน' },
  removeTitle: { en: { one: 'Remove this entry?', other: 'Remove %{count} entries?' }, th: 'ลบ %{count} รายการนี้หรือไม่' },
  remove: { en: 'Remove', th: 'ลบ' },
  changed: { en: 'Changed', th: 'แก้ไขแล้ว' },
  undo: { en: 'Undo', th: 'เลิกทำ' },
});

export const finalizeTexts = defineTexts({
  finalize: { en: 'Finalize', th: 'ยืนยันผล' },
  needsNetwork: { en: 'Finalizing needs a connection.', th: 'ต้องเชื่อมต่ออินเทอร์เน็ตจึงจะยืนยันผลได้' },
  ownerOnly: { en: 'The owner finalizes it when everything is in.', th: 'เจ้าขององค์กรจะเป็นผู้ยืนยันผลเมื่อข้อมูลครบ' },
  emptyCount: {
    en: {
      one: '1 source has no value, so the total reads low.',
      other: '%{count} sources have no value, so the total reads low.',
    },
    th: 'มี %{count} แหล่งที่ยังไม่ได้กรอก ยอดรวมจึงต่ำกว่าจริง',
  },
  blocked: { en: 'Not ready to finalize', th: 'ยังยืนยันผลไม่ได้' },
  zeroIsAValue: { en: 'If none was used, enter 0.', th: 'ถ้าไม่ได้ใช้เลย ให้กรอก 0' },
  enterValue: { en: 'Enter a value', th: 'กรอกค่า' },
  removeSource: { en: 'Remove this source', th: 'ลบแหล่งนี้ออก' },
  checkOf: { en: 'Check %{number} of %{total}', th: 'เรื่องที่ควรตรวจ %{number} จาก %{total}' },
  ready: { en: 'Ready to finalize?', th: 'พร้อมยืนยันผลแล้วใช่ไหม' },
  locks: {
    en: 'Finalizing locks the entries and the factors. You can reopen it unless you have bought carbon credits to offset it.',
    th: 'เมื่อยืนยันผลแล้ว รายการและค่าการปล่อยจะถูกล็อก แต่ยังเปิดแก้ไขใหม่ได้ หากยังไม่ได้ซื้อคาร์บอนเครดิตมาชดเชย',
  },
  finalizeNow: { en: 'Finalize now', th: 'ยืนยันผลเลย' },
  finalizedBy: { en: 'Finalized by %{name} on %{date}.', th: 'ยืนยันผลโดย %{name} เมื่อ %{date}' },
  notVerified: { en: 'Not independently verified.', th: 'ยังไม่ผ่านการทวนสอบโดยบุคคลภายนอก' },
  done: { en: 'Done', th: 'เสร็จสิ้น' },
  continue: { en: 'Continue', th: 'ทำต่อ' },
  reopen: { en: 'Reopen', th: 'เปิดแก้ไขใหม่' },
  reopenTitle: { en: 'Reopen this assessment?', th: 'เปิดแก้ไขการประเมินนี้ใหม่หรือไม่' },
  reopenMessage: {
    en: 'It becomes a draft again. Reports that you already shared may stop matching it.',
    th: 'การประเมินจะกลับเป็นฉบับร่าง รายงานที่ส่งออกไปแล้วอาจไม่ตรงกับผลใหม่',
  },
  delete: { en: 'Delete this assessment', th: 'ลบการประเมินนี้' },
  deleteTitle: { en: 'Delete “%{title}”?', th: 'ลบ “%{title}” หรือไม่' },
  deleteMessage: {
    en: 'Its entries and documents are deleted for everyone. This cannot be undone.',
    th: 'รายการและเอกสารทั้งหมดจะถูกลบสำหรับทุกคน และกู้คืนไม่ได้',
  },
  deleteConfirm: { en: 'Delete', th: 'ลบ' },
  manageOffline: { en: 'These need a connection.', th: 'ต้องเชื่อมต่ออินเทอร์เน็ตจึงจะทำได้' },
});
