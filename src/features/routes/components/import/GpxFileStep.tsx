import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { AppText, EmptyState } from '@/shared/components';
import { artwork } from '@/shared/design/artwork';
import { useThemeColors } from '@/shared/design/theme';
import { spacing } from '@/shared/design/tokens';
import type { GpxFileState } from '../../hooks/useGpxFile';
import type { ImportedLine } from '../../services/routeImport';
import { TrackList } from './TrackList';

interface GpxFileStepProps {
  fileState: GpxFileState;
  onPickFile: () => void;
  onSelectLine: (line: ImportedLine) => void;
}

/** Everything before the preview: choosing a file, reading it and choosing one of its tracks. */
export function GpxFileStep({
  fileState,
  onPickFile,
  onSelectLine,
}: GpxFileStepProps): ReactElement {
  const { t } = useTranslation('routes');
  const { primary } = useThemeColors();
  const pickAction = { icon: 'tray-arrow-up', onPress: onPickFile } as const;
  switch (fileState.status) {
    case 'idle':
      return (
        <EmptyState
          illustration={artwork.emptyRoutes}
          title={t('import.intro.title')}
          message={t('import.intro.message')}
          action={{ ...pickAction, label: t('import.choose') }}
        />
      );
    case 'reading':
      return (
        <View accessible aria-busy aria-live="polite" style={styles.reading}>
          {/* The native indicator keeps turning while parsing blocks JavaScript. */}
          <ActivityIndicator size="large" color={primary} style={styles.indicator} />
          <AppText variant="title" isCentered>
            {t('import.reading.title')}
          </AppText>
          <AppText color="textSecondary" isCentered>
            {t('import.reading.message')}
          </AppText>
        </View>
      );
    case 'failed':
      return (
        <EmptyState
          illustration="file-alert-outline"
          title={t('import.failed')}
          message={fileState.errorMessage}
          action={{ ...pickAction, label: t('import.chooseAnother') }}
        />
      );
    case 'loaded':
      return <TrackList lines={fileState.lines} onSelect={onSelectLine} />;
  }
}

const styles = StyleSheet.create({
  reading: { flex: 1, justifyContent: 'center', gap: spacing.sm, padding: spacing.xxxl },
  indicator: { marginBottom: spacing.lg },
});
