import { defineTexts } from './text';

/** Each language is named in itself, so that anyone can find their own. */
export const languageNames = { th: 'ไทย', en: 'English' } as const;

export const tabTexts = defineTexts({
  home: { en: 'Home', th: 'หน้าหลัก' },
  history: { en: 'History', th: 'ประวัติ' },
  team: { en: 'Team', th: 'ทีม' },
  settings: { en: 'Settings', th: 'ตั้งค่า' },
});

export const shellTexts = defineTexts({
  notFound: { en: 'There is no such page', th: 'ไม่พบหน้านี้' },
  notFoundHint: { en: 'The link may be old or incomplete.', th: 'ลิงก์อาจเก่าหรือไม่ครบถ้วน' },
  goHome: { en: 'Go to Home', th: 'ไปที่หน้าหลัก' },
  crashed: {
    en: 'This screen could not be shown. What you saved is safe.',
    th: 'แสดงหน้านี้ไม่ได้ ข้อมูลที่บันทึกไว้ยังอยู่ครบ',
  },
  needsNetwork: { en: 'Changing your account needs a connection.', th: 'ต้องเชื่อมต่ออินเทอร์เน็ตจึงจะแก้ไขบัญชีได้' },
});

export const signInTexts = defineTexts({
  tagline: {
    en: 'From a box of bills to your organization’s carbon footprint, in four steps.',
    th: 'จากบิลที่มีอยู่ สู่คาร์บอนฟุตพริ้นท์ขององค์กร ใน 4 ขั้นตอน',
  },
  language: { en: 'Language', th: 'ภาษา' },
  signIn: { en: 'Sign in', th: 'เข้าสู่ระบบ' },
  signUpTitle: { en: 'New account', th: 'บัญชีใหม่' },
  signUp: { en: 'Sign up', th: 'สมัครใช้งาน' },
  toSignUp: { en: 'Create an account', th: 'สร้างบัญชีใหม่' },
  toSignIn: { en: 'I already have one', th: 'มีบัญชีอยู่แล้ว' },
  name: { en: 'Your name', th: 'ชื่อของคุณ' },
  nameHint: { en: 'Colleagues see it beside what you enter.', th: 'เพื่อนร่วมงานจะเห็นชื่อนี้ในรายการที่คุณกรอก' },
  email: { en: 'E-mail', th: 'อีเมล' },
  password: { en: 'Password', th: 'รหัสผ่าน' },
  passwordHint: { en: 'At least 8 characters.', th: 'อย่างน้อย 8 ตัวอักษร' },
  show: { en: 'Show what I typed', th: 'แสดงสิ่งที่พิมพ์' },
  hide: { en: 'Hide what I typed', th: 'ซ่อนสิ่งที่พิมพ์' },
  sendLink: { en: 'Send me a sign-in link', th: 'ส่งลิงก์เข้าสู่ระบบให้ฉัน' },
  linkHint: { en: 'Forgot your password? A link needs none.', th: 'ลืมรหัสผ่าน? ใช้ลิงก์แทนได้' },
  smtpTitle: { en: 'Check your inbox', th: 'เปิดดูกล่องจดหมายของคุณ' },
  smtp: {
    en: 'A link is on its way to %{email}. It works once, for 15 minutes.',
    th: 'กำลังส่งลิงก์ไปที่ %{email} ใช้ได้ครั้งเดียวภายใน 15 นาที',
  },
  outboxTitle: { en: 'This server does not send mail', th: 'เซิร์ฟเวอร์นี้ยังไม่ได้ตั้งค่าการส่งอีเมล' },
  outbox: {
    en: 'The link for %{email} goes to the server’s outbox folder. Ask whoever runs it. The link works once, for 15 minutes.',
    th: 'ลิงก์ของ %{email} จะอยู่ในโฟลเดอร์ outbox บนเซิร์ฟเวอร์ กรุณาขอจากผู้ดูแลระบบ ลิงก์ใช้ได้ครั้งเดียวภายใน 15 นาที',
  },
  linkTitle: { en: 'Sign in with your link', th: 'เข้าสู่ระบบด้วยลิงก์' },
  linkHere: { en: 'Sign in here', th: 'เข้าสู่ระบบที่นี่' },
  linkInApp: { en: 'Open in the phone app', th: 'เปิดในแอปบนโทรศัพท์' },
  linkReplaces: {
    en: 'You are signed in as %{email}. The link may be for another account.',
    th: 'ขณะนี้คุณเข้าสู่ระบบด้วย %{email} ลิงก์นี้อาจเป็นของบัญชีอื่น',
  },
  backToSignIn: { en: 'Back to sign in', th: 'กลับไปหน้าเข้าสู่ระบบ' },
  offerTitle: { en: 'You are signed in', th: 'เข้าสู่ระบบแล้ว' },
  offer: {
    en: 'This account has no password. Set one now, or keep signing in by link.',
    th: 'บัญชีนี้ยังไม่มีรหัสผ่าน ตั้งตอนนี้ได้เลย หรือจะใช้ลิงก์เข้าสู่ระบบต่อไปก็ได้',
  },
  notNow: { en: 'Not now', th: 'ไว้ภายหลัง' },
});

