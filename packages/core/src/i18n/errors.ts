import { defineTexts } from './text';

/** Why one value was refused. Schemas and parsers give these codes; forms and the API word them. */
export const problemTexts = defineTexts({
  required: { en: 'Fill this in.', th: 'กรุณากรอกช่องนี้' },
  invalid: { en: 'This value is not valid.', th: 'ค่านี้ไม่ถูกต้อง' },
  text_control: { en: 'This text holds a character that cannot be stored.', th: 'ข้อความนี้มีอักขระที่บันทึกไม่ได้' },
  title_length: { en: 'A title has 1 to 80 characters.', th: 'ชื่อต้องยาว 1 ถึง 80 ตัวอักษร' },
  label_length: { en: 'Use at most 120 characters.', th: 'กรอกได้ไม่เกิน 120 ตัวอักษร' },
  note_length: { en: 'Use at most 1,000 characters.', th: 'กรอกได้ไม่เกิน 1,000 ตัวอักษร' },
  email_invalid: { en: 'Enter an address like name@example.com.', th: 'กรอกอีเมลในรูปแบบ name@example.com' },
  password_length: { en: 'Use 8 to 200 characters.', th: 'รหัสผ่านต้องยาว 8 ถึง 200 ตัวอักษร' },
  employee_count: { en: 'Enter a whole number from 1 to 10,000,000.', th: 'กรอกจำนวนเต็มตั้งแต่ 1 ถึง 10,000,000' },
  invite_code: { en: 'An invite code has 8 letters and digits.', th: 'รหัสเชิญมีตัวอักษรและตัวเลขรวม 8 ตัว' },
  number_unreadable: { en: 'Use digits only, such as 1,234.5.', th: 'กรอกเป็นตัวเลขเท่านั้น เช่น 1,234.5' },
  number_sign: {
    en: 'Leave out + and −. Nothing is ever subtracted from a footprint.',
    th: 'ไม่ต้องใส่เครื่องหมาย + หรือ − เพราะคาร์บอนฟุตพริ้นท์ไม่มีการหักลบ',
  },
  number_exponent: { en: 'Write the number out in full, without “e”.', th: 'กรอกตัวเลขแบบเต็ม ไม่ใช้ “e”' },
  number_grouping: {
    en: 'The separators are out of place: thousands come in groups of three.',
    th: 'ตัวคั่นอยู่ผิดตำแหน่ง หลักพันต้องคั่นทุกสามหลัก',
  },
  number_ambiguous: { en: 'This can be read in two ways. Which do you mean?', th: 'ตัวเลขนี้อ่านได้สองแบบ หมายถึงค่าใด' },
  number_not_plain: {
    en: 'Send a plain decimal string, such as "1234.5".',
    th: 'ต้องส่งเป็นข้อความตัวเลขทศนิยมล้วน เช่น "1234.5"',
  },
  quantity_decimals: { en: 'Use at most 6 decimal places.', th: 'ใช้ทศนิยมได้ไม่เกิน 6 ตำแหน่ง' },
  quantity_too_large: { en: 'The limit is 1,000,000,000,000.', th: 'กรอกได้ไม่เกิน 1,000,000,000,000' },
  factor_decimals: { en: 'Use at most 10 decimal places.', th: 'ใช้ทศนิยมได้ไม่เกิน 10 ตำแหน่ง' },
  factor_too_large: { en: 'The limit is 1,000,000,000.', th: 'กรอกได้ไม่เกิน 1,000,000,000' },
  date_unreadable: { en: 'Write day, month and year, such as 31/12/2026.', th: 'กรอกวัน เดือน ปี เช่น 31/12/2569' },
  date_impossible: { en: 'There is no such day in the calendar.', th: 'ไม่มีวันที่นี้ในปฏิทิน' },
  date_short_year: { en: 'Write all four digits of the year.', th: 'กรอกปีให้ครบสี่หลัก' },
  date_range: { en: 'The year must be from 1990 to 2100.', th: 'ปีต้องอยู่ระหว่าง พ.ศ. 2533 ถึง 2643' },
  dates_incomplete: { en: 'Give both dates, or neither.', th: 'กรอกวันที่ให้ครบทั้งสองช่อง หรือเว้นว่างทั้งคู่' },
  dates_reversed: { en: 'The last day cannot be before the first.', th: 'วันสุดท้ายต้องไม่อยู่ก่อนวันแรก' },
  period_reversed: { en: 'The end date must be after the start date.', th: 'วันสิ้นสุดต้องอยู่หลังวันเริ่มต้น' },
  period_too_long: {
    en: 'The end date can be at most 366 days after the start date.',
    th: 'วันสิ้นสุดต้องห่างจากวันเริ่มต้นไม่เกิน 366 วัน',
  },
  unknown_factor: { en: 'This source is not in the catalog.', th: 'ไม่มีแหล่งปล่อยนี้ในรายการค่าการปล่อย' },
  factor_other_country: { en: 'This source applies to Thailand only.', th: 'แหล่งปล่อยนี้ใช้ได้เฉพาะประเทศไทย' },
  unit_required: { en: 'Choose a unit.', th: 'กรุณาเลือกหน่วย' },
  unit_not_allowed: { en: 'This unit does not fit this source.', th: 'หน่วยนี้ใช้กับแหล่งปล่อยนี้ไม่ได้' },
  category_not_allowed: { en: 'This category does not fit this source.', th: 'ประเภทย่อยนี้ใช้กับแหล่งปล่อยนี้ไม่ได้' },
});

