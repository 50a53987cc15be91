import { isoDate, overlapOf, partsOf, rangeOf, shiftDays, type IsoDate, type Period } from '../calculation/dates';
import { formatRange, formatYear } from '../calculation/dateText';
import { findCatalog } from '../catalog/catalog';
import type { Assessment } from '../contract/assessments';
import type { Entry } from '../contract/entries';
import { isFullYear } from '../contract/periods';
import { isStranded } from '../contract/status';
import { defineTexts, translators, type Locale } from '../i18n/text';

const texts = defineTexts({
  calendarTitle: { en: 'Carbon footprint %{year}', th: 'คาร์บอนฟุตพริ้นท์ ปี %{year}' },
  fiscalTitle: { en: 'Carbon footprint, fiscal %{year}', th: 'คาร์บอนฟุตพริ้นท์ ปีงบประมาณ %{year}' },
  rangeTitle: { en: 'Carbon footprint, %{range}', th: 'คาร์บอนฟุตพริ้นท์ %{range}' },
  stranded: {
    en: {
      one: '1 bill is dated outside this period. It is kept, but you must correct it before finalizing.',
      other:
        '%{count} bills are dated outside this period. They are kept, but you must correct them before finalizing.',
    },
    th: 'มี %{count} บิลที่ลงวันที่นอกช่วงเวลานี้ บิลยังอยู่ แต่ต้องแก้ไขก่อนยืนยันผล',
  },
  overlaps: {
    en: '“%{title}” already covers some of these dates.',
    th: '“%{title}” ครอบคลุมช่วงเวลานี้อยู่แล้วบางส่วนหรือทั้งหมด',
  },
  unfinished: {
    en: 'This period has not ended. Enter bills as they come, and finalize afterwards.',
    th: 'ช่วงเวลานี้ยังไม่สิ้นสุด ทยอยกรอกบิลไว้ก่อน แล้วค่อยยืนยันผลเมื่อครบ',
  },
  partYear: {
    en: 'This is not a full year. The result covers these dates only, and is not scaled up.',
    th: 'ช่วงเวลานี้ไม่ครบปี ผลที่ได้เป็นของช่วงนี้เท่านั้น ไม่ได้ปรับเป็นรายปี',
  },
  predates: {
    en: 'The factors used came into force in %{year}, after this period began. To match an older report, Step 3 offers the earlier electricity factor.',
    th: 'ค่าการปล่อยที่ใช้เริ่มมีผลในปี %{year} หลังวันเริ่มต้นของช่วงนี้ หากต้องการให้ตรงกับรายงานเดิม เลือกใช้ค่าไฟฟ้าชุดก่อนได้ในขั้นที่ 3',
  },
});

const calendarYear = (year: number): Period => ({ periodStart: `${year}-01-01`, periodEnd: `${year}-12-31` });

/** The Thai government's year, named for the year in which it ends. */
const fiscalYear = (year: number): Period => ({ periodStart: `${year - 1}-10-01`, periodEnd: `${year}-09-30` });

export const samePeriod = (a: Period, b: Period): boolean =>
  a.periodStart === b.periodStart && a.periodEnd === b.periodEnd;

/** The latest calendar and fiscal years that have ended. */
export const periodPresets = (today: IsoDate): { calendar: Period; fiscal: Period } => {
  const [year, month] = partsOf(today);
  return { calendar: calendarYear(year - 1), fiscal: fiscalYear(month >= 10 ? year : year - 1) };
};

/** The twelve months that start the day after a period. */
export const yearAfter = ({ periodEnd }: Period): Period => {
  const periodStart = shiftDays(periodEnd, 1);
  const [year, month, day] = partsOf(periodStart);
  // Counted from the first of the month, since next year may have no 29 February.
  return { periodStart, periodEnd: shiftDays(isoDate(year + 1, month, 1), day - 2) };
};

export const defaultTitle = (period: Period, locale: Locale): string => {
  const t = translators[locale];
  const [endYear] = partsOf(period.periodEnd);
  const year = formatYear(endYear, locale);
  if (samePeriod(period, calendarYear(endYear))) return t(texts.calendarTitle, { year });
  if (samePeriod(period, fiscalYear(endYear))) return t(texts.fiscalTitle, { year });
  return t(texts.rangeTitle, { range: formatRange(rangeOf(period), locale) });
};

type Surroundings = {
  today: IsoDate;
  factorVersion: string;
  country: string;
  others: readonly Pick<Assessment, 'title' | 'periodStart' | 'periodEnd'>[];
  entries: readonly Entry[];
};

/** What is worth knowing about a valid period before choosing it. None of it forbids the choice. */
export const periodRemarks = (period: Period, around: Surroundings, locale: Locale): string[] => {
  const t = translators[locale];
  const stranded = around.entries.filter((entry) => isStranded(entry, period)).length;
  const overlapping = around.others.find((other) => overlapOf(rangeOf(other), rangeOf(period)));
  const inForceFrom = findCatalog(around.factorVersion)?.inForceFrom;
  // The earlier factor on offer is the Thai grid's.
  const predates = inForceFrom && period.periodStart < inForceFrom && around.country === 'TH';
  return [
    stranded > 0 && t(texts.stranded, { count: stranded }),
    overlapping && t(texts.overlaps, { title: overlapping.title }),
    period.periodEnd > around.today && t(texts.unfinished),
    !isFullYear(period) && t(texts.partYear),
    predates && t(texts.predates, { year: formatYear(partsOf(inForceFrom)[0], locale) }),
  ].filter((remark) => typeof remark === 'string');
};