export const organizationTexts = defineTexts({
  setupTitle: { en: 'Your organization', th: 'องค์กรของคุณ' },
  setupIntro: {
    en: 'We use this to ask only the questions that fit you.',
    th: 'เราใช้ข้อมูลนี้เพื่อถามเฉพาะเรื่องที่เกี่ยวกับองค์กรของคุณ',
  },
  name: { en: 'Organization name', th: 'ชื่อองค์กร' },
  nameHint: { en: 'As it should appear on reports.', th: 'ตามที่ต้องการให้แสดงในรายงาน' },
  sector: { en: 'Sector', th: 'ประเภทธุรกิจ' },
  employees: { en: 'Number of employees', th: 'จำนวนพนักงาน' },
  country: { en: 'Country', th: 'ประเทศ' },
  create: { en: 'Create organization', th: 'สร้างองค์กร' },
  haveCode: { en: 'I have an invite code', th: 'ฉันมีรหัสเชิญ' },
  joinTitle: { en: 'Join your team', th: 'เข้าร่วมทีม' },
  joinIntro: {
    en: 'The owner of your organization makes a code on the Team tab.',
    th: 'ขอรหัสได้จากเจ้าขององค์กร ซึ่งสร้างได้ที่หน้า “ทีม”',
  },
  code: { en: 'Invite code', th: 'รหัสเชิญ' },
  join: { en: 'Join', th: 'เข้าร่วม' },
});

export const teamTexts = defineTexts({
  members: { en: 'Members', th: 'สมาชิก' },
  owner: { en: 'Owner', th: 'เจ้าของ' },
  you: { en: '%{name} (you)', th: '%{name} (คุณ)' },
  intro: {
    en: 'Colleagues can enter bills and see results. Only the owner finalizes, buys credits and manages the team.',
    th: 'สมาชิกกรอกบิลและดูผลได้ ส่วนการยืนยันผล ซื้อคาร์บอนเครดิต และจัดการทีม ทำได้เฉพาะเจ้าของ',
  },
  invite: { en: 'Invite a colleague', th: 'เชิญเพื่อนร่วมงาน' },
  pending: { en: 'Pending invites', th: 'คำเชิญที่รอตอบรับ' },
  validUntil: { en: 'For one person, until %{date}', th: 'ใช้ได้ 1 คน ถึง %{date}' },
  copy: { en: 'Copy', th: 'คัดลอก' },
  copied: { en: 'Code copied', th: 'คัดลอกรหัสแล้ว' },
  notCopied: { en: 'Select the code and copy it by hand.', th: 'กรุณาเลือกรหัสแล้วคัดลอกเอง' },
  share: { en: 'Share', th: 'แชร์' },
  shareMessage: {
    en: 'Join %{organization} on Carbon Footprint. Create an account, choose “I have an invite code” and enter %{code} by %{date}.',
    th: 'เข้าร่วม %{organization} ในแอปคาร์บอนฟุตพริ้นท์ สร้างบัญชี เลือก “ฉันมีรหัสเชิญ” แล้วกรอกรหัส %{code} ภายใน %{date}',
  },
  messageCopied: { en: 'Invitation copied. Paste it into a message.', th: 'คัดลอกคำเชิญแล้ว นำไปวางในข้อความได้เลย' },
  revoke: { en: 'Revoke', th: 'เพิกถอน' },
  revokeTitle: { en: 'Revoke %{code}?', th: 'เพิกถอนรหัส %{code} หรือไม่' },
  revokeMessage: { en: 'Nobody will be able to join with it.', th: 'จะใช้รหัสนี้เข้าร่วมไม่ได้อีก' },
  remove: { en: 'Remove', th: 'นำออก' },
  removeName: { en: 'Remove %{name}', th: 'นำ %{name} ออก' },
  removeMessage: {
    en: 'They lose access at once. Their entries stay.',
    th: 'สมาชิกจะเข้าถึงข้อมูลไม่ได้ทันที รายการที่กรอกไว้ยังอยู่',
  },
  offline: { en: 'Managing the team needs a connection.', th: 'ต้องเชื่อมต่ออินเทอร์เน็ตจึงจะจัดการทีมได้' },
});