export type ProblemCode = keyof typeof problemTexts;

/** Why a call failed. The API sends the code with the English wording; the app words the code itself. */
export const errorTexts = defineTexts({
  ...problemTexts,
  malformed_request: { en: 'The request could not be read.', th: 'อ่านคำขอไม่ได้' },
  body_too_large: { en: 'A request can hold at most 100 kB.', th: 'คำขอมีขนาดได้ไม่เกิน 100 kB' },
  unauthenticated: { en: 'Sign in to continue.', th: 'กรุณาเข้าสู่ระบบเพื่อใช้งานต่อ' },
  wrong_credentials: { en: 'The e-mail address or password is wrong.', th: 'อีเมลหรือรหัสผ่านไม่ถูกต้อง' },
  wrong_password: { en: 'The current password is wrong.', th: 'รหัสผ่านปัจจุบันไม่ถูกต้อง' },
  email_taken: { en: 'This address already has an account. Sign in instead.', th: 'อีเมลนี้มีบัญชีอยู่แล้ว กรุณาเข้าสู่ระบบ' },
  link_invalid: {
    en: 'This link has expired or was already used. Ask for a new one.',
    th: 'ลิงก์นี้หมดอายุหรือถูกใช้ไปแล้ว กรุณาขอลิงก์ใหม่',
  },
  mail_failed: {
    en: 'The e-mail could not be sent. Try again later, or use a password.',
    th: 'ส่งอีเมลไม่สำเร็จ กรุณาลองใหม่ภายหลัง หรือเข้าสู่ระบบด้วยรหัสผ่าน',
  },
  owner_only: { en: 'Only the owner can do this.', th: 'เฉพาะเจ้าขององค์กรเท่านั้นที่ทำได้' },
  not_found: { en: 'This no longer exists, or you have no access to it.', th: 'ไม่พบรายการนี้ หรือคุณไม่มีสิทธิ์เข้าถึง' },
  rate_limited: { en: 'Too many attempts. Wait a few minutes.', th: 'ลองหลายครั้งเกินไป กรุณารอสักครู่' },
  no_organization: { en: 'Set up or join an organization first.', th: 'กรุณาตั้งค่าหรือเข้าร่วมองค์กรก่อน' },
  already_member: { en: 'You already belong to an organization.', th: 'คุณเป็นสมาชิกขององค์กรอยู่แล้ว' },
  owner_must_delete_organization: { en: 'As the owner, delete the organization first.', th: 'เจ้าของต้องลบองค์กรก่อน' },
  name_mismatch: { en: 'This is not the organization’s name.', th: 'ชื่อนี้ไม่ตรงกับชื่อองค์กร' },
  invite_unknown: { en: 'No invite has this code. Check it and try again.', th: 'ไม่พบรหัสเชิญนี้ กรุณาตรวจสอบอีกครั้ง' },
  invite_expired: { en: 'This invite has expired. Ask for a new code.', th: 'รหัสเชิญนี้หมดอายุแล้ว กรุณาขอรหัสใหม่' },
  invite_used: { en: 'This invite was already used. Ask for a new code.', th: 'รหัสเชิญนี้ถูกใช้ไปแล้ว กรุณาขอรหัสใหม่' },
  invite_revoked: { en: 'This invite was revoked. Ask for a new code.', th: 'รหัสเชิญนี้ถูกยกเลิกแล้ว กรุณาขอรหัสใหม่' },
  member_limit: { en: 'An organization has at most 500 members.', th: 'องค์กรมีสมาชิกได้ไม่เกิน 500 คน' },
  assessment_limit: { en: 'An organization has at most 200 assessments.', th: 'องค์กรมีการประเมินได้ไม่เกิน 200 ชุด' },
  entry_limit: { en: 'An assessment has at most 5,000 entries.', th: 'การประเมินหนึ่งชุดมีได้ไม่เกิน 5,000 รายการ' },
  clock_ahead: { en: 'This edit is stamped in the future.', th: 'เวลาของการแก้ไขนี้เร็วกว่าเวลาจริง' },
  not_draft: { en: 'This assessment is finalized, so it cannot be changed.', th: 'การประเมินนี้ยืนยันผลแล้ว จึงแก้ไขไม่ได้' },
  not_finalized: { en: 'Finalize the assessment first.', th: 'กรุณายืนยันผลการประเมินก่อน' },
  revision_changed: {
    en: 'The figures changed while you were reviewing. Look them over again.',
    th: 'ตัวเลขเปลี่ยนไประหว่างที่ตรวจสอบ กรุณาตรวจอีกครั้ง',
  },
  no_sources: { en: 'Choose at least one source.', th: 'กรุณาเลือกแหล่งปล่อยอย่างน้อยหนึ่งแหล่ง' },
  empty_sources: { en: 'Enter a value or remove this source', th: 'กรอกค่าหรือลบแหล่งนี้ออก' },
  entries_outside_period: {
    en: 'Some bills are dated outside the period. Correct or remove them.',
    th: 'มีบิลที่ลงวันที่นอกช่วงเวลาประเมิน กรุณาแก้ไขหรือลบออก',
  },
  catalog_unknown: { en: 'Update the app to open this assessment.', th: 'กรุณาอัปเดตแอปเพื่อเปิดการประเมินนี้' },
  order_pending: { en: 'A payment is still pending.', th: 'ยังมีรายการที่รอชำระเงินอยู่' },
  order_paid: { en: 'Credits were already bought for this assessment.', th: 'การประเมินนี้ซื้อคาร์บอนเครดิตไปแล้ว' },
  nothing_to_offset: { en: 'A footprint of 0 kg cannot be offset.', th: 'คาร์บอนฟุตพริ้นท์ 0 กก. ไม่มีปริมาณให้ชดเชย' },
  tonnes_out_of_range: {
    en: 'Choose whole tonnes, from 1 up to the footprint rounded up.',
    th: 'เลือกจำนวนตันเต็ม ตั้งแต่ 1 ถึงยอดรวมที่ปัดขึ้น',
  },
  order_too_large: { en: 'This amount is too large for one order.', th: 'ยอดนี้สูงเกินกว่าจะสั่งซื้อในครั้งเดียว' },
  payment_token_unknown: { en: 'This card was not recognized.', th: 'ไม่รู้จักบัตรนี้' },
  payment_unsettled: {
    en: 'The payment is not confirmed yet. Try again in a moment; you will not be charged twice.',
    th: 'ยังยืนยันการชำระเงินไม่ได้ กรุณาลองอีกครั้งในอีกสักครู่ ระบบจะไม่เรียกเก็บเงินซ้ำ',
  },
  certificate_not_ready: {
    en: 'Your payment went through. The documents are not ready yet; try again in a moment.',
    th: 'ชำระเงินสำเร็จแล้ว แต่เอกสารยังไม่พร้อม กรุณาลองอีกครั้งในอีกสักครู่',
  },
  file_too_large: { en: 'A file can be at most 10 MB.', th: 'ไฟล์มีขนาดได้ไม่เกิน 10 MB' },
  file_too_many_pixels: { en: 'A picture can have at most 50 megapixels.', th: 'ภาพมีขนาดได้ไม่เกิน 50 ล้านพิกเซล' },
  file_type: { en: 'Use a photo (JPEG, PNG or WebP) or a PDF.', th: 'กรุณาใช้ภาพ (JPEG, PNG หรือ WebP) หรือไฟล์ PDF' },
  file_empty: { en: 'This file is empty.', th: 'ไฟล์นี้ว่างเปล่า' },
  file_corrupt: { en: 'This file is damaged and cannot be opened.', th: 'ไฟล์นี้เสียหาย เปิดไม่ได้' },
  file_locked: {
    en: 'This PDF has a password. Save a copy without it, or take a photo.',
    th: 'ไฟล์ PDF นี้มีรหัสผ่าน กรุณาบันทึกสำเนาที่ไม่มีรหัสผ่าน หรือถ่ายภาพแทน',
  },
  document_id_taken: { en: 'Another file was already uploaded under this id.', th: 'มีไฟล์อื่นใช้รหัสเอกสารนี้แล้ว' },
  recognition_busy: {
    en: 'The reader is busy. Try again, or type the value.',
    th: 'ระบบอ่านเอกสารไม่ว่าง กรุณาลองใหม่หรือกรอกค่าเอง',
  },
  recognition_failed: { en: 'The document could not be read. Type the value.', th: 'อ่านเอกสารไม่ได้ กรุณากรอกค่าเอง' },
  server_error: { en: 'Something went wrong on the server. Try again.', th: 'เซิร์ฟเวอร์ขัดข้อง กรุณาลองอีกครั้ง' },
  unreachable: {
    en: 'The server cannot be reached. Check the connection.',
    th: 'ติดต่อเซิร์ฟเวอร์ไม่ได้ กรุณาตรวจสอบการเชื่อมต่อ',
  },
  timeout: { en: 'The server took too long to answer. Try again.', th: 'เซิร์ฟเวอร์ตอบช้าเกินไป กรุณาลองอีกครั้ง' },
});

export type ErrorCode = keyof typeof errorTexts;
