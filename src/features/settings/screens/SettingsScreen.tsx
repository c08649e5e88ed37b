import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { zLanguage, zTravelMode } from '@/shared/api';
import { ListSection, Screen, ScreenContent, ScreenHeader, SwitchRow } from '@/shared/components';
import { ChoiceRow } from '../components/ChoiceRow';
import { TriggerRadiusSetting } from '../components/TriggerRadiusSetting';
import { useSettings } from '../hooks/useSettings';
import { useUpdateSettings } from '../hooks/useUpdateSettings';

/** Later features supply the sections above and below the settings. */
interface SettingsScreenProps {
  header: ReactNode;
  children: ReactNode;
}

export function SettingsScreen({ header, children }: SettingsScreenProps): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const settings = useSettings((state) => state);
  const updateSettings = useUpdateSettings();
  return (
    <Screen color="background">
      <ScreenHeader title={t('common:tabs.Settings')} leading="none" />
      <ScreenContent>
        {header}
        <ListSection title={t('sections.tours')}>
          <ChoiceRow
            icon="compass-outline"
            title={t('defaultMode')}
            values={zTravelMode.options}
            getLabel={(mode) => t(`common:modes.${mode}`)}
            value={settings.defaultMode}
            onChange={(defaultMode) => updateSettings({ defaultMode })}
          />
          <TriggerRadiusSetting />
          <SwitchRow
            icon="bullhorn-outline"
            title={t('announceApproach.title')}
            description={t('announceApproach.description')}
            value={settings.shouldAnnounceApproach}
            onChange={(shouldAnnounceApproach) => updateSettings({ shouldAnnounceApproach })}
          />
          <SwitchRow
            icon="account-voice"
            title={t('readDescriptions.title')}
            description={t('readDescriptions.description')}
            value={settings.shouldReadDescriptions}
            onChange={(shouldReadDescriptions) => updateSettings({ shouldReadDescriptions })}
          />
        </ListSection>
        <ListSection title={t('sections.app')}>
          <ChoiceRow
            icon="translate"
            title={t('language')}
            values={zLanguage.options}
            getLabel={(language) => t(`common:languages.${language}`)}
            value={settings.language}
            onChange={(language) => updateSettings({ language })}
          />
          <ChoiceRow
            icon="theme-light-dark"
            title={t('theme.title')}
            values={['system', 'light', 'dark'] as const}
            getLabel={(theme) => t(`theme.${theme}`)}
            value={settings.theme}
            onChange={(theme) => updateSettings({ theme })}
          />
        </ListSection>
        {children}
      </ScreenContent>
    </Screen>
  );
}
