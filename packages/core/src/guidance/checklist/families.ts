import type { Text } from '../../i18n/text';
import type { Topic } from '../questions/types';

/** Variants that the checklist folds into one row. */
export type Family = {
  name: Text;
  topic: Topic;
  /** A source belongs to the first family that matches its id. */
  ids: RegExp;
  /** Everyday words for all of them, in both languages. */
  words: string;
};

const family = (topic: Topic, ids: RegExp, en: string, th: string, words: string): Family => ({
  name: { en, th },
  topic,
  ids,
  words,
});

/** Commonest first within each scope. */
export const FAMILIES: Family[] = [
  family(
    'vehicle',
    /_road(_|$)/,
    'Fuel for your vehicles',
    'น้ำมันรถขององค์กร',
    'company car pickup truck van motorcycle motorbike fleet น้ำมันรถ เติมน้ำมัน รถยนต์ รถกระบะ รถบรรทุก รถตู้ มอเตอร์ไซค์ รถบริษัท',
  ),
  family(
    'cooling',
    /^refrigerant_/,
    'Air conditioner and fridge gas',
    'น้ำยาแอร์และตู้เย็น',
    'aircon ac conditioning freon coolant chiller freezer cold room leak top-up เติมน้ำยาแอร์ เครื่องปรับอากาศ ตู้แช่ ห้องเย็น ชิลเลอร์',
  ),
  family(
    'drain',
    /^septic_|^wastewater_(anaerobic|shallow)/,
    'Septic tank and wastewater ponds',
    'บ่อเกรอะและบ่อบำบัดน้ำเสีย',
    'sewage methane มีเทน',
  ),
  family(
    'flame',
    /^(lpg_stationary|natural_gas)/,
    'Gas for cooking and heat',
    'แก๊สหุงต้มและก๊าซธรรมชาติ',
    'stove kitchen oven boiler fuel เตา ครัว หม้อไอน้ำ',
  ),
  family(
    'generator',
    /_stationary$/,
    'Fuel for generators and pumps',
    'น้ำมันเครื่องปั่นไฟและเครื่องสูบน้ำ',
    'genset backup standby fire boiler ปั๊ม ไฟสำรอง',
  ),
  family(
    'machinery',
    /_offroad$/,
    'Fuel for forklifts and machinery',
    'เชื้อเพลิงรถยกและเครื่องจักร',
    'tractor digger excavator โฟล์คลิฟท์ ฟอร์คลิฟท์ รถไถ รถขุด แบคโฮ',
  ),
  family('plant', /^bio(mass|gas)/, 'Charcoal, wood and other biomass', 'ถ่าน ฟืน และชีวมวล', 'fuel boiler เชื้อเพลิง'),
  family(
    'factory',
    /^(fuel_oil|kerosene|coal)/,
    'Fuel oil and coal',
    'น้ำมันเตาและถ่านหิน',
    'boiler furnace หม้อไอน้ำ บอยเลอร์',
  ),
  family('extinguisher', /^extinguisher_/, 'Fire extinguishers', 'ถังดับเพลิง', 'drill refill ซ้อมดับเพลิง'),
  family('plant', /^fertiliser_/, 'Fertiliser', 'ปุ๋ย', 'fertilizer npk farm garden ปุ๋ยเคมี สวน ไร่'),
  family('other', /^(acetylene|sf6|reported_scope1)$/, 'Other gases', 'ก๊าซอื่น ๆ', ''),

  family(
    'electricity',
    /^electricity$/,
    'Electricity',
    'ไฟฟ้า',
    'power light bill meter kwh unit mea pea landlord grid ค่าไฟ ค่าไฟฟ้า บิลค่าไฟ หน่วย มิเตอร์ การไฟฟ้า กฟน กฟภ',
  ),
  family('solar', /^memo_/, 'Solar power and green certificates', 'โซลาร์เซลล์และไฟฟ้าสีเขียว', 'renewable พลังงานสะอาด'),
  family(
    'factory',
    /^(purchased_heat_steam|reported_scope2)$/,
    'Steam and other bought energy',
    'ไอน้ำและพลังงานอื่นที่ซื้อ',
    '',
  ),

  family(
    'fuel',
    /^upstream_|_upstream$/,
    'Producing your fuel and electricity',
    'การผลิตเชื้อเพลิงและไฟฟ้าที่ใช้',
    'well-to-tank wtt',
  ),
  family(
    'commute',
    /^(travel_|bus_local|metro|homeworking)/,
    'Staff’s own cars and commuting',
    'รถส่วนตัวและการเดินทางของพนักงาน',
    'commute employee mileage มาทำงาน รถส่วนตัว ค่าเดินทาง',
  ),
  family(
    'flight',
    /^flight_/,
    'Flights',
    'เที่ยวบิน',
    'fly plane airline air ticket business travel เครื่องบิน ตั๋วเครื่องบิน ค่าเดินทาง',
  ),
  family(
    'hotel',
    /^(taxi|coach|train|ferry|hotel_thailand)$/,
    'Taxis, tickets and hotels',
    'แท็กซี่ ตั๋วโดยสาร และโรงแรม',
    'business travel trip ค่าเดินทาง',
  ),
  family('waste', /^waste(water)?_/, 'Waste', 'ขยะและน้ำเสีย', 'rubbish garbage trash refuse bin ของเสีย มูลฝอย'),
  family('water', /^water_/, 'Tap water', 'น้ำประปา', 'bill ค่าน้ำ บิลค่าน้ำ'),
  family('paper', /^paper_/, 'Office paper', 'กระดาษสำนักงาน', 'ream printer copier รีม ถ่ายเอกสาร'),
  family(
    'goods',
    /^(cardboard|plastic|glass|steel|aluminium|fabric|concrete|food)/,
    'Food, materials and packaging',
    'อาหาร วัตถุดิบ และบรรจุภัณฑ์',
    'purchase goods ซื้อ วัสดุ',
  ),
  family(
    'equipment',
    /^spend_(computers|furniture|machinery|air_cond|vehicles|construction)|^it_/,
    'Equipment and buildings bought',
    'สินทรัพย์ถาวรที่ซื้อ',
    'capital fixed asset ครุภัณฑ์ สินค้าทุน',
  ),
  family(
    'freight',
    /^(freight_|delivery_|spend_(courier|warehousing))/,
    'Deliveries by others',
    'การขนส่งโดยผู้อื่น',
    'delivery freight shipping transport logistics lorry ค่าขนส่ง ขนส่งสินค้า ส่งของ รถรับจ้าง',
  ),
  family(
    'building',
    /^(leased_|spend_rent|tenant_|franchise_)/,
    'Rented space, tenants and franchises',
    'พื้นที่เช่า ผู้เช่า และแฟรนไชส์',
    'lease',
  ),
  family('services', /^spend_/, 'Services and supplies', 'บริการและของใช้', 'expense baht'),
  family(
    'shop',
    /^(processing_sold|use_sold|end_of_life)/,
    'Products after you sell them',
    'สินค้าหลังจากขายไปแล้ว',
    'customer downstream ลูกค้า ปลายน้ำ',
  ),
  family(
    'money',
    /^(investments_reported|reported_scope3)$/,
    'Investments and figures from others',
    'การลงทุนและตัวเลขที่ผู้อื่นรายงาน',
    '',
  ),
];

