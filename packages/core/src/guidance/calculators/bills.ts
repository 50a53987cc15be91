import { Exact, quotient, sum } from '../../calculation/decimal';
import type { UnitId } from '../../i18n/units';
import { isMetered } from '../coverage';
import { isBilledElectricity, isFuel, isMaterial, isRefrigerant } from '../sourceTraits';
import { unit, unitOf } from './fields';
import { defineCalculator } from './types';

/** A quantity as printed. It has no working, unless its dates straddle the period and it becomes a share. */
export const bill = defineCalculator({
  id: 'bill',
  title: { en: 'A bill runs over the start or end of the period', th: 'บิลคาบเกี่ยวต้นหรือปลายช่วงเวลา' },
  fits: isMetered,
  estimated: false,
  fields: { quantity: { kind: 'number', label: { en: 'Quantity', th: 'ปริมาณ' } }, unit: unitOf('quantity') },
  compute: (given) => ({ quantity: new Exact(given.quantity), unit: given.unit as UnitId }),
});

export const bahtPrice = defineCalculator({
  id: 'baht_price',
  title: { en: 'I only know the baht', th: 'รู้แค่ยอดเงิน' },
  fits: (source) => isFuel(source) || isMetered(source) || (isMaterial(source) && source.categories[0] === 's3_cat01'),
  estimated: true,
  fields: {
    baht: { kind: 'number', label: { en: 'Amount paid (baht)', th: 'ยอดเงินที่จ่าย (บาท)' } },
    unit: { kind: 'unit', label: { en: 'Sold in', th: 'หน่วยที่ซื้อ' } },
    price: {
      kind: 'number',
      label: { en: 'Price per unit (baht)', th: 'ราคาต่อหน่วย (บาท)' },
      hint: {
        en: 'Take it from any receipt. If the amount includes VAT, so must the price.',
        th: 'ดูจากใบเสร็จใบใดก็ได้ ถ้ายอดเงินรวม VAT ให้ใช้ราคาที่รวม VAT ด้วย',
      },
      aboveZero: true,
    },
  },
  compute: (given) => ({
    quantity: quotient(given.baht, given.price),
    unit: given.unit as UnitId,
    paidThb: given.baht,
  }),
  working: { en: '%{baht} baht ÷ %{price} baht/%{unit}', th: '%{baht} บาท ÷ %{price} บาท/%{unit}' },
});

export const meterReadings = defineCalculator({
  id: 'meter_readings',
  title: { en: 'I have meter readings', th: 'มีเลขมิเตอร์' },
  fits: (source) => isMetered(source) || source.id === 'memo_own_solar',
  estimated: false,
  fields: {
    previous: { kind: 'number', label: { en: 'Earlier reading', th: 'เลขอ่านครั้งก่อน' } },
    latest: { kind: 'number', label: { en: 'Later reading', th: 'เลขอ่านครั้งหลัง' } },
    multiplier: {
      kind: 'number',
      label: { en: 'Multiplier', th: 'ตัวคูณ' },
      hint: { en: 'Printed as ตัวคูณ. Leave it at 1 if there is none.', th: 'ถ้าบิลไม่ได้ระบุตัวคูณ ให้ใช้ 1' },
      aboveZero: true,
      initial: () => '1',
    },
    unit,
  },
  compute: (given) => {
    const used = new Exact(given.latest).minus(given.previous);
    if (!used.isNegative()) return { quantity: used.times(given.multiplier), unit: given.unit as UnitId };
    return {
      field: 'latest',
      reason: {
        en: 'This is below the earlier reading. If the meter was changed, enter each meter on its own.',
        th: 'เลขนี้น้อยกว่าครั้งก่อน ถ้ามีการเปลี่ยนมิเตอร์ ให้กรอกแยกทีละลูก',
      },
    };
  },
  working: {
    en: 'Meter (%{latest} − %{previous}) × multiplier %{multiplier}',
    th: 'เลขมิเตอร์ (%{latest} − %{previous}) × ตัวคูณ %{multiplier}',
  },
});

/** Asks for the unit's charge only so that it is not taken for the gas added, and so that a check can compare them. */
export const topUp = defineCalculator({
  id: 'top_up',
  title: { en: 'I have a service report', th: 'มีใบรายงานการซ่อม' },
  fits: isRefrigerant,
  estimated: false,
  fields: {
    added: { kind: 'number', label: { en: 'Gas added, on the service report', th: 'น้ำยาที่เติม ตามใบรายงานการซ่อม' } },
    unit: unitOf('added'),
    charge: {
      kind: 'number',
      label: { en: 'Charge on the unit’s plate (optional)', th: 'ความจุน้ำยาตามป้ายเครื่อง (ไม่บังคับ)' },
      hint: { en: 'In the same unit. It is not counted.', th: 'ใช้หน่วยเดียวกัน ตัวเลขนี้ไม่นำไปนับ' },
      optional: true,
    },
  },
  compute: (given) => ({ quantity: new Exact(given.added), unit: given.unit as UnitId }),
  working: ({ charge }) =>
    charge
      ? { en: 'Gas added to a unit that holds %{charge} %{unit}', th: 'น้ำยาที่เติมให้เครื่องความจุ %{charge} %{unit}' }
      : { en: 'Gas added', th: 'น้ำยาที่เติม' },
});

export const timeOfUse = defineCalculator({
  id: 'time_of_use',
  title: { en: 'My bill has on-peak and off-peak', th: 'บิลแยก On Peak กับ Off Peak' },
  intro: {
    en: 'Use the energy rows (พลังงานไฟฟ้า). Leave out demand in kW (พลังไฟฟ้าสูงสุด).',
    th: 'ใช้ตัวเลขแถวพลังงานไฟฟ้า ไม่ใช้แถวพลังไฟฟ้าสูงสุดที่เป็น kW',
  },
  fits: isBilledElectricity,
  estimated: false,
  fields: {
    onPeak: { kind: 'number', label: { en: 'On peak (P)', th: 'On Peak (P)' } },
    offPeak: { kind: 'number', label: { en: 'Off peak (OP)', th: 'Off Peak (OP)' } },
    holiday: { kind: 'number', label: { en: 'Holiday (H), if shown', th: 'วันหยุด (H) ถ้ามี' }, optional: true },
    unit,
  },
  compute: (given) => ({
    quantity: sum([given.onPeak, given.offPeak, given.holiday || '0']),
    unit: given.unit as UnitId,
  }),
  working: ({ holiday }) => ({
    en: `%{onPeak} on peak + %{offPeak} off peak${holiday ? ' + %{holiday} on holidays' : ''}`,
    th: `On Peak %{onPeak} + Off Peak %{offPeak}${holiday ? ' + วันหยุด %{holiday}' : ''}`,
  }),
});