export const settingsTexts = defineTexts({
  profile: { en: 'Profile', th: 'โปรไฟล์' },
  setPassword: { en: 'Set a password', th: 'ตั้งรหัสผ่าน' },
  changePassword: { en: 'Change password', th: 'เปลี่ยนรหัสผ่าน' },
  currentPassword: { en: 'Current password', th: 'รหัสผ่านปัจจุบัน' },
  newPassword: { en: 'New password', th: 'รหัสผ่านใหม่' },
  saved: { en: 'Saved', th: 'บันทึกแล้ว' },
  organization: { en: 'Organization', th: 'องค์กร' },
  organizationHint: {
    en: 'Existing assessments keep the headcount and country that they began with.',
    th: 'การประเมินที่มีอยู่แล้วยังใช้จำนวนพนักงานและประเทศเดิม',
  },
  signOut: { en: 'Sign out', th: 'ออกจากระบบ' },
  unsent: {
    en: {
      one: '1 change has not reached the server yet, and will be lost.',
      other: '%{count} changes have not reached the server yet, and will be lost.',
    },
    th: 'มีการแก้ไข %{count} รายการที่ยังไม่ได้ส่งถึงเซิร์ฟเวอร์ และจะหายไป',
  },
  signOutTitle: { en: 'Sign out and lose changes?', th: 'ออกจากระบบและทิ้งการแก้ไขหรือไม่' },
  leave: { en: 'Leave organization', th: 'ออกจากองค์กร' },
  leaveMessage: {
    en: 'Your entries stay. You will need a new invite to come back.',
    th: 'รายการที่คุณกรอกไว้ยังอยู่ หากจะกลับเข้ามาต้องใช้รหัสเชิญใหม่',
  },
  deleteOrganization: { en: 'Delete organization', th: 'ลบองค์กร' },
  deleteOrganizationMessage: {
    en: 'This deletes every assessment, document and certificate for the whole team. It cannot be undone. Export what you need first.',
    th: 'การประเมิน เอกสาร และใบรับรองทั้งหมดของทั้งทีมจะถูกลบและกู้คืนไม่ได้ กรุณาส่งออกข้อมูลที่ต้องการก่อน',
  },
  typeName: { en: 'Type “%{name}” to confirm', th: 'พิมพ์ “%{name}” เพื่อยืนยัน' },
  deleteAccount: { en: 'Delete account', th: 'ลบบัญชี' },
  deleteAccountMessage: {
    en: 'This cannot be undone. Your entries stay with the organization, by “Former member”.',
    th: 'ลบแล้วกู้คืนไม่ได้ รายการที่คุณกรอกจะยังอยู่กับองค์กรในชื่อ “อดีตสมาชิก”',
  },
});
