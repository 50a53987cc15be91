import { card, option, RARE } from './choices';
import type { Choice, Question } from './types';

export const commuting: Question = {
  id: 'commuting',
  scope: 3,
  category: 's3_cat07',
  topic: 'commute',
  ask: { en: 'Do staff travel to work, or work from home?', th: 'พนักงานเดินทางมาทำงาน หรือทำงานจากบ้านหรือไม่' },
  hint: {
    en: 'Leave out anyone in a company vehicle: its fuel is already counted.',
    th: 'ไม่นับคนที่ใช้รถขององค์กร เพราะนับน้ำมันไปแล้ว',
  },
  whomToAsk: {
    en: 'Ask in the staff chat: how do you come to work, and how many km is it one way?',
    th: 'ถามในกลุ่มไลน์พนักงานว่ามาทำงานอย่างไร และระยะทางเที่ยวเดียวกี่กิโลเมตร',
  },
  subject: { en: 'Commuting', th: 'การเดินทางมาทำงาน' },
  absent: {
    en: 'Staff walk, live on site or come in the organization’s vehicles.',
    th: 'พนักงานเดินมา พักในพื้นที่ หรือใช้รถขององค์กร',
  },
  followUp: {
    ask: { en: 'How do they come?', th: 'มาทำงานอย่างไร' },
    choices: [
      card('travel_car_petrol', 'Petrol car', 'รถยนต์เบนซิน'),
      card('travel_motorcycle', 'Motorcycle', 'มอเตอร์ไซค์'),
      card('travel_pickup_diesel', 'Diesel pickup', 'รถกระบะดีเซล'),
      card('metro', 'BTS or MRT', 'BTS หรือ MRT'),
      card('bus_local', 'Bus or songthaew', 'รถเมล์หรือสองแถว'),
      card('homeworking', 'They work from home', 'ทำงานจากบ้าน'),
      card('travel_van_diesel', 'Hired staff van', 'รถตู้รับส่งที่จ้าง', {
        usualIn: ['food_manufacturing', 'manufacturing'],
      }),
      card('travel_car_electric', 'Electric car', 'รถยนต์ไฟฟ้า', RARE),
      card('taxi:s3_cat07', 'Taxi or Grab', 'แท็กซี่หรือ Grab', RARE),
      card('train:s3_cat07', 'Train', 'รถไฟ', RARE),
      card('coach:s3_cat07', 'Coach', 'รถบัส', RARE),
      card('ferry:s3_cat07', 'Boat', 'เรือ', RARE),
    ],
  },
};

export const flights: Question = {
  id: 'flights',
  scope: 3,
  category: 's3_cat06',
  topic: 'flight',
  ask: { en: 'Did anyone fly for work?', th: 'มีใครขึ้นเครื่องบินไปทำงานหรือไม่' },
  whomToAsk: {
    en: 'Look through the travel claims, or ask whoever books tickets for a list of the routes.',
    th: 'ดูใบเบิกค่าเดินทาง หรือขอรายการเส้นทางบินจากผู้ที่จองตั๋ว',
  },
  subject: { en: 'Flights', th: 'การเดินทางโดยเครื่องบิน' },
  absent: { en: 'Nobody flew for work.', th: 'ไม่มีการเดินทางไปทำงานโดยเครื่องบิน' },
  followUp: {
    ask: { en: 'Where to?', th: 'บินไปที่ใด' },
    choices: [
      card('flight_domestic', 'Within the country', 'ในประเทศ'),
      option('abroad', 'Abroad', 'ต่างประเทศ', {
        followUp: {
          ask: { en: 'In which class?', th: 'นั่งชั้นใด' },
          choices: [
            card('flight_intl_economy', 'Economy', 'ชั้นประหยัด'),
            card('flight_intl_business', 'Business', 'ชั้นธุรกิจ'),
            card('flight_intl_average', 'I don’t know', 'ไม่ทราบ'),
            card('flight_intl_premium', 'Premium economy', 'ชั้นประหยัดพรีเมียม', RARE),
            card('flight_intl_first', 'First', 'ชั้นหนึ่ง', RARE),
          ],
        },
      }),
    ],
  },
};

export const trips: Question = {
  id: 'trips',
  scope: 3,
  category: 's3_cat06',
  topic: 'hotel',
  ask: {
    en: 'Did staff claim for taxis, mileage, tickets or hotels?',
    th: 'พนักงานเบิกค่าแท็กซี่ ค่าน้ำมันรถส่วนตัว ค่าตั๋ว หรือค่าโรงแรมหรือไม่',
  },
  hint: { en: 'Work trips in anything but a company vehicle.', th: 'การไปทำงานนอกสถานที่โดยไม่ได้ใช้รถขององค์กร' },
  whomToAsk: {
    en: 'Look through the travel claims and petty cash.',
    th: 'ดูใบเบิกค่าเดินทางและรายการเงินสดย่อย',
  },
  subject: { en: 'Other work trips and hotels', th: 'การเดินทางไปทำงานอื่น ๆ และที่พัก' },
  absent: { en: 'No other work trips were claimed.', th: 'ไม่มีการเบิกค่าเดินทางไปทำงานอื่น ๆ' },
  followUp: {
    ask: { en: 'What did they claim for?', th: 'เบิกค่าอะไรบ้าง' },
    choices: [
      card('taxi', 'Taxi or Grab', 'แท็กซี่หรือ Grab'),
      card('travel_car_petrol:s3_cat06', 'Their own petrol car', 'รถยนต์เบนซินส่วนตัว'),
      card('travel_pickup_diesel:s3_cat06', 'Their own diesel pickup', 'รถกระบะดีเซลส่วนตัว'),
      card('travel_motorcycle:s3_cat06', 'Motorcycle', 'มอเตอร์ไซค์'),
      card('hotel_thailand', 'Hotels in Thailand', 'โรงแรมในประเทศไทย'),
      card('travel_van_diesel:s3_cat06', 'Hired van', 'รถตู้เช่าเหมา'),
      card('travel_car_electric:s3_cat06', 'Their own electric car', 'รถยนต์ไฟฟ้าส่วนตัว', RARE),
      card('metro:s3_cat06', 'BTS or MRT', 'BTS หรือ MRT', RARE),
      card('bus_local:s3_cat06', 'City bus', 'รถเมล์', RARE),
      card('coach', 'Coach', 'รถทัวร์', RARE),
      card('train', 'Train', 'รถไฟ', RARE),
      card('ferry', 'Ferry', 'เรือโดยสาร', RARE),
      option('hotel_abroad', 'Hotels abroad', 'โรงแรมในต่างประเทศ', { ...RARE, notCovered: true }),
    ],
  },
};

