import { organizationInputSchema, type Organization } from '@footprint/core/contract/accounts';
import { settingsTexts as texts } from '@footprint/core/i18n/account';
import type { ReactElement } from 'react';
import { FormSheet } from '@/components/forms/FormSheet';
import { useApiForm } from '@/components/forms/useApiForm';
import { Txt } from '@/components/ui/Txt';
import { updateOrganization } from '@/store/account';
import { useTranslate } from '@/store/language';
import { OrganizationFields } from './OrganizationFields';

type Props = { organization: Organization; onSaved: () => void; onClose: () => void };

export const OrganizationSheet = ({ organization, onSaved, onClose }: Props): ReactElement => {
  const t = useTranslate();
  const form = useApiForm(organizationInputSchema, organization, (input) => updateOrganization(input).then(onSaved));
  return (
    <FormSheet title={t(texts.organization)} form={form} onClose={onClose}>
      <OrganizationFields control={form.control} />
      <Txt variant="caption" tone="muted">
        {t(texts.organizationHint)}
      </Txt>
    </FormSheet>
  );
};
