import type { Guide } from './guide';

export const energyGuides: Guide[] = [
  {
    factorIds: ['electricity'],
    sample: 'electricity',
    what: {
      en: 'Power that you buy from the grid. The emissions happen at the power station.',
      th: 'ไฟฟ้าที่ซื้อจากการไฟฟ้า ก๊าซเรือนกระจกเกิดขึ้นที่โรงไฟฟ้า',
    },
    where: {
      en: 'Take **จำนวนหน่วย (units used)** from each electricity bill. One unit is one kWh. On a time-of-use bill, add the **พลังงานไฟฟ้า** rows: on-peak, off-peak and holiday.',
      th: 'ดูช่อง **จำนวนหน่วย** ในใบแจ้งค่าไฟฟ้า 1 หน่วยเท่ากับ 1 kWh ถ้าเป็นมิเตอร์ TOU ให้รวมแถว **พลังงานไฟฟ้า** ทั้ง On Peak, Off Peak และวันหยุด',
    },
    include: {
      en: 'Every meter and every month, and power that you pay for through the landlord.',
      th: 'ทุกมิเตอร์ ทุกเดือน รวมถึงค่าไฟที่จ่ายผ่านเจ้าของอาคาร',
    },
    leaveOut: {
      en: 'Peak demand in kW (พลังไฟฟ้าสูงสุด), and power from your own solar panels.',
      th: 'พลังไฟฟ้าสูงสุด (kW) และไฟฟ้าจากโซลาร์เซลล์ของเราเอง',
    },
    mistake: {
      en: 'Typing the baht or the meter reading instead of the units used.',
      th: 'กรอกยอดเงินบาทหรือเลขอ่านมิเตอร์แทนจำนวนหน่วย',
    },
  },
  {
    factorIds: ['purchased_heat_steam'],
    what: {
      en: 'Steam or heat piped in from someone else’s plant, as on some industrial estates.',
      th: 'ไอน้ำหรือความร้อนที่ซื้อจากโรงงานอื่นผ่านท่อ เช่น ในนิคมอุตสาหกรรม',
    },
    where: {
      en: 'The supplier’s invoice gives the **energy delivered**, in GJ, MMBtu or MWh. Ask for their own factor: ours is a UK stand-in.',
      th: 'ใบแจ้งหนี้ของผู้ขายระบุ **ปริมาณพลังงาน** เป็น GJ, MMBtu หรือ MWh ควรขอค่าการปล่อยจากผู้ขายด้วย เพราะค่าในแอปเป็นของสหราชอาณาจักร',
    },
    include: { en: 'Every month’s deliveries.', th: 'ปริมาณที่รับมาทุกเดือน' },
    leaveOut: {
      en: 'Steam from your own boiler. Enter its fuel instead.',
      th: 'ไอน้ำจากหม้อไอน้ำของเราเอง ให้กรอกเป็นเชื้อเพลิงแทน',
    },
    mistake: {
      en: 'Entering tonnes of steam. Ask the supplier for the energy in them.',
      th: 'กรอกเป็นตันไอน้ำ ให้ขอค่าพลังงานจากผู้ขาย',
    },
  },
  {
    factorIds: ['reported_scope2'],
    what: {
      en: 'Bought energy that the catalog has no factor for, such as chilled water from a building’s or district’s plant.',
      th: 'พลังงานที่ซื้อมาแต่ไม่มีค่าการปล่อยในแอป เช่น น้ำเย็นจากระบบปรับอากาศส่วนกลาง',
    },
    where: {
      en: 'Ask the supplier for a statement of your share in **kg CO₂e**, and name it in the note.',
      th: 'ขอหนังสือแจ้งปริมาณการปล่อยส่วนของเราเป็น **kg CO₂e** จากผู้ขาย แล้วระบุที่มาในหมายเหตุ',
    },
    include: { en: 'Only your share, for this period.', th: 'เฉพาะส่วนของเรา ในช่วงเวลาประเมินนี้' },
    leaveOut: { en: 'Electricity and steam that you have already entered.', th: 'ไฟฟ้าและไอน้ำที่กรอกไว้แล้ว' },
    mistake: {
      en: 'Entering the energy itself. The figure must already be in CO₂e.',
      th: 'กรอกปริมาณพลังงาน ตัวเลขต้องแปลงเป็น CO₂e แล้ว',
    },
  },
  {
    factorIds: ['memo_own_solar'],
    what: {
      en: 'Power from your own panels. It is noted in the report and changes no total: your bills are already lower for it.',
      th: 'ไฟฟ้าจากแผงโซลาร์เซลล์ของเราเอง บันทึกไว้ในรายงานโดยไม่เปลี่ยนยอดรวม เพราะบิลค่าไฟลดลงอยู่แล้ว',
    },
    where: {
      en: 'The inverter’s app or monthly report gives the **yield**, in kWh.',
      th: 'ดู **พลังงานที่ผลิตได้ (Yield)** เป็น kWh ในแอปหรือรายงานของอินเวอร์เตอร์',
    },
    include: { en: 'What the panels made during the period.', th: 'ไฟฟ้าที่ผลิตได้ในช่วงเวลาประเมิน' },
    leaveOut: { en: 'The size of the system in kW or kWp.', th: 'ขนาดติดตั้งของระบบที่เป็น kW หรือ kWp' },
    mistake: {
      en: 'Subtracting it from the electricity bills, which counts the saving twice.',
      th: 'นำไปหักออกจากบิลค่าไฟ ซึ่งเป็นการนับส่วนที่ประหยัดได้ซ้ำสองครั้ง',
    },
  },
  {
    factorIds: ['memo_renewable_certificates'],
    what: {
      en: 'Grid power for which you hold renewable certificates (I-REC) or a green tariff. It gives a second, market-based Scope 2 figure; the total stays the same.',
      th: 'ไฟฟ้าที่มีใบรับรองพลังงานหมุนเวียน (I-REC) หรือซื้อในอัตราไฟฟ้าสีเขียว ใช้คำนวณขอบเขตที่ 2 แบบอิงตลาดเพิ่มอีกค่าหนึ่ง โดยยอดรวมไม่เปลี่ยน',
    },
    where: {
      en: 'The **redemption statement** gives the number of certificates. One certificate is 1 MWh.',
      th: 'ดูจำนวนใบรับรองใน **Redemption Statement** ใบรับรอง 1 หน่วยเท่ากับ 1 MWh',
    },
    include: {
      en: 'Certificates redeemed in the organization’s name for this period, up to the power that you used.',
      th: 'ใบรับรองที่ใช้สิทธิในชื่อองค์กรสำหรับช่วงเวลานี้ ไม่เกินปริมาณไฟฟ้าที่ใช้',
    },
    leaveOut: {
      en: 'Carbon credits, and certificates that are held but not redeemed.',
      th: 'คาร์บอนเครดิต และใบรับรองที่ยังไม่ได้ใช้สิทธิ',
    },
    mistake: {
      en: 'Taking these kWh out of the electricity source. Enter all your electricity there.',
      th: 'หักหน่วยไฟส่วนนี้ออกจากแหล่งปล่อยไฟฟ้า ที่ถูกคือกรอกไฟฟ้าให้ครบทั้งหมด',
    },
  },
  {
    factorIds: [
      'electricity_upstream',
      'upstream_diesel',
      'upstream_gasoline',
      'upstream_lpg',
      'upstream_fuel_oil',
      'upstream_natural_gas',
    ],
    what: {
      en: 'Emissions from producing fuel before it is burned, by you or by the power station.',
      th: 'การปล่อยจากการผลิตเชื้อเพลิงก่อนจะถูกเผา ทั้งที่เราใช้เองและที่โรงไฟฟ้าใช้',
    },
    where: {
      en: 'There is nothing to look up. It **follows the fuel and electricity** that you have entered.',
      th: 'ไม่ต้องหาเอกสารเพิ่ม แอป **คำนวณตามเชื้อเพลิงและไฟฟ้า** ที่กรอกไว้ให้เอง',
    },
    include: {
      en: 'Everything of this kind in Scopes 1 and 2 is included for you.',
      th: 'เชื้อเพลิงหรือไฟฟ้าชนิดนี้ในขอบเขตที่ 1 และ 2 ถูกรวมให้ครบแล้ว',
    },
    leaveOut: {
      en: 'Fuel that staff or hauliers buy for their own vehicles.',
      th: 'น้ำมันที่พนักงานหรือผู้รับจ้างขนส่งเติมรถของตนเอง',
    },
    mistake: {
      en: 'Removing it as double counting. Burning a fuel and producing it are separate emissions.',
      th: 'ลบออกเพราะคิดว่านับซ้ำ การเผาเชื้อเพลิงกับการผลิตเชื้อเพลิงเป็นการปล่อยคนละส่วน',
    },
  },
];
