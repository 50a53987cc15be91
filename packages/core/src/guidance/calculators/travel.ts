import { product } from '../../calculation/decimal';
import { catalogs, findCatalog } from '../../catalog/catalog';
import type { Source } from '../../catalog/types';
import { problemTexts } from '../../i18n/errors';
import type { Text } from '../../i18n/text';
import { counted, journey, legsOf, oneWayKm, people, trips, workingDays } from './fields';
import { defineCalculator, type Field } from './types';

const isFlight = ({ id }: Source): boolean => id.startsWith('flight_');
const isDistance = ({ baseUnit }: Source): boolean => baseUnit === 'vehicle-km' || baseUnit === 'passenger-km';

export const commuting = defineCalculator({
  id: 'commuting',
  title: { en: 'Work it out from people and distance', th: 'คำนวณจากจำนวนคนและระยะทาง' },
  fits: (source, category) => isDistance(source) && category === 's3_cat07',
  estimated: true,
  fields: {
    people: {
      ...people,
      hint: {
        en: 'Those who come to work this way. People who share a car count as one.',
        th: 'นับเฉพาะคนที่มาทำงานด้วยวิธีนี้ ถ้านั่งรถส่วนตัวคันเดียวกันให้นับเป็น 1',
      },
    },
    km: {
      ...oneWayKm,
      hint: { en: 'Home to work, on average. We add the way back.', th: 'จากบ้านถึงที่ทำงานโดยเฉลี่ย แอปจะรวมขากลับให้' },
    },
    days: workingDays,
  },
  compute: (given, { source }) => ({
    quantity: product(given.people, given.km, '2', given.days),
    unit: source.baseUnit,
  }),
  working: (given) => ({
    en: `${counted(given, 'people', 'commuter')} × %{km} km × 2 ways × %{days} days`,
    th: '%{people} คน × %{km} กม. × 2 ขา × %{days} วัน',
  }),
});

export const roadTrips = defineCalculator({
  id: 'trips',
  title: { en: 'Work it out from trips and distance', th: 'คำนวณจากจำนวนเที่ยวและระยะทาง' },
  intro: {
    en: 'For a car, van, taxi or truck, count each vehicle’s trips. For a bus, train or ferry, count each passenger’s.',
    th: 'รถยนต์ รถตู้ แท็กซี่ และรถบรรทุก ให้นับครั้งต่อคัน ส่วนรถโดยสาร รถไฟ และเรือ ให้นับครั้งต่อผู้โดยสาร',
  },
  fits: (source, category) => isDistance(source) && !isFlight(source) && category !== 's3_cat07',
  estimated: true,
  fields: { km: oneWayKm, journey, trips },
  compute: (given, { source }) => ({
    quantity: product(given.km, legsOf(given.journey), given.trips),
    unit: source.baseUnit,
    found: { legs: legsOf(given.journey) },
  }),
  working: (given) => ({
    en: `%{km} km × %{legs} (%{journey}) × ${counted(given, 'trips', 'trip')}`,
    th: '%{km} กม. × %{legs} (%{journey}) × %{trips} ครั้ง',
  }),
});

const ROUTES = catalogs.flatMap((catalog) => catalog.routes);

const routeOptions: Record<string, Text> = {
  ...Object.fromEntries(ROUTES.map(({ to, city }) => [to, { en: `Bangkok – ${city.en}`, th: `กรุงเทพฯ – ${city.th}` }])),
  other_domestic: { en: 'Another domestic route', th: 'เส้นทางอื่นในประเทศ' },
  other_international: { en: 'Another international route', th: 'เส้นทางอื่นระหว่างประเทศ' },
};

const isDomestic = (route?: string): boolean =>
  route === 'other_domestic' || ROUTES.some(({ to, domestic }) => to === route && domestic);

const INTERNATIONAL = 'flight_intl_';

const cabin: Field = {
  kind: 'choice',
  label: { en: 'Class', th: 'ชั้นโดยสาร' },
  options: {
    economy: { en: 'Economy', th: 'ชั้นประหยัด' },
    premium: { en: 'Premium economy', th: 'ชั้นประหยัดพรีเมียม' },
    business: { en: 'Business', th: 'ชั้นธุรกิจ' },
    first: { en: 'First', th: 'ชั้นหนึ่ง' },
    average: { en: 'Class unknown', th: 'ไม่ทราบชั้น' },
  },
  initial: ({ source }) => (source.id.startsWith(INTERNATIONAL) ? source.id.slice(INTERNATIONAL.length) : 'economy'),
  when: ({ route }) => Boolean(route) && !isDomestic(route),
};

