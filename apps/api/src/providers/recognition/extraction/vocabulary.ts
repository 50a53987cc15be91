import type { UnitId } from '@footprint/core/i18n/units';
import { phrases, type Matcher } from './phrases';

export type BillKind = 'electricity' | 'water' | 'fuel';

/** The name of the first matcher that fits. */
export const firstMatch = <Name extends string>(table: Partial<Record<Name, Matcher>>, text: string): Name | null =>
  text === '' ? null : ((Object.keys(table) as Name[]).find((name) => table[name]?.(text)) ?? null);

export const KINDS: Record<BillKind, Matcher> = {
  electricity: phrases('ไฟฟ้า ค่าไฟ', /electric|kwh|\b[MP]EA\b/i),
  water: phrases('ประปา ค่าน้ำใช้ ใช้น้ำ น้ำใช้ ลบ.ม ลูกบาศก์', /water|\b[MP]WA\b|\bm[3³]|ค่าน้ำ(?!มัน|ยา)/i),
  fuel: phrases('น้ำมัน ดีเซล แก๊ส เบนซิน หัวจ่าย', /diesel|gasohol|gasoline|petrol|fuel|\bpump\b|\b(NGV|CNG|LPG)\b/i),
};

/** What a label says of its figure. The first that fits wins: "ค่าพลังงานไฟฟ้า" is money, though it names energy. */
export const ROLES = {
  other: phrases(
    'เฉลี่ย ปีก่อน ปีที่แล้ว ประวัติ ย้อนหลัง สะสม คะแนน แต้ม บัญชี เลขที่ รหัส หมายเลข ทะเบียน เลขไมล์ หัวจ่าย โทร ขนาด ประเภท น้ำมันเครื่อง หล่อลื่น ผู้ใช้ ขายคืน สายจด',
    /average|daily|per day|last year|history|to date|points|account|\bno\b(?!\.? of)|number(?! of)|\bid\b|\bref\b|odo|mileage|pump|nozzle|\btel\b|\bdays\b|tariff|size|export|engine oil|lubric|จำนวนวัน/i,
  ),
  demand: phrases('พลังไฟฟ้าสูงสุด ความต้องการ กิโลวาร์', /demand|\bkw\b|kvar|กิโลวัตต์(?! ?-?(ชั่ว|ชม))|กว\./i),
  multiplier: phrases('ตัวคูณ', /multipl|\bct\b|meter (constant|factor)/i),
  price: phrases(
    'ราคา อัตรา หน่วยละ ลิตรละ บาท/ /ลิตร /หน่วย ต่อลิตร ต่อหน่วย',
    /price|\brate\b|@|\s[x×*%]$|(\/|\bper) ?(l|kwh|kg|unit|m[3³])/i,
  ),
  money: phrases(
    'บาท เงิน ภาษี มูลค่า ค่าพลังงาน ค่าไฟ ค่าน้ำ ค่าบริการ ชำระ ส่วนลด ทั้งสิ้น',
    /baht|thb|฿|\$|amount|charge|\bvat\b|\btax\b|cost|\bdue\b|cash|paid|\bsale\b|sub ?total|\bft\b/i,
  ),
  earlier: phrases('เดือนก่อน เดือนที่แล้ว', /(last|previous|prior) (month|bill|period)/i),
  reading: phrases(
    'เลขอ่าน ครั้งก่อน ครั้งหลัง เลขในมาตร เลขมาตร เลขมิเตอร์ จดครั้ง อ่านครั้ง เลขครั้ง',
    /read(ing)?\b|\bprev|\b(present|opening|closing)\b|^(current|start|end|ครั้งนี้|ปัจจุบัน)$/i,
  ),
  usage: phrases(
    'จำนวน ปริมาณ ที่ใช้ ใช้ไป น้ำใช้ ใช้น้ำ พลังงานไฟฟ้า หน่วย ลิตร ลบ.ม ลูกบาศก์ ปริมาตร น้ำหนัก กิโลกรัม',
    /consum|usage|\bused\b|\bunits\b|energy|[km]wh|volume|\bvol\b|quantity|\bqty\b|lit(re|er)|\bltr|cubic|\bcu\.? ?m\b|\bm[3³]|weight|\bkg\b/i,
  ),
};
export type Role = keyof typeof ROLES;

