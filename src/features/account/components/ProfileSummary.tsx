import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Profile } from '@/shared/api';
import { AppText, Badge, Icon } from '@/shared/components';
import { createThemedStyles } from '@/shared/design/theme';
import { heights, radii, spacing } from '@/shared/design/tokens';

interface ProfileSummaryProps {
  /** Null invites a guest to sign in. */
  profile: Profile | null;
  hasChevron?: boolean;
}

export function ProfileSummary({ profile, hasChevron = false }: ProfileSummaryProps): ReactElement {
  const { t } = useTranslation(['account', 'common']);
  const styles = useStyles();
  const [initial] = profile?.displayName ?? '';
  const title = profile ? profile.displayName || t('account.title') : t('common:actions.signIn');
  const subtitle = profile
    ? (profile.email ?? t('account.signedInWithApple'))
    : t('account.signInBenefit');
  return (
    <View style={styles.row}>
      <View aria-hidden style={styles.avatar}>
        {initial ? (
          <AppText variant="section" color="primaryStrong" allowFontScaling={false}>
            {initial.toUpperCase()}
          </AppText>
        ) : (
          <Icon name="account-outline" color="primaryStrong" />
        )}
      </View>
      <View style={styles.text}>
        <AppText variant="label" numberOfLines={2}>
          {title}
        </AppText>
        <AppText variant="metadata" color="textSecondary" numberOfLines={profile ? 1 : undefined}>
          {subtitle}
        </AppText>
      </View>
      {profile?.role === 'curator' && <Badge tone="secondary" label={t('account.curator')} />}
      {hasChevron && <Icon name="chevron-right" color="textSecondary" />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, padding: spacing.md },
  avatar: {
    width: heights.target,
    height: heights.target,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.primaryContainer,
    borderRadius: radii.pill,
  },
  text: { flex: 1, paddingLeft: spacing.sm },
}));
