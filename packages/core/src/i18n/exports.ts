import { defineTexts } from './text';

export const exportTexts = defineTexts({
  excel: { en: 'Export Excel', th: 'ส่งออก Excel' },
  pdf: { en: 'Export PDF', th: 'ส่งออก PDF' },
  failed: {
    en: 'The file could not be made. Check that the device has free space, and try again.',
    th: 'สร้างไฟล์ไม่สำเร็จ ตรวจดูว่าเครื่องมีพื้นที่ว่าง แล้วลองอีกครั้ง',
  },
  notLoaded: {
    en: 'Connect to the internet once to load the export, then it works offline too.',
    th: 'เชื่อมต่ออินเทอร์เน็ตสักครั้งเพื่อโหลดส่วนส่งออก หลังจากนั้นใช้แบบออฟไลน์ได้',
  },
});
