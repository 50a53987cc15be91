import type { Guide } from './guide';

export const purchaseGuides: Guide[] = [
  {
    factorIds: ['water_mwa', 'water_pwa', 'water_industrial_estate'],
    sample: 'water',
    what: {
      en: 'The energy and chemicals that went into treating and pumping your tap water.',
      th: 'พลังงานและสารเคมีที่ใช้ผลิตและส่งน้ำประปามาให้เรา',
    },
    where: {
      en: 'Take **จำนวนน้ำใช้ (water used)** from each water bill, and check its unit. MWA serves Bangkok, Nonthaburi and Samut Prakan; PWA the other provinces.',
      th: 'ดูช่อง **จำนวนน้ำใช้** ในใบแจ้งค่าน้ำ และดูหน่วยด้วย กรุงเทพฯ นนทบุรี และสมุทรปราการใช้การประปานครหลวง จังหวัดอื่นใช้การประปาส่วนภูมิภาค',
    },
    include: {
      en: 'Every meter, and water that you pay for through the landlord.',
      th: 'ทุกมิเตอร์ รวมถึงค่าน้ำที่จ่ายผ่านเจ้าของอาคาร',
    },
    leaveOut: {
      en: 'Bottled water, and your own well, whose pump is in the electricity bill.',
      th: 'น้ำดื่มบรรจุขวด และน้ำบาดาลของเราเองซึ่งค่าสูบอยู่ในบิลค่าไฟแล้ว',
    },
    mistake: {
      en: 'Typing litres as cubic metres, which is 1,000 times too much. Some provincial bills print litres.',
      th: 'กรอกลิตรเป็นลูกบาศก์เมตร ซึ่งเกินจริง 1,000 เท่า บิลของการประปาส่วนภูมิภาคบางใบพิมพ์เป็นลิตร',
    },
  },
  {
    factorIds: ['paper_office'],
    what: { en: 'Making the paper for your printers and copiers.', th: 'การผลิตกระดาษที่ใช้กับเครื่องพิมพ์และเครื่องถ่ายเอกสาร' },
    where: {
      en: 'Stationery invoices give the **รีม (reams)**. The wrapper gives the size and **แกรม (gsm)**; choose the unit that matches.',
      th: 'ใบกำกับภาษีเครื่องเขียนระบุจำนวน **รีม** ส่วนขนาดและ **แกรม** ดูที่ห่อ แล้วเลือกหน่วยให้ตรงกัน',
    },
    include: {
      en: 'All the paper bought in the period, by every department.',
      th: 'กระดาษที่ซื้อทั้งหมดในช่วงเวลาประเมิน ของทุกแผนก',
    },
    leaveOut: {
      en: 'Brochures from a print shop, which are a printing service, and cardboard boxes.',
      th: 'งานที่จ้างโรงพิมพ์ซึ่งนับเป็นบริการงานพิมพ์ และกล่องกระดาษ',
    },
    mistake: { en: 'Counting boxes as reams. A box usually holds five.', th: 'นับกล่องเป็นรีม หนึ่งกล่องมักมี 5 รีม' },
  },
  {
    factorIds: ['cardboard_kraft', 'plastic_pet', 'plastic_hdpe', 'plastic_ldpe', 'plastic_pp', 'glass_bottle'],
    what: {
      en: 'Making the packaging or plastic that you buy. The figure is for the material, before any moulding or box making.',
      th: 'การผลิตบรรจุภัณฑ์หรือพลาสติกที่เราซื้อ ค่านี้คิดเฉพาะตัววัสดุ ไม่รวมการขึ้นรูป',
    },
    where: {
      en: 'Ask Purchasing for the **weight received**, or weigh one piece and count the pieces. A plastic’s recycling mark names it: 1 PET, 2 HDPE, 4 LDPE, 5 PP.',
      th: 'ขอ **น้ำหนักที่รับเข้า** จากฝ่ายจัดซื้อ หรือชั่งหนึ่งชิ้นแล้วนับจำนวน ชนิดพลาสติกดูจากเลขรีไซเคิล: 1 PET, 2 HDPE, 4 LDPE, 5 PP',
    },
    include: {
      en: 'All that was bought in the period, scrap and rejects too.',
      th: 'ทั้งหมดที่ซื้อในช่วงเวลาประเมิน รวมถึงส่วนที่เป็นเศษหรือของเสีย',
    },
    leaveOut: { en: 'Returnable crates and bottles bought in earlier years.', th: 'ลังและขวดหมุนเวียนที่ซื้อมาในปีก่อน ๆ' },
    mistake: {
      en: 'Entering the number of pieces, or the weight with the product inside.',
      th: 'กรอกจำนวนชิ้น หรือน้ำหนักที่รวมสินค้าข้างใน',
    },
  },
  {
    factorIds: ['steel_hot_rolled', 'aluminium_sheet', 'fabric_cotton'],
    what: { en: 'Making the raw material that you buy.', th: 'การผลิตวัตถุดิบที่เราซื้อ' },
    where: {
      en: 'Delivery notes give **น้ำหนักสุทธิ (net weight)**; the stock system can total it for the period.',
      th: 'ใบส่งของระบุ **น้ำหนักสุทธิ** หรือให้ระบบคลังสินค้าสรุปยอดรับเข้าของทั้งช่วง',
    },
    include: {
      en: 'All that was bought, offcuts too. Use the mill’s own factor if it gives one.',
      th: 'ทั้งหมดที่ซื้อ รวมถึงส่วนที่กลายเป็นเศษ ถ้าผู้ผลิตมีค่าการปล่อยของตนเองให้ใช้ค่านั้น',
    },
    leaveOut: {
      en: 'Material that a customer sends you to work on, and finished machines.',
      th: 'วัตถุดิบที่ลูกค้าส่งมาให้รับจ้างผลิต และเครื่องจักรสำเร็จรูป',
    },
    mistake: {
      en: 'Entering sheets, rolls or yards. Ask the supplier what one weighs.',
      th: 'กรอกเป็นแผ่น ม้วน หรือหลา ให้ถามผู้ขายว่าหนักเท่าไร',
    },
  },
  {
    factorIds: ['concrete'],
    what: { en: 'Making the ready-mixed concrete that you buy.', th: 'การผลิตคอนกรีตผสมเสร็จที่เราซื้อ' },
    where: {
      en: 'Delivery tickets count **คิว (m³)**. Ask the plant for the **weight** of those deliveries, in tonnes.',
      th: 'ใบส่งคอนกรีตระบุเป็น **คิว** ให้ขอ **น้ำหนัก** รวมเป็นตันจากแพลนต์',
    },
    include: { en: 'Every pour in the period.', th: 'ทุกเที่ยวที่เทในช่วงเวลาประเมิน' },
    leaveOut: {
      en: 'Bagged cement, which this factor does not fit, and work already entered as building construction by spend.',
      th: 'ปูนซีเมนต์ถุงซึ่งใช้ค่านี้ไม่ได้ และงานที่กรอกเป็นค่าก่อสร้างอาคารไปแล้ว',
    },
    mistake: {
      en: 'Typing cubic metres as tonnes. A cubic metre weighs much more than a tonne.',
      th: 'กรอกจำนวนคิวเป็นตัน คอนกรีตหนึ่งคิวหนักกว่าหนึ่งตันมาก',
    },
  },
  {
    factorIds: ['food_drink'],
    what: {
      en: 'Growing and making the food and drink that you buy. It is one UK average for all foods, so it is rough.',
      th: 'การเพาะปลูกและผลิตอาหารและเครื่องดื่มที่เราซื้อ เป็นค่าเฉลี่ยของสหราชอาณาจักรสำหรับอาหารทุกชนิด จึงเป็นค่าคร่าว ๆ',
    },
    where: {
      en: 'Suppliers’ invoices and the kitchen’s receiving book give the **weight**. A typical week will do for an estimate.',
      th: 'ดู **น้ำหนัก** ในใบส่งของหรือสมุดรับของของครัว หรือประมาณจากสัปดาห์ปกติหนึ่งสัปดาห์',
    },
    include: { en: 'Ingredients and drinks, whether served or thrown away.', th: 'วัตถุดิบและเครื่องดื่ม ทั้งที่ขายได้และที่ทิ้ง' },
    leaveOut: { en: 'Meals bought from restaurants, which go by spend.', th: 'มื้ออาหารที่ซื้อจากร้าน ซึ่งกรอกตามค่าใช้จ่าย' },
    mistake: { en: 'Typing kg with the unit left at tonnes.', th: 'กรอกเป็นกิโลกรัมแต่ยังเลือกหน่วยเป็นตัน' },
  },
  {
    factorIds: [
      'spend_office_supplies',
      'spend_printing',
      'spend_software',
      'spend_cloud',
      'spend_telecom',
      'spend_professional',
      'spend_advertising',
      'spend_cleaning',
      'spend_security',
      'spend_meals',
      'spend_maintenance',
      'spend_insurance',
    ],
    what: {
      en: 'Your suppliers’ emissions, estimated from what you paid them. The factors describe US industry, so they are rough for Thailand.',
      th: 'การปล่อยของผู้ขายและผู้ให้บริการ ประมาณจากเงินที่เราจ่าย ค่านี้มาจากอุตสาหกรรมสหรัฐ จึงเป็นค่าคร่าว ๆ สำหรับประเทศไทย',
    },
    where: {
      en: 'Take this expense account’s total from the **งบทดลอง (trial balance)** or the **บัญชีแยกประเภท (general ledger)**, in baht.',
      th: 'ใช้ยอดของบัญชีค่าใช้จ่ายนี้จาก **งบทดลอง** หรือ **บัญชีแยกประเภท** เป็นเงินบาท',
    },
    include: {
      en: 'What outside suppliers charged for the period, before VAT and before withholding tax is taken off.',
      th: 'ยอดที่ผู้ขายภายนอกเรียกเก็บในช่วงเวลาประเมิน ไม่รวม VAT และก่อนหักภาษี ณ ที่จ่าย',
    },
    leaveOut: { en: 'Your own staff’s wages, taxes and deposits.', th: 'เงินเดือนพนักงานของเราเอง ภาษี และเงินมัดจำ' },
    mistake: {
      en: 'Counting a purchase by spend and again by weight, as often happens with paper.',
      th: 'นับของชิ้นเดียวกันทั้งตามค่าใช้จ่ายและตามน้ำหนัก ซึ่งมักเกิดกับกระดาษ',
    },
  },
  {
    factorIds: [
      'spend_computers',
      'spend_furniture',
      'spend_machinery',
      'spend_air_conditioners',
      'spend_vehicles',
      'spend_construction',
    ],
    what: {
      en: 'Making the long-lived things that you bought or built in the period, estimated from their price with US factors.',
      th: 'การผลิตสินทรัพย์ที่ซื้อหรือสร้างในช่วงเวลาประเมิน ประมาณจากราคาด้วยค่าของสหรัฐ',
    },
    where: {
      en: 'In the **ทะเบียนทรัพย์สิน (fixed asset register)**, take the cost of the period’s **additions**.',
      th: 'ใช้ราคาทุนของรายการ **ซื้อเพิ่มระหว่างงวด** ใน **ทะเบียนทรัพย์สิน**',
    },
    include: {
      en: 'The whole price before VAT, in the year of purchase, even if paid by instalments.',
      th: 'ราคาเต็มไม่รวม VAT ในปีที่ซื้อ แม้จะผ่อนชำระ',
    },
    leaveOut: { en: 'Land, interest, and assets from earlier years.', th: 'ที่ดิน ดอกเบี้ย และสินทรัพย์ที่ซื้อในปีก่อน ๆ' },
    mistake: {
      en: 'Entering the depreciation. Emissions are not spread over the asset’s life.',
      th: 'กรอกค่าเสื่อมราคา การปล่อยก๊าซไม่ได้ทยอยตัดตามอายุใช้งาน',
    },
  },
  {
    factorIds: ['it_equipment'],
    what: {
      en: 'Making the computers, screens, servers and printers bought in the period.',
      th: 'การผลิตคอมพิวเตอร์ จอภาพ เซิร์ฟเวอร์ และเครื่องพิมพ์ที่ซื้อในช่วงเวลาประเมิน',
    },
    where: {
      en: 'The asset register gives the number bought; each model’s specification sheet gives its **weight**.',
      th: 'ทะเบียนทรัพย์สินระบุจำนวนที่ซื้อ ส่วน **น้ำหนัก** ดูได้จากสเปกของแต่ละรุ่น',
    },
    include: { en: 'New equipment received in the period.', th: 'อุปกรณ์ใหม่ที่รับเข้าในช่วงเวลาประเมิน' },
    leaveOut: {
      en: 'Older equipment, and anything entered as computers by spend.',
      th: 'อุปกรณ์เก่า และรายการที่กรอกเป็นคอมพิวเตอร์ตามค่าใช้จ่ายแล้ว',
    },
    mistake: {
      en: 'Typing kg, or the number of machines, with the unit left at tonnes.',
      th: 'กรอกกิโลกรัมหรือจำนวนเครื่อง แต่ยังเลือกหน่วยเป็นตัน',
    },
  },
  {
    factorIds: ['waste_landfill', 'waste_open_dump', 'waste_incineration'],
    what: {
      en: 'What your rubbish gives off once it is buried, dumped or burned.',
      th: 'ก๊าซที่เกิดจากขยะของเราเมื่อถูกฝังกลบ เทกอง หรือเผา',
    },
    where: {
      en: 'The collector’s tickets give the **น้ำหนัก (weight)**. With none, weigh a normal week’s bags. The district office can say where the rubbish goes.',
      th: 'ดู **น้ำหนัก** ในใบชั่งของผู้เก็บขยะ ถ้าไม่มี ให้ชั่งขยะของสัปดาห์ปกติหนึ่งสัปดาห์ และถามสำนักงานเขตหรือเทศบาลว่าขยะไปที่ไหน',
    },
    include: { en: 'Everything that goes into the general bins.', th: 'ขยะทุกอย่างที่ทิ้งลงถังขยะทั่วไป' },
    leaveOut: {
      en: 'What is sold for recycling or composted, which have their own sources, and hazardous or infectious waste.',
      th: 'ของที่ขายรีไซเคิลหรือทำปุ๋ยซึ่งมีแหล่งปล่อยแยก และขยะอันตรายหรือขยะติดเชื้อ',
    },
    mistake: {
      en: 'Entering the collection fee, or one week’s weight as the whole period’s.',
      th: 'กรอกค่าเก็บขยะ หรือกรอกน้ำหนักสัปดาห์เดียวเป็นยอดของทั้งช่วง',
    },
  },
  {
    factorIds: ['waste_compost', 'waste_anaerobic'],
    what: {
      en: 'Food and garden waste that someone else composts or digests for you.',
      th: 'เศษอาหารและเศษกิ่งไม้ใบไม้ที่ส่งให้ผู้อื่นทำปุ๋ยหมักหรือหมักก๊าซ',
    },
    where: {
      en: 'The collector’s record gives the **น้ำหนัก (weight)**. With none, weigh a full bin and count the bins in a week.',
      th: 'ดู **น้ำหนัก** ในบันทึกของผู้รับขยะ ถ้าไม่มี ให้ชั่งถังที่เต็มหนึ่งถังแล้วนับจำนวนถังต่อสัปดาห์',
    },
    include: { en: 'Only what was kept apart and really sent.', th: 'เฉพาะส่วนที่แยกไว้และส่งไปจริง' },
    leaveOut: {
      en: 'Scraps that go into the general bins, or to feed animals.',
      th: 'เศษอาหารที่ทิ้งรวมกับขยะทั่วไป หรือนำไปเลี้ยงสัตว์',
    },
    mistake: { en: 'Counting the same kg under general waste as well.', th: 'นับน้ำหนักเดียวกันซ้ำในขยะทั่วไป' },
  },
  {
    factorIds: ['waste_recycling'],
    what: {
      en: 'Carrying paper, plastic, glass, cans and electronics to the recycler. It is small, but never negative.',
      th: 'การขนกระดาษ พลาสติก แก้ว กระป๋อง และอุปกรณ์อิเล็กทรอนิกส์ไปรีไซเคิล มีค่าน้อยแต่ไม่ติดลบ',
    },
    where: {
      en: 'The scrap buyer’s **ใบรับซื้อ (purchase slip)** gives the weight of each material.',
      th: '**ใบรับซื้อ** ของร้านรับซื้อของเก่าระบุน้ำหนักของวัสดุแต่ละชนิด',
    },
    include: { en: 'All materials together, sold or given away.', th: 'วัสดุทุกชนิดรวมกัน ทั้งที่ขายและที่บริจาค' },
    leaveOut: { en: 'Things reused inside the organization.', th: 'ของที่นำกลับมาใช้ซ้ำภายในองค์กร' },
    mistake: {
      en: 'Typing kg with the unit left at tonnes, or expecting recycling to be subtracted.',
      th: 'กรอกเป็นกิโลกรัมแต่ยังเลือกหน่วยเป็นตัน หรือเข้าใจว่าการรีไซเคิลนำไปหักลบได้',
    },
  },
  {
    factorIds: ['wastewater_municipal'],
    what: {
      en: 'Treating the wastewater that you send to a public plant.',
      th: 'การบำบัดน้ำเสียที่เราส่งเข้าระบบบำบัดของชุมชน',
    },
    where: {
      en: 'The treatment charge on the bill gives **ปริมาณน้ำเสีย (wastewater volume)**. With none, the water that you bought is a cautious stand-in.',
      th: 'ดู **ปริมาณน้ำเสีย** ในใบแจ้งค่าบำบัดน้ำเสีย ถ้าไม่มี ใช้ปริมาณน้ำประปาแทนได้โดยจะสูงกว่าจริงเล็กน้อย',
    },
    include: { en: 'All the water that goes down the public sewer.', th: 'น้ำทั้งหมดที่ปล่อยลงท่อน้ำเสียสาธารณะ' },
    leaveOut: { en: 'Water treated in your own ponds, and water for gardens.', th: 'น้ำที่บำบัดในบ่อของเราเอง และน้ำรดต้นไม้' },
    mistake: { en: 'Typing litres as cubic metres.', th: 'กรอกลิตรเป็นลูกบาศก์เมตร' },
  },
];
