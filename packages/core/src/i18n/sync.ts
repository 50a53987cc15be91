import { defineTexts } from './text';

export const saveStateTexts = defineTexts({
  saving: { en: 'Saving', th: 'กำลังบันทึก' },
  onDevice: { en: 'Saved on this device', th: 'บันทึกในเครื่องแล้ว' },
  synced: { en: 'Saved', th: 'บันทึกแล้ว' },
  failed: { en: 'Not saved', th: 'บันทึกไม่สำเร็จ' },
});

export const syncTexts = defineTexts({
  offline: { en: 'Offline – changes will sync', th: 'ออฟไลน์ – การแก้ไขจะซิงก์เมื่อเชื่อมต่อได้' },
  waiting: { en: { one: '1 waiting', other: '%{count} waiting' }, th: 'รอส่ง %{count}' },
  slow: { en: 'Waiting for the server', th: 'กำลังรอเซิร์ฟเวอร์' },
  writeFailed: { en: 'Not saved on this device', th: 'บันทึกลงเครื่องนี้ไม่ได้' },
  writeFailedHelp: {
    en: 'Its storage may be full. Keep the app open until your changes have reached the server.',
    th: 'พื้นที่ในเครื่องอาจเต็ม กรุณาเปิดแอปไว้จนกว่าการแก้ไขจะส่งถึงเซิร์ฟเวอร์',
  },
  notKept: {
    en: { one: 'One of your changes was not kept', other: '%{count} of your changes were not kept' },
    th: 'การแก้ไขของคุณ %{count} รายการไม่ได้ถูกบันทึก',
  },
  showAll: { en: 'Show details', th: 'ดูรายละเอียด' },
  dismiss: { en: 'Dismiss', th: 'รับทราบ' },
  replaced: { en: '%{name} changed it after you.', th: '%{name} แก้ไขหลังจากคุณ' },
  blank: { en: 'no quantity', th: 'ยังไม่มีปริมาณ' },
  deletion: { en: 'deleting an entry', th: 'การลบรายการ' },
  answer: { en: 'Answer', th: 'คำตอบ' },
  decision: { en: 'Decision on a check', th: 'ผลการตรวจสอบ' },
  yes: { en: 'Yes', th: 'ใช่' },
  no: { en: 'No', th: 'ไม่ใช่' },
  unsure: { en: 'Not sure', th: 'ไม่แน่ใจ' },
  confirmed: { en: 'Confirmed', th: 'ยืนยันว่าถูกต้อง' },
  left_open: { en: 'Left open', th: 'ยังไม่สรุป' },
  takenBack: { en: 'Taken back', th: 'ยกเลิก' },
  notFound: { en: 'Assessment not found', th: 'ไม่พบการประเมินนี้' },
  goHome: { en: 'Go to Home', th: 'ไปหน้าหลัก' },
});
