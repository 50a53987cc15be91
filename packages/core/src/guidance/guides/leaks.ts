import type { Guide } from './guide';

export const leakGuides: Guide[] = [
  {
    factorIds: [
      'refrigerant_r32',
      'refrigerant_r410a',
      'refrigerant_r134a',
      'refrigerant_r404a',
      'refrigerant_r407c',
      'refrigerant_r125',
    ],
    sample: 'refrigerant',
    what: {
      en: 'The gas inside air conditioners, fridges and cold rooms. What a technician adds replaces what leaked, and one kg warms like hundreds or thousands of kg of CO₂.',
      th: 'น้ำยาในเครื่องปรับอากาศ ตู้เย็น และห้องเย็น ที่ช่างเติมเข้าไปก็คือส่วนที่รั่วออกมา น้ำยา 1 กก. ทำให้โลกร้อนเท่ากับ CO₂ หลายร้อยถึงหลายพันกิโลกรัม',
    },
    where: {
      en: 'Look on repair invoices for **เติมน้ำยาแอร์ (gas added)**, in kg. The plate on the outdoor unit names the gas.',
      th: 'หารายการ **เติมน้ำยาแอร์** (กก.) ในใบเสร็จค่าซ่อม ชนิดน้ำยาดูได้จากป้ายที่คอยล์ร้อน',
    },
    include: {
      en: 'Every top-up in the period, company vehicles’ too. If none was added, enter 0.',
      th: 'ทุกครั้งที่เติมในช่วงเวลาประเมิน รวมถึงแอร์รถขององค์กร ถ้าไม่ได้เติมเลยให้กรอก 0',
    },
    leaveOut: {
      en: 'Cleaning visits with no gas, and the first charge of a new unit.',
      th: 'การล้างแอร์ที่ไม่ได้เติมน้ำยา และน้ำยาที่มากับเครื่องใหม่',
    },
    mistake: {
      en: 'Entering the capacity on the plate. Also, “ปอนด์” on a slip is often a pressure, not a weight: ask the technician for kg.',
      th: 'กรอกปริมาณบรรจุตามป้ายเครื่อง และคำว่า “ปอนด์” ในใบซ่อมมักหมายถึงแรงดัน ไม่ใช่น้ำหนัก ให้ถามช่างว่าเติมกี่กิโลกรัม',
    },
  },
  {
    factorIds: ['refrigerant_r22'],
    sample: 'refrigerant',
    what: {
      en: 'The gas in older air conditioners. It is not one of the gases that the standard totals, so the report shows it beside the scopes.',
      th: 'น้ำยาในเครื่องปรับอากาศรุ่นเก่า ไม่อยู่ในกลุ่มก๊าซที่มาตรฐานให้นับรวม รายงานจึงแสดงแยกจากยอดรวม',
    },
    where: {
      en: 'Look on repair invoices for **เติมน้ำยาแอร์ R-22 (gas added)**, in kg.',
      th: 'หารายการ **เติมน้ำยาแอร์ R-22** (กก.) ในใบเสร็จค่าซ่อม',
    },
    include: {
      en: 'Every top-up in the period. If none was added, enter 0.',
      th: 'ทุกครั้งที่เติมในช่วงเวลาประเมิน ถ้าไม่ได้เติมเลยให้กรอก 0',
    },
    leaveOut: {
      en: 'R-32 and R-410A, which do count in Scope 1 and have their own sources.',
      th: 'R-32 และ R-410A ซึ่งนับในขอบเขตที่ 1 และมีแหล่งปล่อยแยก',
    },
    mistake: {
      en: 'Entering the capacity on the plate, or a pressure in “ปอนด์”, instead of the kg added.',
      th: 'กรอกปริมาณบรรจุตามป้ายเครื่อง หรือแรงดันเป็น “ปอนด์” แทนกิโลกรัมที่เติม',
    },
  },
  {
    factorIds: ['sf6'],
    what: {
      en: 'The insulating gas in high-voltage switchgear. One kg warms like 23,500 kg of CO₂.',
      th: 'ก๊าซฉนวนในอุปกรณ์ตัดตอนไฟฟ้าแรงสูง 1 กก. ทำให้โลกร้อนเท่ากับ CO₂ 23,500 กก.',
    },
    where: {
      en: 'The substation’s maintenance report gives **SF6 refilled**, in kg.',
      th: 'ดูรายการ **เติมก๊าซ SF6** (กก.) ในรายงานบำรุงรักษาสถานีไฟฟ้า',
    },
    include: {
      en: 'Top-ups of switchgear that you own. If there were none, enter 0.',
      th: 'ก๊าซที่เติมในอุปกรณ์ขององค์กร ถ้าไม่ได้เติมให้กรอก 0',
    },
    leaveOut: {
      en: 'The utility’s equipment, and gas that was recovered and put back.',
      th: 'อุปกรณ์ของการไฟฟ้า และก๊าซที่ดูดเก็บแล้วเติมกลับ',
    },
    mistake: {
      en: 'Entering the gas sealed inside the equipment. Only what leaked counts.',
      th: 'กรอกปริมาณก๊าซทั้งหมดในอุปกรณ์ ที่ต้องนับคือส่วนที่รั่วเท่านั้น',
    },
  },
  {
    factorIds: ['extinguisher_co2', 'extinguisher_hfc227ea'],
    what: {
      en: 'Gas let out of fire extinguishers, or of a server room’s fire system.',
      th: 'ก๊าซที่ฉีดออกจากถังดับเพลิง หรือจากระบบดับเพลิงของห้องเซิร์ฟเวอร์',
    },
    where: {
      en: 'The refill invoice lists **อัดบรรจุใหม่ (refilled)**, with the number of cylinders and their size in pounds or kg.',
      th: 'ใบเสร็จระบุรายการ **อัดบรรจุใหม่** พร้อมจำนวนถังและขนาดเป็นปอนด์หรือกิโลกรัม',
    },
    include: { en: 'Those emptied in fire drills, as well as in fires.', th: 'ถังที่ใช้ซ้อมดับเพลิงด้วย ไม่ใช่เฉพาะที่ใช้จริง' },
    leaveOut: {
      en: 'Dry powder, foam and water extinguishers, and any that were only inspected.',
      th: 'ถังผงเคมีแห้ง โฟม และน้ำ รวมถึงถังที่แค่ตรวจสภาพ',
    },
    mistake: {
      en: 'Counting every extinguisher on the wall, not only those refilled.',
      th: 'นับถังทุกใบที่ติดตั้ง แทนที่จะนับเฉพาะถังที่อัดใหม่',
    },
  },
  {
    factorIds: ['septic_tank'],
    what: {
      en: 'Methane from toilets that drain to a septic tank. It is worked out from people and days.',
      th: 'ก๊าซมีเทนจากห้องน้ำที่ต่อลงบ่อเกรอะ คำนวณจากจำนวนคนและจำนวนวัน',
    },
    where: {
      en: 'There is no bill. Ask HR for the **average headcount** and the **working days** in the period; the app multiplies them.',
      th: 'ไม่มีบิล ให้ถามฝ่ายบุคคลถึง **จำนวนพนักงานเฉลี่ย** และ **จำนวนวันทำงาน** แล้วแอปจะคูณให้',
    },
    include: {
      en: 'Everyone who works on the site, contract cleaners and guards too.',
      th: 'ทุกคนที่ทำงานประจำในสถานที่ รวมถึงแม่บ้านและ รปภ.',
    },
    leaveOut: {
      en: 'Holidays, days worked from home, and buildings that drain to an aerated treatment plant.',
      th: 'วันหยุด วันที่ทำงานจากบ้าน และอาคารที่ใช้ระบบบำบัดแบบเติมอากาศ',
    },
    mistake: { en: 'Entering the number of people alone, without the days.', th: 'กรอกแต่จำนวนคน โดยไม่ได้คูณจำนวนวัน' },
  },
  {
    factorIds: ['wastewater_anaerobic', 'wastewater_shallow_lagoon'],
    what: {
      en: 'Methane from wastewater that you treat yourself in a pond or tank with no aeration.',
      th: 'ก๊าซมีเทนจากน้ำเสียที่บำบัดเองในบ่อหรือถังที่ไม่เติมอากาศ',
    },
    where: {
      en: 'The treatment log gives the **flow in m³**, and the laboratory’s report the incoming **COD in mg/L**. The app multiplies them.',
      th: 'สมุดบันทึกระบบบำบัดระบุ **ปริมาณน้ำเสีย (ลบ.ม.)** และใบผลวิเคราะห์ระบุ **ค่า COD (มก./ลิตร)** ของน้ำเข้า แอปจะคูณให้',
    },
    include: { en: 'All the water that enters the unaerated stage.', th: 'น้ำเสียทั้งหมดที่เข้าบ่อแบบไม่เติมอากาศ' },
    leaveOut: {
      en: 'Well-run aerated ponds, and water sent to a public sewer. The factor assumes that no methane is captured.',
      th: 'บ่อเติมอากาศที่เดินระบบปกติ และน้ำที่ส่งเข้าท่อสาธารณะ ค่านี้ใช้กับบ่อที่ไม่ได้เก็บก๊าซมีเทน',
    },
    mistake: { en: 'Using BOD, or the COD of the treated water going out.', th: 'ใช้ค่า BOD หรือใช้ค่า COD ของน้ำที่บำบัดแล้ว' },
  },
  {
    factorIds: ['fertiliser_nitrogen'],
    what: {
      en: 'Nitrous oxide that soil gives off after nitrogen fertiliser is spread.',
      th: 'ก๊าซไนตรัสออกไซด์ที่ดินปล่อยออกมาหลังใส่ปุ๋ยไนโตรเจน',
    },
    where: {
      en: 'Receipts give the bags and their weight. The **first number of the formula** on the bag is the percentage of nitrogen: 15 in 15-15-15.',
      th: 'ใบเสร็จระบุจำนวนกระสอบและน้ำหนัก **เลขตัวแรกของสูตรปุ๋ย** คือร้อยละของไนโตรเจน เช่น 15 ในสูตร 15-15-15',
    },
    include: {
      en: 'Fields, lawns and gardens. Add a bill for each formula, urea too.',
      th: 'ทั้งแปลงปลูก สนามหญ้า และสวน ให้เพิ่มบิลแยกตามสูตรปุ๋ย รวมถึงยูเรีย',
    },
    leaveOut: {
      en: 'Bags still in the store, and flooded rice, which this factor does not fit.',
      th: 'ปุ๋ยที่ยังอยู่ในโกดัง และนาข้าวน้ำขังซึ่งใช้ค่านี้ไม่ได้',
    },
    mistake: {
      en: 'Entering the whole weight of the bags instead of their nitrogen.',
      th: 'กรอกน้ำหนักปุ๋ยทั้งหมดแทนน้ำหนักไนโตรเจน',
    },
  },
  {
    factorIds: ['fertiliser_urea_co2'],
    what: { en: 'Urea also gives off CO₂ as it breaks down in the soil.', th: 'ปุ๋ยยูเรียปล่อย CO₂ ด้วยเมื่อสลายตัวในดิน' },
    where: {
      en: 'Look on the receipts for **ปุ๋ยยูเรีย (urea)**, with the number of bags and their weight.',
      th: 'หารายการ **ปุ๋ยยูเรีย** ในใบเสร็จ พร้อมจำนวนกระสอบและน้ำหนัก',
    },
    include: { en: 'The whole weight of the urea spread in the period.', th: 'น้ำหนักยูเรียทั้งหมดที่ใส่ในช่วงเวลาประเมิน' },
    leaveOut: { en: 'Other formulas, and manure.', th: 'ปุ๋ยสูตรอื่นและปุ๋ยคอก' },
    mistake: {
      en: 'Stopping here. The same bags also go under the nitrogen source, for a different gas.',
      th: 'กรอกแค่รายการนี้ ปุ๋ยชุดเดียวกันต้องกรอกในแหล่งปล่อยไนโตรเจนด้วย เพราะเป็นก๊าซคนละชนิด',
    },
  },
  {
    factorIds: ['reported_scope1'],
    what: {
      en: 'A direct emission that the catalog has no factor for, such as livestock, anaesthetic gas or a chemical process.',
      th: 'การปล่อยทางตรงที่ไม่มีค่าการปล่อยในแอป เช่น ปศุสัตว์ ก๊าซดมยาสลบ หรือกระบวนการทางเคมี',
    },
    where: {
      en: 'Take the figure in **kg CO₂e** or **tCO₂e** from an engineer’s or consultant’s calculation, and name it in the note.',
      th: 'ใช้ตัวเลข **kg CO₂e** หรือ **tCO₂e** จากรายการคำนวณของวิศวกรหรือที่ปรึกษา แล้วระบุที่มาในหมายเหตุ',
    },
    include: {
      en: 'Only this period, and only sites inside your boundary.',
      th: 'เฉพาะช่วงเวลาประเมินนี้ และเฉพาะสถานที่ในขอบเขตขององค์กร',
    },
    leaveOut: { en: 'Anything already entered under another source.', th: 'สิ่งที่กรอกไว้ในแหล่งปล่อยอื่นแล้ว' },
    mistake: {
      en: 'Entering kg of the gas itself, or tonnes as kg. The figure must already be in CO₂e.',
      th: 'กรอกน้ำหนักของตัวก๊าซ หรือกรอกตันเป็นกิโลกรัม ตัวเลขต้องแปลงเป็น CO₂e แล้ว',
    },
  },
];
