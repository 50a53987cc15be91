import { defineTexts } from './text';

export const stepPeriodTexts = defineTexts({
  heading: { en: 'What are we measuring?', th: 'จะประเมินอะไร' },
  title: { en: 'Title', th: 'ชื่อการประเมิน' },
  period: { en: 'Period', th: 'ช่วงเวลา' },
  calendarYear: { en: '%{year}', th: 'ปี %{year}' },
  fiscalYear: { en: 'Oct – Sep', th: 'ต.ค. – ก.ย.' },
  otherPeriod: { en: 'Other', th: 'อื่น ๆ' },
  from: { en: 'From', th: 'ตั้งแต่' },
  to: { en: 'To', th: 'ถึง' },

  lastYear: { en: 'Start from last year', th: 'เริ่มจากปีที่แล้ว' },
  lastYearCopies: {
    en: 'Copies the sources, sites and answers of “%{title}”, but none of its figures.',
    th: 'คัดลอกแหล่งปล่อย สถานที่ และคำตอบจาก “%{title}” โดยไม่คัดลอกตัวเลข',
  },
  lastYearMissing: {
    en: '“%{title}” is not on this device yet. Connect to copy from it.',
    th: 'ยังไม่มี “%{title}” ในเครื่องนี้ เชื่อมต่ออินเทอร์เน็ตเพื่อคัดลอก',
  },
  carriedOver: {
    en: 'Last year’s answers are in. Check that they still hold.',
    th: 'คัดลอกคำตอบของปีที่แล้วมาให้แล้ว กรุณาตรวจว่ายังตรงอยู่',
  },

  howFar: { en: 'How far do you want to go?', th: 'ต้องการประเมินครอบคลุมแค่ไหน' },
  explainScopes: { en: 'What are the scopes?', th: 'ขอบเขตที่ 1, 2, 3 คืออะไร' },
  recommended: { en: 'Recommended', th: 'แนะนำ' },
  scope3Kept: {
    en: 'Your Scope 3 entries are kept, but hidden and left out of the total until you switch back.',
    th: 'รายการขอบเขตที่ 3 ยังเก็บไว้ แต่จะถูกซ่อนและไม่นับในยอดรวมจนกว่าจะเปลี่ยนกลับ',
  },
  inYourSector: { en: 'For you (%{sector})', th: 'ตัวอย่างสำหรับองค์กรของคุณ (%{sector})' },
  papers: { en: 'What you will need', th: 'เอกสารที่ต้องเตรียม' },
  you: { en: 'You', th: 'องค์กรของคุณ' },
  understood: { en: 'Got it', th: 'เข้าใจแล้ว' },

  boundary: { en: 'Which places and vehicles count?', th: 'นับสถานที่และรถคันใดบ้าง' },
  boundaryChanged: {
    en: 'Last time used the other rule, so the two results will not compare fairly.',
    th: 'ครั้งก่อนใช้อีกเกณฑ์หนึ่ง ผลของสองครั้งจึงเทียบกันตรง ๆ ไม่ได้',
  },
  boundaryNote: { en: 'Name them for the report (optional)', th: 'สถานที่และรถที่นับ สำหรับแสดงในรายงาน (ไม่บังคับ)' },
  boundaryExample: { en: 'Such as head office and one pickup', th: 'เช่น สำนักงานใหญ่ และรถกระบะ 1 คัน' },
  newWords: { en: 'New to these words?', th: 'คำที่อาจยังไม่คุ้น' },
  seeAlso: { en: 'See also', th: 'ดูเพิ่มเติม' },
  whatIs: { en: 'What does “%{term}” mean?', th: '“%{term}” คืออะไร' },

  details: { en: 'Details of this assessment', th: 'ข้อมูลของการประเมินนี้' },
  employees: { en: 'Employees in this period', th: 'จำนวนพนักงานในช่วงเวลานี้' },
  country: { en: 'Country', th: 'ประเทศ' },
  countryHint: { en: 'It sets the factor for electricity.', th: 'ใช้กำหนดค่าการปล่อยของไฟฟ้า' },
  catalog: { en: 'Emission factors: version %{version}', th: 'ค่าการปล่อย: ฉบับ %{version}' },
  newerCatalog: { en: 'Use the newer factors, version %{version}', th: 'ใช้ค่าการปล่อยฉบับใหม่ %{version}' },
  newerCatalogEffect: {
    en: 'This draft’s results will be worked out again. Finalized assessments never change.',
    th: 'ผลของฉบับร่างนี้จะคำนวณใหม่ การประเมินที่ยืนยันผลแล้วจะไม่เปลี่ยน',
  },
  newerCatalogLacks: {
    en: 'The newer factors do not fit these sources. Remove them first: %{sources}',
    th: 'ค่าการปล่อยฉบับใหม่ใช้กับแหล่งปล่อยต่อไปนี้ไม่ได้ กรุณาลบออกก่อน: %{sources}',
  },
  ownerOnly: {
    en: 'Only the owner can change this step. You can go on to the sources and figures.',
    th: 'ขั้นนี้แก้ไขได้เฉพาะเจ้าขององค์กร คุณไปเลือกแหล่งปล่อยและกรอกข้อมูลต่อได้',
  },
  delete: { en: 'Delete this assessment', th: 'ลบการประเมินนี้' },
  deleteTitle: { en: 'Delete “%{title}”?', th: 'ลบ “%{title}” หรือไม่' },
  deleteEffect: {
    en: 'Its figures and documents go too, for everyone. This cannot be undone.',
    th: 'ตัวเลขและเอกสารทั้งหมดจะถูกลบสำหรับทุกคน และกู้คืนไม่ได้',
  },
  deleteConfirm: { en: 'Delete', th: 'ลบ' },
  deleteOffline: { en: 'Deleting needs a connection.', th: 'ต้องเชื่อมต่ออินเทอร์เน็ตจึงจะลบได้' },
});

export const modeNames = defineTexts({
  '12': { en: 'The essentials', th: 'เฉพาะที่จำเป็น' },
  '123': { en: 'The full picture', th: 'ครบทุกด้าน' },
});

export const modeMeanings = defineTexts({
  '12': {
    en: 'Fuel you burn, aircon gas that leaks and electricity you buy. The least that the standard asks for.',
    th: 'น้ำมัน แก๊ส น้ำยาแอร์ที่เติม และไฟฟ้า เป็นขั้นต่ำที่มาตรฐานกำหนด',
  },
  '123': {
    en: 'Adds travel, purchases, deliveries and waste. Choose this if a customer asked for it.',
    th: 'เพิ่มการเดินทาง การซื้อของ การขนส่ง และขยะ เลือกแบบนี้ถ้าลูกค้าขอมา',
  },
});

export const boundaryNames = defineTexts({
  operational: { en: 'All that we run, owned or rented', th: 'ทุกอย่างที่เราใช้ ทั้งของเราเองและที่เช่า' },
  financial: { en: 'Those on our balance sheet', th: 'เฉพาะที่อยู่ในงบการเงินของเรา' },
});

export const boundaryMeanings = defineTexts({
  operational: {
    en: 'The usual choice. The report calls it operational control.',
    th: 'องค์กรส่วนใหญ่เลือกแบบนี้ ในรายงานเรียกว่าแบบควบคุมการดำเนินงาน',
  },
  financial: {
    en: 'Choose this if a parent company asks for financial control.',
    th: 'เลือกเมื่อบริษัทแม่กำหนดให้ใช้แบบควบคุมทางการเงิน',
  },
});
