import { card, option, RARE } from './choices';
import type { Question } from './types';

export const vehicles: Question = {
  id: 'vehicles',
  scope: 1,
  category: 's1_mobile',
  topic: 'vehicle',
  ask: {
    en: 'Are cars, pickups, trucks or motorcycles used for work?',
    th: 'มีการใช้รถยนต์ รถกระบะ รถบรรทุก หรือมอเตอร์ไซค์ในงานหรือไม่',
  },
  financialHint: {
    en: 'A leased vehicle is yours only if it is on your balance sheet.',
    th: 'รถเช่าจะนับเป็นรถขององค์กรก็ต่อเมื่ออยู่ในงบแสดงฐานะการเงิน',
  },
  whomToAsk: {
    en: 'Look for fuel receipts or a fleet card statement in the accounts, or ask whoever renews the road tax.',
    th: 'ดูในบัญชีว่ามีใบเสร็จค่าน้ำมันหรือใบแจ้งยอดบัตรเติมน้ำมันหรือไม่ หรือถามผู้ที่ต่อทะเบียนรถ',
  },
  subject: { en: 'The organization’s vehicles', th: 'ยานพาหนะขององค์กร' },
  absent: {
    en: 'The organization owns or leases no vehicle that burns fuel.',
    th: 'องค์กรไม่มีหรือไม่ได้เช่ายานพาหนะที่ใช้เชื้อเพลิง',
  },
  followUp: {
    ask: { en: 'Whose are they?', th: 'เป็นรถของใคร' },
    choices: [
      option('ours', 'Ours, or leased', 'รถขององค์กรหรือรถเช่าระยะยาว', {
        followUp: {
          ask: { en: 'What do the fuel receipts say?', th: 'ใบเสร็จค่าน้ำมันระบุว่าอะไร' },
          choices: [
            card('diesel_b7_road', 'Diesel or B7', 'ดีเซล หรือ B7'),
            card('gasohol_e10_road', 'Gasohol 91/95', 'แก๊สโซฮอล์ 91/95'),
            card('gasohol_e20_road', 'E20', 'E20'),
            card('cng_road', 'NGV', 'NGV', { usualIn: ['logistics'] }),
            card('lpg_road', 'LPG', 'LPG', { usualIn: ['logistics'] }),
            card('diesel_b20_road', 'Diesel B20', 'ดีเซล B20', { usualIn: ['logistics'] }),
            card('diesel_b10_road', 'Diesel B10', 'ดีเซล B10', RARE),
            card('gasohol_e85_road', 'E85', 'E85', RARE),
            card('gasoline_road_catalyst', 'Gasoline with no ethanol', 'เบนซิน (ไม่ใช่แก๊สโซฮอล์)', RARE),
            card('gasoline_road_uncontrolled', 'Gasoline, no catalytic converter', 'เบนซิน รถไม่มีเครื่องฟอกไอเสีย', RARE),
            card('diesel_road', 'Diesel with no biodiesel', 'ดีเซลไม่ผสมไบโอดีเซล', RARE),
            option('electric', 'They are electric', 'รถไฟฟ้า (EV)', {
              note: {
                en: 'Charging at your premises is already on your electricity bill. Add public charging to Electricity as one more bill.',
                th: 'ไฟที่ชาร์จในที่ทำงานอยู่ในบิลค่าไฟแล้ว ถ้าชาร์จที่สถานี ให้เพิ่มเป็นอีกหนึ่งบิลในไฟฟ้า',
              },
            }),
          ],
        },
      }),
      option('staff', 'Staff’s own', 'รถส่วนตัวของพนักงาน', {
        note: {
          en: 'Staff’s own vehicles are not counted here, even if you refund the fuel. They are travel, in Scope 3.',
          th: 'รถส่วนตัวของพนักงานไม่นับในข้อนี้ แม้จะเบิกค่าน้ำมันได้ ให้นับเป็นการเดินทางในขอบเขตที่ 3',
        },
      }),
      option('hired', 'Hired with a driver', 'รถจ้างพร้อมคนขับ', {
        note: {
          en: 'Taxis, couriers and hired trucks are not counted here. They are travel or deliveries, in Scope 3.',
          th: 'แท็กซี่ รถส่งของ และรถรับจ้างไม่นับในข้อนี้ ให้นับเป็นการเดินทางหรือการขนส่งในขอบเขตที่ 3',
        },
      }),
    ],
  },
};

const INDUSTRY: Question['sectors'] = ['food_manufacturing', 'manufacturing'];

