import type { Text } from '../../i18n/text';
import type { SampleDocumentId } from './sampleDocuments';

/** How to find one source's number. Variants share a guide. In `where`, **stars** mark the label printed on the paper. */
export type Guide = {
  factorIds: string[];
  what: Text;
  where: Text;
  include: Text;
  leaveOut: Text;
  mistake: Text;
  sample?: SampleDocumentId;
};
