import type { ScopeMode } from '../calculation/footprint';
import type { Scope } from '../catalog/types';
import type { Sector } from '../contract/accounts';
import type { Text } from '../i18n/text';

export const scopeExplanations: Record<Scope, { name: Text; meaning: Text; papers: Text; picture: Text }> = {
  1: {
    name: { en: 'What you emit yourself', th: 'ก๊าซที่องค์กรปล่อยเอง' },
    meaning: {
      en: 'Gas that comes out of things you run: exhaust pipes, stoves, leaking air conditioners and the septic tank.',
      th: 'ก๊าซที่ออกจากสิ่งที่องค์กรใช้และดูแลเอง เช่น ท่อไอเสีย เตา แอร์ที่น้ำยารั่ว และบ่อเกรอะ',
    },
    papers: { en: 'Fuel receipts and repair invoices', th: 'ใบเสร็จค่าน้ำมัน ค่าแก๊ส และใบแจ้งหนี้ค่าซ่อม' },
    picture: {
      en: 'Gas rises from your own building and pickup.',
      th: 'ภาพก๊าซลอยขึ้นจากอาคารและรถกระบะขององค์กร',
    },
  },
  2: {
    name: { en: 'The electricity you buy', th: 'ไฟฟ้าที่องค์กรซื้อ' },
    meaning: {
      en: 'Nothing smokes at your premises, but a power station burned fuel to make each unit that you used. Bought steam counts too.',
      th: 'ที่ทำงานไม่มีควัน แต่โรงไฟฟ้าต้องเผาเชื้อเพลิงเพื่อผลิตไฟทุกหน่วยที่เราใช้ ไอน้ำที่ซื้อมาก็นับด้วย',
    },
    papers: { en: 'Electricity bills, or the landlord’s invoices', th: 'บิลค่าไฟ หรือใบแจ้งหนี้ของเจ้าของอาคาร' },
    picture: {
      en: 'Gas rises from a power station whose line runs to your building.',
      th: 'ภาพก๊าซลอยขึ้นจากโรงไฟฟ้าที่ส่งไฟมายังอาคารขององค์กร',
    },
  },
  3: {
    name: { en: 'What others emit for you', th: 'ก๊าซที่ผู้อื่นปล่อยเพราะเรา' },
    meaning: {
      en: 'Making what you buy, carrying your goods and people, and dealing with your waste. It is often the largest part, and estimates are fine.',
      th: 'การผลิตของที่เราซื้อ การขนส่งสินค้าและคน และการกำจัดขยะของเรา มักเป็นส่วนที่ใหญ่ที่สุด และใช้ค่าประมาณได้',
    },
    papers: {
      en: 'Expense accounts, travel claims and a quick staff survey',
      th: 'บัญชีค่าใช้จ่าย ใบเบิกค่าเดินทาง และการสอบถามพนักงานสั้น ๆ',
    },
    picture: {
      en: 'Gas rises from a supplier’s truck and an aeroplane, away from your building.',
      th: 'ภาพก๊าซลอยขึ้นจากรถของผู้ขายและเครื่องบิน ซึ่งอยู่นอกอาคารขององค์กร',
    },
  },
};

const examples = (
  ...[en1, th1, en2, th2, en3, th3]: [string, string, string, string, string, string]
): Record<Scope, Text> => ({
  1: { en: en1, th: th1 },
  2: { en: en2, th: th2 },
  3: { en: en3, th: th3 },
});

