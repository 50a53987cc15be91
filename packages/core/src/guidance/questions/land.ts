import { card, option } from './choices';
import type { FollowUp, Question } from './types';

export const fertiliser: Question = {
  id: 'fertiliser',
  scope: 1,
  category: 's1_land',
  topic: 'plant',
  sectors: ['agriculture', 'property', 'hospitality', 'education', 'government'],
  ask: { en: 'Do you put fertiliser on fields or gardens?', th: 'มีการใส่ปุ๋ยในไร่นา สวน หรือสนามหญ้าหรือไม่' },
  whomToAsk: {
    en: 'Ask the farm manager or gardener, or look for a farm shop’s receipts.',
    th: 'ถามผู้จัดการฟาร์มหรือคนสวน หรือดูใบเสร็จจากร้านวัสดุการเกษตร',
  },
  subject: { en: 'Fertiliser', th: 'การใช้ปุ๋ย' },
  absent: { en: 'No nitrogen fertiliser was applied.', th: 'ไม่มีการใช้ปุ๋ยไนโตรเจน' },
  adds: ['fertiliser_nitrogen'],
  followUp: {
    ask: { en: 'Is any of it urea?', th: 'มีปุ๋ยยูเรียด้วยหรือไม่' },
    choices: [
      card('fertiliser_urea_co2', 'Some is urea', 'มีปุ๋ยยูเรีย', {
        note: {
          en: 'Urea gives off two gases, so its bags go on both cards. That is not double counting.',
          th: 'ยูเรียปล่อยก๊าซสองชนิด จึงต้องกรอกทั้งสองแหล่ง ไม่ถือเป็นการนับซ้ำ',
        },
      }),
    ],
  },
};

const OWN_FIGURE: FollowUp = {
  ask: { en: 'Has a specialist worked out its emissions?', th: 'มีผู้เชี่ยวชาญคำนวณการปล่อยส่วนนี้ไว้หรือไม่' },
  choices: [option('own_figure', 'We have a figure in kg CO₂e', 'มีตัวเลขเป็น กก. CO₂e', { adds: ['reported_scope1'] })],
};

const NO_FACTOR = { scope: 1, category: 's1_other', notCovered: true, followUp: OWN_FIGURE } as const;

export const livestock: Question = {
  ...NO_FACTOR,
  id: 'livestock',
  topic: 'animal',
  sectors: ['agriculture'],
  ask: { en: 'Do you keep cattle, pigs, poultry or other livestock?', th: 'เลี้ยงวัว ควาย หมู ไก่ หรือสัตว์อื่นหรือไม่' },
  whomToAsk: { en: 'Ask the farm manager.', th: 'ถามผู้จัดการฟาร์ม' },
  subject: { en: 'Livestock and manure', th: 'ปศุสัตว์และมูลสัตว์' },
  absent: { en: 'The organization keeps no livestock.', th: 'องค์กรไม่ได้เลี้ยงสัตว์' },
};

export const rice: Question = {
  ...NO_FACTOR,
  id: 'rice',
  topic: 'plant',
  sectors: ['agriculture'],
  ask: { en: 'Do you grow rice in flooded fields?', th: 'ปลูกข้าวในนาน้ำขังหรือไม่' },
  whomToAsk: { en: 'Ask the farm manager.', th: 'ถามผู้จัดการฟาร์ม' },
  subject: { en: 'Rice fields', th: 'นาข้าว' },
  absent: { en: 'The organization grows no flooded rice.', th: 'องค์กรไม่ได้ทำนาน้ำขัง' },
};

export const anaesthetics: Question = {
  ...NO_FACTOR,
  id: 'anaesthetics',
  topic: 'medicine',
  sectors: ['healthcare'],
  ask: { en: 'Do you use anaesthetic gases?', th: 'มีการใช้ก๊าซหรือยาดมสลบหรือไม่' },
  hint: {
    en: 'Nitrous oxide, sevoflurane, desflurane or isoflurane.',
    th: 'เช่น ไนตรัสออกไซด์ เซโวฟลูเรน เดสฟลูเรน ไอโซฟลูเรน',
  },
  whomToAsk: { en: 'Ask the pharmacy or the operating theatre.', th: 'ถามฝ่ายเภสัชกรรมหรือห้องผ่าตัด' },
  subject: { en: 'Anaesthetic gases', th: 'ก๊าซและยาดมสลบ' },
  absent: { en: 'No anaesthetic gas is used.', th: 'ไม่มีการใช้ก๊าซหรือยาดมสลบ' },
};

export const ownLandfill: Question = {
  ...NO_FACTOR,
  id: 'own_landfill',
  topic: 'waste',
  sectors: ['government'],
  ask: { en: 'Do you run a landfill, dump or incinerator?', th: 'หน่วยงานมีบ่อขยะหรือเตาเผาขยะที่ดูแลเองหรือไม่' },
  whomToAsk: { en: 'Ask the public health and environment division.', th: 'ถามกองสาธารณสุขและสิ่งแวดล้อม' },
  subject: { en: 'Own landfill or incinerator', th: 'บ่อขยะหรือเตาเผาขยะของหน่วยงาน' },
  absent: { en: 'The organization runs no waste site.', th: 'หน่วยงานไม่มีสถานที่กำจัดขยะที่ดูแลเอง' },
};
