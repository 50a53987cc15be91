import type { Guide } from './guide';

export const valueChainGuides: Guide[] = [
  {
    factorIds: ['leased_space_electricity'],
    what: {
      en: 'Power in space that you rent but do not run, such as a rack in a data centre or desks in a shared office.',
      th: 'ไฟฟ้าในพื้นที่ที่เราเช่าแต่ไม่ได้ควบคุมเอง เช่น ตู้เซิร์ฟเวอร์ในศูนย์ข้อมูล หรือโต๊ะในออฟฟิศร่วม',
    },
    where: {
      en: 'Ask the operator for your **kWh**, or for the building’s kWh and floor area so that the app can take your share.',
      th: 'ขอ **จำนวนหน่วย (kWh)** ส่วนของเราจากผู้ให้เช่า หรือขอหน่วยไฟและพื้นที่ของทั้งอาคาร แล้วให้แอปแบ่งสัดส่วน',
    },
    include: { en: 'Your share, for the months that you rented.', th: 'เฉพาะส่วนของเรา ในเดือนที่เช่า' },
    leaveOut: {
      en: 'An office or shop that you run yourself. That is Scope 2, even when the landlord sends the bill.',
      th: 'สำนักงานหรือร้านที่เราควบคุมเอง ซึ่งอยู่ในขอบเขตที่ 2 แม้เจ้าของอาคารจะเป็นผู้เรียกเก็บ',
    },
    mistake: { en: 'Entering the same kWh here and under Electricity.', th: 'กรอกหน่วยไฟเดียวกันทั้งที่นี่และในแหล่งปล่อยไฟฟ้า' },
  },
  {
    factorIds: ['spend_rent'],
    what: {
      en: 'A last resort for rented space whose energy you cannot find out: a rough US estimate from the rent.',
      th: 'ทางเลือกสุดท้ายสำหรับพื้นที่เช่าที่ไม่ทราบการใช้พลังงาน ประมาณคร่าว ๆ จากค่าเช่าด้วยค่าของสหรัฐ',
    },
    where: {
      en: 'Take **ค่าเช่า (rent)** for that space from the general ledger, in baht.',
      th: 'ใช้ยอด **ค่าเช่า** ของพื้นที่นั้นจากบัญชีแยกประเภท เป็นเงินบาท',
    },
    include: {
      en: 'Rent and service charges for the period, before VAT.',
      th: 'ค่าเช่าและค่าบริการในช่วงเวลาประเมิน ไม่รวม VAT',
    },
    leaveOut: { en: 'Deposits, and land rent.', th: 'เงินประกันและค่าเช่าที่ดิน' },
    mistake: {
      en: 'Entering the rent of a place whose electricity is already counted.',
      th: 'กรอกค่าเช่าของสถานที่ที่นับค่าไฟไปแล้ว',
    },
  },
  {
    factorIds: ['delivery_downstream'],
    what: {
      en: 'Your products’ onward journey, in transport that the customer pays for.',
      th: 'การขนส่งสินค้าของเราต่อไปยังปลายทาง โดยลูกค้าเป็นผู้จ่ายค่าขนส่ง',
    },
    where: {
      en: 'The sales report gives the **weight** sold to each main customer; a map gives the km. The app multiplies them.',
      th: 'รายงานขายระบุ **น้ำหนัก** ที่ขายให้ลูกค้าหลักแต่ละราย ระยะทางดูจากแผนที่ แล้วแอปจะคูณให้',
    },
    include: { en: 'Goods that customers and distributors collect.', th: 'สินค้าที่ลูกค้าหรือตัวแทนจำหน่ายมารับเอง' },
    leaveOut: {
      en: 'Deliveries that you pay for, which count as upstream transport, and your own trucks.',
      th: 'การขนส่งที่เราจ่ายเองซึ่งนับเป็นการขนส่งต้นน้ำ และรถขององค์กร',
    },
    mistake: {
      en: 'Multiplying the year’s tonnes by the year’s km. Use the distance of one trip.',
      th: 'นำน้ำหนักรวมทั้งปีคูณระยะทางรวมทั้งปี ที่ถูกคือใช้ระยะทางของเที่ยวเดียว',
    },
  },
  {
    factorIds: ['processing_sold_electricity'],
    what: {
      en: 'Power that other factories use to turn what you sold them into a finished product.',
      th: 'ไฟฟ้าที่โรงงานของลูกค้าใช้แปรรูปสินค้าของเราให้เป็นสินค้าสำเร็จรูป',
    },
    where: {
      en: 'Ask your main customers for their **kWh per tonne**; your sales report gives the tonnes.',
      th: 'ถามลูกค้ารายหลักว่าใช้ไฟ **กี่หน่วยต่อตัน** ส่วนจำนวนตันดูจากรายงานขาย',
    },
    include: { en: 'Parts and materials sold in the period.', th: 'ชิ้นส่วนและวัตถุดิบที่ขายในช่วงเวลาประเมิน' },
    leaveOut: {
      en: 'Finished goods, and work that you pay a subcontractor to do.',
      th: 'สินค้าสำเร็จรูป และงานที่เราจ้างผู้อื่นผลิต',
    },
    mistake: {
      en: 'Entering the customer’s whole bill instead of the part for your product.',
      th: 'กรอกค่าไฟทั้งโรงงานของลูกค้า แทนส่วนที่ใช้กับสินค้าของเรา',
    },
  },
  {
    factorIds: ['use_sold_electricity'],
    what: {
      en: 'All the power that the products sold in this period will use in their lifetime.',
      th: 'ไฟฟ้าทั้งหมดที่สินค้าซึ่งขายในช่วงเวลานี้จะใช้ตลอดอายุการใช้งาน',
    },
    where: {
      en: 'The sales report gives the **units sold**. Ask your engineers for one unit’s **lifetime kWh**, from its energy label and expected life.',
      th: 'รายงานขายระบุ **จำนวนที่ขาย** และให้ถามวิศวกรถึง **หน่วยไฟตลอดอายุใช้งาน** ต่อชิ้น จากฉลากประหยัดไฟและอายุของสินค้า',
    },
    include: {
      en: 'Everything sold that plugs in or charges. Add a bill for each model.',
      th: 'สินค้าทุกชิ้นที่เสียบปลั๊กหรือชาร์จไฟ ให้เพิ่มบิลแยกตามรุ่น',
    },
    leaveOut: { en: 'Products sold in earlier years.', th: 'สินค้าที่ขายในปีก่อน ๆ' },
    mistake: { en: 'Counting one year of use, not the whole life.', th: 'นับการใช้งานแค่ปีเดียว แทนที่จะนับตลอดอายุ' },
  },
  {
    factorIds: ['end_of_life_landfill', 'end_of_life_plastic_incineration'],
    what: {
      en: 'What the products and packaging sold in this period give off when customers throw them away.',
      th: 'ก๊าซที่เกิดเมื่อลูกค้าทิ้งสินค้าและบรรจุภัณฑ์ที่เราขายในช่วงเวลานี้',
    },
    where: {
      en: 'The sales report gives the **units sold**, and the product’s specification the **weight** of what is thrown away.',
      th: 'รายงานขายระบุ **จำนวนที่ขาย** และสเปกสินค้าระบุ **น้ำหนัก** ของส่วนที่ถูกทิ้ง',
    },
    include: {
      en: 'Bags, boxes, bottles, and the product itself if it is discarded.',
      th: 'ถุง กล่อง ขวด และตัวสินค้าถ้าต้องทิ้ง',
    },
    leaveOut: {
      en: 'What is eaten or used up, and your own site’s rubbish.',
      th: 'ส่วนที่กินหรือใช้หมดไป และขยะของสถานที่เราเอง',
    },
    mistake: {
      en: 'Entering the full weight under both landfill and incineration. Split it between them.',
      th: 'กรอกน้ำหนักเต็มทั้งในฝังกลบและเผา ให้แบ่งน้ำหนักระหว่างสองวิธี',
    },
  },
  {
    factorIds: ['tenant_electricity'],
    what: { en: 'Power used by tenants in space that you let to them.', th: 'ไฟฟ้าที่ผู้เช่าใช้ในพื้นที่ที่เราให้เช่า' },
    where: {
      en: 'Take **จำนวนหน่วย (units)** from the sub-meter readings or the invoices that you send them.',
      th: 'ดู **จำนวนหน่วย** จากมิเตอร์ย่อยหรือใบแจ้งหนี้ที่เราออกให้ผู้เช่า',
    },
    include: {
      en: 'Every tenant, those billed directly by the utility too.',
      th: 'ผู้เช่าทุกราย รวมถึงรายที่จ่ายตรงกับการไฟฟ้า',
    },
    leaveOut: {
      en: 'Lobbies, lifts and central cooling that you run, which are Scope 2.',
      th: 'โถง ลิฟต์ และแอร์ส่วนกลางที่เราควบคุม ซึ่งอยู่ในขอบเขตที่ 2',
    },
    mistake: {
      en: 'Leaving the tenants’ units inside your own Electricity as well.',
      th: 'ยังรวมหน่วยไฟของผู้เช่าไว้ในแหล่งปล่อยไฟฟ้าของเราด้วย',
    },
  },
  {
    factorIds: ['franchise_electricity'],
    what: {
      en: 'Power used in outlets that others run under your brand.',
      th: 'ไฟฟ้าที่ใช้ในสาขาซึ่งผู้อื่นดำเนินการภายใต้แบรนด์ของเรา',
    },
    where: {
      en: 'Ask franchisees for **จำนวนหน่วย (units used)** on their bills. A typical outlet’s figure will do for the rest.',
      th: 'ขอ **จำนวนหน่วย** ในบิลค่าไฟจากผู้รับสิทธิแฟรนไชส์ สาขาที่ไม่มีข้อมูลให้ใช้ตัวเลขของสาขาทั่วไปแทน',
    },
    include: {
      en: 'Every franchised outlet, for the months that it was open.',
      th: 'ทุกสาขาแฟรนไชส์ เฉพาะเดือนที่เปิดดำเนินการ',
    },
    leaveOut: { en: 'Outlets that you run yourself, which are Scope 2.', th: 'สาขาที่เราดำเนินการเอง ซึ่งอยู่ในขอบเขตที่ 2' },
    mistake: { en: 'Entering only the outlets that answered.', th: 'กรอกเฉพาะสาขาที่ส่งข้อมูลมา' },
  },
  {
    factorIds: ['investments_reported'],
    what: {
      en: 'Your share of the emissions of companies that you invest in or lend to.',
      th: 'การปล่อยของกิจการที่เราลงทุนหรือให้กู้ ตามสัดส่วนของเรา',
    },
    where: {
      en: 'Each company’s annual or sustainability report gives its **Scope 1 and 2 emissions**. Enter your share of them: a tenth, if you own a tenth.',
      th: 'รายงานประจำปีหรือรายงานความยั่งยืนของแต่ละกิจการระบุ **การปล่อยขอบเขตที่ 1 และ 2** ให้กรอกตามสัดส่วนของเรา เช่น ถือหุ้น 10% ก็กรอก 10%',
    },
    include: { en: 'A bill for each company, with its name in the note.', th: 'เพิ่มบิลแยกตามกิจการ และระบุชื่อในหมายเหตุ' },
    leaveOut: { en: 'Subsidiaries already inside your boundary.', th: 'บริษัทย่อยที่อยู่ในขอบเขตขององค์กรแล้ว' },
    mistake: {
      en: 'Entering the money invested, or reading tCO₂e as kg.',
      th: 'กรอกจำนวนเงินลงทุน หรืออ่าน tCO₂e เป็นกิโลกรัม',
    },
  },
  {
    factorIds: ['reported_scope3'],
    what: {
      en: 'An indirect emission that a supplier or consultant has already worked out for you.',
      th: 'การปล่อยทางอ้อมที่ผู้ขายหรือที่ปรึกษาคำนวณมาให้แล้ว',
    },
    where: {
      en: 'Carriers, travel agents and cloud providers may send a **carbon report** in **kg CO₂e**. Name it in the note.',
      th: 'ผู้ขนส่ง บริษัททัวร์ หรือผู้ให้บริการคลาวด์อาจมี **รายงานคาร์บอน** เป็น **kg CO₂e** ให้ระบุที่มาในหมายเหตุ',
    },
    include: {
      en: 'Only your share, for this period, before any offsets.',
      th: 'เฉพาะส่วนของเรา ในช่วงเวลาประเมิน ก่อนหักการชดเชย',
    },
    leaveOut: {
      en: 'The same purchase, if it is entered by spend, weight or distance.',
      th: 'รายการเดียวกันที่กรอกตามค่าใช้จ่าย น้ำหนัก หรือระยะทางไปแล้ว',
    },
    mistake: {
      en: 'Reading tCO₂e as kg, which is 1,000 times too little.',
      th: 'อ่าน tCO₂e เป็นกิโลกรัม ซึ่งต่ำกว่าจริง 1,000 เท่า',
    },
  },
];
