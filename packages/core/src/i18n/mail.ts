import { defineTexts } from './text';

export const mailTexts = defineTexts({
  signInSubject: { en: 'Your sign-in link for Carbon Footprint', th: 'ลิงก์เข้าสู่ระบบคาร์บอนฟุตพริ้นท์' },
  signInBody: {
    en: 'Open this link to sign in. It works once, within 15 minutes.\n\nIn a browser:\n%{webLink}\n\nIn the phone app:\n%{appLink}\n\nIf you did not ask for it, ignore this e-mail. Do not pass the link on to anyone.',
    th: 'เปิดลิงก์นี้เพื่อเข้าสู่ระบบ ลิงก์ใช้ได้ครั้งเดียว ภายใน 15 นาที\n\nเปิดในเบราว์เซอร์:\n%{webLink}\n\nเปิดในแอปบนโทรศัพท์:\n%{appLink}\n\nหากคุณไม่ได้ขอลิงก์นี้ ไม่ต้องดำเนินการใด ๆ และอย่าส่งต่อลิงก์ให้ผู้อื่น',
  },
});
