import { defineTexts } from './text';

// Apart from the report's wording, which loads only with the exports.
export const summaryTexts = defineTexts({
  rounding: {
    en: 'Each figure is rounded on its own, so the parts may not add up exactly to the total. The total uses every digit.',
    th: 'ตัวเลขแต่ละรายการปัดเศษแยกกัน ผลบวกจึงอาจไม่ตรงกับยอดรวมพอดี ส่วนยอดรวมคำนวณจากค่าที่ไม่ปัดเศษ',
  },
  biogenic: { en: 'Biogenic CO₂', th: 'CO₂ จากชีวมวล' },
  marketBased: { en: 'Scope 2, market-based', th: 'ขอบเขตที่ 2 แบบอิงตลาด' },
});
