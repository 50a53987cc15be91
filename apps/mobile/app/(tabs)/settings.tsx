import { settingsTexts as texts, shellTexts, signInTexts, tabTexts } from '@footprint/core/i18n/account';
import { errorTexts } from '@footprint/core/i18n/errors';
import { sectorTexts } from '@footprint/core/i18n/terms';
import { useState, type ReactElement } from 'react';
import { DeleteOrganizationSheet } from '@/components/account/DeleteOrganizationSheet';
import { LanguageToggle } from '@/components/account/LanguageToggle';
import { OrganizationSheet } from '@/components/account/OrganizationSheet';
import { PasswordSheet } from '@/components/account/PasswordSheet';
import { ProfileSheet } from '@/components/account/ProfileSheet';
import { useExits } from '@/components/account/useExits';
import { Screen } from '@/components/shell/Screen';
import { Button } from '@/components/ui/Button';
import { Divider } from '@/components/ui/Divider';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Panel } from '@/components/ui/Panel';
import { Txt } from '@/components/ui/Txt';
import { useOnline } from '@/store/connection';
import { notify } from '@/store/feedback';
import { useTranslate } from '@/store/language';
import { useSession } from '@/store/session';

const Settings = (): ReactElement | null => {
  const t = useTranslate();
  const exits = useExits();
  const offline = !useOnline();
  const { user, organization, role } = useSession();
  const [open, setOpen] = useState<'profile' | 'password' | 'organization' | 'delete' | null>(null);
  if (!user || !organization) return null;

  const owner = role === 'owner';
  const onClose = (): void => setOpen(null);
  const onSaved = (): void => {
    onClose();
    notify(t(texts.saved));
  };
  const deleteAccount = (): unknown =>
    owner ? notify(t(errorTexts.owner_must_delete_organization), { tone: 'warning' }) : exits.deleteAccount();

  return (
    <Screen inTabs title={t(tabTexts.settings)}>
      <Txt variant="caption" tone="muted">
        {t(signInTexts.language)}
      </Txt>
      <LanguageToggle />
      {offline && <Notice icon="offline" message={t(shellTexts.needsNetwork)} />}
      <Panel gap="sm">
        <ListRow
          icon="person"
          label={t(texts.profile)}
          detail={`${user.displayName} · ${user.email}`}
          disabled={offline}
          onPress={() => setOpen('profile')}
        />
        <Divider />
        <ListRow
          icon="key"
          label={t(user.hasPassword ? texts.changePassword : texts.setPassword)}
          disabled={offline}
          onPress={() => setOpen('password')}
        />
        {owner && (
          <>
            <Divider />
            <ListRow
              icon="building"
              label={t(texts.organization)}
              detail={`${organization.name} · ${t(sectorTexts[organization.sector])}`}
              disabled={offline}
              onPress={() => setOpen('organization')}
            />
          </>
        )}
      </Panel>
      <Button variant="secondary" icon="signOut" label={t(texts.signOut)} onPress={exits.signOut} />
      <Panel gap="sm">
        <ListRow
          icon="building"
          tone="danger"
          label={t(owner ? texts.deleteOrganization : texts.leave)}
          detail={organization.name}
          disabled={offline}
          onPress={owner ? () => setOpen('delete') : exits.leave}
        />
        <Divider />
        <ListRow
          icon="delete"
          tone="danger"
          label={t(texts.deleteAccount)}
          disabled={offline}
          onPress={deleteAccount}
        />
      </Panel>
      {open === 'profile' && <ProfileSheet displayName={user.displayName} {...{ onSaved, onClose }} />}
      {open === 'password' && <PasswordSheet hasPassword={user.hasPassword} {...{ onSaved, onClose }} />}
      {open === 'organization' && <OrganizationSheet {...{ organization, onSaved, onClose }} />}
      {open === 'delete' && <DeleteOrganizationSheet name={organization.name} onClose={onClose} />}
    </Screen>
  );
};

export default Settings;
