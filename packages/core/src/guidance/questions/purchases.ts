import { card, option, RARE } from './choices';
import type { Question } from './types';

export const upstream: Question = {
  id: 'upstream',
  scope: 3,
  category: 's3_cat03',
  topic: 'fuel',
  ask: {
    en: 'Count what it took to produce your fuel and electricity?',
    th: 'นับการปล่อยจากการผลิตเชื้อเพลิงและไฟฟ้าที่ใช้ด้วยหรือไม่',
  },
  hint: {
    en: 'We recommend yes. It follows the figures that you enter anyway, so there is nothing more to type.',
    th: 'แนะนำให้ตอบว่าใช่ แอปคำนวณต่อจากตัวเลขที่กรอกอยู่แล้ว ไม่ต้องกรอกเพิ่ม',
  },
  whomToAsk: {
    en: 'There is nobody to ask: if you use any fuel or electricity, it applies to you.',
    th: 'ข้อนี้ไม่ต้องถามใคร ถ้าองค์กรใช้เชื้อเพลิงหรือไฟฟ้า ก็ตอบว่าใช่ได้เลย',
  },
  subject: { en: 'Producing the fuel and electricity used', th: 'การผลิตเชื้อเพลิงและไฟฟ้าที่ใช้' },
  absent: { en: 'The organization chose to leave this out.', th: 'องค์กรเลือกที่จะไม่นับส่วนนี้' },
};

export const water: Question = {
  id: 'water',
  scope: 3,
  category: 's3_cat01',
  topic: 'water',
  ask: { en: 'Do you use tap water?', th: 'ใช้น้ำประปาหรือไม่' },
  whomToAsk: {
    en: 'Look for water bills, or a water line on the landlord’s invoice.',
    th: 'ดูว่ามีบิลค่าน้ำ หรือมีรายการค่าน้ำในใบแจ้งหนี้ของเจ้าของอาคารหรือไม่',
  },
  subject: { en: 'Tap water', th: 'น้ำประปา' },
  absent: { en: 'No tap water is bought.', th: 'ไม่มีการซื้อน้ำประปา' },
  followUp: {
    ask: { en: 'Where are you supplied?', th: 'ใช้น้ำประปาของที่ใด' },
    choices: [
      card('water_mwa', 'Bangkok, Nonthaburi, Samut Prakan (MWA)', 'กรุงเทพฯ นนทบุรี สมุทรปราการ (กปน.)'),
      card('water_pwa', 'Anywhere else (PWA)', 'จังหวัดอื่น (กปภ.)'),
      card('water_industrial_estate', 'An industrial estate', 'นิคมอุตสาหกรรม'),
      option('well', 'Our own well', 'น้ำบาดาลของเราเอง', {
        ...RARE,
        note: {
          en: 'Nothing to add: the pump is already on your electricity bill.',
          th: 'ไม่ต้องเพิ่มอะไร ไฟที่ใช้สูบน้ำอยู่ในบิลค่าไฟแล้ว',
        },
      }),
    ],
  },
};

export const paper: Question = {
  id: 'paper',
  scope: 3,
  category: 's3_cat01',
  topic: 'paper',
  ask: { en: 'Do you buy printer or copier paper?', th: 'ซื้อกระดาษสำหรับพิมพ์หรือถ่ายเอกสารหรือไม่' },
  whomToAsk: {
    en: 'Ask whoever orders stationery how many reams were bought.',
    th: 'ถามผู้ที่สั่งเครื่องเขียนว่าซื้อกระดาษไปกี่รีม',
  },
  subject: { en: 'Office paper', th: 'กระดาษสำนักงาน' },
  absent: { en: 'No office paper was bought.', th: 'ไม่มีการซื้อกระดาษสำนักงาน' },
  adds: ['paper_office'],
};

