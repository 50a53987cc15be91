import type { Guide } from './guide';

export const fuelGuides: Guide[] = [
  {
    factorIds: [
      'diesel_b7_road',
      'diesel_b10_road',
      'diesel_b20_road',
      'diesel_road',
      'gasohol_e10_road',
      'gasohol_e20_road',
      'gasohol_e85_road',
      'gasoline_road_catalyst',
      'gasoline_road_uncontrolled',
    ],
    sample: 'fuel',
    what: {
      en: 'Fuel burned by the cars, pickups, trucks and motorcycles that the organization owns or leases.',
      th: 'น้ำมันที่ใช้กับรถเก๋ง รถกระบะ รถบรรทุก และรถจักรยานยนต์ที่องค์กรเป็นเจ้าของหรือเช่าใช้',
    },
    where: {
      en: 'Take **ลิตร (Litres)** from pump receipts, expense claims or the fleet card statement. The grade is printed beside it.',
      th: 'ดูช่อง **ลิตร** ในใบเสร็จปั๊มน้ำมัน ใบเบิกค่าน้ำมัน หรือรายงานบัตรเติมน้ำมัน (Fleet Card) ชนิดน้ำมันพิมพ์อยู่ข้างกัน',
    },
    include: {
      en: 'Every fill of this grade in the period, whether paid by card, cash or coupon.',
      th: 'ทุกครั้งที่เติมน้ำมันชนิดนี้ในช่วงเวลาประเมิน ไม่ว่าจะจ่ายด้วยบัตร เงินสด หรือคูปอง',
    },
    leaveOut: {
      en: 'Staff’s own cars, taxis and hired hauliers, which are Scope 3. Generators and forklifts have their own sources.',
      th: 'รถส่วนตัวของพนักงาน แท็กซี่ และรถรับจ้างขนส่ง ซึ่งอยู่ในขอบเขตที่ 3 ส่วนเครื่องปั่นไฟและรถยกให้กรอกแยก',
    },
    mistake: {
      en: 'Typing the baht as litres. If the ledger has only baht, let the app divide it by the price a litre.',
      th: 'กรอกยอดเงินบาทแทนจำนวนลิตร ถ้าในบัญชีมีแต่ยอดเงิน ให้แอปคำนวณจากราคาต่อลิตร',
    },
  },
  {
    factorIds: ['cng_road', 'lpg_road'],
    what: {
      en: 'Gas burned by the organization’s own vehicles that run on NGV or LPG.',
      th: 'ก๊าซที่ใช้กับรถขององค์กรที่ติดตั้งระบบ NGV หรือ LPG',
    },
    where: {
      en: 'On the filling station’s receipt, NGV is in **กิโลกรัม (kg)** and LPG in **ลิตร (Litres)**.',
      th: 'ในใบเสร็จของสถานีบริการ NGV ขายเป็น **กิโลกรัม** ส่วน LPG ขายเป็น **ลิตร**',
    },
    include: {
      en: 'Every fill in the period. Enter a dual-fuel vehicle’s petrol under its own grade as well.',
      th: 'ทุกครั้งที่เติมในช่วงเวลาประเมิน รถที่ใช้สองระบบให้กรอกน้ำมันที่เติมแยกตามชนิดด้วย',
    },
    leaveOut: {
      en: 'Cooking gas and forklift cylinders, which have their own sources.',
      th: 'ก๊าซหุงต้มและถังก๊าซของรถยก ซึ่งมีแหล่งปล่อยแยกต่างหาก',
    },
    mistake: {
      en: 'Mixing up NGV and LPG. They are different gases, sold in different units.',
      th: 'สับสนระหว่าง NGV กับ LPG ซึ่งเป็นก๊าซคนละชนิดและขายคนละหน่วย',
    },
  },
  {
    factorIds: ['diesel_b7_offroad', 'diesel_offroad', 'gasohol_e10_offroad'],
    sample: 'fuel',
    what: {
      en: 'Fuel for machines that move but stay off the road: forklifts, tractors, excavators and mowers.',
      th: 'น้ำมันของเครื่องจักรที่เคลื่อนที่ได้แต่ไม่วิ่งบนถนน เช่น รถยก รถแทรกเตอร์ รถขุด และเครื่องตัดหญ้า',
    },
    where: {
      en: 'Take **ลิตร (Litres)** from receipts for cans and drums, or from the store’s **ใบเบิกน้ำมัน (fuel issue slips)**.',
      th: 'ดูช่อง **ลิตร** ในใบเสร็จที่ซื้อใส่แกลลอนหรือถัง หรือดูจาก **ใบเบิกน้ำมัน** ของคลัง',
    },
    include: {
      en: 'Your own machines, and rented ones that your staff run and fuel.',
      th: 'เครื่องจักรขององค์กร และเครื่องที่เช่ามาให้พนักงานของเราใช้และเติมน้ำมันเอง',
    },
    leaveOut: {
      en: 'Road vehicles and generators, even when they draw from the same tank. Electric forklifts are in the electricity bill.',
      th: 'รถที่วิ่งบนถนนและเครื่องปั่นไฟ แม้จะเบิกจากถังเดียวกัน ส่วนรถยกไฟฟ้ารวมอยู่ในบิลค่าไฟแล้ว',
    },
    mistake: {
      en: 'Counting a tank delivery here and again under vehicles. Split it by the issue slips.',
      th: 'กรอกน้ำมันทั้งถังไว้ที่นี่แล้วกรอกซ้ำในยานพาหนะ ให้แบ่งตามใบเบิก',
    },
  },
  {
    factorIds: ['lpg_offroad'],
    what: { en: 'LPG burned by forklifts.', th: 'ก๊าซ LPG ที่ใช้กับรถยก (ฟอร์กลิฟต์)' },
    where: {
      en: 'The gas dealer’s delivery notes give **จำนวนถัง (number of cylinders)** and their size. Choose that size as the unit.',
      th: 'ใบส่งของของร้านแก๊สระบุ **จำนวนถัง** และขนาดถัง ให้เลือกขนาดถังเป็นหน่วย',
    },
    include: {
      en: 'Every full cylinder delivered for a forklift that you own or rent.',
      th: 'ถังเต็มทุกถังที่สั่งมาใช้กับรถยก ทั้งรถของเราและรถเช่า',
    },
    leaveOut: {
      en: 'Cylinders for the kitchen or the production line, and deposits on empty ones.',
      th: 'ถังที่ใช้ในครัวหรือสายการผลิต และค่ามัดจำถังเปล่า',
    },
    mistake: { en: 'Typing the number of cylinders with the unit left at kg.', th: 'กรอกจำนวนถังแต่ยังเลือกหน่วยเป็นกิโลกรัม' },
  },
  {
    factorIds: ['diesel_b7_stationary', 'diesel_stationary', 'gasohol_e10_stationary', 'gasoline_stationary'],
    sample: 'fuel',
    what: {
      en: 'Fuel for equipment that stays in one place: generators, fire pumps, water pumps and boilers.',
      th: 'น้ำมันของเครื่องที่ติดตั้งอยู่กับที่ เช่น เครื่องปั่นไฟ ปั๊มดับเพลิง ปั๊มน้ำ และหม้อไอน้ำ',
    },
    where: {
      en: 'Take **ลิตร (Litres)** from the fuel receipts, or from the technician’s refuelling log.',
      th: 'ดูช่อง **ลิตร** ในใบเสร็จค่าน้ำมัน หรือในสมุดบันทึกการเติมของช่าง',
    },
    include: {
      en: 'Routine test runs too, not only power cuts.',
      th: 'น้ำมันที่ใช้ทดสอบเดินเครื่องตามรอบด้วย ไม่ใช่เฉพาะตอนไฟดับ',
    },
    leaveOut: {
      en: 'Vehicle fuel, and a generator that the landlord runs.',
      th: 'น้ำมันรถ และเครื่องปั่นไฟที่เจ้าของอาคารเป็นผู้ดูแล',
    },
    mistake: {
      en: 'Entering the size of the tank. Enter what was put into it during the period.',
      th: 'กรอกความจุของถัง ที่ถูกคือปริมาณที่เติมในช่วงเวลาประเมิน',
    },
  },
  {
    factorIds: ['fuel_oil_a', 'fuel_oil_c', 'kerosene'],
    what: { en: 'Oil burned in boilers, kilns and dryers.', th: 'น้ำมันเตาหรือน้ำมันก๊าดที่ใช้กับหม้อไอน้ำ เตาเผา และเครื่องอบ' },
    where: {
      en: 'The tanker’s delivery note or tax invoice gives the grade and **ปริมาณ (ลิตร)**, the litres delivered.',
      th: 'ใบส่งของหรือใบกำกับภาษีของรถน้ำมันระบุเกรดและ **ปริมาณ (ลิตร)**',
    },
    include: {
      en: 'What was burned. If the tank’s level changed much over the period, use the boiler log or the stock card.',
      th: 'ปริมาณที่ใช้จริง ถ้าระดับในถังตอนต้นงวดกับปลายงวดต่างกันมาก ให้ใช้สมุดบันทึกหม้อไอน้ำหรือสต็อกการ์ด',
    },
    leaveOut: {
      en: 'Lubricating and hydraulic oil, which are not burned.',
      th: 'น้ำมันหล่อลื่นและน้ำมันไฮดรอลิก ซึ่งไม่ได้เผาไหม้',
    },
    mistake: {
      en: 'Reading kilolitres as litres. One kilolitre is one cubic metre, so choose that unit.',
      th: 'อ่านกิโลลิตรเป็นลิตร 1 กิโลลิตรเท่ากับ 1 ลูกบาศก์เมตร ให้เลือกหน่วยนั้น',
    },
  },
  {
    factorIds: ['lpg_stationary_kg', 'lpg_stationary_l'],
    what: {
      en: 'Cooking gas burned in stoves, ovens, water heaters and dryers.',
      th: 'ก๊าซหุงต้มที่ใช้กับเตา เตาอบ เครื่องทำน้ำร้อน และเครื่องอบผ้า',
    },
    where: {
      en: 'The gas shop’s receipts give **จำนวนถัง (number of cylinders)** and their size. A bulk delivery note gives **kg** or **litres**.',
      th: 'ใบเสร็จร้านแก๊สระบุ **จำนวนถัง** และขนาดถัง ถ้าเติมถังใหญ่ ใบส่งของจะระบุเป็น **กิโลกรัม** หรือ **ลิตร**',
    },
    include: {
      en: 'Every refill in the period, the staff canteen’s too. Add a bill for each size of cylinder.',
      th: 'ทุกถังที่สั่งในช่วงเวลาประเมิน รวมถึงโรงอาหารพนักงาน ถ้ามีหลายขนาดให้เพิ่มบิลแยกตามขนาด',
    },
    leaveOut: {
      en: 'Gas for vehicles and forklifts, and gas that a tenant’s stall buys for itself.',
      th: 'ก๊าซของรถและรถยก และก๊าซที่ร้านค้าผู้เช่าซื้อใช้เอง',
    },
    mistake: {
      en: 'Confusing cylinders, kg and litres. Choose the unit on the receipt, and never add the weight of the steel.',
      th: 'สับสนระหว่างถัง กิโลกรัม และลิตร ให้เลือกหน่วยตามใบเสร็จ และไม่ต้องรวมน้ำหนักตัวถัง',
    },
  },
  {
    factorIds: ['natural_gas_scf', 'natural_gas_mj_ncv', 'natural_gas_mmbtu_hhv'],
    what: {
      en: 'Piped natural gas burned in boilers, ovens and furnaces.',
      th: 'ก๊าซธรรมชาติทางท่อที่ใช้กับหม้อไอน้ำ เตาอบ และเตาหลอม',
    },
    where: {
      en: 'The supplier’s monthly invoice gives energy in **MMBtu** or volume in **scf**. Use the source that matches the unit printed.',
      th: 'ใบแจ้งหนี้รายเดือนของผู้ขายก๊าซระบุค่าความร้อนเป็น **MMBtu** หรือปริมาตรเป็น **scf** ให้เลือกแหล่งปล่อยที่ตรงกับหน่วยในบิล',
    },
    include: { en: 'Every meter, every month.', th: 'ทุกมิเตอร์ ทุกเดือน' },
    leaveOut: {
      en: 'The contracted quantity and demand charges, and NGV for vehicles.',
      th: 'ปริมาณตามสัญญา ค่าความต้องการใช้ก๊าซ และ NGV ของรถ',
    },
    mistake: {
      en: 'Entering both the volume and the energy of one bill, or a gross (HHV) figure as net. The two differ by about 12%.',
      th: 'กรอกทั้งปริมาตรและค่าความร้อนจากบิลใบเดียวกัน หรือกรอกค่าความร้อนสูง (HHV) เป็นค่าสุทธิ ซึ่งต่างกันราว 12%',
    },
  },
  {
    factorIds: ['coal_lignite', 'coal_bituminous', 'coal_anthracite'],
    what: { en: 'Coal burned in boilers and kilns.', th: 'ถ่านหินที่ใช้กับหม้อไอน้ำและเตาเผา' },
    where: {
      en: 'Take **น้ำหนักสุทธิ (net weight)** from the weighbridge tickets. The supplier’s analysis sheet names the kind of coal.',
      th: 'ดู **น้ำหนักสุทธิ** ในใบชั่งน้ำหนัก ชนิดถ่านหินดูได้จากใบวิเคราะห์ของผู้ขาย',
    },
    include: {
      en: 'What was burned in the period. The stock card shows it.',
      th: 'ปริมาณที่เผาจริงในช่วงเวลาประเมิน ดูได้จากสต็อกการ์ด',
    },
    leaveOut: {
      en: 'Coal still in the yard, and wood charcoal, which has its own source.',
      th: 'ถ่านหินที่ยังกองอยู่ในลาน และถ่านไม้ซึ่งมีแหล่งปล่อยแยก',
    },
    mistake: {
      en: 'Typing tonnes with the unit left at kg, or using the weight with the truck on.',
      th: 'กรอกเป็นตันแต่ยังเลือกหน่วยกิโลกรัม หรือใช้น้ำหนักรวมตัวรถ',
    },
  },
  {
    factorIds: ['acetylene'],
    what: { en: 'The gas burned in welding and cutting torches.', th: 'ก๊าซที่ใช้กับหัวเชื่อมและหัวตัดโลหะ' },
    where: {
      en: 'The gas supplier’s delivery notes give **น้ำหนักก๊าซ (gas weight)** in kg. If they count only cylinders, ask how much one holds.',
      th: 'ใบส่งของของผู้ขายก๊าซระบุ **น้ำหนักก๊าซ** เป็นกิโลกรัม ถ้าระบุแค่จำนวนท่อ ให้ถามว่าท่อหนึ่งบรรจุกี่กิโลกรัม',
    },
    include: { en: 'Cylinders used by the workshop and by maintenance.', th: 'ก๊าซที่ใช้ในโรงซ่อมและงานซ่อมบำรุง' },
    leaveOut: { en: 'Oxygen and argon, which are not fuels.', th: 'ออกซิเจนและอาร์กอน ซึ่งไม่ใช่เชื้อเพลิง' },
    mistake: {
      en: 'Entering the weight of the full cylinder. Most of that is steel.',
      th: 'กรอกน้ำหนักทั้งท่อ ซึ่งส่วนใหญ่เป็นน้ำหนักเหล็ก',
    },
  },
  {
    factorIds: [
      'biomass_wood',
      'biomass_charcoal',
      'biomass_rice_husk',
      'biomass_bagasse',
      'biomass_palm_shell',
      'biomass_corn_cob',
    ],
    what: {
      en: 'Wood, charcoal or crop residue burned for heat. Its CO₂ came from plants, so it is shown beside the total; only its methane and nitrous oxide count.',
      th: 'ฟืน ถ่าน หรือเศษวัสดุเกษตรที่เผาให้ความร้อน CO₂ ส่วนนี้มาจากพืชจึงรายงานแยก ยอดรวมนับเฉพาะมีเทนและไนตรัสออกไซด์',
    },
    where: {
      en: 'Take **น้ำหนักสุทธิ (net weight)** from weighbridge tickets or receipts. If you buy by the sack, weigh one.',
      th: 'ดู **น้ำหนักสุทธิ** ในใบชั่งหรือใบเสร็จ ถ้าซื้อเป็นกระสอบ ให้ชั่งดูหนึ่งกระสอบ',
    },
    include: {
      en: 'Free fuel too, such as your own husks or offcuts.',
      th: 'เชื้อเพลิงที่ได้มาฟรีด้วย เช่น แกลบหรือเศษไม้ของเราเอง',
    },
    leaveOut: { en: 'Residue that is sold on, composted or used as bedding.', th: 'เศษวัสดุที่ขายต่อ ทำปุ๋ยหมัก หรือใช้รองคอก' },
    mistake: {
      en: 'Leaving it out because it is renewable. It must still be reported.',
      th: 'ไม่กรอกเพราะคิดว่าเป็นพลังงานหมุนเวียน ที่จริงยังต้องรายงาน',
    },
  },
  {
    factorIds: ['biogas'],
    what: {
      en: 'Gas from a digester or covered pond, burned in a boiler, an engine or a flare.',
      th: 'ก๊าซจากบ่อหมักหรือบ่อคลุมผ้าใบ ที่เผาในหม้อไอน้ำ เครื่องยนต์ หรือหัวเผาทิ้ง',
    },
    where: {
      en: 'The plant operator’s log has the **gas flow meter**, in m³.',
      th: 'ดู **มิเตอร์วัดก๊าซ** (ลูกบาศก์เมตร) ในสมุดบันทึกของผู้ดูแลระบบ',
    },
    include: { en: 'Gas that was flared as well as gas that was used.', th: 'ทั้งก๊าซที่นำไปใช้และก๊าซที่เผาทิ้ง' },
    leaveOut: {
      en: 'Gas piped to someone else. Gas that escapes unburned is a far larger, separate emission.',
      th: 'ก๊าซที่ส่งให้ผู้อื่นใช้ ส่วนก๊าซที่รั่วออกโดยไม่ได้เผาเป็นการปล่อยอีกรายการหนึ่งซึ่งสูงกว่ามาก',
    },
    mistake: {
      en: 'Entering the meter’s running total instead of the change over the period.',
      th: 'กรอกเลขสะสมของมิเตอร์แทนปริมาณที่ใช้ในช่วงเวลาประเมิน',
    },
  },
];
