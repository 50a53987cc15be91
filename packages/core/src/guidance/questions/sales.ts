import { card, option } from './choices';
import type { Question } from './types';

export const processing: Question = {
  id: 'processing',
  scope: 3,
  category: 's3_cat10',
  topic: 'factory',
  sectors: ['food_manufacturing', 'manufacturing', 'agriculture'],
  ask: {
    en: 'Do other businesses make something from what you sell?',
    th: 'ลูกค้านำสินค้าขององค์กรไปผลิตหรือแปรรูปต่อหรือไม่',
  },
  hint: { en: 'Parts, ingredients or raw crops, for example.', th: 'เช่น ชิ้นส่วน วัตถุดิบ หรือผลผลิตทางการเกษตร' },
  whomToAsk: {
    en: 'Ask sales whether your largest customers are factories.',
    th: 'ถามฝ่ายขายว่าลูกค้ารายใหญ่เป็นโรงงานหรือไม่',
  },
  subject: { en: 'Processing by customers', th: 'การแปรรูปโดยลูกค้า' },
  absent: { en: 'Nothing is sold for further processing.', th: 'ไม่มีสินค้าที่ขายเพื่อนำไปแปรรูปต่อ' },
  followUp: {
    ask: { en: 'What can they tell you?', th: 'ลูกค้าให้ข้อมูลอะไรได้' },
    choices: [
      card('processing_sold_electricity', 'The electricity that it takes', 'หน่วยไฟฟ้าที่ใช้แปรรูป'),
      card('reported_scope3:s3_cat10', 'A figure in kg CO₂e', 'ตัวเลขเป็น กก. CO₂e'),
    ],
  },
};

export const productUse: Question = {
  id: 'product_use',
  scope: 3,
  category: 's3_cat11',
  topic: 'electricity',
  sectors: ['manufacturing', 'retail', 'property', 'construction', 'agriculture'],
  ask: { en: 'Do you sell anything that uses electricity or fuel?', th: 'ขายสินค้าที่ต้องใช้ไฟฟ้าหรือเชื้อเพลิงหรือไม่' },
  hint: { en: 'Appliances, machines, vehicles or buildings.', th: 'เช่น เครื่องใช้ไฟฟ้า เครื่องจักร ยานพาหนะ หรืออาคาร' },
  whomToAsk: {
    en: 'Ask the product team for the power rating, the lifetime and the number sold.',
    th: 'ขอกำลังไฟ อายุการใช้งาน และจำนวนที่ขายจากฝ่ายผลิตภัณฑ์',
  },
  subject: { en: 'Energy used by products sold', th: 'พลังงานที่สินค้าที่ขายใช้' },
  absent: { en: 'Nothing sold uses energy.', th: 'ไม่มีสินค้าที่ขายที่ต้องใช้พลังงาน' },
  followUp: {
    ask: { en: 'What does it use?', th: 'สินค้าใช้พลังงานอะไร' },
    choices: [
      card('use_sold_electricity', 'Electricity', 'ไฟฟ้า'),
      option('fuel', 'Fuel or gas', 'น้ำมันหรือแก๊ส', { notCovered: true }),
      card('reported_scope3:s3_cat11', 'We have a figure in kg CO₂e', 'มีตัวเลขเป็น กก. CO₂e'),
    ],
  },
};

export const endOfLife: Question = {
  id: 'end_of_life',
  scope: 3,
  category: 's3_cat12',
  topic: 'waste',
  sectors: ['retail', 'food_manufacturing', 'manufacturing', 'property', 'hospitality'],
  ask: {
    en: 'Do customers throw away your products or their packaging?',
    th: 'สินค้าหรือบรรจุภัณฑ์ที่ขายไปกลายเป็นขยะของลูกค้าหรือไม่',
  },
  hint: { en: 'Takeaway boxes and bags count.', th: 'กล่องและถุงใส่อาหารกลับบ้านก็นับ' },
  whomToAsk: {
    en: 'Ask purchasing for the weight of the packaging bought: about as much is thrown away.',
    th: 'ขอน้ำหนักบรรจุภัณฑ์ที่ซื้อจากฝ่ายจัดซื้อ ปริมาณที่ถูกทิ้งจะใกล้เคียงกัน',
  },
  subject: { en: 'Disposal of products sold', th: 'การกำจัดซากสินค้าที่ขาย' },
  absent: { en: 'Nothing sold becomes waste.', th: 'ไม่มีสินค้าที่ขายที่กลายเป็นขยะ' },
  followUp: {
    ask: { en: 'Where does it end up? If you don’t know, choose landfill.', th: 'ถูกกำจัดอย่างไร ถ้าไม่ทราบให้เลือกฝังกลบ' },
    choices: [
      card('end_of_life_landfill', 'Landfill', 'ฝังกลบ'),
      card('waste_recycling:s3_cat12', 'Recycled', 'รีไซเคิล'),
      card('end_of_life_plastic_incineration', 'Plastic, incinerated', 'พลาสติกเข้าเตาเผา'),
      card('waste_incineration:s3_cat12', 'Other material, incinerated', 'วัสดุอื่นเข้าเตาเผา'),
    ],
  },
};

