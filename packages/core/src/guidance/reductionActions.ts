import type { Text } from '../i18n/text';
import type { SourceKind } from './sourceKinds';

const action = (en: string, th: string): Text => ({ en, th });

const askSupplier = action(
  'Ask the largest suppliers for their own footprint figures, and weigh them when you next choose.',
  'ขอตัวเลขคาร์บอนฟุตพริ้นท์จากผู้ขายรายใหญ่ แล้วใช้ประกอบการเลือกซื้อครั้งต่อไป',
);

const reported = [
  action(
    'Ask whoever gave you this figure which activity makes up most of it, and start there.',
    'ถามผู้ที่ให้ตัวเลขนี้ว่ากิจกรรมใดเป็นส่วนใหญ่ แล้วเริ่มลดจากตรงนั้น',
  ),
  action(
    'Name one person to record that activity each month against a target.',
    'มอบหมายผู้รับผิดชอบหนึ่งคนให้จดปริมาณกิจกรรมนั้นทุกเดือนเทียบกับเป้าหมาย',
  ),
];

/** Cheapest first. None quotes a saving: we have no source for one that would hold for every organization. */
export const reductionActions: Record<SourceKind, readonly Text[]> = {
  electricity: [
    action(
      'Read the meter at closing and again at opening, then find and switch off what ran all night.',
      'จดมิเตอร์ตอนปิดและตอนเปิดทำการ แล้วตามหาและปิดอุปกรณ์ที่เปิดทิ้งไว้ทั้งคืน',
    ),
    action(
      'Set air conditioners a degree or two warmer, put them on timers, and have filters and coils cleaned.',
      'ปรับอุณหภูมิแอร์ขึ้นหนึ่งถึงสององศา ตั้งเวลาปิด และล้างแผ่นกรองกับคอยล์ตามรอบ',
    ),
    action(
      'Replace the longest-running lights, air conditioners and motors with LED and inverter models. If the roof is yours, get a quote for solar.',
      'เปลี่ยนหลอดไฟ แอร์ และมอเตอร์ที่เปิดนานที่สุดเป็น LED และอินเวอร์เตอร์ ถ้าเป็นเจ้าของหลังคา ลองขอราคาติดโซลาร์เซลล์',
    ),
  ],
  heat: [
    action(
      'Repair leaking steam traps and insulate bare pipes and valves.',
      'ซ่อมกับดักไอน้ำที่รั่ว และหุ้มฉนวนท่อกับวาล์วที่ยังเปลือยอยู่',
    ),
    action('Shut off the supply to lines and rooms that are idle.', 'ปิดวาล์วจ่ายของสายการผลิตและห้องที่ไม่ได้ใช้งาน'),
    askSupplier,
  ],
  cookingGas: [
    action(
      'Turn burners off between batches, keep lids on, and match the flame to the pot.',
      'ปิดเตาระหว่างรอ ปิดฝาหม้อ และปรับไฟให้พอดีกับก้นภาชนะ',
    ),
    action(
      'Clean burners until the flame is blue, and test hoses and valves with soapy water.',
      'ล้างหัวเตาจนเปลวไฟเป็นสีน้ำเงิน และใช้น้ำสบู่ตรวจรอยรั่วที่สายและวาล์ว',
    ),
    action(
      'When a stove or heater wears out, price a high-efficiency burner, induction or a heat pump.',
      'เมื่อเตาหรือเครื่องทำน้ำร้อนหมดอายุ ลองเทียบราคาหัวเตาประสิทธิภาพสูง เตาแม่เหล็กไฟฟ้า หรือฮีตปั๊ม',
    ),
  ],
  generator: [
    action(
      'Log running hours and litres for each machine, and keep test runs to what its maker asks.',
      'จดชั่วโมงเดินเครื่องและลิตรที่ใช้ของแต่ละเครื่อง และทดสอบเดินเครื่องเท่าที่ผู้ผลิตกำหนด',
    ),
    action(
      'Service injectors and filters, and avoid running a large machine for a small load.',
      'ดูแลหัวฉีดและไส้กรองตามรอบ และเลี่ยงการเดินเครื่องใหญ่เพื่องานเล็ก',
    ),
    action(
      'Where one runs every day, price a grid connection or solar with a battery.',
      'จุดที่ต้องเดินเครื่องทุกวัน ลองขอราคาต่อไฟจากการไฟฟ้าหรือโซลาร์พร้อมแบตเตอรี่',
    ),
  ],
  burner: [
    action(
      'Have the burner tuned with a flue-gas test, and group work so that it heats up less often.',
      'ให้ช่างตรวจไอเสียและปรับจูนหัวเผา และจัดงานให้ต่อเนื่องเพื่อลดการอุ่นเครื่องซ้ำ',
    ),
    action(
      'Insulate hot pipes, tanks and oven doors, and repair steam leaks.',
      'หุ้มฉนวนท่อ ถัง และประตูเตาที่ร้อน และซ่อมจุดที่ไอน้ำรั่ว',
    ),
    action(
      'Use hot condensate or flue heat to warm incoming water, and price a cleaner fuel.',
      'นำน้ำคอนเดนเสทหรือความร้อนจากปล่องมาอุ่นน้ำป้อน และเทียบราคาเชื้อเพลิงที่สะอาดกว่า',
    ),
  ],
  vehicles: [
    action(
      'Record km and litres for each vehicle, and service the thirstiest first.',
      'จดกิโลเมตรและลิตรของรถแต่ละคัน แล้วนำคันที่กินน้ำมันที่สุดเข้าตรวจก่อน',
    ),
    action(
      'Combine trips, switch off while waiting, and check tyre pressure every month.',
      'รวมเที่ยววิ่ง ดับเครื่องขณะจอดรอ และเช็กลมยางทุกเดือน',
    ),
    action(
      'When the most-driven vehicle is due for replacement, price an electric or hybrid one.',
      'เมื่อถึงรอบเปลี่ยนรถคันที่วิ่งมากที่สุด ลองเทียบราคารถไฟฟ้าหรือไฮบริด',
    ),
  ],
  machinery: [
    action(
      'Switch machines off while they wait, and log litres against working hours.',
      'ดับเครื่องขณะรองาน และจดลิตรที่ใช้เทียบกับชั่วโมงทำงาน',
    ),
    action(
      'Lay out the yard or store so that loads travel less and are lifted once.',
      'จัดผังลานหรือคลังให้ขนของสั้นลงและยกเพียงครั้งเดียว',
    ),
    action(
      'Ask for an electric forklift or machine at the next lease or purchase.',
      'ขอราคารถยกหรือเครื่องจักรไฟฟ้าเมื่อถึงรอบเช่าหรือซื้อครั้งต่อไป',
    ),
  ],
  refrigerant: [
    action(
      'A unit that needs topping up is leaking. Have the leak found and repaired before more gas goes in.',
      'เครื่องที่ต้องเติมน้ำยาคือเครื่องที่รั่ว ให้ช่างหาและซ่อมจุดรั่วก่อนเติมทุกครั้ง',
    ),
    action(
      'Have the technician recover the gas instead of venting it, and write the kg added on every job sheet.',
      'ให้ช่างดูดเก็บน้ำยาแทนการปล่อยทิ้ง และเขียนจำนวนกิโลกรัมที่เติมในใบงานทุกครั้ง',
    ),
    action(
      'Replace the worst leaker with a model whose gas has a lower warming potential (GWP).',
      'เปลี่ยนเครื่องที่รั่วบ่อยที่สุดเป็นรุ่นที่ใช้น้ำยาค่า GWP ต่ำกว่า',
    ),
  ],
  storedGas: [
    action(
      'Check gauges or weigh cylinders on a schedule, so that a slow leak is found early.',
      'ตรวจเกจหรือชั่งน้ำหนักถังตามรอบ เพื่อให้พบการรั่วซึมแต่เนิ่น ๆ',
    ),
    action(
      'Ask the contractor to recover the gas when servicing, and to test without releasing it.',
      'ให้ผู้รับเหมาดูดเก็บก๊าซเมื่อซ่อมบำรุง และทดสอบระบบโดยไม่ปล่อยก๊าซจริง',
    ),
  ],
  septic: [
    action(
      'Have the tank emptied on schedule, and keep food scraps and grease out of it.',
      'สูบสิ่งปฏิกูลตามรอบ และไม่ทิ้งเศษอาหารหรือไขมันลงบ่อ',
    ),
    action(
      'The figure follows people and days, so it falls only with a new system: price an aerated tank or a sewer connection.',
      'ตัวเลขนี้คิดจากจำนวนคนและวัน จึงลดได้เมื่อเปลี่ยนระบบ ลองขอราคาถังบำบัดแบบเติมอากาศหรือต่อเข้าท่อน้ำเสียรวม',
    ),
  ],
  wastewater: [
    action(
      'Sweep up solids before washing down, and keep screens and grease traps clear.',
      'กวาดเก็บเศษวัตถุดิบก่อนฉีดล้าง และดูแลตะแกรงกับบ่อดักไขมันไม่ให้เต็ม',
    ),
    action(
      'Get a quote to cover the pond and burn its methane as biogas, or to aerate it.',
      'ขอราคาคลุมบ่อเพื่อนำมีเทนมาใช้เป็นก๊าซชีวภาพ หรือเปลี่ยนเป็นบ่อเติมอากาศ',
    ),
  ],
  fertiliser: [
    action('Test the soil, and apply only the nitrogen that it lacks.', 'ตรวจดินก่อน แล้วใส่ไนโตรเจนเท่าที่ดินขาด'),
    action(
      'Split the dose, work it into the soil, and avoid spreading before heavy rain.',
      'แบ่งใส่ปุ๋ยหลายครั้ง กลบลงดิน และเลี่ยงการใส่ก่อนฝนตกหนัก',
    ),
  ],
  water: [
    action(
      'Close every tap and watch the meter. If it still turns, find the leak.',
      'ปิดก๊อกทุกจุดแล้วดูมิเตอร์ ถ้ายังหมุนอยู่แสดงว่ามีจุดรั่วที่ต้องตามหา',
    ),
    action(
      'Fit low-flow taps and trigger nozzles, and reuse rinse water for floors and plants.',
      'ติดก๊อกประหยัดน้ำและหัวฉีดแบบบีบ และนำน้ำล้างรอบสุดท้ายไปล้างพื้นหรือรดต้นไม้',
    ),
  ],
  waste: [
    action(
      'Sort and weigh one week of rubbish to see what fills the bin, then buy less of that.',
      'แยกและชั่งขยะหนึ่งสัปดาห์เพื่อดูว่าอะไรมากที่สุด แล้วลดการซื้อของสิ่งนั้น',
    ),
    action(
      'Keep food scraps out of landfill: send them for compost or animal feed.',
      'แยกเศษอาหารไปทำปุ๋ยหมักหรืออาหารสัตว์ แทนการส่งไปฝังกลบ',
    ),
    action('Sell paper, plastic and metal to a recycler.', 'แยกกระดาษ พลาสติก และโลหะขายให้ร้านรับซื้อของเก่า'),
  ],
  paper: [
    action('Make two-sided printing the default on every printer.', 'ตั้งเครื่องพิมพ์ทุกเครื่องให้พิมพ์สองหน้าเป็นค่าเริ่มต้น'),
    action(
      'Move the most-printed forms, such as invoices and payslips, to electronic copies.',
      'เปลี่ยนเอกสารที่พิมพ์บ่อยที่สุด เช่น ใบแจ้งหนี้และสลิปเงินเดือน เป็นแบบอิเล็กทรอนิกส์',
    ),
  ],
  food: [
    action(
      'Weigh what is thrown away for two weeks, then trim orders and portions to match.',
      'ชั่งอาหารที่ทิ้งสองสัปดาห์ แล้วปรับยอดสั่งซื้อและขนาดจานให้พอดี',
    ),
    action(
      'Use the oldest stock first, and check fridge temperatures daily.',
      'ใช้วัตถุดิบที่เข้ามาก่อนให้หมดก่อน และตรวจอุณหภูมิตู้เย็นทุกวัน',
    ),
    action(
      'Offer more vegetable dishes and less beef. The average factor here shows only a change in weight.',
      'เพิ่มเมนูผักและลดเนื้อวัว ทั้งนี้ค่าการปล่อยเฉลี่ยที่ใช้อยู่จะสะท้อนเฉพาะน้ำหนักที่ลดลง',
    ),
  ],
  materials: [
    action(
      'Measure offcuts and rejects, and fix the step that wastes the most.',
      'วัดเศษและของเสียในแต่ละขั้นตอน แล้วแก้ขั้นที่เสียมากที่สุดก่อน',
    ),
    action(
      'Try a lighter, reusable or recycled version of the item that you buy most.',
      'ลองใช้แบบที่เบากว่า ใช้ซ้ำได้ หรือทำจากวัสดุรีไซเคิล กับของที่ซื้อมากที่สุด',
    ),
    askSupplier,
  ],
  services: [
    action('Go through the largest invoices and stop what nobody uses.', 'ไล่ดูใบแจ้งหนี้ยอดสูงสุด แล้วยกเลิกรายการที่ไม่มีใครใช้'),
    askSupplier,
  ],
  capital: [
    action(
      'Repair and keep equipment longer, and look at used or refurbished before new.',
      'ซ่อมและใช้ทรัพย์สินให้นานขึ้น และพิจารณาของมือสองก่อนซื้อใหม่',
    ),
    askSupplier,
  ],
  upstream: [
    action(
      'This is the making of the fuel and power that you use, so cut those first.',
      'ส่วนนี้มาจากการผลิตเชื้อเพลิงและไฟฟ้าที่องค์กรใช้ จึงควรลดการใช้ทั้งสองอย่างก่อน',
    ),
    askSupplier,
  ],
  freight: [
    action(
      'Ship fuller loads less often, and ask the carrier to fill the return trip.',
      'รวมของให้เต็มคันแล้วส่งน้อยเที่ยวลง และให้ผู้ขนส่งหาของขากลับ',
    ),
    action(
      'Order early enough to use sea or rail instead of air or express.',
      'สั่งของล่วงหน้าให้ทันส่งทางเรือหรือรถไฟ แทนทางอากาศหรือส่งด่วน',
    ),
    action('Buy heavy goods from nearer suppliers.', 'ซื้อของหนักจากผู้ขายที่อยู่ใกล้กว่า'),
  ],
  flights: [
    action(
      'Hold routine meetings by video, and join several visits into one trip.',
      'ประชุมงานประจำทางวิดีโอ และรวมหลายนัดไว้ในการเดินทางครั้งเดียว',
    ),
    action(
      'Send fewer people, fly direct in economy, and take the train or coach on short routes.',
      'ส่งคนไปเท่าที่จำเป็น บินตรงชั้นประหยัด และใช้รถไฟหรือรถทัวร์ในเส้นทางสั้น',
    ),
  ],
  travel: [
    action(
      'Meet by video where a visit adds little, and plan visits by area.',
      'ประชุมทางวิดีโอเมื่อไม่จำเป็นต้องไปเอง และจัดนัดในพื้นที่เดียวกันไว้วันเดียวกัน',
    ),
    action(
      'Share cars and shorten stays, and repay public transport fares as readily as mileage.',
      'ไปรถคันเดียวกัน ลดคืนที่พัก และให้เบิกค่ารถสาธารณะได้สะดวกเท่ากับค่าน้ำมัน',
    ),
  ],
  commuting: [
    action(
      'Match up staff who live near each other, and give shared cars the best parking.',
      'จับคู่พนักงานที่บ้านใกล้กันให้มารถคันเดียวกัน และให้ที่จอดรถที่ดีที่สุด',
    ),
    action(
      'Help with public transport fares, or run a shuttle from the nearest station.',
      'ช่วยค่ารถสาธารณะ หรือจัดรถรับส่งจากสถานีที่ใกล้ที่สุด',
    ),
    action(
      'Where the job allows, let those who travel farthest work from home on set days.',
      'งานที่ทำจากบ้านได้ ให้คนที่เดินทางไกลที่สุดทำงานที่บ้านในวันที่กำหนด',
    ),
  ],
  products: [
    action(
      'Start with the best seller: make it use less energy and less packaging.',
      'เริ่มจากสินค้าที่ขายดีที่สุด ปรับให้ใช้พลังงานและบรรจุภัณฑ์น้อยลง',
    ),
    action(
      'Tell customers how to use it efficiently, and offer repair or take-back.',
      'บอกวิธีใช้อย่างประหยัดแก่ลูกค้า และเปิดรับซ่อมหรือรับคืนเมื่อเลิกใช้',
    ),
  ],
  partners: [
    action(
      'Ask the largest landlords, tenants, franchisees or investees for their energy figures and a plan to cut them.',
      'ขอตัวเลขการใช้พลังงานและแผนลดจากผู้ให้เช่า ผู้เช่า แฟรนไชส์ หรือกิจการที่ลงทุนรายใหญ่',
    ),
    action(
      'Write separate meters and efficient equipment into the next contract.',
      'กำหนดเรื่องมิเตอร์แยกและอุปกรณ์ประหยัดพลังงานไว้ในสัญญาฉบับต่อไป',
    ),
  ],
  other: reported,
  memo: [],
};
