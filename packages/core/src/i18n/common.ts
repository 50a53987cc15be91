import { defineTexts } from './text';

/** Wording that any screen may need, and that of the shared controls. */
export const commonTexts = defineTexts({
  appName: { en: 'Carbon Footprint', th: 'คาร์บอนฟุตพริ้นท์' },
  back: { en: 'Back', th: 'ย้อนกลับ' },
  next: { en: 'Next', th: 'ถัดไป' },
  close: { en: 'Close', th: 'ปิด' },
  cancel: { en: 'Cancel', th: 'ยกเลิก' },
  save: { en: 'Save', th: 'บันทึก' },
  retry: { en: 'Try again', th: 'ลองอีกครั้ง' },
  loading: { en: 'Loading', th: 'กำลังโหลด' },
  search: { en: 'Search', th: 'ค้นหา' },
  choose: { en: 'Choose', th: 'เลือก' },
  noMatch: { en: 'Nothing matches. Try another word.', th: 'ไม่พบรายการ ลองใช้คำอื่น' },
  failed: { en: 'That did not work', th: 'ทำรายการไม่สำเร็จ' },
  step: { en: 'Step %{step} of 4', th: 'ขั้นที่ %{step} จาก 4' },
  readAs: { en: 'Read as %{value}', th: 'อ่านค่าได้ %{value}' },
  dateExample: { en: 'dd/mm/yyyy', th: 'วว/ดด/ปปปป' },
  calendarFor: { en: 'Calendar: %{label}', th: 'ปฏิทิน: %{label}' },
  previousMonth: { en: 'Previous month', th: 'เดือนก่อนหน้า' },
  nextMonth: { en: 'Next month', th: 'เดือนถัดไป' },
  previousYear: { en: 'Previous year', th: 'ปีก่อนหน้า' },
  nextYear: { en: 'Next year', th: 'ปีถัดไป' },
  weekdays: { en: 'Su Mo Tu We Th Fr Sa', th: 'อา จ อ พ พฤ ศ ส' },
  discardTitle: { en: 'Discard what you typed?', th: 'ทิ้งข้อมูลที่กรอกไว้หรือไม่' },
  discard: { en: 'Discard', th: 'ทิ้งข้อมูล' },
  keepEditing: { en: 'Keep editing', th: 'กรอกต่อ' },
});
