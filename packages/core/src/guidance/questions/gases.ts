import { card, option, RARE } from './choices';
import type { Question } from './types';

export const refrigerant: Question = {
  id: 'refrigerant',
  scope: 1,
  category: 's1_fugitive',
  topic: 'cooling',
  ask: {
    en: 'Was gas added to an air conditioner, fridge or cold room?',
    th: 'มีการเติมน้ำยาให้แอร์ ตู้เย็น หรือห้องเย็นหรือไม่',
  },
  hint: {
    en: 'Only top-ups in this period count, those in company cars too. Cleaning alone does not.',
    th: 'นับเฉพาะที่เติมในช่วงเวลานี้ รวมแอร์รถขององค์กรด้วย การล้างแอร์อย่างเดียวไม่นับ',
  },
  whomToAsk: {
    en: 'Look through the repair invoices for “เติมน้ำยาแอร์”, or ask whoever services them.',
    th: 'หาคำว่า “เติมน้ำยาแอร์” ในใบแจ้งหนี้ค่าซ่อม หรือถามช่างแอร์ที่ดูแลอยู่',
  },
  subject: { en: 'Refrigerant leaks', th: 'การรั่วไหลของสารทำความเย็น' },
  absent: { en: 'No refrigerant was added in the period.', th: 'ไม่มีการเติมสารทำความเย็นในช่วงเวลาประเมิน' },
  followUp: {
    ask: { en: 'Which gas does the invoice name?', th: 'ใบแจ้งหนี้ระบุน้ำยาชนิดใด' },
    choices: [
      card('refrigerant_r32', 'R-32', 'R-32'),
      card('refrigerant_r410a', 'R-410A', 'R-410A'),
      card('refrigerant_r22', 'R-22', 'R-22', {
        note: {
          en: 'R-22 is reported on a line of its own, outside the total, as the standard asks.',
          th: 'R-22 จะรายงานแยกไว้ต่างหากตามมาตรฐาน ไม่รวมในยอดรวม',
        },
      }),
      card('refrigerant_r134a', 'R-134a', 'R-134a'),
      card('refrigerant_r404a', 'R-404A', 'R-404A'),
      card('refrigerant_r407c', 'R-407C', 'R-407C', RARE),
      card('refrigerant_r125', 'R-125', 'R-125', RARE),
      card('reported_scope1', 'Another gas', 'น้ำยาชนิดอื่น', {
        ...RARE,
        note: {
          en: 'Ask the technician for the kg added and the gas’s GWP. Enter the kg as the quantity, and the GWP as your own factor.',
          th: 'ขอน้ำหนักที่เติมและค่า GWP ของน้ำยาจากช่าง แล้วกรอกน้ำหนัก (กก.) เป็นปริมาณ และกรอก GWP เป็นค่าการปล่อยที่ระบุเอง',
        },
      }),
      option('unnamed', 'It doesn’t say', 'ไม่ได้ระบุ', {
        pending: true,
        note: {
          en: 'Read the plate on the outdoor unit or the back of the fridge. The gas is beside “Refrigerant” and starts with R.',
          th: 'ดูป้ายข้างคอยล์ร้อนหรือหลังตู้เย็น ชนิดน้ำยาอยู่ข้างคำว่า “Refrigerant” และขึ้นต้นด้วยตัว R',
        },
      }),
    ],
  },
};

export const extinguishers: Question = {
  id: 'extinguishers',
  scope: 1,
  category: 's1_fugitive',
  topic: 'extinguisher',
  ask: { en: 'Was a fire extinguisher used or refilled?', th: 'มีการฉีดหรือเติมถังดับเพลิงหรือไม่' },
  hint: { en: 'Fire drills count.', th: 'การซ้อมดับเพลิงก็นับ' },
  whomToAsk: {
    en: 'Ask the safety officer, or look for a refill invoice dated near the yearly fire drill.',
    th: 'ถามเจ้าหน้าที่ความปลอดภัย (จป.) หรือหาใบแจ้งหนี้ค่าเติมถังช่วงที่ซ้อมดับเพลิงประจำปี',
  },
  subject: { en: 'Fire extinguishers', th: 'ถังดับเพลิง' },
  absent: {
    en: 'None that holds a greenhouse gas was used or refilled.',
    th: 'ไม่มีการฉีดหรือเติมถังดับเพลิงชนิดที่เป็นก๊าซเรือนกระจก',
  },
  followUp: {
    ask: { en: 'What does its label say?', th: 'ฉลากบนถังระบุว่าอะไร' },
    choices: [
      card('extinguisher_co2', 'CO₂, with a wide horn', 'CO₂ (มีกระบอกฉีดใหญ่)'),
      card('extinguisher_hfc227ea', 'FM-200 or HFC-227ea', 'FM-200 หรือ HFC-227ea'),
      option('powder', 'Dry powder, foam or water', 'ผงเคมีแห้ง โฟม หรือน้ำ', {
        note: {
          en: 'Nothing to add for these: they are not greenhouse gases.',
          th: 'ชนิดนี้ไม่ต้องนับ เพราะไม่ใช่ก๊าซเรือนกระจก',
        },
      }),
      option('other_agent', 'Another extinguishing gas', 'สารดับเพลิงชนิดอื่น', { ...RARE, notCovered: true }),
    ],
  },
};