export const tenants: Question = {
  id: 'tenants',
  scope: 3,
  category: 's3_cat13',
  topic: 'building',
  sectors: ['property'],
  ask: { en: 'Do you rent out space to others?', th: 'มีพื้นที่ให้ผู้อื่นเช่าหรือไม่' },
  whomToAsk: {
    en: 'Look for rental income in the accounts, and ask who reads the tenants’ meters.',
    th: 'ดูว่ามีรายได้ค่าเช่าในบัญชีหรือไม่ และถามว่าใครจดมิเตอร์ของผู้เช่า',
  },
  subject: { en: 'Tenants', th: 'ผู้เช่า' },
  absent: { en: 'Nothing is rented out.', th: 'ไม่มีสินทรัพย์ให้เช่า' },
  adds: ['tenant_electricity'],
  note: {
    en: 'If their power comes through your meter, leave their units out of your own Electricity, so that they count once.',
    th: 'ถ้าผู้เช่าใช้ไฟผ่านมิเตอร์ขององค์กร อย่ารวมหน่วยของผู้เช่าไว้ในไฟฟ้าขององค์กร เพื่อไม่ให้นับซ้ำ',
  },
};

export const franchises: Question = {
  id: 'franchises',
  scope: 3,
  category: 's3_cat14',
  topic: 'shop',
  sectors: ['retail', 'hospitality'],
  ask: { en: 'Do others run franchises of your brand?', th: 'มีผู้ซื้อแฟรนไชส์ของแบรนด์องค์กรไปเปิดสาขาหรือไม่' },
  hint: { en: 'Say no if you bought the franchise.', th: 'ถ้าองค์กรเป็นฝ่ายซื้อแฟรนไชส์ ให้ตอบว่าไม่' },
  whomToAsk: {
    en: 'Look for franchise fees or royalties among your income.',
    th: 'ดูว่ามีรายได้ค่าแฟรนไชส์หรือค่าสิทธิในบัญชีหรือไม่',
  },
  subject: { en: 'Franchisees', th: 'ผู้รับสิทธิแฟรนไชส์' },
  absent: { en: 'The organization grants no franchises.', th: 'องค์กรไม่ได้ขายแฟรนไชส์' },
  adds: ['franchise_electricity'],
};

export const investments: Question = {
  id: 'investments',
  scope: 3,
  category: 's3_cat15',
  topic: 'money',
  sectors: ['finance'],
  ask: { en: 'Do you hold shares in other companies, or lend to them?', th: 'ถือหุ้นหรือให้กู้แก่บริษัทอื่นหรือไม่' },
  hint: { en: 'Bank deposits do not count.', th: 'ไม่นับเงินฝากธนาคาร' },
  whomToAsk: {
    en: 'Look under investments and loans in the balance sheet, or ask the finance director.',
    th: 'ดูหัวข้อเงินลงทุนและเงินให้กู้ยืมในงบการเงิน หรือถามผู้บริหารฝ่ายการเงิน',
  },
  subject: { en: 'Investments and loans', th: 'เงินลงทุนและเงินให้กู้ยืม' },
  absent: { en: 'The organization holds no such investments.', th: 'องค์กรไม่มีเงินลงทุนลักษณะนี้' },
  followUp: {
    ask: { en: 'Do those companies report their emissions?', th: 'บริษัทเหล่านั้นรายงานการปล่อยก๊าซเรือนกระจกหรือไม่' },
    choices: [
      card('investments_reported', 'Companies that do', 'มีบริษัทที่รายงาน'),
      option('unreported', 'Companies that do not', 'มีบริษัทที่ไม่รายงาน', { notCovered: true }),
    ],
  },
};
