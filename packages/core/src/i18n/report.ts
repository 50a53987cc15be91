import { defineTexts } from './text';

export const reportTexts = defineTexts({
  name: { en: 'Greenhouse gas report', th: 'รายงานการปล่อยก๊าซเรือนกระจก' },
  draft: { en: 'DRAFT', th: 'ฉบับร่าง DRAFT' },
  draftNotice: {
    en: 'DRAFT: this assessment is not finalized, so its figures may still change.',
    th: 'ฉบับร่าง (DRAFT): การประเมินนี้ยังไม่ได้ยืนยันผล ตัวเลขอาจเปลี่ยนแปลงได้',
  },
  finalizedBy: {
    en: 'Finalized by %{name} on %{date} at %{time} UTC.',
    th: 'ยืนยันผลโดย %{name} เมื่อ %{date} เวลา %{time} UTC',
  },
  notVerified: { en: 'Not independently verified', th: 'ไม่ได้ผ่านการทวนสอบโดยหน่วยงานอิสระ' },
  assurance: {
    en: 'The organization prepared this report from its own records. It is not independently verified, and TGO has not certified it.',
    th: 'องค์กรจัดทำรายงานนี้จากข้อมูลของตนเอง ไม่ได้ผ่านการทวนสอบโดยหน่วยงานอิสระ และไม่ได้รับการรับรองจาก อบก.',
  },
  totalFootprint: { en: 'Total footprint', th: 'คาร์บอนฟุตพริ้นท์รวม' },
  unitMeaning: {
    en: 'tCO₂e is tonnes of carbon dioxide equivalent: all greenhouse gases on one scale.',
    th: 'tCO₂e คือตันคาร์บอนไดออกไซด์เทียบเท่า ใช้รวมก๊าซเรือนกระจกทุกชนิดให้เป็นหน่วยเดียวกัน',
  },
  largestSources: { en: 'Largest sources', th: 'แหล่งปล่อยที่มากที่สุด' },
  otherSources: {
    en: { one: 'One other source', other: '%{count} other sources' },
    th: 'แหล่งปล่อยอื่นอีก %{count} แหล่ง',
  },
  against: { en: 'Against %{period}', th: 'เทียบกับ %{period}' },
  againstOnTwo: { en: 'Against %{period}, Scopes 1 and 2', th: 'เทียบกับ %{period} ขอบเขตที่ 1 และ 2' },
  inNoTotal: { en: 'Reported apart, in no total', th: 'รายงานแยก ไม่นับรวมในยอดรวม' },
  locationBased: { en: 'Scope 2, location-based', th: 'ขอบเขตที่ 2 แบบอิงที่ตั้ง' },
  noValue: { en: 'No value yet', th: 'ยังไม่ได้กรอก' },
  excluded: { en: 'Not counted', th: 'ไม่ได้นับ' },
  noneReported: { en: 'None reported', th: 'ไม่มีรายการ' },
  total: { en: 'Total', th: 'รวม' },
  scopeTotal: { en: '%{scope} total', th: 'รวม%{scope}' },
});

export const scopeMeaningTexts = defineTexts({
  1: { en: 'Direct emissions', th: 'การปล่อยทางตรง' },
  2: { en: 'Purchased energy', th: 'ทางอ้อมจากการใช้พลังงาน' },
  3: { en: 'Other indirect emissions', th: 'ทางอ้อมอื่น ๆ' },
});

