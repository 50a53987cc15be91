import type { Text } from '../i18n/text';

export type TermId =
  | 'footprint'
  | 'greenhouse_gas'
  | 'co2e'
  | 'gwp'
  | 'scope'
  | 'category'
  | 'boundary'
  | 'source'
  | 'factor'
  | 'ghg_protocol'
  | 'tgo'
  | 'biogenic'
  | 'non_kyoto'
  | 'market_based'
  | 'upstream'
  | 'estimate'
  | 'exclusion'
  | 'base_year'
  | 'carbon_credit'
  | 'carbon_neutral'
  | 'verification';

type GlossaryEntry = { name: Text; meaning: Text; seeAlso: TermId[] };

/** Thai names follow TGO's guidance where it has one. */
export const glossary: Record<TermId, GlossaryEntry> = {
  footprint: {
    name: { en: 'Carbon footprint', th: 'คาร์บอนฟุตพริ้นท์' },
    meaning: {
      en: 'All the greenhouse gas that your organization caused in a period, as one figure in tonnes. Think of it as an income statement for emissions: each line comes from a bill or a receipt.',
      th: 'ก๊าซเรือนกระจกทั้งหมดที่องค์กรก่อให้เกิดในช่วงเวลาหนึ่ง รวมเป็นตัวเลขเดียวในหน่วยตัน คล้ายงบกำไรขาดทุนของการปล่อยก๊าซ ทุกบรรทัดมีที่มาจากบิลหรือใบเสร็จ',
    },
    seeAlso: ['greenhouse_gas', 'co2e', 'scope', 'ghg_protocol'],
  },
  greenhouse_gas: {
    name: { en: 'Greenhouse gas', th: 'ก๊าซเรือนกระจก' },
    meaning: {
      en: 'A gas that traps heat and warms the planet. The usual ones are carbon dioxide from burning fuel, methane from rotting waste, and the gases in air conditioners.',
      th: 'ก๊าซที่กักความร้อนและทำให้โลกร้อนขึ้น ที่พบบ่อยคือคาร์บอนไดออกไซด์จากการเผาเชื้อเพลิง มีเทนจากของเสียที่ย่อยสลาย และน้ำยาแอร์',
    },
    seeAlso: ['co2e', 'gwp'],
  },
  co2e: {
    name: { en: 'CO₂e', th: 'CO₂e' },
    meaning: {
      en: 'Carbon dioxide equivalent. Each gas is converted into the amount of CO₂ that would warm as much, the way currencies are converted into baht. 1 tCO₂e is one tonne, or 1,000 kg.',
      th: 'คาร์บอนไดออกไซด์เทียบเท่า คือการแปลงก๊าซทุกชนิดเป็นปริมาณ CO₂ ที่ทำให้โลกร้อนเท่ากัน เหมือนแปลงเงินหลายสกุลเป็นบาท 1 tCO₂e คือ 1 ตัน หรือ 1,000 กก.',
    },
    seeAlso: ['gwp', 'factor'],
  },
  gwp: {
    name: { en: 'Warming potential (GWP)', th: 'ค่าศักยภาพการทำให้เกิดโลกร้อน (GWP)' },
    meaning: {
      en: 'How many kg of CO₂ warm as much as 1 kg of another gas over 100 years. Methane’s is 28 and R-32’s is 677, which is why a small leak matters.',
      th: 'ตัวเลขที่บอกว่าก๊าซ 1 กก. ทำให้โลกร้อนเท่ากับ CO₂ กี่กิโลกรัมในเวลา 100 ปี มีเทนมีค่า 28 และ R-32 มีค่า 677 น้ำยาแอร์รั่วเพียงเล็กน้อยจึงมีผลมาก',
    },
    seeAlso: ['co2e'],
  },
  scope: {
    name: { en: 'Scope', th: 'ขอบเขตที่ 1, 2, 3' },
    meaning: {
      en: 'One of three groups of emissions. Scope 1 comes out of your own equipment. Scope 2 comes from the power station that makes your electricity. Scope 3 is everything else that others emit on your account.',
      th: 'การแบ่งการปล่อยก๊าซเป็นสามกลุ่ม ขอบเขตที่ 1 ออกจากอุปกรณ์ขององค์กรเอง ขอบเขตที่ 2 มาจากโรงไฟฟ้าที่ผลิตไฟให้เรา ขอบเขตที่ 3 คือส่วนที่เหลือซึ่งผู้อื่นปล่อยเพราะกิจกรรมของเรา อบก. เรียกว่า ประเภทที่ 1, 2 และ 3',
    },
    seeAlso: ['category', 'boundary'],
  },
  category: {
    name: { en: 'Scope 3 category', th: 'ประเภทย่อยของขอบเขตที่ 3' },
    meaning: {
      en: 'Scope 3 is split into 15 categories, from purchases to investments. You consider each, count those that matter, and say why the rest were left out. The questions do this for you.',
      th: 'ขอบเขตที่ 3 แบ่งเป็น 15 ประเภทย่อย ตั้งแต่การซื้อสินค้าจนถึงการลงทุน องค์กรต้องพิจารณาทุกข้อ นับข้อที่สำคัญ และบอกเหตุผลของข้อที่ไม่นับ เพียงตอบคำถามในแอปก็ครบขั้นตอนนี้',
    },
    seeAlso: ['scope', 'exclusion'],
  },
  boundary: {
    name: { en: 'Boundary', th: 'ขอบเขตขององค์กร' },
    meaning: {
      en: 'The rule for which places and vehicles are yours. Operational control counts whatever you run, owned or rented. Financial control follows your balance sheet. Keep the same rule every year.',
      th: 'เกณฑ์ว่าสถานที่และรถคันใดนับเป็นขององค์กร แบบควบคุมการดำเนินงานนับทุกอย่างที่เราใช้และดูแล ไม่ว่าเป็นเจ้าของหรือเช่า แบบควบคุมทางการเงินนับตามงบการเงิน ควรใช้เกณฑ์เดิมทุกปี',
    },
    seeAlso: ['scope', 'base_year'],
  },
  source: {
    name: { en: 'Emission source', th: 'แหล่งปล่อย' },
    meaning: {
      en: 'Something that you use or do that gives off greenhouse gas, such as electricity or the pickup’s diesel. You give the amount, and the app works out the gas.',
      th: 'สิ่งที่องค์กรใช้หรือทำแล้วเกิดก๊าซเรือนกระจก เช่น ไฟฟ้า หรือน้ำมันดีเซลของรถกระบะ คุณกรอกเพียงปริมาณที่ใช้ แล้วแอปจะคำนวณเป็นก๊าซให้',
    },
    seeAlso: ['factor'],
  },
  factor: {
    name: { en: 'Emission factor', th: 'ค่าการปล่อย' },
    meaning: {
      en: 'The kg of CO₂e in one unit of something, like a unit price. Quantity × factor = emissions. Each factor here names who published it.',
      th: 'จำนวน กก. CO₂e ต่อหนึ่งหน่วยของสิ่งที่ใช้ คล้ายราคาต่อหน่วย ปริมาณ × ค่าการปล่อย = ก๊าซที่ปล่อย ทุกค่าในแอประบุหน่วยงานที่ประกาศไว้',
    },
    seeAlso: ['co2e', 'tgo'],
  },
  ghg_protocol: {
    name: { en: 'GHG Protocol', th: 'มาตรฐาน GHG Protocol' },
    meaning: {
      en: 'The international accounting standard for greenhouse gas that this app follows. It requires Scopes 1 and 2, and leaves Scope 3 to you.',
      th: 'มาตรฐานสากลสำหรับทำบัญชีก๊าซเรือนกระจกที่แอปนี้ใช้ กำหนดให้ต้องรายงานขอบเขตที่ 1 และ 2 ส่วนขอบเขตที่ 3 เลือกรายงานได้',
    },
    seeAlso: ['scope', 'tgo', 'verification'],
  },
  tgo: {
    name: { en: 'TGO', th: 'อบก. (TGO)' },
    meaning: {
      en: 'The Thailand Greenhouse Gas Management Organization. It publishes the Thai factors used here. It has not certified this app or your result.',
      th: 'องค์การบริหารจัดการก๊าซเรือนกระจก ผู้ประกาศค่าการปล่อยของไทยที่แอปนี้ใช้ อบก. ไม่ได้รับรองแอปนี้หรือผลการประเมินของคุณ',
    },
    seeAlso: ['factor', 'verification'],
  },
  biogenic: {
    name: { en: 'Biogenic CO₂', th: 'CO₂ จากชีวมวล' },
    meaning: {
      en: 'CO₂ from burning what was recently a plant: wood, charcoal, or the biofuel in gasohol and diesel. The standard reports it beside the total and not in it.',
      th: 'CO₂ จากการเผาสิ่งที่มาจากพืช เช่น ฟืน ถ่าน หรือเชื้อเพลิงชีวภาพที่ผสมในแก๊สโซฮอล์และดีเซล (ไบโอจินิคคาร์บอน) มาตรฐานให้รายงานแยก ไม่รวมในยอดรวม',
    },
    seeAlso: ['non_kyoto'],
  },
  non_kyoto: {
    name: { en: 'R-22 and non-Kyoto gases', th: 'R-22 และก๊าซนอกพิธีสารเกียวโต' },
    meaning: {
      en: 'The standard totals only the seven gases of the Kyoto Protocol. R-22, in older air conditioners, warms the planet too but falls under the ozone treaty, so it is reported beside the total.',
      th: 'มาตรฐานรวมยอดเฉพาะก๊าซ 7 ชนิดในพิธีสารเกียวโต น้ำยา R-22 ในแอร์รุ่นเก่าทำให้โลกร้อนเช่นกัน แต่อยู่ใต้ข้อตกลงเรื่องชั้นโอโซน จึงรายงานแยกจากยอดรวม',
    },
    seeAlso: ['gwp', 'biogenic'],
  },
  market_based: {
    name: { en: 'Location-based and market-based', th: 'คิดตามพื้นที่ และคิดตามสัญญาซื้อไฟ' },
    meaning: {
      en: 'Two ways to count electricity. Location-based uses the national grid’s average, and is the one in your total. Market-based counts the kWh under renewable certificates as zero, and is shown beside it.',
      th: 'การนับไฟฟ้ามีสองวิธี แบบตามพื้นที่ (location-based) ใช้ค่าเฉลี่ยของระบบไฟฟ้าทั้งประเทศ และเป็นค่าที่ใช้ในยอดรวม แบบตามสัญญาซื้อไฟ (market-based) นับหน่วยที่มีใบรับรองพลังงานหมุนเวียนเป็นศูนย์ และแสดงไว้ข้างกัน',
    },
    seeAlso: ['scope'],
  },
  upstream: {
    name: { en: 'Upstream', th: 'ต้นน้ำ' },
    meaning: {
      en: 'What happens before something reaches you, such as drilling and refining your diesel. Downstream is what happens after you sell something.',
      th: 'สิ่งที่เกิดขึ้นก่อนของจะมาถึงเรา เช่น การขุดเจาะและกลั่นน้ำมันดีเซล ส่วนปลายน้ำคือสิ่งที่เกิดขึ้นหลังจากเราขายสินค้าไปแล้ว',
    },
    seeAlso: ['category'],
  },
  estimate: {
    name: { en: 'Estimate', th: 'ค่าประมาณ' },
    meaning: {
      en: 'A figure that was worked out and not read from a document. It is allowed, and better than a gap. The report shows how each was made.',
      th: 'ตัวเลขที่คำนวณขึ้น ไม่ได้อ่านจากเอกสารโดยตรง ใช้ได้ และดีกว่าเว้นว่างไว้ รายงานจะแสดงวิธีประมาณของทุกรายการ',
    },
    seeAlso: ['exclusion'],
  },
  exclusion: {
    name: { en: 'Exclusion', th: 'รายการที่ไม่ได้นับ' },
    meaning: {
      en: 'Something that is not in your footprint. The standard asks you to list each with its reason, so the report makes that list from your answers.',
      th: 'สิ่งที่ไม่ได้รวมอยู่ในคาร์บอนฟุตพริ้นท์ มาตรฐานกำหนดให้แสดงรายการพร้อมเหตุผล รายงานจึงจัดทำให้จากคำตอบของคุณ',
    },
    seeAlso: ['category', 'boundary'],
  },
  base_year: {
    name: { en: 'Base year', th: 'ปีฐาน' },
    meaning: {
      en: 'The year that later years are measured against. Here it is your first finalized full year.',
      th: 'ปีที่ใช้เป็นจุดตั้งต้นเพื่อเทียบกับปีต่อ ๆ ไป ในแอปนี้คือปีเต็มปีแรกที่ยืนยันผลแล้ว',
    },
    seeAlso: ['boundary'],
  },
  carbon_credit: {
    name: { en: 'Carbon credit', th: 'คาร์บอนเครดิต' },
    meaning: {
      en: 'A certificate for one tonne of CO₂e cut or captured by someone else’s project. Buying credits offsets your emissions, but never lowers the footprint that you report.',
      th: 'ใบรับรองว่าโครงการของผู้อื่นลดหรือดูดกลับก๊าซได้ 1 ตัน CO₂e การซื้อเครดิตเป็นการชดเชย แต่ไม่ทำให้ตัวเลขคาร์บอนฟุตพริ้นท์ที่รายงานลดลง',
    },
    seeAlso: ['carbon_neutral'],
  },
  carbon_neutral: {
    name: { en: 'Carbon neutral', th: 'ความเป็นกลางทางคาร์บอน' },
    meaning: {
      en: 'Credits were bought for every tonne in the scopes and period that you assessed. It does not mean that you emitted nothing, and it is not net zero.',
      th: 'การซื้อเครดิตชดเชยครบทุกตันของขอบเขตและช่วงเวลาที่ประเมิน ไม่ได้แปลว่าองค์กรไม่ปล่อยก๊าซ และไม่ใช่การปล่อยสุทธิเป็นศูนย์ (net zero)',
    },
    seeAlso: ['carbon_credit', 'verification'],
  },
  verification: {
    name: { en: 'Verification', th: 'การทวนสอบ' },
    meaning: {
      en: 'An independent check of your figures, like an audit. This app does not verify. Registering with TGO needs a verifier, who will ask for the bills behind each entry.',
      th: 'การตรวจตัวเลขโดยผู้ตรวจอิสระ คล้ายการสอบบัญชี แอปนี้ไม่ได้ทวนสอบให้ หากจะขึ้นทะเบียนกับ อบก. ต้องมีผู้ทวนสอบ ซึ่งจะขอดูบิลของแต่ละรายการ',
    },
    seeAlso: ['tgo'],
  },
};
