import { certificateKindsOf, type Certificate, type CertificateKind } from '@footprint/core/contract/offsets';
import { errorTexts } from '@footprint/core/i18n/errors';
import { offsetTexts } from '@footprint/core/i18n/offset';
import { buildCertificate } from '@footprint/core/report/certificate';
import { PDF_MIME } from '@footprint/core/report/fileName';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { Screen } from '@/components/shell/Screen';
import { Button } from '@/components/ui/Button';
import { ChoiceChips } from '@/components/ui/ChoiceChips';
import { RequestError } from '@/lib/requestError';
import { shareFile } from '@/lib/share';
import { notify } from '@/store/feedback';
import { useInventory } from '@/store/inventory';
import { useLocale, useTranslate } from '@/store/language';
import { fetchCertificateFile, useCertificate, useQuote } from '@/store/offsets';
import { CertificatePreview } from './CertificatePreview';
import { leaveToReview } from './leaveToReview';
import { QueryFallback } from './QueryFallback';

type Props = { assessmentId: string };

// A phone's share sheet is also where a file is saved.
const ACTION = Platform.OS === 'web' ? 'download' : 'share';

export const CertificateScreen = ({ assessmentId }: Props): ReactElement => {
  const t = useTranslate();
  const locale = useLocale();
  const inventory = useInventory(assessmentId, (whole) => whole);
  const quote = useQuote(assessmentId);
  const issued = useCertificate(assessmentId);
  const [chosen, setChosen] = useState<CertificateKind>();
  const save = useMutation({
    mutationFn: async ({ id, number, kind, title }: Certificate & { kind: CertificateKind; title: string }) =>
      shareFile({ name: `${title} ${number}`, mime: PDF_MIME, bytes: await fetchCertificateFile(id, kind, locale) }),
    onError: (error) =>
      notify(t(error instanceof RequestError ? errorTexts[error.code] : offsetTexts.downloadFailed), {
        tone: 'danger',
      }),
  });

  const frame = { title: t(offsetTexts.certificate), onBack: () => leaveToReview(assessmentId) };
  const order = quote.data?.order;
  const certificate = issued.data;
  if (!order || !certificate) {
    return (
      <Screen {...frame}>
        <QueryFallback queries={[quote, issued]} />
      </Screen>
    );
  }

  const kinds = certificateKindsOf(certificate.type);
  const kind = chosen ?? (kinds[0] as CertificateKind);
  const { number, issuedAt } = certificate;
  const document = buildCertificate(kind, locale, {
    inventory,
    order,
    number,
    issuedAt,
    test: number.startsWith('TEST-'),
  });
  const footer = (
    <Button
      icon={ACTION}
      label={t(offsetTexts[ACTION])}
      busy={save.isPending}
      onPress={() => save.mutate({ ...certificate, kind, title: document.title })}
    />
  );
  return (
    <Screen {...frame} footer={footer}>
      <ChoiceChips
        label={t(offsetTexts.documents)}
        options={kinds.map((value) => ({ value, label: t(offsetTexts[value]) }))}
        value={kind}
        onChange={setChosen}
      />
      <CertificatePreview document={document} />
    </Screen>
  );
};
