import { exportTexts } from '@footprint/core/i18n/exports';
import { useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { loadExporters } from '@/lib/exporters';
import type { ReportFormat } from '@/lib/reportFiles';
import { notify } from '@/store/feedback';
import { getInventory } from '@/store/inventory';
import { useLocale, useTranslate } from '@/store/language';

type Props = { assessmentId: string };

const FORMATS = [
  { format: 'excel', icon: 'table' },
  { format: 'pdf', icon: 'pdf' },
] as const;

export const ExportButtons = ({ assessmentId }: Props): ReactElement => {
  const t = useTranslate();
  const locale = useLocale();
  const [making, setMaking] = useState<ReportFormat | null>(null);

  const run = async (format: ReportFormat): Promise<void> => {
    setMaking(format);
    let failure: 'notLoaded' | 'failed' = 'notLoaded';
    try {
      const exporters = await loadExporters();
      failure = 'failed';
      // Building a large report holds the thread, so the spinner is drawn first.
      await new Promise((drawn) => setTimeout(drawn));
      const inventory = getInventory(assessmentId);
      if (inventory) await exporters[format](inventory, locale);
    } catch (error) {
      console.warn(error);
      notify(t(exportTexts[failure]), { tone: 'danger' });
    }
    setMaking(null);
  };

  return (
    <Row wrap>
      {FORMATS.map(({ format, icon }) => (
        <Button
          key={format}
          grow
          variant="secondary"
          icon={icon}
          label={t(exportTexts[format])}
          busy={making === format}
          disabled={making !== null}
          onPress={() => void run(format)}
        />
      ))}
    </Row>
  );
};
