import { defineTexts } from './text';

/** Thai follows TGO's guidance where it has a term. */
export const scopeTexts = defineTexts({
  1: { en: 'Scope 1', th: 'ขอบเขตที่ 1' },
  2: { en: 'Scope 2', th: 'ขอบเขตที่ 2' },
  3: { en: 'Scope 3', th: 'ขอบเขตที่ 3' },
});

export const scopeModeTexts = defineTexts({
  '12': { en: 'Scopes 1 and 2', th: 'ขอบเขตที่ 1 และ 2' },
  '123': { en: 'Scopes 1, 2 and 3', th: 'ขอบเขตที่ 1, 2 และ 3' },
});

export const categoryTexts = defineTexts({
  s1_stationary: { en: 'Fuel burned on site', th: 'การเผาไหม้อยู่กับที่' },
  s1_mobile: { en: 'Vehicles and machinery', th: 'การเผาไหม้แบบเคลื่อนที่' },
  s1_fugitive: { en: 'Leaks and wastewater', th: 'การรั่วไหลและน้ำเสีย' },
  s1_fugitive_non_kyoto: { en: 'Non-Kyoto gases', th: 'ก๊าซนอกพิธีสารเกียวโต' },
  s1_land: { en: 'Fertiliser on land', th: 'การใช้ปุ๋ย' },
  s1_other: { en: 'Other direct emissions', th: 'การปล่อยทางตรงอื่น ๆ' },
  s2_electricity: { en: 'Purchased electricity', th: 'ไฟฟ้าที่ซื้อ' },
  s2_heat: { en: 'Purchased steam or heat', th: 'ไอน้ำหรือความร้อนที่ซื้อ' },
  s2_other: { en: 'Other purchased energy', th: 'พลังงานอื่นที่ซื้อ' },
  s2_memo: { en: 'Memo items', th: 'รายการบันทึกประกอบ' },
  s3_cat01: { en: 'Purchased goods and services', th: 'สินค้าและบริการที่ซื้อ' },
  s3_cat02: { en: 'Capital goods', th: 'สินค้าทุน' },
  s3_cat03: { en: 'Fuel- and energy-related activities', th: 'กิจกรรมที่เกี่ยวข้องกับเชื้อเพลิงและพลังงาน' },
  s3_cat04: { en: 'Upstream transport and distribution', th: 'การขนส่งและกระจายสินค้าต้นน้ำ' },
  s3_cat05: { en: 'Waste from operations', th: 'ของเสียที่เกิดขึ้นจากการดำเนินงาน' },
  s3_cat06: { en: 'Business travel', th: 'การเดินทางเพื่อธุรกิจ' },
  s3_cat07: { en: 'Employee commuting', th: 'การเดินทางของพนักงาน' },
  s3_cat08: { en: 'Upstream leased assets', th: 'สินทรัพย์เช่าต้นน้ำ' },
  s3_cat09: { en: 'Downstream transport and distribution', th: 'การขนส่งและกระจายสินค้าปลายน้ำ' },
  s3_cat10: { en: 'Processing of sold products', th: 'การแปรรูปผลิตภัณฑ์ที่ขาย' },
  s3_cat11: { en: 'Use of sold products', th: 'การใช้ผลิตภัณฑ์ที่ขาย' },
  s3_cat12: { en: 'End of life of sold products', th: 'การจัดการซากผลิตภัณฑ์ที่ขาย' },
  s3_cat13: { en: 'Downstream leased assets', th: 'สินทรัพย์เช่าปลายน้ำ' },
  s3_cat14: { en: 'Franchises', th: 'แฟรนไชส์' },
  s3_cat15: { en: 'Investments', th: 'การลงทุน' },
});

export const sectorTexts = defineTexts({
  office: { en: 'Office', th: 'สำนักงาน' },
  it: { en: 'IT and software', th: 'ไอทีและซอฟต์แวร์' },
  finance: { en: 'Finance and insurance', th: 'การเงินและประกันภัย' },
  retail: { en: 'Retail and wholesale', th: 'ค้าปลีกและค้าส่ง' },
  property: { en: 'Property and malls', th: 'อสังหาริมทรัพย์และศูนย์การค้า' },
  food_manufacturing: { en: 'Food manufacturing', th: 'ผลิตอาหารและเครื่องดื่ม' },
  manufacturing: { en: 'Other manufacturing', th: 'โรงงานผลิตอื่น ๆ' },
  construction: { en: 'Construction', th: 'ก่อสร้าง' },
  agriculture: { en: 'Agriculture', th: 'เกษตรกรรม' },
  logistics: { en: 'Transport and logistics', th: 'ขนส่งและโลจิสติกส์' },
  hospitality: { en: 'Hotels and restaurants', th: 'โรงแรมและร้านอาหาร' },
  healthcare: { en: 'Healthcare', th: 'สถานพยาบาล' },
  education: { en: 'Education', th: 'สถานศึกษา' },
  government: { en: 'Government', th: 'หน่วยงานรัฐ' },
  other: { en: 'Other', th: 'อื่น ๆ' },
});

export const statusTexts = defineTexts({
  draft: { en: 'Draft', th: 'ฉบับร่าง' },
  finalized: { en: 'Finalized', th: 'ยืนยันผลแล้ว' },
  offset_pending: { en: 'Awaiting payment', th: 'รอชำระเงิน' },
  offset: { en: 'Offset', th: 'ชดเชยแล้ว' },
});

export const boundaryTexts = defineTexts({
  operational: { en: 'Operational control', th: 'ควบคุมการดำเนินงาน' },
  financial: { en: 'Financial control', th: 'ควบคุมทางการเงิน' },
});

/** How far a factor is from a publisher's own figure for this country. */
export const provenanceTexts = defineTexts({
  published: { en: 'Published', th: 'ค่าที่ประกาศ' },
  derived: { en: 'Derived from published figures', th: 'คำนวณต่อจากค่าที่ประกาศ' },
  proxy: { en: 'Foreign stand-in', th: 'ใช้ค่าต่างประเทศแทน' },
  derived_proxy: { en: 'Derived from a foreign stand-in', th: 'คำนวณต่อจากค่าต่างประเทศ' },
  reused: { en: 'Reused from a similar source', th: 'ใช้ค่าเดียวกับแหล่งที่คล้ายกัน' },
  life_cycle: { en: 'Life-cycle figure standing in for a grid factor', th: 'ใช้ค่าตลอดวัฏจักรชีวิตแทนค่าของระบบไฟฟ้า' },
  definition: { en: 'By definition', th: 'ตามนิยาม' },
});

export const terms = defineTexts({
  notAssessed: { en: 'Not assessed', th: 'ไม่ได้ประเมิน' },
  formerMember: { en: 'Former member', th: 'อดีตสมาชิก' },
  estimated: { en: 'Estimated', th: 'ค่าประมาณ' },
  ownFactor: { en: 'Own factor: %{source}', th: 'ค่าการปล่อยที่ระบุเอง: %{source}' },
  enterOrRemove: { en: 'Enter a value or remove this source', th: 'กรอกค่าหรือลบแหล่งนี้ออก' },
  kg: { en: 'kg', th: 'กก.' },
  tonnes: { en: 't', th: 'ตัน' },
});