export const septic: Question = {
  id: 'septic',
  scope: 1,
  category: 's1_fugitive',
  topic: 'drain',
  ask: { en: 'Do your toilets drain to a septic tank?', th: 'ห้องน้ำขององค์กรใช้บ่อเกรอะหรือถังแซทหรือไม่' },
  hint: {
    en: 'Most Thai houses, shophouses and small buildings do. Say no if you rent one floor and the landlord runs the system.',
    th: 'บ้าน ตึกแถว และอาคารขนาดเล็กส่วนใหญ่ใช้ ถ้าเช่าเพียงบางชั้นและเจ้าของอาคารดูแลระบบเอง ให้ตอบว่าไม่',
  },
  whomToAsk: {
    en: 'Ask the building’s technician. If a truck ever comes to pump it out, you have one.',
    th: 'ถามช่างอาคาร ถ้าเคยเรียกรถดูดส้วม แสดงว่ามีบ่อเกรอะ',
  },
  subject: { en: 'Septic tank', th: 'บ่อเกรอะ' },
  absent: { en: 'The organization operates no septic tank.', th: 'องค์กรไม่มีบ่อเกรอะที่ดูแลเอง' },
  adds: ['septic_tank'],
};

export const wastewater: Question = {
  id: 'wastewater',
  scope: 1,
  category: 's1_fugitive',
  topic: 'water',
  sectors: [
    'food_manufacturing',
    'manufacturing',
    'property',
    'retail',
    'hospitality',
    'healthcare',
    'education',
    'government',
    'other',
  ],
  ask: { en: 'Do you treat wastewater in your own pond or plant?', th: 'มีบ่อหรือระบบบำบัดน้ำเสียของตัวเองหรือไม่' },
  hint: { en: 'Apart from a septic tank or grease trap.', th: 'ไม่นับบ่อเกรอะและบ่อดักไขมัน' },
  whomToAsk: {
    en: 'Ask the engineer or whoever sends water samples to the lab.',
    th: 'ถามฝ่ายวิศวกรรม หรือผู้ที่ส่งตัวอย่างน้ำไปตรวจ',
  },
  subject: { en: 'Wastewater treated on site', th: 'น้ำเสียที่บำบัดเอง' },
  absent: {
    en: 'The organization treats no wastewater without aeration.',
    th: 'องค์กรไม่มีการบำบัดน้ำเสียแบบไร้อากาศ',
  },
  followUp: {
    ask: { en: 'What is it like?', th: 'เป็นระบบแบบใด' },
    choices: [
      card('wastewater_anaerobic', 'No aeration: a tank, or over 2 m deep', 'ไม่เติมอากาศ เป็นถังหรือบ่อลึกเกิน 2 ม.'),
      card('wastewater_shallow_lagoon', 'No aeration: a shallow pond', 'ไม่เติมอากาศ เป็นบ่อตื้น'),
      option('aerated', 'Air is pumped or stirred in', 'มีเครื่องเติมอากาศ', {
        note: {
          en: 'A well-aerated system makes next to no methane, and its power is on your electricity bill.',
          th: 'ระบบที่เติมอากาศเพียงพอแทบไม่เกิดก๊าซมีเทน ส่วนไฟที่ใช้อยู่ในบิลค่าไฟแล้ว',
        },
      }),
    ],
  },
};

export const industrialGases: Question = {
  id: 'industrial_gases',
  scope: 1,
  category: 's1_other',
  topic: 'factory',
  sectors: ['food_manufacturing', 'manufacturing', 'construction', 'logistics', 'other'],
  ask: {
    en: 'Does your work use or give off industrial gases?',
    th: 'งานขององค์กรใช้หรือปล่อยก๊าซอุตสาหกรรมหรือไม่',
  },
  hint: {
    en: 'Gas welding, dry ice, high-voltage switchgear, kilns or chemical reactions.',
    th: 'เช่น งานเชื่อมแก๊ส น้ำแข็งแห้ง อุปกรณ์ไฟฟ้าแรงสูง เตาเผา หรือปฏิกิริยาเคมี',
  },
  whomToAsk: {
    en: 'Ask the production or maintenance manager, or look for invoices from an industrial gas supplier.',
    th: 'ถามผู้จัดการฝ่ายผลิตหรือซ่อมบำรุง หรือดูว่ามีใบแจ้งหนี้จากผู้ขายก๊าซอุตสาหกรรมหรือไม่',
  },
  subject: { en: 'Industrial gases and processes', th: 'ก๊าซอุตสาหกรรมและกระบวนการผลิต' },
  absent: { en: 'No such gas is used or given off.', th: 'ไม่มีการใช้หรือปล่อยก๊าซเหล่านี้' },
  followUp: {
    ask: { en: 'Which of these?', th: 'มีอะไรบ้าง' },
    choices: [
      card('acetylene', 'Acetylene for welding or cutting', 'อะเซทิลีนสำหรับเชื่อมหรือตัด'),
      card('sf6', 'SF6 added to switchgear', 'เติม SF6 ในอุปกรณ์ตัดตอนไฟฟ้า'),
      card('reported_scope1', 'CO₂ gas or dry ice', 'ก๊าซ CO₂ หรือน้ำแข็งแห้ง', {
        note: {
          en: 'Enter the kg used: 1 kg of CO₂ is 1 kg CO₂e.',
          th: 'กรอกน้ำหนักที่ใช้ได้เลย CO₂ 1 กก. เท่ากับ 1 กก. CO₂e',
        },
      }),
      option('reaction', 'Gas from a kiln or chemical reaction', 'ก๊าซจากเตาเผาหรือปฏิกิริยาเคมี', { notCovered: true }),
    ],
  },
};
