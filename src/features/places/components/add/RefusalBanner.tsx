import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Banner, Touchable } from '@/shared/components';
import { createThemedStyles } from '@/shared/design/theme';
import { heights, spacing } from '@/shared/design/tokens';
import { formatDistance } from '@/shared/i18n/format';
import { getLocalizedName } from '@/shared/i18n/localizedName';
import { useLanguage } from '@/shared/i18n/useLanguage';
import { useRootNavigation } from '@/shared/navigation/useRootNavigation';
import type { Refusal } from '../../hooks/useSubmitPlace';

export function RefusalBanner({
  refusal: { code, duplicate },
}: {
  refusal: Refusal;
}): ReactElement {
  const { t } = useTranslation(['places', 'errors']);
  const styles = useStyles();
  const language = useLanguage();
  const navigation = useRootNavigation();
  if (!duplicate) {
    const tone = code === 'possible_duplicate' ? 'warning' : 'error';
    return <Banner tone={tone} message={t(`errors:api.${code}`)} style={styles.banner} />;
  }

  const name = getLocalizedName(duplicate.place, language);
  const distance = formatDistance(duplicate.distanceM, language);
  return (
    <View style={styles.duplicate}>
      <Banner
        tone="warning"
        title={t('add.duplicateTitle', { name, distance })}
        message={t('add.duplicateMessage')}
        style={styles.duplicateText}
      />
      <Touchable
        onPress={() => navigation.push('PlaceDetail', { placeId: duplicate.place.id })}
        style={styles.link}
      >
        <AppText variant="label" color="warning" style={styles.linkText}>
          {t('add.viewDuplicate')}
        </AppText>
      </Touchable>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  banner: { borderRadius: 0 },
  duplicate: {
    flexDirection: 'row',
    backgroundColor: colors.warningContainer,
  },
  duplicateText: { flex: 1, paddingRight: 0 },
  link: {
    justifyContent: 'center',
    minWidth: heights.target,
    paddingLeft: spacing.sm,
    paddingRight: spacing.lg,
  },
  linkText: { textDecorationLine: 'underline' },
}));