const TRADE: Question['sectors'] = ['retail', 'food_manufacturing', 'manufacturing', 'agriculture'];

/** The same carriers serve categories 4 and 9. */
const carriers = (suffix: '' | ':s3_cat09', sixWheeler: string): Choice[] => [
  card(`spend_courier${suffix}`, 'Post or courier', 'ไปรษณีย์หรือบริษัทส่งพัสดุ'),
  card(`freight_4wheel${suffix}`, 'Pickup', 'รถกระบะ'),
  card(sixWheeler, '6-wheel truck', 'รถหกล้อ'),
  card(`freight_10wheel${suffix}`, '10-wheel truck', 'รถสิบล้อ'),
  card(`freight_18wheel${suffix}`, 'Semi-trailer', 'รถเทรลเลอร์'),
  card(`freight_sea${suffix}`, 'Ship', 'เรือ'),
  card(`freight_air${suffix}`, 'Air', 'เครื่องบิน'),
  card(`freight_van_small${suffix}`, 'Small van', 'รถตู้ส่งของ', RARE),
  card(`freight_10wheel_full${suffix}`, '10-wheel truck, always full', 'รถสิบล้อ เต็มคันทุกเที่ยว', RARE),
  card(`freight_10wheel_empty${suffix}`, '10-wheel truck, returning empty', 'รถสิบล้อ เที่ยวเปล่า', RARE),
  card(`freight_rail${suffix}`, 'Rail', 'รถไฟ', RARE),
  card(`spend_warehousing${suffix}`, 'A hired warehouse', 'ฝากคลังสินค้า', RARE),
];

export const freightIn: Question = {
  id: 'freight_in',
  scope: 3,
  category: 's3_cat04',
  topic: 'freight',
  sectors: [...TRADE, 'construction', 'logistics', 'hospitality', 'other'],
  ask: {
    en: 'Do suppliers deliver to you, or do you pay anyone to carry goods?',
    th: 'มีผู้ขายมาส่งของ หรือองค์กรจ้างขนส่งสินค้าหรือไม่',
  },
  hint: {
    en: 'Deliveries to customers go here too when you pay the carrier. Leave out your own vehicles.',
    th: 'การส่งของให้ลูกค้าที่องค์กรจ่ายค่าขนส่งเองก็นับในข้อนี้ ไม่นับรถขององค์กร',
  },
  whomToAsk: {
    en: 'Look at the freight and postage accounts, or ask the storekeeper which trucks come in.',
    th: 'ดูบัญชีค่าขนส่งและค่าไปรษณีย์ หรือถามฝ่ายคลังว่ามีรถอะไรมาส่งของ',
  },
  subject: { en: 'Deliveries in, and freight paid for', th: 'การขนส่งขาเข้าและการขนส่งที่องค์กรจ้าง' },
  absent: { en: 'No goods were carried for the organization.', th: 'ไม่มีการขนส่งสินค้าให้องค์กร' },
  followUp: { ask: { en: 'What carries them?', th: 'ขนส่งด้วยอะไร' }, choices: carriers('', 'freight_6wheel') },
};

export const freightOut: Question = {
  id: 'freight_out',
  scope: 3,
  category: 's3_cat09',
  topic: 'freight',
  sectors: TRADE,
  ask: {
    en: 'Do customers collect your products, or pay the carrier themselves?',
    th: 'ลูกค้ามารับสินค้าเอง หรือจ่ายค่าขนส่งเองหรือไม่',
  },
  whomToAsk: {
    en: 'Ask sales or dispatch who pays for delivery, and how far the goods go.',
    th: 'ถามฝ่ายขายหรือฝ่ายจัดส่งว่าใครจ่ายค่าขนส่ง และสินค้าไปไกลเท่าใด',
  },
  subject: { en: 'Freight that customers pay for', th: 'การขนส่งที่ลูกค้าเป็นผู้จ่าย' },
  absent: { en: 'No products are carried at customers’ expense.', th: 'ไม่มีการขนส่งสินค้าที่ลูกค้าเป็นผู้จ่าย' },
  followUp: {
    ask: { en: 'What carries them?', th: 'ขนส่งด้วยอะไร' },
    choices: carriers(':s3_cat09', 'delivery_downstream'),
  },
};