/** Scopes 1, 2 and 3 in turn, each in English and Thai. */
export const sectorExamples: Record<Sector, Record<Scope, Text>> = {
  office: examples(
    'The company car’s fuel, and gas added to the air conditioners',
    'น้ำมันรถบริษัท และน้ำยาแอร์ที่เติม',
    'Air conditioning, lights and computers, even when the landlord bills you',
    'ไฟที่ใช้กับแอร์ หลอดไฟ และคอมพิวเตอร์ แม้จะจ่ายผ่านเจ้าของอาคาร',
    'Commuting, flights, paper and rubbish',
    'การเดินทางมาทำงาน เที่ยวบิน กระดาษ และขยะ',
  ),
  it: examples(
    'Gas added to the server room’s cooling, and the standby generator',
    'น้ำยาแอร์ห้องเซิร์ฟเวอร์ และเครื่องปั่นไฟสำรอง',
    'The office and your own servers',
    'ไฟของสำนักงานและเซิร์ฟเวอร์ของเราเอง',
    'Cloud services, new laptops and working from home',
    'บริการคลาวด์ โน้ตบุ๊กที่ซื้อใหม่ และการทำงานจากบ้าน',
  ),
  finance: examples(
    'Branch cars, and gas added to the air conditioners',
    'รถประจำสาขา และน้ำยาแอร์ที่เติม',
    'The head office, branches and cash machines',
    'ไฟของสำนักงานใหญ่ สาขา และตู้เอทีเอ็ม',
    'The companies that you lend to or invest in, and travel',
    'บริษัทที่องค์กรให้กู้หรือลงทุน และการเดินทาง',
  ),
  retail: examples(
    'Your delivery pickup, and gas added to the chillers',
    'รถกระบะส่งของของร้าน และน้ำยาที่เติมตู้แช่',
    'Shop lights, air conditioning and chillers',
    'ไฟส่องสว่าง แอร์ และตู้แช่ในร้าน',
    'The goods that you stock, packaging and couriers',
    'สินค้าที่ซื้อมาขาย บรรจุภัณฑ์ และบริษัทส่งพัสดุ',
  ),
  property: examples(
    'Gas added to the chillers, the generator and the fire pump',
    'น้ำยาชิลเลอร์ เครื่องปั่นไฟ และปั๊มดับเพลิง',
    'Lifts, lobbies and car parks',
    'ไฟของลิฟต์ พื้นที่ส่วนกลาง และที่จอดรถ',
    'Tenants’ electricity, building work and rubbish',
    'ไฟฟ้าของผู้เช่า งานก่อสร้าง และขยะ',
  ),
  food_manufacturing: examples(
    'The boiler, forklifts, cold room gas and the wastewater pond',
    'หม้อไอน้ำ รถยก น้ำยาห้องเย็น และบ่อบำบัดน้ำเสีย',
    'Production lines and cold rooms',
    'ไฟของสายการผลิตและห้องเย็น',
    'Ingredients, packaging and hired trucks',
    'วัตถุดิบ บรรจุภัณฑ์ และรถขนส่งที่จ้าง',
  ),
  manufacturing: examples(
    'Furnaces, forklifts and gas added to the chillers',
    'เตาเผา รถยก และน้ำยาชิลเลอร์',
    'Machines and compressors, and steam bought from the estate',
    'ไฟของเครื่องจักรและปั๊มลม และไอน้ำที่ซื้อจากนิคม',
    'Steel, plastic, freight and hired staff vans',
    'เหล็ก พลาสติก การขนส่ง และรถรับส่งพนักงานที่จ้าง',
  ),
  construction: examples(
    'Diggers, your trucks, site generators and gas cutting',
    'รถขุด รถบรรทุกของบริษัท เครื่องปั่นไฟหน้างาน และงานตัดแก๊ส',
    'The office and temporary site meters',
    'ไฟของสำนักงานและมิเตอร์ชั่วคราวหน้างาน',
    'Concrete, steel and their delivery',
    'คอนกรีต เหล็ก และการขนส่งวัสดุ',
  ),
  agriculture: examples(
    'Tractors, diesel pumps and fertiliser',
    'รถแทรกเตอร์ เครื่องสูบน้ำดีเซล และปุ๋ย',
    'Electric pumps, fans and cold stores',
    'ไฟของปั๊มน้ำ พัดลมโรงเรือน และห้องเย็น',
    'Packaging, hired trucks and the mill that processes your crop',
    'บรรจุภัณฑ์ รถรับจ้าง และโรงงานที่แปรรูปผลผลิต',
  ),
  logistics: examples(
    'Your own fleet and forklifts',
    'น้ำมันของรถขนส่งและรถยกของบริษัท',
    'Warehouses and depots',
    'ไฟของคลังสินค้าและศูนย์กระจายสินค้า',
    'Subcontracted trucks, sea and air freight, and new vehicles',
    'รถร่วม การขนส่งทางเรือและอากาศ และรถที่ซื้อใหม่',
  ),
  hospitality: examples(
    'Cooking gas, charcoal, your delivery motorcycle and fridge gas',
    'แก๊สหุงต้ม ถ่าน มอเตอร์ไซค์ส่งของของร้าน และน้ำยาตู้เย็น',
    'Air conditioning, fridges and guest rooms',
    'ไฟของแอร์ ตู้เย็น และห้องพัก',
    'Food and drink bought, water, cleaning and food waste',
    'อาหารและเครื่องดื่มที่ซื้อ น้ำประปา งานทำความสะอาด และเศษอาหาร',
  ),
  healthcare: examples(
    'Ambulances, the standby generator and the boiler',
    'รถพยาบาล เครื่องปั่นไฟสำรอง และหม้อไอน้ำ',
    'Wards, theatres and medical equipment',
    'ไฟของหอผู้ป่วย ห้องผ่าตัด และเครื่องมือแพทย์',
    'Supplies, patients’ meals, waste and commuting',
    'เวชภัณฑ์ อาหารผู้ป่วย ขยะ และการเดินทางของบุคลากร',
  ),
  education: examples(
    'School vans, the canteen’s gas and the septic tanks',
    'รถโรงเรียน แก๊สโรงอาหาร และบ่อเกรอะ',
    'Classrooms, laboratories and dormitories',
    'ไฟของห้องเรียน ห้องปฏิบัติการ และหอพัก',
    'Paper, water, rubbish and teachers’ commuting',
    'กระดาษ น้ำประปา ขยะ และการเดินทางของครู',
  ),
  government: examples(
    'Official cars, refuse trucks and mowers',
    'รถราชการ รถเก็บขยะ และเครื่องตัดหญ้า',
    'Offices, street lights and pumps',
    'ไฟของสำนักงาน ไฟถนน และสถานีสูบน้ำ',
    'Paper, official trips and contracted works',
    'กระดาษ การเดินทางไปราชการ และงานจ้างเหมา',
  ),
  other: examples(
    'Your vehicles, cooking gas and gas added to the air conditioners',
    'รถขององค์กร แก๊สหุงต้ม และน้ำยาแอร์ที่เติม',
    'Everything on your electricity bills',
    'ทุกอย่างที่อยู่ในบิลค่าไฟ',
    'Purchases, travel, deliveries and rubbish',
    'ของที่ซื้อ การเดินทาง การขนส่ง และขยะ',
  ),
};

/** How far to go, given the mode of the organization's last assessment, if it has one. */
export const recommendMode = (sector: Sector, lastMode?: ScopeMode): { mode: ScopeMode; why: Text } => {
  if (lastMode) {
    return {
      mode: lastMode,
      why: { en: 'The same as last time, so the results compare.', th: 'เหมือนครั้งก่อน จึงเทียบผลกันได้' },
    };
  }
  if (sector === 'finance') {
    return {
      mode: '123',
      why: {
        en: 'In finance, loans and investments matter most, and they are in Scope 3.',
        th: 'สำหรับธุรกิจการเงิน ส่วนที่สำคัญที่สุดคือสินเชื่อและการลงทุน ซึ่งอยู่ในขอบเขตที่ 3',
      },
    };
  }
  return {
    mode: '12',
    why: { en: 'Best for a first time. You can add the rest later.', th: 'เหมาะกับการทำครั้งแรก เพิ่มส่วนที่เหลือภายหลังได้' },
  };
};
