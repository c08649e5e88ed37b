import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Card, IconButton, IconTile } from '@/shared/components';
import { spacing } from '@/shared/design/tokens';
import { formatFileSize } from '@/shared/i18n/format';
import { useLanguage } from '@/shared/i18n/useLanguage';
import { useDownloadService } from '../hooks/useDownloadService';
import type { Download } from '../types';
import { DownloadProgressRow } from './DownloadProgressRow';

export interface RemovalRequest {
  name: string;
  downloadIds: string[];
}

interface CardProps {
  onRemove: (request: RemovalRequest) => void;
}

function RemoveButton({ onRemove, ...request }: CardProps & RemovalRequest): ReactElement {
  const { t } = useTranslation('offline');
  return (
    <IconButton
      icon="trash-can-outline"
      color="textSecondary"
      label={t('removal.label', { name: request.name })}
      onPress={() => onRemove(request)}
    />
  );
}

export function RouteDownloadCard({
  download,
  name,
  onRemove,
}: CardProps & { download: Download; name: string }): ReactElement {
  return (
    <Card style={styles.routeCard}>
      <DownloadProgressRow
        download={download}
        title={name}
        trailing={<RemoveButton name={name} downloadIds={[download.id]} onRemove={onRemove} />}
      />
    </Card>
  );
}

/** One card for all the areas that tours cached by themselves. */
export function AreaDownloadsCard({
  areas,
  onRemove,
}: CardProps & { areas: Download[] }): ReactElement {
  const { t } = useTranslation('offline');
  const size = formatFileSize(useDownloadService().measureSizeBytes(areas), useLanguage());
  return (
    <Card style={styles.areaCard}>
      <IconTile icon="map-marker-radius-outline" tone="neutral" />
      <View accessible style={styles.areaText}>
        <AppText variant="label">{t('areas.title')}</AppText>
        <AppText variant="metadata" color="textSecondary">
          {t('areas.detail', { size })}
        </AppText>
      </View>
      <RemoveButton
        name={t('areas.title')}
        downloadIds={areas.map(({ id }) => id)}
        onRemove={onRemove}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  routeCard: { paddingHorizontal: spacing.md },
  areaCard: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  areaText: { flex: 1 },
});