export const headingTexts = defineTexts({
  scope: { en: 'Scope', th: 'ขอบเขต' },
  source: { en: 'Source', th: 'แหล่งปล่อย' },
  category: { en: 'Category', th: 'ประเภทย่อย' },
  share: { en: 'Share', th: 'สัดส่วน' },
  item: { en: 'Item', th: 'รายการ' },
  gas: { en: 'Gas', th: 'ก๊าซ' },
  gasTonnes: { en: 'Tonnes of gas', th: 'ปริมาณก๊าซ (ตัน)' },
  tonnes: { en: 'tCO₂e', th: 'tCO₂e' },
  kg: { en: 'kg CO₂e', th: 'กก. CO₂e' },
  exactKg: { en: 'Exact kg', th: 'กก. ไม่ปัดเศษ' },
  estimated: { en: 'Estimated', th: 'ค่าประมาณ' },
  ownData: { en: 'Own factor', th: 'ใช้ค่าที่ระบุเอง' },
  basis: { en: 'Sources, or why there are none', th: 'แหล่งปล่อย หรือเหตุผลที่ไม่มี' },
  earlier: { en: 'Then, tCO₂e', th: 'ช่วงก่อน tCO₂e' },
  now: { en: 'Now, tCO₂e', th: 'ช่วงนี้ tCO₂e' },
  change: { en: 'Change, tCO₂e', th: 'เปลี่ยนแปลง tCO₂e' },
  leftOut: { en: 'Left out', th: 'สิ่งที่ไม่ได้นับ' },
  reason: { en: 'Reason', th: 'เหตุผล' },
  finding: { en: 'Finding', th: 'ข้อสังเกต' },
  decision: { en: 'Decision', th: 'ผลการพิจารณา' },
  saving: { en: 'tCO₂e saved', th: 'tCO₂e ที่ลดได้' },
  actions: { en: 'What to do', th: 'สิ่งที่ทำได้' },
  wholeTonnes: { en: 'Whole tCO₂e', th: 'tCO₂e ปัดขึ้น' },
  dates: { en: 'Dates and site', th: 'ช่วงวันที่และสถานที่' },
  from: { en: 'From', th: 'ตั้งแต่' },
  to: { en: 'To', th: 'ถึง' },
  site: { en: 'Site', th: 'สถานที่' },
  quantity: { en: 'Quantity', th: 'ปริมาณ' },
  unit: { en: 'Unit', th: 'หน่วย' },
  toBase: { en: 'Base units per unit', th: 'ตัวคูณแปลงหน่วย' },
  baseUnit: { en: 'Base unit', th: 'หน่วยฐาน' },
  factor: { en: 'Factor', th: 'ค่าการปล่อย' },
  factorPerUnit: { en: 'kg CO₂e per base unit', th: 'กก. CO₂e ต่อหน่วยฐาน' },
  biogenic: { en: 'Biogenic CO₂, in no total', th: 'CO₂ จากชีวมวล ไม่นับรวมในยอดรวม' },
  gases: { en: 'Gases', th: 'ก๊าซแต่ละชนิด' },
  arithmetic: { en: 'Arithmetic', th: 'การคำนวณ' },
  working: { en: 'Working', th: 'ที่มาของปริมาณ' },
  citation: { en: 'Factor citation', th: 'ที่มาของค่าการปล่อย' },
  editor: { en: 'Last edited by', th: 'แก้ไขล่าสุดโดย' },
  editorAndEvidence: { en: 'Editor and evidence', th: 'ผู้แก้ไขและหลักฐาน' },
  evidence: { en: 'Evidence', th: 'หลักฐาน' },
  note: { en: 'Note', th: 'หมายเหตุ' },
  number: { en: 'No.', th: 'ลำดับ' },
  gwpSet: { en: 'GWP set', th: 'ชุดค่า GWP' },
  publisherNote: { en: 'Row and remarks', th: 'รายการในตารางและหมายเหตุ (ภาษาอังกฤษ)' },
  seenIn: { en: 'Copy that was read', th: 'สำเนาที่ใช้อ่านค่า' },
});

