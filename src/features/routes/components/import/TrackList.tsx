import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText, Card, Icon, LineThumbnail, Touchable } from '@/shared/components';
import { createThemedStyles } from '@/shared/design/theme';
import { radii, spacing } from '@/shared/design/tokens';
import { formatKilometres } from '@/shared/i18n/format';
import { useLanguage } from '@/shared/i18n/useLanguage';
import type { ImportedLine } from '../../services/routeImport';

interface TrackListProps {
  lines: ImportedLine[];
  onSelect: (line: ImportedLine) => void;
}

export function TrackList({ lines, onSelect }: TrackListProps): ReactElement {
  const { t } = useTranslation('routes');
  const styles = useStyles();
  const paddingBottom = useSafeAreaInsets().bottom + spacing.lg;
  return (
    <FlatList
      data={lines}
      renderItem={({ item }) => <TrackRow line={item} onPress={() => onSelect(item)} />}
      ListHeaderComponent={
        <AppText role="heading" variant="section">
          {t('import.tracks.title')}
        </AppText>
      }
      contentContainerStyle={[styles.content, { paddingBottom }]}
    />
  );
}

function TrackRow({ line, onPress }: { line: ImportedLine; onPress: () => void }): ReactElement {
  const styles = useStyles();
  const language = useLanguage();
  const segments = useMemo(() => [line.points], [line]);
  return (
    <Touchable onPress={onPress}>
      <Card style={styles.row}>
        <View style={styles.thumbnail}>
          <LineThumbnail segments={segments} size={64} color="primary" />
        </View>
        <View style={styles.text}>
          <AppText variant="label">{line.name}</AppText>
          <AppText variant="metadata" color="textSecondary">
            {formatKilometres(line.lengthM, language)}
          </AppText>
        </View>
        <Icon name="chevron-right" color="textSecondary" />
      </Card>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  content: { gap: spacing.md, padding: spacing.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  thumbnail: { borderRadius: radii.field, backgroundColor: colors.primaryContainer },
  text: { flex: 1 },
}));
