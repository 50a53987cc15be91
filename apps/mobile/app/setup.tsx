import { organizationInputSchema } from '@footprint/core/contract/accounts';
import { organizationTexts as texts, settingsTexts } from '@footprint/core/i18n/account';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { LanguageToggle } from '@/components/account/LanguageToggle';
import { OrganizationFields } from '@/components/account/OrganizationFields';
import { useExits } from '@/components/account/useExits';
import { useApiForm } from '@/components/forms/useApiForm';
import { Screen } from '@/components/shell/Screen';
import { FailureNotice } from '@/components/states/FailureNotice';
import { Button } from '@/components/ui/Button';
import { Divider } from '@/components/ui/Divider';
import { Row } from '@/components/ui/Row';
import { TextLink } from '@/components/ui/TextLink';
import { Txt } from '@/components/ui/Txt';
import { createOrganization } from '@/store/account';
import { useTranslate } from '@/store/language';

const OrganizationSetup = (): ReactElement => {
  const t = useTranslate();
  const exits = useExits();
  const form = useApiForm(organizationInputSchema, { name: '', country: 'TH' }, createOrganization);
  const footer = (
    <>
      <FailureNotice error={form.failure} />
      <Button label={t(texts.create)} busy={form.busy} onPress={form.submit} />
    </>
  );
  return (
    <Screen title={t(texts.setupTitle)} footer={footer}>
      <Txt tone="muted">{t(texts.setupIntro)}</Txt>
      <Button variant="secondary" icon="key" label={t(texts.haveCode)} onPress={() => router.push('/join')} />
      <OrganizationFields control={form.control} />
      <Divider />
      <LanguageToggle />
      <Row wrap spread>
        <TextLink tone="muted" label={t(settingsTexts.signOut)} onPress={exits.signOut} />
        <TextLink tone="muted" label={t(settingsTexts.deleteAccount)} onPress={exits.deleteAccount} />
      </Row>
    </Screen>
  );
};

export default OrganizationSetup;
