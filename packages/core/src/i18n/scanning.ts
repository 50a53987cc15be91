import { defineTexts } from './text';

export const scanTexts = defineTexts({
  scan: { en: 'Scan document', th: 'สแกนเอกสาร' },
  offline: {
    en: 'Scanning needs a connection. You can still type the figure and attach the bill.',
    th: 'การสแกนต้องใช้อินเทอร์เน็ต แต่ยังกรอกตัวเลขและแนบบิลได้',
  },
  checkTitle: { en: 'Check the bill', th: 'ตรวจสอบบิล' },
  reading: { en: 'Reading the document…', th: 'กำลังอ่านเอกสาร…' },
  readingDetail: { en: 'You can type the figure without waiting.', th: 'กรอกตัวเลขเองได้เลยโดยไม่ต้องรอ' },
  unconfirmed: { en: 'Not confirmed yet', th: 'ยังไม่ได้ยืนยัน' },
  unconfirmedDetail: {
    en: 'Compare it with the bill, then confirm.',
    th: 'เทียบกับบิลก่อน แล้วกดยืนยัน',
  },
  unsure: { en: 'The quantity could not be read with certainty.', th: 'อ่านปริมาณได้ไม่แน่ชัด' },
  notRead: { en: 'The document could not be read.', th: 'อ่านเอกสารไม่ได้' },
  slow: { en: 'Reading is taking too long.', th: 'การอ่านเอกสารใช้เวลานานเกินไป' },
  busy: { en: 'The reader is busy.', th: 'ระบบอ่านเอกสารไม่ว่าง' },
  typeIt: {
    en: 'Type the quantity from the bill. The document stays attached.',
    th: 'กรุณากรอกปริมาณตามบิล เอกสารจะยังแนบอยู่กับรายการ',
  },
  quantity: { en: 'Quantity used', th: 'ปริมาณที่ใช้' },
  unitUnread: {
    en: 'No unit that fits “%{source}” was found. Check that this is the right bill, and choose one.',
    th: 'ไม่พบหน่วยที่ใช้กับ “%{source}” ได้ กรุณาตรวจว่าเป็นบิลที่ถูกต้อง แล้วเลือกหน่วย',
  },
  date: { en: 'Date on the bill', th: 'วันที่ในบิล' },
  month: { en: 'Month that it is for', th: 'ประจำเดือน' },
  wholePeriod: { en: 'The whole period, %{period}', th: 'ทั้งช่วงเวลา %{period}' },
  monthRequired: { en: 'Choose the month, or the whole period.', th: 'กรุณาเลือกเดือน หรือเลือกทั้งช่วงเวลา' },
  undated: { en: 'With no date, it counts as a total for %{period}.', th: 'ถ้าไม่มีวันที่ จะนับเป็นยอดรวมของ %{period}' },
  outside: {
    en: '%{dates} is outside this assessment, which covers %{period}. Correct it, or add the bill to another assessment.',
    th: '%{dates} อยู่นอกช่วงเวลาประเมิน (%{period}) กรุณาแก้ไข หรือเพิ่มบิลนี้ในการประเมินชุดอื่น',
  },
  confirm: { en: 'Confirm', th: 'ยืนยัน' },
  added: { en: 'Saved %{quantity}', th: 'บันทึก %{quantity} แล้ว' },
});

export const documentTexts = defineTexts({
  attach: { en: 'Attach a document', th: 'แนบเอกสาร' },
  advice: {
    en: 'Lay the bill flat in good light, and fill the frame with it. A photo or PDF, up to 10 MB.',
    th: 'วางบิลให้เรียบในที่สว่าง และถ่ายให้เต็มกรอบ ใช้ได้ทั้งภาพและ PDF ขนาดไม่เกิน 10 MB',
  },
  useCamera: { en: 'Take a photo', th: 'ถ่ายภาพ' },
  chooseFile: { en: 'Choose a file', th: 'เลือกไฟล์' },
  shutter: { en: 'Capture', th: 'กดถ่าย' },
  noCamera: { en: 'The camera is not available, so choose a file instead.', th: 'ใช้กล้องไม่ได้ กรุณาเลือกไฟล์แทน' },
  photoName: { en: 'Photo of %{date}', th: 'ภาพถ่าย %{date}' },
  document: { en: 'Document', th: 'เอกสาร' },
  notStored: {
    en: 'The file could not be saved on this device. Free some space and try again.',
    th: 'บันทึกไฟล์ลงในเครื่องไม่ได้ กรุณาเพิ่มพื้นที่ว่างแล้วลองอีกครั้ง',
  },
  waiting: { en: 'On this device, waiting to upload', th: 'อยู่ในเครื่องนี้ รออัปโหลด' },
  elsewhere: { en: 'Not uploaded yet from the device that attached it', th: 'เครื่องที่แนบเอกสารยังไม่ได้อัปโหลด' },
  refused: { en: '“%{name}” was not uploaded. %{reason}', th: 'อัปโหลด “%{name}” ไม่ได้ %{reason}' },
  open: { en: 'Open the file', th: 'เปิดไฟล์' },
  enlarge: { en: 'Enlarge', th: 'ขยาย' },
  shrink: { en: 'Shrink', th: 'ย่อ' },
  removeNamed: { en: 'Remove %{name}', th: 'นำ %{name} ออก' },
  removeTitle: { en: 'Remove this document?', th: 'นำเอกสารนี้ออกหรือไม่' },
  removeMessage: { en: 'The entry keeps its figure.', th: 'ตัวเลขของรายการจะยังอยู่' },
  remove: { en: 'Remove', th: 'นำออก' },
});
