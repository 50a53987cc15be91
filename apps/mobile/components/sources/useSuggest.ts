import { sourcesFor } from '@footprint/core/catalog/catalog';
import type { Inventory } from '@footprint/core/contract/assessments';
import { suggestionSchema } from '@footprint/core/contract/documents';
import { takeSuggestions } from '@footprint/core/guidance/questions/answering';
import { errorTexts } from '@footprint/core/i18n/errors';
import { stepSourcesTexts as texts } from '@footprint/core/i18n/stepSources';
import { useMutation } from '@tanstack/react-query';
import type { IconName } from '@/components/ui/icons';
import { api } from '@/lib/api';
import { errorCodeOf } from '@/lib/requestError';
import { useOnline } from '@/store/connection';
import { useTranslate } from '@/store/language';
import type { Wash } from '@/theme';
import { applyChange } from './selectSources';

type Outcome = { tone: Wash; icon: IconName; message: string };
type Suggest = { run: () => void; disabled: boolean; notice: Outcome | null };

export const useSuggest = ({ assessment, organization }: Inventory, onTicked: () => void): Suggest => {
  const t = useTranslate();
  const online = useOnline();
  const { mutate, isPending, error, data } = useMutation({
    mutationFn: async () => {
      const reply = await api.post('/ai/suggest', {
        sector: organization.sector,
        employeeCount: assessment.employeeCount,
      });
      const { factorIds } = suggestionSchema.parse(reply.data);
      // Planned against the assessment as it is now, since she may have answered questions meanwhile.
      return applyChange(assessment.id, (inventory) => takeSuggestions(inventory, factorIds));
    },
    onSuccess: (change) => change?.add.length && onTicked(),
  });

  const notice = (): Outcome | null => {
    if (!online) return { tone: 'muted', icon: 'offline', message: t(texts.suggestOffline) };
    if (error) {
      const cause = t(errorTexts[errorCodeOf(error)]);
      return { tone: 'danger', icon: 'error', message: t(texts.suggestFailed, { cause }) };
    }
    if (!data) return null;
    const count = data.add.length;
    // Named, since the rows that were ticked may be far down the checklist.
    const catalog = sourcesFor(assessment);
    const sources = data.add
      .flatMap(({ factorId }) => catalog.get(factorId) ?? [])
      .map(({ name }) => t(name))
      .join(' · ');
    const message = count > 0 ? t(texts.suggestedCount, { count, sources }) : t(texts.nothingToSuggest);
    return { tone: 'accent', icon: 'suggest', message };
  };

  return { run: mutate, disabled: !online || isPending, notice: notice() };
};
