import { errorTexts } from '@footprint/core/i18n/errors';
import { documentTexts } from '@footprint/core/i18n/scanning';
import type { Text } from '@footprint/core/i18n/text';
import { useCameraPermissions } from 'expo-camera';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Txt } from '@/components/ui/Txt';
import { releaseUri, type DocumentFile } from '@/lib/documents/files';
import { pickFile, prepareFile, type Picked } from '@/lib/documents/prepare';
import { RequestError } from '@/lib/requestError';
import { useTranslate } from '@/store/language';
import { discardUpload, queueUpload } from '@/store/uploads';
import { CameraPanel } from './CameraPanel';

export type ChosenDocument = DocumentFile & { id: string };

type Props = {
  assessmentId: string;
  /** Why the server turned the last file down. */
  refusal?: Text;
  /** Called once the file is on the device and queued for upload. */
  onChosen: (document: ChosenDocument) => void;
};

/** The camera or the file picker, for the inside of a sheet. */
export const DocumentChooser = ({ assessmentId, refusal, onChosen }: Props): ReactElement => {
  const t = useTranslate();
  const [, requestCamera] = useCameraPermissions({ get: false });
  const [camera, setCamera] = useState<'off' | 'on' | 'unavailable'>('off');
  const [preparing, setPreparing] = useState(false);
  const [problem, setProblem] = useState(refusal);
  const closed = useRef(false);
  useEffect(() => {
    closed.current = false;
    return () => void (closed.current = true);
  }, []);

  const accept = async (picking: Picked | Promise<Picked | null>): Promise<void> => {
    try {
      const picked = await picking;
      if (!picked) return;
      setCamera((current) => (current === 'on' ? 'off' : current));
      setProblem(undefined);
      setPreparing(true);
      const file = await prepareFile(picked).finally(() => releaseUri(picked.uri));
      const id = await queueUpload(assessmentId, file);
      if (closed.current) await discardUpload(id);
      else onChosen({ ...file, id });
    } catch (error) {
      setProblem(error instanceof RequestError ? errorTexts[error.code] : documentTexts.notStored);
    } finally {
      setPreparing(false);
    }
  };

  const fallBack = (): void => {
    setCamera('unavailable');
    void accept(pickFile());
  };

  const openCamera = async (): Promise<void> => {
    if ((await requestCamera()).granted) setCamera('on');
    else fallBack();
  };

  return (
    <>
      {!!problem && <Notice tone="danger" icon="error" message={t(problem)} />}
      {camera === 'unavailable' && <Notice icon="camera" message={t(documentTexts.noCamera)} />}
      {camera === 'on' ? (
        <CameraPanel onPhoto={accept} onFailure={fallBack} />
      ) : (
        <Txt tone="muted">{t(documentTexts.advice)}</Txt>
      )}
      {camera === 'off' && (
        <Button icon="camera" label={t(documentTexts.useCamera)} disabled={preparing} onPress={openCamera} />
      )}
      <Button
        variant={camera === 'unavailable' ? 'primary' : 'secondary'}
        icon="upload"
        label={t(documentTexts.chooseFile)}
        busy={preparing}
        onPress={() => accept(pickFile())}
      />
    </>
  );
};