export const aboutTexts = defineTexts({
  title: { en: 'Organization and boundary', th: 'องค์กรและขอบเขตการรายงาน' },
  assessment: { en: 'Assessment', th: 'การประเมิน' },
  organization: { en: 'Organization', th: 'องค์กร' },
  sector: { en: 'Sector', th: 'ประเภทกิจการ' },
  country: { en: 'Country', th: 'ประเทศ' },
  employees: { en: 'Employees', th: 'จำนวนพนักงาน' },
  periodStart: { en: 'First day', th: 'วันเริ่มต้น' },
  periodEnd: { en: 'Last day', th: 'วันสิ้นสุด' },
  scopes: { en: 'Scopes covered', th: 'ขอบเขตที่ประเมิน' },
  approach: { en: 'Consolidation approach', th: 'แนวทางกำหนดขอบเขตองค์กร' },
  places: { en: 'Places and vehicles that count', th: 'สถานที่และยานพาหนะที่นับรวม' },
  catalog: { en: 'Factor catalog version', th: 'รุ่นของชุดค่าการปล่อย' },
});

/** What each approach covers, for an assessment whose owner named no places. */
export const placesTexts = defineTexts({
  operational: { en: 'All that the organization runs day to day', th: 'ทั้งหมดที่องค์กรเป็นผู้ควบคุมการดำเนินงาน' },
  financial: { en: 'All whose finances the organization controls', th: 'ทั้งหมดที่องค์กรมีอำนาจควบคุมทางการเงิน' },
});

export const resultTexts = defineTexts({
  byScope: { en: 'Totals by scope', th: 'ยอดรวมตามขอบเขต' },
  gross: {
    en: 'Totals are gross and use location-based Scope 2. Credits, solar power and recycling are never subtracted.',
    th: 'ยอดรวมเป็นยอดก่อนการชดเชย และใช้ขอบเขตที่ 2 แบบอิงที่ตั้ง ไม่มีการหักคาร์บอนเครดิต ไฟฟ้าโซลาร์ หรือการรีไซเคิล',
  },
  bySource: { en: 'Totals by source', th: 'ยอดรวมตามแหล่งปล่อย' },
  byGas: { en: 'Scope 1 by gas', th: 'ขอบเขตที่ 1 แยกตามชนิดก๊าซ' },
  notSplit: { en: 'Not split by gas', th: 'ไม่ได้แยกชนิดก๊าซ' },
  notSplitNote: {
    en: 'Entries with their own factor, or reported in kg CO₂e, cannot be split by gas.',
    th: 'รายการที่ระบุค่าการปล่อยเอง หรือกรอกเป็น กก. CO₂e แยกชนิดก๊าซไม่ได้',
  },
  gasRounding: { en: 'Rounding difference', th: 'ผลต่างจากการปัดเศษ' },
  gasRoundingNote: {
    en: 'Publishers round each combined factor, so its gases add up to slightly more or less. The total uses the factor as published.',
    th: 'ผู้ประกาศปัดเศษค่าการปล่อยรวมไว้ ผลบวกของก๊าซแต่ละชนิดจึงต่างไปเล็กน้อย ยอดรวมใช้ค่าตามที่ประกาศ',
  },
  scope2: { en: 'Scope 2 by method', th: 'ขอบเขตที่ 2 ตามวิธีคำนวณ' },
  noMarketBased: {
    en: 'No renewable certificates were reported, so there is no separate market-based figure.',
    th: 'ไม่มีการรายงานใบรับรองพลังงานหมุนเวียน จึงไม่มีตัวเลขแบบอิงตลาดแยกต่างหาก',
  },
  marketBasedNote: {
    en: 'The market-based figure counts electricity under renewable certificates as zero, up to the amount used. The rest keeps the grid factor, as no residual mix is used.',
    th: 'แบบอิงตลาดนับไฟฟ้าที่มีใบรับรองพลังงานหมุนเวียนเป็นศูนย์ แต่ไม่เกินปริมาณที่ใช้จริง ส่วนที่เหลือใช้ค่าของระบบไฟฟ้า เพราะไม่ได้ใช้ค่าส่วนผสมคงเหลือ',
  },
  byCategory: { en: 'Scope 3 by category', th: 'ขอบเขตที่ 3 แยกตามประเภทย่อย' },
  outsideMode: { en: 'The assessment covers Scopes 1 and 2 only.', th: 'การประเมินนี้ครอบคลุมเฉพาะขอบเขตที่ 1 และ 2' },
  categoryShares: {
    en: 'The percentages are the share of each category that is estimated, and the share that uses the organization’s or a supplier’s own figure.',
    th: 'ร้อยละคือสัดส่วนของแต่ละประเภทย่อยที่มาจากการประมาณ และสัดส่วนที่ใช้ค่าขององค์กรเองหรือของผู้ขาย',
  },
  nothingEntered: { en: 'Nothing was entered.', th: 'ไม่มีการกรอกข้อมูล' },
  nonKyoto: { en: 'Non-Kyoto gases', th: 'ก๊าซนอกพิธีสารเกียวโต' },
  apartNote: {
    en: 'Biogenic CO₂ comes from burning wood and the plant share of fuel blends. Non-Kyoto gases, such as R-22, are outside the scopes.',
    th: 'CO₂ จากชีวมวลเกิดจากการเผาไม้และส่วนผสมจากพืชในน้ำมัน ส่วนก๊าซนอกพิธีสารเกียวโต เช่น R-22 อยู่นอกทั้งสามขอบเขต',
  },
  intensity: { en: 'Intensity and data quality', th: 'ความเข้มการปล่อยและคุณภาพข้อมูล' },
  perPerson: { en: 'Per employee', th: 'ต่อพนักงานหนึ่งคน' },
  fromEstimates: { en: 'From estimates', th: 'ส่วนที่มาจากการประมาณ' },
  fromRecords: { en: 'From quantities as entered', th: 'ส่วนที่มาจากปริมาณตามที่กรอก' },
  tgo: { en: 'Summary as TGO rounds it', th: 'สรุปตามวิธีปัดเศษของ อบก.' },
  tgoNote: {
    en: 'TGO’s summary form rounds each scope up to a whole tonne and then adds them, so this total can be higher than the one in the rest of this report.',
    th: 'แบบสรุปของ อบก. ปัดแต่ละขอบเขตขึ้นเป็นจำนวนเต็มตันก่อนแล้วจึงรวม ยอดนี้จึงอาจสูงกว่ายอดรวมในส่วนอื่นของรายงาน',
  },
});