export const goods: Question = {
  id: 'goods',
  scope: 3,
  category: 's3_cat01',
  topic: 'goods',
  sectors: [
    'retail',
    'food_manufacturing',
    'manufacturing',
    'construction',
    'agriculture',
    'hospitality',
    'healthcare',
    'education',
    'other',
  ],
  ask: {
    en: 'Do you buy food, materials, packaging or goods to sell?',
    th: 'ซื้ออาหาร วัตถุดิบ บรรจุภัณฑ์ หรือสินค้ามาขายหรือไม่',
  },
  hint: { en: 'Start with the few that you spend most on.', th: 'เริ่มจากไม่กี่รายการที่มียอดซื้อสูงสุด' },
  whomToAsk: {
    en: 'Ask purchasing for the year’s largest items, with their weights.',
    th: 'ขอรายการที่ซื้อมากที่สุดของปี พร้อมน้ำหนัก จากฝ่ายจัดซื้อ',
  },
  subject: { en: 'Materials and goods', th: 'วัตถุดิบและสินค้า' },
  absent: { en: 'No materials or goods for resale were bought.', th: 'ไม่มีการซื้อวัตถุดิบหรือสินค้ามาขาย' },
  followUp: {
    ask: { en: 'What do you buy?', th: 'ซื้ออะไรบ้าง' },
    choices: [
      card('food_drink', 'Food and drink', 'อาหารและเครื่องดื่ม'),
      card('cardboard_kraft', 'Cardboard boxes', 'กล่องกระดาษ'),
      option('plastic', 'Plastic', 'พลาสติก', {
        followUp: {
          ask: { en: 'Which number is inside its recycling triangle?', th: 'ในสัญลักษณ์รีไซเคิลเป็นเลขอะไร' },
          choices: [
            card('plastic_pet', '1 PET: clear bottles', '1 PET ขวดใส'),
            card('plastic_hdpe', '2 HDPE: cloudy bottles, drums', '2 HDPE ขวดขุ่น แกลลอน'),
            card('plastic_ldpe', '4 LDPE: film, soft bags', '4 LDPE ฟิล์ม ถุงเย็น'),
            card('plastic_pp', '5 PP: food boxes, caps', '5 PP กล่องอาหาร ถุงร้อน'),
          ],
        },
      }),
      card('glass_bottle', 'Glass bottles', 'ขวดแก้ว', { usualIn: ['food_manufacturing'] }),
      card('steel_hot_rolled', 'Steel', 'เหล็ก', { usualIn: ['manufacturing', 'construction'] }),
      card('aluminium_sheet', 'Aluminium', 'อะลูมิเนียม', { usualIn: ['manufacturing', 'construction'] }),
      card('concrete', 'Concrete', 'คอนกรีต', { usualIn: ['construction', 'property'] }),
      card('fabric_cotton', 'Cotton fabric', 'ผ้าฝ้าย', { usualIn: ['manufacturing'] }),
      card('reported_scope3', 'The supplier gave us kg CO₂e', 'ผู้ขายแจ้งค่าเป็น กก. CO₂e', RARE),
      option('other_goods', 'Other goods', 'สินค้าอื่น ๆ', { notCovered: true }),
    ],
  },
};

