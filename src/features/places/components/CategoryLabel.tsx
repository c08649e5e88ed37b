import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { PlaceCategory } from '@/shared/api';
import { AppText, Icon } from '@/shared/components';
import { categoryIcons } from '@/shared/design/icons';
import { spacing } from '@/shared/design/tokens';

interface CategoryLabelProps {
  category: PlaceCategory;
  /** Follows the category after a dot. */
  detail?: string | null;
}

export function CategoryLabel({ category, detail }: CategoryLabelProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.label}>
      <View style={styles.icon}>
        <Icon name={categoryIcons[category]} size={16} color={category} />
      </View>
      <AppText variant="metadata" color="textSecondary" style={styles.text}>
        <AppText variant="metadataStrong" color={category}>
          {t(`categories.${category}`)}
        </AppText>
        {detail ? ` · ${detail}` : null}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  label: { flexDirection: 'row', gap: spacing.xs },
  icon: { paddingTop: 2 },
  text: { flexShrink: 1 },
});