export const progressTexts = defineTexts({
  baseYear: { en: 'Base year', th: 'ปีฐาน' },
  againstBaseYear: { en: 'Change from the base year, %{period}', th: 'การเปลี่ยนแปลงจากปีฐาน %{period}' },
  againstPrevious: {
    en: 'Change from the last comparable period, %{period}',
    th: 'การเปลี่ยนแปลงจากช่วงก่อนที่เทียบกันได้ %{period}',
  },
  baseYearRule: {
    en: 'The base year is the earliest finalized full year. It is shown as it was finalized, and has not been recalculated.',
    th: 'ปีฐานคือปีเต็มปีแรกที่ยืนยันผลแล้ว แสดงตามที่ยืนยันไว้ โดยไม่ได้คำนวณใหม่',
  },
  ownBaseYear: {
    en: 'No finalized full year comes before this one, so this period serves as the base year.',
    th: 'ไม่มีปีเต็มที่ยืนยันผลแล้วก่อนหน้านี้ ช่วงนี้จึงใช้เป็นปีฐาน',
  },
  noBaseYear: {
    en: 'There is no base year yet: this period is not a full year, and no finalized full year comes before it.',
    th: 'ยังไม่มีปีฐาน เพราะช่วงนี้ไม่ครบปี และไม่มีปีเต็มที่ยืนยันผลแล้วก่อนหน้านี้',
  },
  notAFullYear: {
    en: 'This period is not a full year, so it is not compared with the base year, %{period} (%{tonnes} tCO₂e).',
    th: 'ช่วงนี้ไม่ครบปี จึงไม่นำไปเทียบกับปีฐาน %{period} (%{tonnes} tCO₂e)',
  },
  changeOn: {
    en: 'On %{scopes}, which both periods cover: %{change}',
    th: 'เทียบเฉพาะ%{scopes} ที่ประเมินทั้งสองช่วง: %{change}',
  },
  cuts: { en: 'Where to cut first', th: 'ควรเริ่มลดตรงไหน' },
  cutsNote: {
    en: 'Each saving is what using %{percent}% less would save, from the organization’s own figure. It is not a forecast of what the actions will achieve.',
    th: 'ปริมาณที่ลดได้คือผลเมื่อใช้น้อยลง %{percent}% คิดจากตัวเลขขององค์กรเอง ไม่ใช่การคาดการณ์ผลของมาตรการ',
  },
});

