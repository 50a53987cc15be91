import { defineTexts } from './text';

export const certificateKindTexts = defineTexts({
  declaration: { en: 'Carbon Neutral self-declaration', th: 'คำประกาศความเป็นกลางทางคาร์บอนด้วยตนเอง' },
  receipt: { en: 'Carbon credit receipt', th: 'ใบรับเงินค่าคาร์บอนเครดิต' },
  summary: { en: 'Calculation summary', th: 'สรุปการคำนวณ' },
});

// Only `claim` and `limits` may say "neutral": a Partial order's documents share all the rest.
export const certificateTexts = defineTexts({
  testNotice: {
    en: 'TEST DOCUMENT: no money moved and no carbon credit was retired.',
    th: 'เอกสารทดสอบ: ไม่มีการชำระเงินจริง และไม่มีการหักล้างคาร์บอนเครดิต',
  },
  number: { en: 'No. %{number}', th: 'เลขที่ %{number}' },
  page: { en: 'Page %{page} of %{pages}', th: 'หน้า %{page} จาก %{pages}' },
  issued: { en: 'Issued', th: 'ออกให้เมื่อ' },
  claim: {
    en: 'declares that it measured its greenhouse gas emissions in %{scopes} from %{from} to %{to}, following the GHG Protocol Corporate Standard, and bought carbon credits for at least that amount. It declares itself carbon neutral for that period and those scopes only, apart from the exclusions below.',
    th: 'ขอประกาศว่าได้คำนวณการปล่อยก๊าซเรือนกระจกใน%{scopes} ตั้งแต่วันที่ %{from} ถึง %{to} ตามมาตรฐาน GHG Protocol สำหรับองค์กร และได้ซื้อคาร์บอนเครดิตไม่น้อยกว่าปริมาณดังกล่าว จึงประกาศความเป็นกลางทางคาร์บอนเฉพาะช่วงเวลาและขอบเขตนี้ โดยไม่รวมสิ่งที่ไม่ได้นับด้านล่าง',
  },
  notVerified: {
    en: 'The organization prepared these figures from its own records. They are not independently verified.',
    th: 'องค์กรจัดทำตัวเลขเหล่านี้จากข้อมูลของตนเอง และไม่ได้ผ่านการทวนสอบโดยหน่วยงานอิสระ',
  },
  limits: {
    en: 'This is not a TGO certification and claims no conformity with an ISO standard. It does not say that the organization is net zero or that any product is carbon neutral.',
    th: 'เอกสารนี้ไม่ใช่การรับรองจาก อบก. และไม่ได้อ้างว่าสอดคล้องกับมาตรฐาน ISO ไม่ได้หมายความว่าองค์กรปล่อยก๊าซเรือนกระจกสุทธิเป็นศูนย์ หรือผลิตภัณฑ์ใดเป็นกลางทางคาร์บอน',
  },
  purchaseOnly: {
    en: 'Credits do not lower the footprint. This document records an order and its payment; only a registry’s own record, with the project, vintage and serial numbers, shows that credits were retired.',
    th: 'คาร์บอนเครดิตไม่ได้ทำให้คาร์บอนฟุตพริ้นท์ลดลง เอกสารนี้บันทึกเพียงคำสั่งซื้อและการชำระเงิน หลักฐานการหักล้างเครดิตต้องมาจากระบบทะเบียน ซึ่งระบุโครงการ ปีที่เกิดเครดิต และหมายเลขเครดิต',
  },
  notTaxInvoice: { en: 'This is not a tax invoice.', th: 'เอกสารนี้ไม่ใช่ใบกำกับภาษี' },
  gross: { en: 'Gross emissions', th: 'ปริมาณการปล่อยก่อนชดเชย' },
  exactGross: { en: 'Gross emissions, unrounded', th: 'ปริมาณการปล่อยก่อนปัดเศษ' },
  bought: { en: 'Credits bought', th: 'คาร์บอนเครดิตที่ซื้อ' },
  uncovered: { en: 'Emissions not covered by credits', th: 'ส่วนที่ยังไม่ได้ชดเชย' },
  period: { en: 'Period', th: 'ช่วงเวลา' },
  price: { en: 'Price per tonne', th: 'ราคาต่อตัน' },
  amount: { en: 'Amount paid', th: 'ยอดที่ชำระ' },
  paymentRef: { en: 'Payment reference', th: 'เลขอ้างอิงการชำระเงิน' },
  purchase: { en: 'Purchase', th: 'การซื้อคาร์บอนเครดิต' },
  exclusions: { en: 'Exclusions', th: 'สิ่งที่ไม่ได้นับ' },
  noExclusions: { en: 'None were recorded in the assessed scopes.', th: 'ไม่มีรายการที่ยกเว้นในขอบเขตที่ประเมิน' },
  tonnes: { en: '%{tonnes} tCO₂e', th: '%{tonnes} tCO₂e' },
  kg: { en: '%{kg} kg CO₂e', th: '%{kg} กก. CO₂e' },
  baht: { en: '%{baht} THB', th: '%{baht} บาท' },
});