/** The route and the class choose the source, whichever flight card the user started from. */
export const flights = defineCalculator({
  id: 'flights',
  title: { en: 'Add flights by route', th: 'เพิ่มเที่ยวบินตามเส้นทาง' },
  fits: isFlight,
  estimated: false,
  fields: {
    route: { kind: 'choice', label: { en: 'Route', th: 'เส้นทาง' }, options: routeOptions },
    km: { ...oneWayKm, when: ({ route }) => route?.startsWith('other_') === true },
    cabin,
    journey,
    travellers: {
      kind: 'number',
      label: { en: 'Travellers on each trip', th: 'จำนวนผู้เดินทางต่อครั้ง' },
      initial: () => '1',
    },
    trips,
  },
  compute: (given, { assessment }) => {
    const routes = findCatalog(assessment.factorVersion)?.routes;
    const km = given.km || routes?.find(({ to }) => to === given.route)?.oneWayKm;
    if (!km) return { field: 'route', reason: problemTexts.invalid };
    const legs = legsOf(given.journey);
    return {
      quantity: product(km, legs, given.travellers, given.trips),
      unit: 'passenger-km',
      factorId: isDomestic(given.route) ? 'flight_domestic' : INTERNATIONAL + given.cabin,
      found: { km, legs },
    };
  },
  working: (given) => {
    const heading = given.cabin ? '%{route}, %{cabin}' : '%{route}';
    return {
      en: `${heading}: %{km} km × %{legs} (%{journey}) × ${counted(given, 'travellers', 'traveller')} × ${counted(given, 'trips', 'trip')}`,
      th: `${heading}: %{km} กม. × %{legs} (%{journey}) × %{travellers} คน × %{trips} ครั้ง`,
    };
  },
});

export const freight = defineCalculator({
  id: 'freight',
  title: { en: 'Work it out from weight and distance', th: 'คำนวณจากน้ำหนักและระยะทาง' },
  fits: ({ baseUnit }) => baseUnit === 'tonne-km',
  estimated: false,
  fields: {
    weight: { kind: 'number', label: { en: 'Weight of one load', th: 'น้ำหนักสินค้าต่อเที่ยว' } },
    weighedIn: {
      kind: 'choice',
      label: { en: 'Weighed in', th: 'หน่วยน้ำหนัก' },
      options: { t: { en: 'tonnes', th: 'ตัน' }, kg: { en: 'kg', th: 'กก.' } },
      initial: () => 't',
    },
    km: oneWayKm,
    loads: { kind: 'number', label: { en: 'Loads', th: 'จำนวนเที่ยว' }, initial: () => '1' },
  },
  compute: (given) => ({
    quantity: product(given.weight, given.km, given.loads),
    unit: given.weighedIn === 'kg' ? 'kg-km' : 'tonne-km',
  }),
  working: (given) => ({
    en: `%{weight} %{weighedIn} × %{km} km × ${counted(given, 'loads', 'load')}`,
    th: '%{weight} %{weighedIn} × %{km} กม. × %{loads} เที่ยว',
  }),
});

export const roomNights = defineCalculator({
  id: 'room_nights',
  title: { en: 'Work it out from rooms and nights', th: 'คำนวณจากจำนวนห้องและคืน' },
  fits: ({ baseUnit }) => baseUnit === 'room-night',
  estimated: false,
  fields: {
    rooms: { kind: 'number', label: { en: 'Rooms', th: 'จำนวนห้อง' } },
    nights: { kind: 'number', label: { en: 'Nights', th: 'จำนวนคืน' } },
  },
  compute: (given) => ({ quantity: product(given.rooms, given.nights), unit: 'room-night' }),
  working: (given) => ({
    en: `${counted(given, 'rooms', 'room')} × ${counted(given, 'nights', 'night')}`,
    th: '%{rooms} ห้อง × %{nights} คืน',
  }),
});
