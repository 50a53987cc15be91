import { defineTexts } from './text';

export const guideSheetTexts = defineTexts({
  title: { en: 'Where to find this number', th: 'หาตัวเลขนี้ได้จากที่ไหน' },
  include: { en: 'Include', th: 'ให้รวม' },
  leaveOut: { en: 'Leave out', th: 'ไม่ต้องรวม' },
  mistake: { en: 'The usual mistake', th: 'ที่มักพลาด' },
  take: { en: 'Enter this one', th: 'กรอกช่องนี้' },
  never: { en: 'Not this one', th: 'ไม่ใช่ช่องนี้' },
  understood: { en: 'Got it', th: 'เข้าใจแล้ว' },
});