export const services: Question = {
  id: 'services',
  scope: 3,
  category: 's3_cat01',
  topic: 'services',
  ask: { en: 'Do you pay other companies for services or supplies?', th: 'จ้างบริการหรือซื้อของใช้จากบริษัทอื่นหรือไม่' },
  hint: { en: 'The baht in your accounts are all that you need.', th: 'ใช้แค่ยอดเงินจากบัญชีค่าใช้จ่าย' },
  whomToAsk: {
    en: 'Look down the expense accounts in the trial balance, or ask your accountant.',
    th: 'ไล่ดูหมวดค่าใช้จ่ายในงบทดลอง หรือถามสำนักงานบัญชี',
  },
  subject: { en: 'Services and supplies', th: 'บริการและของใช้' },
  absent: { en: 'No services or supplies were bought.', th: 'ไม่มีการจ้างบริการหรือซื้อของใช้' },
  followUp: {
    ask: { en: 'Which are in your accounts?', th: 'ในบัญชีมีค่าใช้จ่ายใดบ้าง' },
    choices: [
      card('spend_cleaning', 'Cleaning', 'ทำความสะอาด'),
      card('spend_security', 'Security', 'รักษาความปลอดภัย'),
      card('spend_telecom', 'Phone and internet', 'โทรศัพท์และอินเทอร์เน็ต'),
      card('spend_maintenance', 'Repairs', 'ซ่อมบำรุง'),
      card('spend_office_supplies', 'Office supplies', 'เครื่องใช้สำนักงาน'),
      card('spend_professional', 'Consultants, audit, legal', 'ที่ปรึกษา สอบบัญชี กฎหมาย'),
      card('spend_software', 'Software', 'ซอฟต์แวร์', { usualIn: ['office', 'it', 'finance'] }),
      card('spend_cloud', 'Cloud and hosting', 'คลาวด์และโฮสติ้ง', { usualIn: ['it', 'finance'] }),
      card('spend_advertising', 'Advertising', 'โฆษณา', { usualIn: ['retail', 'property', 'finance'] }),
      card('spend_printing', 'Printing', 'งานพิมพ์', { usualIn: ['education', 'government'] }),
      card('spend_insurance', 'Insurance', 'ประกันภัย', { usualIn: ['logistics'] }),
      card('spend_meals', 'Meals and catering', 'อาหารและจัดเลี้ยง', RARE),
    ],
  },
};

export const capital: Question = {
  id: 'capital',
  scope: 3,
  category: 's3_cat02',
  topic: 'equipment',
  ask: {
    en: 'Did you buy equipment or vehicles, or build anything?',
    th: 'มีการซื้อเครื่องจักร อุปกรณ์ รถ หรือก่อสร้างอาคารหรือไม่',
  },
  hint: {
    en: 'New fixed assets of this period, at their full price and not their depreciation.',
    th: 'นับสินทรัพย์ถาวรที่ซื้อในช่วงเวลานี้ตามราคาเต็ม ไม่ใช่ค่าเสื่อมราคา',
  },
  whomToAsk: {
    en: 'Look at the period’s additions in the fixed asset register.',
    th: 'ดูรายการที่เพิ่มระหว่างงวดในทะเบียนสินทรัพย์ถาวร',
  },
  subject: { en: 'Fixed assets bought', th: 'สินทรัพย์ถาวรที่ซื้อ' },
  absent: { en: 'No fixed assets were bought in the period.', th: 'ไม่มีการซื้อสินทรัพย์ถาวรในช่วงเวลาประเมิน' },
  followUp: {
    ask: { en: 'What was added?', th: 'ซื้ออะไรเพิ่มบ้าง' },
    choices: [
      card('spend_computers', 'Computers', 'คอมพิวเตอร์'),
      card('spend_furniture', 'Furniture', 'เฟอร์นิเจอร์'),
      card('spend_air_conditioners', 'Air conditioners, fridges', 'แอร์ ตู้แช่'),
      card('spend_machinery', 'Machinery', 'เครื่องจักร'),
      card('spend_vehicles', 'Vehicles', 'ยานพาหนะ'),
      card('spend_construction', 'Building work', 'งานก่อสร้าง'),
      card('it_equipment', 'IT equipment, by weight', 'อุปกรณ์ไอที คิดตามน้ำหนัก', RARE),
      card('concrete:s3_cat02', 'Concrete for our own building', 'คอนกรีตสำหรับอาคารของเราเอง', RARE),
    ],
  },
};