export const completenessTexts = defineTexts({
  exclusions: { en: 'Exclusions', th: 'สิ่งที่ไม่ได้นับรวม' },
  noExclusions: { en: 'No exclusions were recorded.', th: 'ไม่มีการบันทึกรายการที่ไม่ได้นับรวม' },
  seeCategories: {
    en: 'Scope 3 categories with no figure are listed, with their reasons, under “Scope 3 by category”.',
    th: 'ประเภทย่อยของขอบเขตที่ 3 ที่ไม่มีตัวเลข แสดงพร้อมเหตุผลในหัวข้อ “ขอบเขตที่ 3 แยกตามประเภทย่อย”',
  },
  findings: { en: 'Checks on the data', th: 'ผลการตรวจข้อมูล' },
  noFindings: { en: 'The app’s checks found nothing to question.', th: 'การตรวจของแอปไม่พบข้อสังเกต' },
  confirmed: { en: 'Confirmed by %{name}', th: 'ยืนยันว่าถูกต้องโดย %{name}' },
  leftOpenBy: { en: 'Left open by %{name}', th: 'คงไว้เป็นข้อสังเกตโดย %{name}' },
  open: { en: 'Open', th: 'ยังไม่ได้พิจารณา' },
});

export const methodTexts = defineTexts({
  title: { en: 'Method', th: 'วิธีการคำนวณ' },
  standard: {
    en: 'The inventory follows the GHG Protocol Corporate Standard. Each result is a quantity × its unit conversion × an emission factor, in exact decimals. Figures are rounded half up only for display. Nothing is scaled to a year.',
    th: 'บัญชีก๊าซเรือนกระจกนี้จัดทำตาม GHG Protocol Corporate Standard ผลแต่ละรายการคือ ปริมาณ × ตัวคูณแปลงหน่วย × ค่าการปล่อย คำนวณโดยเก็บทศนิยมครบทุกหลัก และปัดเศษเฉพาะตอนแสดงผล ไม่มีการปรับตัวเลขให้เป็นรายปี',
  },
  potentials: {
    en: 'Warming potentials are the 100-year values of the IPCC’s Fifth Assessment Report (AR5).',
    th: 'ค่าศักยภาพการทำให้เกิดโลกร้อน (GWP) ใช้ค่า 100 ปี จากรายงานการประเมินฉบับที่ 5 ของ IPCC (AR5)',
  },
  potentialsUsed: { en: 'Used here: %{values}.', th: 'ค่าที่ใช้: %{values}' },
  olderPotentials: {
    en: 'The publisher’s factor uses the earlier AR4 values for: %{sources}.',
    th: 'แหล่งปล่อยที่ผู้ประกาศใช้ค่าจากรายงานฉบับที่ 4 (AR4): %{sources}',
  },
  oneVersion: {
    en: 'Factor catalog %{version} is used for the whole period.',
    th: 'ใช้ชุดค่าการปล่อยรุ่น %{version} ตลอดทั้งช่วงเวลา',
  },
  beforeInForce: {
    en: 'The period starts before that catalog came into force on %{date}.',
    th: 'ช่วงเวลานี้เริ่มก่อนวันที่ชุดค่าดังกล่าวมีผลใช้ คือ %{date}',
  },
  spend: {
    en: 'Spend is converted to US dollars of 2022 at the rate shown in each entry. Spend factors describe US industry, so they are rough elsewhere.',
    th: 'ค่าใช้จ่ายแปลงเป็นดอลลาร์สหรัฐปี 2565 ตามอัตราที่แสดงในแต่ละรายการ ค่าการปล่อยตามค่าใช้จ่ายมาจากอุตสาหกรรมของสหรัฐฯ จึงเป็นค่าคร่าว ๆ สำหรับประเทศอื่น',
  },
});

