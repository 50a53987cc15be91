import { isAssessed, type Basis } from '../../calculation/footprint';
import { sourcesFor } from '../../catalog/catalog';
import type { Category, Scope, Source } from '../../catalog/types';
import { categoryTexts } from '../../i18n/terms';
import type { Text } from '../../i18n/text';
import { FAMILIES, type Family } from './families';

export type Fold = { family: Family; scope: Scope; sources: [Source, ...Source[]] };

export const familyOf = (source: Source): Family | undefined => FAMILIES.find(({ ids }) => ids.test(source.id));

/** The sources that this assessment can use. */
export const selectableSources = (basis: Basis): Source[] =>
  [...sourcesFor(basis).values()].filter((source) => isAssessed(source, basis));

export const foldedChecklist = (basis: Basis): Fold[] => {
  const sources = selectableSources(basis);
  return FAMILIES.flatMap((family) => {
    const [first, ...rest] = sources.filter((source) => familyOf(source) === family);
    return first ? [{ family, scope: first.scope, sources: [first, ...rest] }] : [];
  });
};

const PURPOSES: Partial<Record<Category, Text>> = {
  s3_cat01: { en: 'For jobs or products', th: 'ใช้ในงานหรือสินค้า' },
  s3_cat02: { en: 'For our own building', th: 'ใช้กับอาคารของเราเอง' },
  s3_cat04: { en: 'Coming in, or we pay', th: 'ขาเข้า หรือเราจ่ายค่าขนส่ง' },
  s3_cat05: { en: 'Our own waste', th: 'ขยะของเราเอง' },
  s3_cat06: { en: 'Work trips', th: 'ไปทำงานนอกสถานที่' },
  s3_cat07: { en: 'Coming to work', th: 'เดินทางมาทำงาน' },
  s3_cat09: { en: 'The customer pays', th: 'ลูกค้าจ่ายค่าขนส่ง' },
  s3_cat12: { en: 'Products that we sold', th: 'ซากสินค้าที่ขายไป' },
};

/** Between two categories, everyday words tell them apart. Among many, only the standard's names do. */
export const categoryLabel = (source: Source, category: Category): Text =>
  (source.categories.length === 2 && PURPOSES[category]) || categoryTexts[category];