export const waste: Question = {
  id: 'waste',
  scope: 3,
  category: 's3_cat05',
  topic: 'waste',
  ask: { en: 'Is rubbish or wastewater taken away from your premises?', th: 'มีขยะหรือน้ำเสียที่ส่งให้ผู้อื่นกำจัดหรือไม่' },
  hint: { en: 'A rough weight for a usual week is enough.', th: 'รู้แค่น้ำหนักคร่าว ๆ ต่อสัปดาห์ก็พอ' },
  whomToAsk: {
    en: 'Ask the cleaner how many bags go out in a week, and the collector where they end up.',
    th: 'ถามแม่บ้านว่าทิ้งขยะสัปดาห์ละกี่ถุง และถามผู้เก็บขนว่านำไปกำจัดที่ใด',
  },
  subject: { en: 'Waste', th: 'ของเสีย' },
  absent: { en: 'No waste is sent away.', th: 'ไม่มีของเสียที่ส่งให้ผู้อื่นกำจัด' },
  followUp: {
    ask: {
      en: 'Where does it go? If the council collects it and you don’t know, choose landfill.',
      th: 'นำไปกำจัดอย่างไร ถ้าเทศบาลหรือเขตเก็บไปและไม่ทราบปลายทาง ให้เลือกฝังกลบ',
    },
    choices: [
      card('waste_landfill', 'Landfill', 'ฝังกลบ'),
      card('waste_recycling', 'Sold or sent for recycling', 'ขายหรือส่งรีไซเคิล'),
      card('waste_incineration', 'Incinerator', 'เตาเผา'),
      card('waste_compost', 'Compost', 'ทำปุ๋ยหมัก'),
      card('wastewater_municipal', 'Wastewater to a shared plant', 'น้ำเสียเข้าระบบบำบัดรวม'),
      card('waste_open_dump', 'Open dump', 'เทกอง', RARE),
      card('waste_anaerobic', 'Biogas digester', 'หมักก๊าซชีวภาพ', RARE),
      option('hazardous', 'Hazardous or infectious waste', 'ขยะอันตรายหรือขยะติดเชื้อ', {
        usualIn: ['healthcare', 'manufacturing'],
        notCovered: true,
      }),
    ],
  },
};

export const rented: Question = {
  id: 'rented',
  scope: 3,
  category: 's3_cat08',
  topic: 'building',
  sectors: [],
  ask: {
    en: 'Do you rent other space whose electricity you have not counted?',
    th: 'มีพื้นที่เช่าอื่นที่ยังไม่ได้นับค่าไฟหรือไม่',
  },
  hint: {
    en: 'A co-working desk, storage unit or booth that someone else runs. Not the premises in the first question.',
    th: 'เช่น โคเวิร์กกิงสเปซ ห้องเก็บของ หรือบูทที่ผู้อื่นดูแล ไม่ใช่สถานที่ในคำถามข้อแรก',
  },
  financialHint: {
    en: 'With your boundary, this is any rented space that is not on your balance sheet.',
    th: 'ตามขอบเขตองค์กรที่เลือก ข้อนี้คือพื้นที่เช่าทุกแห่งที่ไม่อยู่ในงบแสดงฐานะการเงิน',
  },
  whomToAsk: {
    en: 'Compare the rent account with the places whose electricity you entered.',
    th: 'เทียบบัญชีค่าเช่ากับสถานที่ที่กรอกค่าไฟไว้แล้ว',
  },
  subject: { en: 'Other rented space', th: 'พื้นที่เช่าอื่น' },
  absent: {
    en: 'No space is rented beyond that counted in Scopes 1 and 2.',
    th: 'ไม่มีพื้นที่เช่านอกเหนือจากที่นับในขอบเขตที่ 1 และ 2',
  },
  followUp: {
    ask: { en: 'What do you know about it?', th: 'มีข้อมูลอะไรของพื้นที่นั้น' },
    choices: [
      card('leased_space_electricity', 'Its electricity', 'หน่วยไฟฟ้า'),
      card('spend_rent', 'Only the rent', 'มีแค่ค่าเช่า'),
    ],
  },
};
