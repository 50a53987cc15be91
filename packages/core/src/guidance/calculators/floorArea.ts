import { daysIn, rangeOf } from '../../calculation/dates';
import { Exact, product, quotient } from '../../calculation/decimal';
import type { UnitId } from '../../i18n/units';
import { isMetered } from '../coverage';
import { isBilledElectricity } from '../sourceTraits';
import { unitOf } from './fields';
import { defineCalculator, type Field } from './types';

const ownArea: Field = { kind: 'number', label: { en: 'Your floor area (m²)', th: 'พื้นที่ที่ใช้ (ตร.ม.)' } };

export const floorShare = defineCalculator({
  id: 'floor_share',
  title: { en: 'We share the building’s bill', th: 'แบ่งจากบิลรวมตามพื้นที่เช่า' },
  intro: {
    en: 'Ask the landlord for the whole building’s use and its floor area.',
    th: 'ขอยอดใช้รวมและพื้นที่ทั้งอาคารจากเจ้าของอาคาร',
  },
  fits: (source) => isMetered(source) || source.categories[0] === 's3_cat05',
  estimated: true,
  fields: {
    building: { kind: 'number', label: { en: 'The whole building’s use', th: 'ยอดใช้รวมทั้งอาคาร' } },
    unit: unitOf('building'),
    ownArea,
    buildingArea: {
      kind: 'number',
      label: { en: 'The building’s floor area (m²)', th: 'พื้นที่ทั้งอาคาร (ตร.ม.)' },
      aboveZero: true,
    },
  },
  compute: (given) =>
    new Exact(given.ownArea).greaterThan(given.buildingArea)
      ? {
          field: 'buildingArea',
          reason: { en: 'This is smaller than your own area.', th: 'พื้นที่ทั้งอาคารต้องไม่น้อยกว่าพื้นที่ที่ใช้' },
        }
      : { quantity: quotient(product(given.building, given.ownArea), given.buildingArea), unit: given.unit as UnitId },
  working: {
    en: '%{building} %{unit} for the building × %{ownArea} m² ÷ %{buildingArea} m²',
    th: 'ทั้งอาคาร %{building} %{unit} × %{ownArea} ตร.ม. ÷ %{buildingArea} ตร.ม.',
  },
});

const KWH_PER_M2_A_YEAR = '285.17';

export const floorArea = defineCalculator({
  id: 'floor_area',
  title: { en: 'I have no bill at all', th: 'ไม่มีบิลเลย' },
  intro: {
    en: 'A last resort, for a small air-conditioned office or shop. Replace it with bills when you can.',
    th: 'เป็นทางเลือกสุดท้าย ใช้กับสำนักงานหรือร้านขนาดเล็กที่ติดแอร์ เมื่อได้บิลแล้วควรกรอกแทน',
  },
  fits: isBilledElectricity,
  estimated: true,
  fields: { ownArea },
  compute: (given, { assessment, dates }) => {
    const days = daysIn(dates ?? rangeOf(assessment));
    const yearly = product(given.ownArea, KWH_PER_M2_A_YEAR);
    const found = { rate: KWH_PER_M2_A_YEAR };
    if (days === 365 || days === 366) return { quantity: yearly, unit: 'kWh', found };
    return { quantity: quotient(yearly.times(days), '365'), unit: 'kWh', found: { ...found, days: String(days) } };
  },
  working: ({ days }) => ({
    en: `%{ownArea} m² × %{rate} kWh/m² a year${days ? ' × %{days} days ÷ 365' : ''}`,
    th: `%{ownArea} ตร.ม. × %{rate} kWh/ตร.ม. ต่อปี${days ? ' × %{days} วัน ÷ 365' : ''}`,
  }),
  citation: {
    en: 'A rough estimate, from the median of 44 air-conditioned Thai bank branches: so02.tci-thaijo.org/index.php/jars/article/view/168904',
    th: 'ค่าประมาณอย่างหยาบ จากค่ามัธยฐานของสาขาธนาคารติดแอร์ในไทย 44 แห่ง: so02.tci-thaijo.org/index.php/jars/article/view/168904',
  },
});