/** Everyday words for one source or a few, besides their names. */
export const SYNONYMS: [ids: RegExp, words: string][] = [
  [/gaso/, 'petrol benzine น้ำมัน เบนซิน ก๊าซโซฮอล์ แก๊สโซฮอล'],
  [/diesel/, 'น้ำมัน โซล่า'],
  [/lpg/, 'gas cylinder propane แก๊ส ถังแก๊ส ค่าแก๊ส'],
  [/^lpg_stationary/, 'แก๊สหุงต้ม'],
  [/^cng_/, 'gas แก๊ส เอ็นจีวี'],
  [/^septic_/, 'toilet restroom ห้องน้ำ ส้วม ถังแซท สิ่งปฏิกูล'],
  [/^wastewater_/, 'effluent cod pond น้ำทิ้ง'],
  [/^biomass_charcoal/, 'grill barbecue เตาถ่าน ปิ้งย่าง'],
  [/^biomass_wood/, 'wood'],
  [/^acetylene/, 'แก๊สเชื่อม'],
  [/^reported_scope1/, 'livestock cattle rice anaesthetic dry ice process ปศุสัตว์ นาข้าว ยาดมสลบ น้ำแข็งแห้ง'],
  [/^reported_scope2/, 'chilled water district cooling น้ำเย็น'],
  [/^reported_scope3/, 'supplier ผู้ขาย ซัพพลายเออร์'],
  [/^memo_own_solar/, 'panel pv rooftop โซล่าเซลล์ แสงอาทิตย์'],
  [/^memo_renewable/, 'i-rec rec ugt tariff'],
  [/^water_mwa/, 'bangkok กปน กรุงเทพ'],
  [/^water_pwa/, 'กปภ ต่างจังหวัด'],
  [/^taxi/, 'grab bolt cab แกร็บ'],
  [/^metro/, 'skytrain subway บีทีเอส รถใต้ดิน'],
  [/^bus_local/, 'songthaew รถเมล์ สองแถว'],
  [/^coach/, 'bus รถบัส'],
  [/^ferry/, 'boat'],
  [/motorcycle/, 'motorbike scooter มอเตอร์ไซค์ มอไซค์ วิน'],
  [/_electric$/, 'ev'],
  [/^homeworking/, 'wfh remote'],
  [/^hotel_/, 'accommodation night ค่าที่พัก'],
  [/^flight_intl/, 'abroad overseas ต่างประเทศ'],
  [/^food_/, 'ingredient grocery ของสด'],
  [/^cardboard/, 'carton ลัง ลูกฟูก'],
  [/^plastic_/, 'bag bottle film ถุง ขวด'],
  [/^aluminium/, 'aluminum อลูมิเนียม'],
  [/^concrete/, 'cement ปูน ซีเมนต์'],
  [/^waste_recycling/, 'recycle scrap ของเก่า'],
  [/^spend_courier/, 'post postage ไปรษณีย์'],
  [/_6wheel|^delivery_/, 'รถหกล้อ'],
  [/_10wheel/, 'รถสิบล้อ'],
  [/^spend_office_supplies/, 'stationery toner เครื่องเขียน หมึก'],
  [/^spend_telecom/, 'mobile wifi มือถือ เน็ต'],
  [/^spend_cloud/, 'server เซิร์ฟเวอร์'],
  [/^spend_professional/, 'audit accountant lawyer legal สอบบัญชี ทนาย'],
  [/^spend_cleaning/, 'cleaner maid laundry แม่บ้าน ซักรีด'],
  [/^spend_security/, 'guard รปภ ยาม'],
  [/^spend_meals/, 'catering จัดเลี้ยง ค่ารับรอง'],
  [/^spend_computers/, 'laptop notebook pc โน้ตบุ๊ก'],
  [/^spend_air_conditioners/, 'ซื้อแอร์'],
  [/^investments_/, 'loan shares หุ้น สินเชื่อ เงินกู้'],
];