export const heating: Question = {
  id: 'heating',
  scope: 1,
  category: 's1_stationary',
  topic: 'flame',
  ask: {
    en: 'Do you burn gas or other fuel for cooking or heat?',
    th: 'ใช้แก๊สหรือเชื้อเพลิงอื่นทำอาหารหรือให้ความร้อนหรือไม่',
  },
  hint: {
    en: 'Stoves, grills, water heaters, boilers, ovens and dryers.',
    th: 'เช่น เตาแก๊ส เตาถ่าน เครื่องทำน้ำร้อน หม้อไอน้ำ เตาอบ',
  },
  whomToAsk: {
    en: 'Ask the kitchen or the maintenance team, or look for a gas shop’s delivery slips.',
    th: 'ถามแม่ครัวหรือช่างซ่อมบำรุง หรือดูว่ามีใบส่งของจากร้านแก๊สหรือไม่',
  },
  subject: { en: 'Fuel for cooking and heat', th: 'เชื้อเพลิงสำหรับทำอาหารและให้ความร้อน' },
  absent: { en: 'No fuel is burned for cooking or heat.', th: 'ไม่มีการเผาเชื้อเพลิงเพื่อทำอาหารหรือให้ความร้อน' },
  followUp: {
    ask: { en: 'What do you burn?', th: 'ใช้เชื้อเพลิงอะไร' },
    choices: [
      card('lpg_stationary_kg', 'LPG, in cylinders or by the kg', 'แก๊สหุงต้ม เป็นถังหรือกิโลกรัม'),
      card('lpg_stationary_l', 'LPG, billed in litres', 'แก๊ส LPG คิดเป็นลิตร', {
        usualIn: [...INDUSTRY, 'hospitality', 'healthcare'],
      }),
      card('biomass_charcoal', 'Charcoal', 'ถ่านไม้'),
      card('biomass_wood', 'Firewood', 'ไม้ฟืน', { usualIn: [...INDUSTRY, 'hospitality', 'agriculture'] }),
      option('fuel_oil', 'Fuel oil', 'น้ำมันเตา', {
        usualIn: [...INDUSTRY, 'healthcare'],
        followUp: {
          ask: { en: 'Which grade is on the delivery note?', th: 'ใบส่งของระบุน้ำมันเตาชนิดใด' },
          choices: [card('fuel_oil_a', 'Fuel oil A', 'น้ำมันเตาเอ'), card('fuel_oil_c', 'Fuel oil C', 'น้ำมันเตาซี')],
        },
      }),
      card('diesel_b7_stationary', 'Diesel', 'ดีเซล', { usualIn: [...INDUSTRY, 'healthcare'] }),
      option('natural_gas', 'Piped natural gas', 'ก๊าซธรรมชาติทางท่อ', {
        usualIn: INDUSTRY,
        followUp: {
          ask: { en: 'Which unit does the gas bill charge by? Pick one.', th: 'บิลค่าก๊าซคิดเงินตามหน่วยใด เลือกหน่วยเดียว' },
          choices: [
            card('natural_gas_mmbtu_hhv', 'MMBtu', 'ล้านบีทียู (MMBtu)'),
            card('natural_gas_scf', 'Cubic feet (scf)', 'ลูกบาศก์ฟุต (scf)'),
            card('natural_gas_mj_ncv', 'MJ, net value', 'เมกะจูล ค่าความร้อนสุทธิ'),
          ],
        },
      }),
      option('crop_waste', 'Husk or other crop waste', 'แกลบหรือเศษวัสดุเกษตร', {
        usualIn: [...INDUSTRY, 'agriculture'],
        followUp: {
          ask: { en: 'Which crop waste?', th: 'เศษวัสดุเกษตรชนิดใด' },
          choices: [
            card('biomass_rice_husk', 'Rice husk', 'แกลบ'),
            card('biomass_bagasse', 'Bagasse', 'ชานอ้อย'),
            card('biomass_palm_shell', 'Palm shell', 'กะลาปาล์ม'),
            card('biomass_corn_cob', 'Corn cob', 'ซังข้าวโพด'),
          ],
        },
      }),
      option('coal', 'Coal', 'ถ่านหิน', {
        usualIn: INDUSTRY,
        followUp: {
          ask: { en: 'Which coal is on the supplier’s certificate?', th: 'ใบรับรองของผู้ขายระบุถ่านหินชนิดใด' },
          choices: [
            card('coal_bituminous', 'Bituminous', 'บิทูมินัส'),
            card('coal_lignite', 'Lignite', 'ลิกไนต์'),
            card('coal_anthracite', 'Anthracite', 'แอนทราไซต์'),
          ],
        },
      }),
      card('biogas', 'Biogas', 'ก๊าซชีวภาพ', { usualIn: ['food_manufacturing', 'agriculture'] }),
      card('kerosene', 'Kerosene', 'น้ำมันก๊าด', RARE),
    ],
  },
};

