import { setStringAsync } from 'expo-clipboard';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Route } from '@/shared/api';
import {
  AppButton,
  AppText,
  Banner,
  Icon,
  ModalSheet,
  SkeletonBlock,
  SkeletonGroup,
  useToast,
} from '@/shared/components';
import { createThemedStyles } from '@/shared/design/theme';
import { heights, radii, spacing } from '@/shared/design/tokens';
import { useAsyncAction } from '@/shared/hooks/useAsyncAction';
import { useRefresh } from '@/shared/hooks/useRefresh';
import { useSignInAction } from '@/shared/hooks/useSignInAction';
import { describeError } from '@/shared/i18n/describeError';
import { getLocalizedName } from '@/shared/i18n/localizedName';
import { useLanguage } from '@/shared/i18n/useLanguage';
import { useCoreServices } from '@/shared/services/useCoreServices';
import { useRouteService } from '../../hooks/useRouteService';

interface ShareSheetProps {
  route: Route;
  onClose: () => void;
}

export function ShareSheet({ route, onClose }: ShareSheetProps): ReactElement {
  const { t, i18n } = useTranslation(['routes', 'common', 'errors']);
  const name = getLocalizedName(route, useLanguage());
  const { shareRoute } = useRouteService();
  const link = useRefresh(useCallback(() => shareRoute(route.id), [shareRoute, route.id]));
  const signInAction = useSignInAction(onClose);

  function renderLink(): ReactElement {
    if (signInAction) {
      return (
        <Banner tone="warning" message={t('errors:api.unauthenticated')} action={signInAction} />
      );
    }
    if (link.result !== undefined)
      return <LinkActions route={route} title={name} url={link.result} onClose={onClose} />;
    if (link.isPending) {
      return (
        <SkeletonGroup>
          <SkeletonBlock height={heights.button * 3} />
        </SkeletonGroup>
      );
    }
    const action = { label: t('common:actions.retry'), onPress: link.retryRefresh };
    return <Banner tone="error" message={describeError(link.error, i18n)} action={action} />;
  }

  return (
    <ModalSheet title={t('share.title')} subtitle={name} onClose={onClose}>
      <AppText>{t('share.message')}</AppText>
      {renderLink()}
    </ModalSheet>
  );
}

function LinkActions({
  route,
  title,
  url,
  onClose,
}: ShareSheetProps & { title: string; url: string }): ReactElement {
  const { t, i18n } = useTranslation('routes');
  const styles = useStyles();
  const showToast = useToast();
  const routeService = useRouteService();
  const { fileSharer } = useCoreServices().adapters;
  // A toast would be hidden behind the sheet.
  const [error, setError] = useState<unknown>();

  async function closeAfter(operation: Promise<unknown>, message: string): Promise<void> {
    await operation;
    onClose();
    showToast(message);
  }

  const sending = useAsyncAction(() => fileSharer.shareLink({ title, url }), setError);
  const copying = useAsyncAction(
    () => closeAfter(setStringAsync(url), t('share.copied')),
    setError,
  );
  const revoking = useAsyncAction(
    () => closeAfter(routeService.revokeShareLink(route.id), t('share.revoked')),
    setError,
  );

  return (
    <>
      <View style={styles.link}>
        <Icon name="link-variant" size={20} color="textSecondary" />
        <AppText selectable variant="metadata" numberOfLines={1} style={styles.url}>
          {url}
        </AppText>
      </View>
      {error !== undefined && <Banner tone="error" message={describeError(error, i18n)} />}
      <AppButton label={t('share.send')} icon="share-variant-outline" onPress={sending.runAction} />
      <AppButton
        label={t('share.copy')}
        icon="content-copy"
        tone="primary"
        onPress={copying.runAction}
      />
      {!route.isCurated && (
        <AppButton
          label={t('share.revoke')}
          icon="link-variant-off"
          tone="link"
          size="small"
          isLoading={revoking.isPending}
          onPress={revoking.runAction}
        />
      )}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.field,
    backgroundColor: colors.surfaceVariant,
  },
  url: { flex: 1 },
}));
