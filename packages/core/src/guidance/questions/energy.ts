import { card, option } from './choices';
import type { Question } from './types';

export const electricity: Question = {
  id: 'electricity',
  scope: 2,
  category: 's2_electricity',
  topic: 'electricity',
  ask: { en: 'Do your premises use mains electricity?', th: 'ที่ทำงานใช้ไฟจากการไฟฟ้าหรือไม่' },
  hint: {
    en: 'Say yes even if the landlord bills you, or it is part of the rent.',
    th: 'จ่ายผ่านเจ้าของอาคาร หรือรวมอยู่ในค่าเช่า ก็ตอบว่าใช่',
  },
  financialHint: {
    en: 'Count the premises on your balance sheet. Power in other rented space belongs to Scope 3.',
    th: 'นับเฉพาะสถานที่ที่อยู่ในงบแสดงฐานะการเงินขององค์กร ไฟฟ้าในพื้นที่เช่าอื่นเป็นขอบเขตที่ 3',
  },
  whomToAsk: {
    en: 'Ask whoever pays the bills, or the building’s office. Almost every organization says yes.',
    th: 'ถามผู้ที่จ่ายค่าสาธารณูปโภค หรือนิติบุคคลอาคาร องค์กรเกือบทุกแห่งตอบว่าใช่',
  },
  subject: { en: 'Purchased electricity', th: 'ไฟฟ้าที่ซื้อ' },
  absent: { en: 'The organization uses no mains electricity.', th: 'องค์กรไม่ได้ใช้ไฟฟ้าจากระบบสายส่ง' },
  adds: ['electricity'],
  followUp: {
    ask: { en: 'Who sends the bill?', th: 'ใครเป็นผู้เรียกเก็บค่าไฟ' },
    choices: [
      option('utility', 'The power company', 'การไฟฟ้า', {
        note: {
          en: 'Gather the bills for every meter. You will need the units (kWh), not the baht.',
          th: 'เตรียมบิลของทุกมิเตอร์ไว้ ขั้นถัดไปจะใช้จำนวนหน่วย ไม่ใช่ยอดเงิน',
        },
      }),
      option('landlord', 'The landlord', 'เจ้าของอาคาร', {
        note: {
          en: 'It still counts as your electricity. Take the units from the landlord’s invoices, with any separate line for air conditioning.',
          th: 'ยังนับเป็นไฟฟ้าขององค์กร ใช้จำนวนหน่วยจากใบแจ้งหนี้ของเจ้าของอาคาร รวมถึงค่าไฟแอร์ที่แยกบรรทัดไว้',
        },
      }),
      option('in_rent', 'It is part of the rent', 'รวมอยู่ในค่าเช่า', {
        note: {
          en: 'It still counts. Have your floor area ready: the next step estimates your share from it.',
          th: 'ยังต้องนับ เตรียมขนาดพื้นที่เช่าไว้ ขั้นถัดไปจะประมาณส่วนขององค์กรจากพื้นที่ให้',
        },
      }),
    ],
  },
};

export const renewables: Question = {
  id: 'renewables',
  scope: 2,
  category: 's2_memo',
  topic: 'solar',
  ask: {
    en: 'Do you have solar panels, or pay for green electricity?',
    th: 'มีโซลาร์เซลล์ หรือซื้อไฟฟ้าสีเขียวหรือไม่',
  },
  whomToAsk: {
    en: 'Ask the building manager about panels, and purchasing about “I-REC” or “UGT” invoices.',
    th: 'ถามฝ่ายอาคารเรื่องแผงโซลาร์เซลล์ และถามฝ่ายจัดซื้อว่ามีใบแจ้งหนี้ “I-REC” หรือ “UGT” หรือไม่',
  },
  subject: { en: 'Solar power and renewable certificates', th: 'โซลาร์เซลล์และใบรับรองพลังงานหมุนเวียน' },
  absent: { en: 'The organization has neither.', th: 'องค์กรไม่มีทั้งสองอย่าง' },
  followUp: {
    ask: { en: 'Which do you have?', th: 'มีแบบใดบ้าง' },
    choices: [
      card('memo_own_solar', 'Solar panels on our site', 'โซลาร์เซลล์ในพื้นที่ของเรา', {
        note: {
          en: 'Noted beside the result. Your bills are already lower because of it, so nothing is subtracted.',
          th: 'จะบันทึกประกอบไว้ข้างผลลัพธ์ บิลค่าไฟลดลงเพราะโซลาร์เซลล์อยู่แล้ว จึงไม่หักออกซ้ำ',
        },
      }),
      card('memo_renewable_certificates', 'Certificates (I-REC, green tariff)', 'ใบรับรอง (I-REC, ไฟฟ้าสีเขียว UGT)', {
        note: {
          en: 'Still enter all your electricity. The report adds a second Scope 2 figure that allows for the certificates.',
          th: 'ยังต้องกรอกไฟฟ้าทั้งหมดตามบิล รายงานจะแสดงขอบเขตที่ 2 อีกค่าหนึ่งที่คิดผลของใบรับรองให้',
        },
      }),
    ],
  },
};

export const steam: Question = {
  id: 'steam',
  scope: 2,
  category: 's2_heat',
  topic: 'factory',
  sectors: ['food_manufacturing', 'manufacturing', 'property', 'retail', 'healthcare', 'other'],
  ask: {
    en: 'Do you buy steam, heat or chilled water through a pipe?',
    th: 'ซื้อไอน้ำ ความร้อน หรือน้ำเย็นที่ส่งมาทางท่อหรือไม่',
  },
  hint: { en: 'From another company, not your own boiler or chiller.', th: 'ซื้อจากบริษัทอื่น ไม่ใช่ผลิตเอง' },
  whomToAsk: {
    en: 'Ask the engineer, or look for a monthly invoice from the estate’s power plant or the building’s owner.',
    th: 'ถามฝ่ายวิศวกรรม หรือดูว่ามีใบแจ้งหนี้รายเดือนจากโรงไฟฟ้าในนิคมหรือเจ้าของอาคารหรือไม่',
  },
  subject: { en: 'Purchased steam, heat or cooling', th: 'ไอน้ำ ความร้อน หรือความเย็นที่ซื้อ' },
  absent: { en: 'The organization buys none.', th: 'องค์กรไม่ได้ซื้อ' },
  followUp: {
    ask: { en: 'What do you buy?', th: 'ซื้ออะไรบ้าง' },
    choices: [
      card('purchased_heat_steam', 'Steam or hot water', 'ไอน้ำหรือน้ำร้อน'),
      card('reported_scope2', 'Chilled water', 'น้ำเย็นสำหรับปรับอากาศ', {
        note: {
          en: 'We have no factor for chilled water. Ask the supplier for your share in kg CO₂e.',
          th: 'แอปไม่มีค่าการปล่อยของน้ำเย็น ขอตัวเลขส่วนขององค์กรเป็น กก. CO₂e จากผู้ขาย',
        },
      }),
    ],
  },
};