export const generator: Question = {
  id: 'generator',
  scope: 1,
  category: 's1_stationary',
  topic: 'generator',
  ask: {
    en: 'Do you run a generator or an engine-driven pump?',
    th: 'มีเครื่องปั่นไฟหรือเครื่องสูบน้ำที่ใช้น้ำมันหรือไม่',
  },
  hint: {
    en: 'Test runs of a standby generator or fire pump count. The landlord’s do not.',
    th: 'การเดินเครื่องทดสอบเครื่องปั่นไฟสำรองหรือปั๊มดับเพลิงก็นับ แต่ไม่นับเครื่องของเจ้าของอาคาร',
  },
  whomToAsk: {
    en: 'Ask the building’s technician what happens in a power cut, and who buys the fuel.',
    th: 'ถามช่างอาคารว่าเวลาไฟดับใช้ไฟจากที่ใด และใครเป็นผู้ซื้อน้ำมัน',
  },
  subject: { en: 'Generators and pumps', th: 'เครื่องปั่นไฟและเครื่องสูบน้ำ' },
  absent: { en: 'The organization runs none on fuel.', th: 'องค์กรไม่มีเครื่องที่ใช้น้ำมัน' },
  followUp: {
    ask: { en: 'What does it run on?', th: 'เครื่องใช้น้ำมันอะไร' },
    choices: [
      card('diesel_b7_stationary', 'Diesel or B7', 'ดีเซล หรือ B7'),
      card('gasohol_e10_stationary', 'Gasohol 91/95', 'แก๊สโซฮอล์ 91/95'),
      card('diesel_stationary', 'Diesel with no biodiesel', 'ดีเซลไม่ผสมไบโอดีเซล', RARE),
      card('gasoline_stationary', 'Gasoline with no ethanol', 'เบนซิน (ไม่ใช่แก๊สโซฮอล์)', RARE),
    ],
  },
};

export const machinery: Question = {
  id: 'machinery',
  scope: 1,
  category: 's1_mobile',
  topic: 'machinery',
  sectors: [
    ...INDUSTRY,
    'retail',
    'property',
    'construction',
    'agriculture',
    'logistics',
    'hospitality',
    'healthcare',
    'education',
    'government',
    'other',
  ],
  ask: {
    en: 'Do you use forklifts, tractors, diggers or mowers?',
    th: 'มีรถยก รถแทรกเตอร์ รถขุด หรือเครื่องตัดหญ้าหรือไม่',
  },
  hint: {
    en: 'The same fuel counts differently off the road, so keep it apart from vehicles.',
    th: 'น้ำมันชนิดเดียวกันเมื่อใช้กับเครื่องจักรจะคิดต่างจากรถบนถนน จึงต้องแยกกัน',
  },
  whomToAsk: {
    en: 'Ask the warehouse, site or grounds supervisor. Fuel bought in cans or drums is often for these.',
    th: 'ถามหัวหน้าคลังสินค้า หัวหน้าหน้างาน หรือคนสวน น้ำมันที่ซื้อใส่แกลลอนหรือถังมักใช้กับเครื่องเหล่านี้',
  },
  subject: { en: 'Forklifts and mobile machinery', th: 'รถยกและเครื่องจักรเคลื่อนที่' },
  absent: { en: 'The organization runs none on fuel.', th: 'องค์กรไม่มีเครื่องจักรเคลื่อนที่ที่ใช้เชื้อเพลิง' },
  followUp: {
    ask: { en: 'What do they run on?', th: 'ใช้เชื้อเพลิงอะไร' },
    choices: [
      card('diesel_b7_offroad', 'Diesel or B7', 'ดีเซล หรือ B7'),
      card('lpg_offroad', 'LPG', 'แก๊ส LPG'),
      card('gasohol_e10_offroad', 'Gasohol 91/95', 'แก๊สโซฮอล์ 91/95'),
      card('diesel_offroad', 'Diesel with no biodiesel', 'ดีเซลไม่ผสมไบโอดีเซล', RARE),
      option('electric', 'Batteries', 'แบตเตอรี่', {
        note: {
          en: 'Nothing to add: charging is already on your electricity bill.',
          th: 'ไม่ต้องเพิ่มอะไร ไฟที่ชาร์จอยู่ในบิลค่าไฟแล้ว',
        },
      }),
    ],
  },
};
