import type { Guide } from './guide';

export const transportGuides: Guide[] = [
  {
    factorIds: [
      'freight_van_small',
      'freight_4wheel',
      'freight_6wheel',
      'freight_10wheel',
      'freight_10wheel_full',
      'freight_18wheel',
    ],
    what: {
      en: 'Goods carried for you in someone else’s trucks, measured as weight × distance.',
      th: 'การขนสินค้าด้วยรถของผู้อื่น คิดจากน้ำหนักคูณระยะทาง',
    },
    where: {
      en: 'The haulier’s invoice or **ใบส่งของ (delivery note)** gives the **weight** and the route; a map gives the km. The app multiplies them.',
      th: 'ใบแจ้งหนี้ของผู้ขนส่งหรือ **ใบส่งของ** ระบุ **น้ำหนัก** และเส้นทาง ระยะทางดูจากแผนที่ แล้วแอปจะคูณให้',
    },
    include: {
      en: 'The loaded leg of each trip. Add a bill for each route.',
      th: 'เฉพาะขาที่บรรทุกสินค้า ให้เพิ่มบิลแยกตามเส้นทาง',
    },
    leaveOut: { en: 'Your own trucks, whose fuel is in Scope 1.', th: 'รถบรรทุกขององค์กรเอง ซึ่งนับน้ำมันในขอบเขตที่ 1 แล้ว' },
    mistake: {
      en: 'Multiplying the year’s tonnes by the year’s km. Use the distance of one trip.',
      th: 'นำน้ำหนักรวมทั้งปีคูณระยะทางรวมทั้งปี ที่ถูกคือใช้ระยะทางของเที่ยวเดียว',
    },
  },
  {
    factorIds: ['freight_10wheel_empty'],
    what: { en: 'A hired truck’s empty drive back after a delivery.', th: 'รถรับจ้างที่วิ่งเที่ยวเปล่ากลับหลังส่งสินค้า' },
    where: {
      en: 'The haulier’s invoice gives the **จำนวนเที่ยว (number of trips)**; a map gives the km back.',
      th: 'ใบแจ้งหนี้ของผู้ขนส่งระบุ **จำนวนเที่ยว** ระยะทางขากลับดูจากแผนที่',
    },
    include: { en: 'Trucks chartered for you alone that return with no load.', th: 'รถที่เหมาคันและวิ่งกลับโดยไม่มีสินค้า' },
    leaveOut: { en: 'Return legs that carry someone else’s goods.', th: 'ขากลับที่บรรทุกสินค้าของผู้อื่น' },
    mistake: {
      en: 'Multiplying by tonnes. An empty truck counts by km alone.',
      th: 'นำไปคูณน้ำหนัก เที่ยวเปล่าคิดจากระยะทางอย่างเดียว',
    },
  },
  {
    factorIds: ['freight_sea', 'freight_air', 'freight_rail'],
    what: {
      en: 'Goods carried by ship, plane or train, measured as weight × distance.',
      th: 'การขนสินค้าทางเรือ เครื่องบิน หรือรถไฟ คิดจากน้ำหนักคูณระยะทาง',
    },
    where: {
      en: 'The bill of lading, air waybill or consignment note gives the **gross weight**. Ask the forwarder for the distance.',
      th: 'ใบตราส่ง (B/L หรือ Air Waybill) ระบุ **Gross Weight** ส่วนระยะทางให้ถามบริษัทชิปปิ้ง',
    },
    include: {
      en: 'Imports and exports, packaging included. Add a bill for each route.',
      th: 'ทั้งนำเข้าและส่งออก รวมน้ำหนักบรรจุภัณฑ์ ให้เพิ่มบิลแยกตามเส้นทาง',
    },
    leaveOut: {
      en: 'The truck to and from the port, which has its own source.',
      th: 'รถบรรทุกที่วิ่งไปกลับท่าเรือหรือสนามบิน ซึ่งมีแหล่งปล่อยแยก',
    },
    mistake: {
      en: 'Reading the kg on the waybill as tonnes, or nautical miles as km.',
      th: 'อ่านกิโลกรัมในใบตราส่งเป็นตัน หรืออ่านไมล์ทะเลเป็นกิโลเมตร',
    },
  },
  {
    factorIds: ['spend_courier', 'spend_warehousing'],
    what: {
      en: 'Parcel delivery and rented storage, estimated from what you paid, with US factors.',
      th: 'การส่งพัสดุและการฝากเก็บสินค้า ประมาณจากเงินที่จ่ายด้วยค่าของสหรัฐ',
    },
    where: {
      en: 'Take **ค่าขนส่ง (delivery)** or **ค่าฝากสินค้า (storage)** from the general ledger, in baht.',
      th: 'ใช้ยอด **ค่าขนส่ง** หรือ **ค่าฝากสินค้า** จากบัญชีแยกประเภท เป็นเงินบาท',
    },
    include: {
      en: 'Post, couriers and messengers, or warehouse fees, before VAT.',
      th: 'ค่าไปรษณีย์ ขนส่งเอกชน และแมสเซนเจอร์ หรือค่าคลังสินค้า ไม่รวม VAT',
    },
    leaveOut: {
      en: 'Customs duty, and cash-on-delivery money that the courier passes on.',
      th: 'อากรขาเข้า และเงินเก็บปลายทางที่ผู้ขนส่งนำส่งให้เรา',
    },
    mistake: {
      en: 'Counting a shipment here and again by weight and distance.',
      th: 'นับการขนส่งเดียวกันทั้งที่นี่และแบบน้ำหนักคูณระยะทาง',
    },
  },
  {
    factorIds: [
      'flight_domestic',
      'flight_intl_average',
      'flight_intl_economy',
      'flight_intl_premium',
      'flight_intl_business',
      'flight_intl_first',
    ],
    what: {
      en: 'Flights taken for work, measured as travellers × distance.',
      th: 'การเดินทางด้วยเครื่องบินเพื่องาน คิดจากจำนวนคนคูณระยะทาง',
    },
    where: {
      en: 'E-tickets or the travel agent’s statement give the **route** and **class**. Pick the city, and the app knows the distance from Bangkok.',
      th: 'ตั๋วหรือรายงานของบริษัททัวร์ระบุ **เส้นทาง** และ **ชั้นที่นั่ง** เพียงเลือกเมือง แอปก็รู้ระยะทางจากกรุงเทพฯ',
    },
    include: { en: 'Every trip that the organization paid for or reimbursed.', th: 'ทุกเที่ยวที่องค์กรจ่ายหรือให้เบิก' },
    leaveOut: {
      en: 'Cancelled tickets, private trips and air freight.',
      th: 'ตั๋วที่ยกเลิก การเดินทางส่วนตัว และการขนสินค้าทางอากาศ',
    },
    mistake: {
      en: 'Forgetting the flight home, or counting one booking for three people as one traveller.',
      th: 'ลืมขากลับ หรือนับการจองที่มีสามคนเป็นคนเดียว',
    },
  },
  {
    factorIds: ['taxi'],
    what: {
      en: 'Taxis and ride-hailing cars, measured by the distance driven.',
      th: 'แท็กซี่และรถเรียกผ่านแอป คิดจากระยะทางที่รถวิ่ง',
    },
    where: {
      en: 'The app’s receipt gives the **ระยะทาง (distance)**. For street taxis, take the routes on the expense claims and a map.',
      th: 'ใบเสร็จในแอปเรียกรถระบุ **ระยะทาง** ถ้าเป็นแท็กซี่ทั่วไป ให้ดูเส้นทางในใบเบิกแล้ววัดจากแผนที่',
    },
    include: { en: 'Each ride once, however many people shared it.', th: 'นับเที่ยวละครั้ง ไม่ว่าจะนั่งกี่คน' },
    leaveOut: { en: 'Food and parcel deliveries.', th: 'การส่งอาหารและพัสดุ' },
    mistake: { en: 'Typing the fare as km.', th: 'กรอกค่าโดยสารแทนระยะทาง' },
  },
  {
    factorIds: ['coach', 'train', 'ferry', 'bus_local', 'metro'],
    what: {
      en: 'Public transport, measured as people × distance.',
      th: 'การเดินทางด้วยขนส่งสาธารณะ คิดจากจำนวนคนคูณระยะทาง',
    },
    where: {
      en: 'For work trips, tickets give the **route**. For commuting, ask staff **how far** they travel and on **how many days**.',
      th: 'ถ้าเดินทางเพื่องาน ดู **เส้นทาง** จากตั๋ว ถ้าเดินทางมาทำงาน ให้ถามพนักงานถึง **ระยะทาง** และ **จำนวนวัน**',
    },
    include: { en: 'Each person, in both directions.', th: 'ทุกคน ทั้งขาไปและขากลับ' },
    leaveOut: {
      en: 'A staff bus that the organization runs, whose fuel is in Scope 1.',
      th: 'รถรับส่งพนักงานขององค์กรเอง ซึ่งนับน้ำมันในขอบเขตที่ 1 แล้ว',
    },
    mistake: {
      en: 'Entering one person’s one-way distance as the total.',
      th: 'กรอกระยะทางเที่ยวเดียวของคนเดียวเป็นยอดรวม',
    },
  },
  {
    factorIds: [
      'travel_car_petrol',
      'travel_pickup_diesel',
      'travel_van_diesel',
      'travel_motorcycle',
      'travel_car_electric',
    ],
    what: {
      en: 'Staff’s own vehicles, driven to work or on business, measured by distance.',
      th: 'รถส่วนตัวของพนักงานที่ใช้มาทำงานหรือไปติดต่องาน คิดจากระยะทาง',
    },
    where: {
      en: 'For commuting, ask staff **how far they live** and on **how many days** they come. For business, take the **km** on mileage claims.',
      th: 'ถ้าเดินทางมาทำงาน ให้ถามพนักงานถึง **ระยะทางจากบ้าน** และ **จำนวนวัน** ถ้าไปติดต่องาน ใช้ **กิโลเมตร** ในใบเบิกค่าเดินทาง',
    },
    include: {
      en: 'Both directions. People who share a vehicle count as one.',
      th: 'ทั้งขาไปและขากลับ ถ้านั่งรถคันเดียวกันให้นับเป็นหนึ่ง',
    },
    leaveOut: {
      en: 'The organization’s own vehicles, whose fuel is in Scope 1.',
      th: 'รถขององค์กร ซึ่งนับน้ำมันในขอบเขตที่ 1 แล้ว',
    },
    mistake: {
      en: 'Counting one vehicle by its fuel and again by its distance.',
      th: 'นับรถคันเดียวกันทั้งจากน้ำมันและจากระยะทาง',
    },
  },
  {
    factorIds: ['hotel_thailand'],
    what: {
      en: 'Hotel stays on work trips in Thailand, measured as rooms × nights.',
      th: 'การพักโรงแรมในประเทศไทยระหว่างเดินทางเพื่องาน คิดจากจำนวนห้องคูณจำนวนคืน',
    },
    where: {
      en: 'The hotel’s invoice gives the **จำนวนห้อง (rooms)** and **จำนวนคืน (nights)**.',
      th: 'ใบเสร็จของโรงแรมระบุ **จำนวนห้อง** และ **จำนวนคืน**',
    },
    include: { en: 'Seminars and staff outings too.', th: 'รวมถึงการสัมมนาและการท่องเที่ยวประจำปี' },
    leaveOut: {
      en: 'Meeting rooms. For a stay abroad, use an own factor for that country.',
      th: 'ห้องประชุม ส่วนการพักในต่างประเทศให้ระบุค่าการปล่อยของประเทศนั้นเอง',
    },
    mistake: {
      en: 'Counting guests. Two people in one room for one night is one room-night.',
      th: 'นับจำนวนคน สองคนพักห้องเดียวหนึ่งคืนนับเป็น 1 ห้อง-คืน',
    },
  },
  {
    factorIds: ['homeworking'],
    what: {
      en: 'Computers and lights used by staff who work from home. It is a UK figure with no air conditioning, so it is low for Thailand.',
      th: 'คอมพิวเตอร์และไฟส่องสว่างที่พนักงานใช้เมื่อทำงานจากบ้าน เป็นค่าของสหราชอาณาจักรที่ไม่รวมแอร์ จึงต่ำกว่าจริงสำหรับประเทศไทย',
    },
    where: {
      en: 'Ask HR how many **people** work from home, on how many **days**, for how many **hours**.',
      th: 'ถามฝ่ายบุคคลถึง **จำนวนคน** ที่ทำงานจากบ้าน **จำนวนวัน** และ **ชั่วโมงต่อวัน**',
    },
    include: { en: 'Working hours only.', th: 'เฉพาะเวลาทำงาน' },
    leaveOut: { en: 'Leave, and days in the office.', th: 'วันลาและวันที่เข้าสำนักงาน' },
    mistake: { en: 'Counting the same days as commuting too.', th: 'นับวันเดียวกันเป็นวันเดินทางมาทำงานด้วย' },
  },
];