export const ledgerTexts = defineTexts({
  title: { en: 'Entries: %{scope}', th: 'รายการข้อมูล: %{scope}' },
  summarySheet: { en: 'Summary', th: 'สรุป' },
  factorSheet: { en: 'Factors', th: 'ค่าการปล่อย' },
  wholePeriod: { en: 'Whole period', th: 'ทั้งช่วงเวลา' },
  follows: { en: 'Follows %{sources}', th: 'คำนวณตาม %{sources}' },
  followsNothing: {
    en: 'Follows the fuel or electricity entered, of which there is none',
    th: 'คำนวณตามเชื้อเพลิงหรือไฟฟ้าที่กรอก ซึ่งยังไม่มี',
  },
  noEvidence: { en: 'None attached', th: 'ไม่มีเอกสารแนบ' },
  notUploaded: { en: 'Document not yet uploaded', th: 'เอกสารที่ยังไม่ได้อัปโหลด' },
  unnamedDocument: { en: 'Document', th: 'เอกสาร' },
  partly: { en: 'Partly estimated', th: 'ประมาณบางส่วน' },
  factors: { en: 'Emission factors', th: 'ค่าการปล่อยที่ใช้' },
  copies: {
    en: 'Catalog values were read from third-party copies of the publishers’ tables. Check them against the originals before verification. No publisher endorses this report.',
    th: 'ค่าในชุดนี้อ่านจากสำเนาตารางของผู้ประกาศที่บุคคลอื่นเผยแพร่ ควรตรวจกับต้นฉบับก่อนการทวนสอบ ผู้ประกาศไม่ได้รับรองรายงานนี้',
  },
});

/** Credit and terms, by a word in the publisher's name. */
export const creditTexts = defineTexts({
  TGO: {
    en: 'Thai factors: Thailand Greenhouse Gas Management Organization (TGO) and the Thai National LCI Database (MTEC-NSTDA). No licence terms were found.',
    th: 'ค่าของไทย: องค์การบริหารจัดการก๊าซเรือนกระจก (อบก.) และฐานข้อมูลวัฏจักรชีวิตของประเทศ (MTEC-NSTDA) ไม่พบเงื่อนไขการอนุญาตให้ใช้',
  },
  DESNZ: {
    en: 'UK DESNZ: contains public sector information licensed under the Open Government Licence v3.0.',
    th: 'UK DESNZ: มีข้อมูลภาครัฐของสหราชอาณาจักรที่อนุญาตให้ใช้ตาม Open Government Licence v3.0',
  },
  'US EPA': {
    en: 'US Environmental Protection Agency: public domain in the United States.',
    th: 'US Environmental Protection Agency: เป็นสาธารณสมบัติในสหรัฐอเมริกา',
  },
  Ember: {
    en: 'Ember: grid factors licensed under CC BY 4.0.',
    th: 'Ember: ค่าการปล่อยของระบบไฟฟ้า อนุญาตให้ใช้ตาม CC BY 4.0',
  },
  IPCC: {
    en: 'IPCC: single constants, cited from its reports and guidelines.',
    th: 'IPCC: อ้างอิงเฉพาะค่าคงที่จากรายงานและคู่มือ',
  },
  'Energy Market Authority': {
    en: 'Energy Market Authority of Singapore: Singapore Open Data Licence 1.0.',
    th: 'Energy Market Authority ของสิงคโปร์: อนุญาตให้ใช้ตาม Singapore Open Data Licence 1.0',
  },
});