/** "Off Peak" holds "Peak", so it comes first. PEA prints the bands as P, OP and H. */
export const BANDS = {
  holiday: phrases('วันหยุด', /holiday|(^|\s)H$/i),
  offPeak: phrases('ออฟพีค ออฟพีก', /[o0]f+.{0,2}pea|night|(^|\s)[O0]P$/i),
  partial: phrases('พาร์เชียล', /partial|shoulder|(^|\s)PP$/i),
  peak: phrases('ออนพีค', /peak|พี[คก]|\bday (rate|units)|(^|\s)P$/i),
};
export type Band = keyof typeof BANDS;

/** A step of a tariff, such as "150 หน่วยแรก", is only part of what was used. */
export const isTier = phrases('แรก ต่อไป ถัดไป เกิน หน่วยที่1', /\b(first|next|over|above|tier|block|step)\b/i);
export const isLiquidFuel = phrases('ดีเซล แก๊สโซฮอล์ เบนซิน', /diesel|gasohol|gasoline|petrol\b/i);
export const isBillWording = phrases(
  'รวม เงิน วันที่ จำนวน หน่วย บาท ราคา',
  /total|amount|date|price|bill|invoice|receipt|kwh/i,
);
export const isOtherCharge = phrases('ค่าเช่า ส่วนกลาง จอดรถ', /\brent|common area|parking/i);
export const isHistory = phrases('ประวัติ ย้อนหลัง', /history|previous months|past \d+ months/i);

/** "หน่วย" is a kWh on one bill and a cubic metre on another. */
export type PrintedUnit = UnitId | 'units';

const UNITS: [PrintedUnit, string][] = [
  ['MWh', 'mwh'],
  ['kWh', 'k[wv]+\\.? ?h|กิโลวัตต์ ?-?(ชั่วโมง|ชม)'],
  ['m3', 'ล ?บ[., ]*ม|ลูกบาศก์ ?เมตร|คิว|m[3³?*]|cu\\.? ?m|cubic met\\w+'],
  // Tesseract often takes ลิตร for "ans".
  ['L', 'ล[ิีื]?[ตด]ร|ล\\.|lit(re|er)s?|ltrs?|lt?|[a4]ns'],
  ['kg', 'กิโลกรัม|กก|kgs?'],
  ['units', 'ห ?น\\p{M}? ?ว ?ย|units?'],
];

const unitPatterns = (before: string): [PrintedUnit, RegExp][] =>
  UNITS.map(([unit, spelling]) => [unit, new RegExp(`${before}(${spelling})(?![a-z])`, 'iu')]);
const [LEADING, ANYWHERE] = [unitPatterns('^[ (]*'), unitPatterns('(?<![a-z]|[ก-๛](?=ล\\.))')];

export const unitStarting = (text: string): PrintedUnit | null =>
  LEADING.find(([, form]) => form.test(text))?.[0] ?? null;
export const unitWithin = (text: string): PrintedUnit | null =>
  ANYWHERE.find(([, form]) => form.test(text))?.[0] ?? null;

/** What a label says of its date. */
export const DATE_ROLES = {
  other: phrases('กำหนด ชำระ ภายใน ครั้งก่อน ครั้งต่อไป หักบัญชี หมดอายุ', /\bdue\b|\bpay|prev|next|expir|last read/i),
  period: phrases('ประจำเดือน รอบบิล งวด เดือน ระยะเวลา ตั้งแต่', /period|month|cycle/i),
  reading: phrases('อ่าน จด', /read/i),
  issue: phrases('วันที่ ว/ด/ป', /date|issued/i),
};
