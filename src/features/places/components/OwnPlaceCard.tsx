import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SyncStatusBadge } from '@/features/sync/ui';
import { AppText, Badge, Card, Icon, Touchable } from '@/shared/components';
import { spacing } from '@/shared/design/tokens';
import { formatDay } from '@/shared/i18n/format';
import { useRootNavigation } from '@/shared/navigation/useRootNavigation';
import { useCoreServices } from '@/shared/services/useCoreServices';
import type { OwnPlace } from '../types';
import { FailedSubmissionActions } from './FailedSubmissionActions';
import { PlaceRow } from './PlaceRow';

const STATUS_BADGES = {
  pending: { tone: 'secondary', icon: 'clock-outline' },
  published: { tone: 'primary', icon: 'check-circle-outline' },
  rejected: { tone: 'error', icon: 'close-circle-outline' },
} as const;

export function OwnPlaceCard({
  ownPlace: { place, submission },
}: {
  ownPlace: OwnPlace;
}): ReactElement {
  const { t, i18n } = useTranslation(['places', 'errors']);
  const navigation = useRootNavigation();
  const { clock } = useCoreServices().adapters;
  const reason = submission?.errorCode
    ? t(`errors:api.${submission.errorCode}`)
    : place.rejectReason;
  return (
    <Card>
      <Touchable
        onPress={() => navigation.navigate('PlaceDetail', { placeId: place.id })}
        style={styles.content}
      >
        <PlaceRow
          place={place}
          detail={formatDay(place.createdAt, clock.getTimeMs(), i18n)}
          trailing={<Icon name="chevron-right" color="textSecondary" />}
          style={styles.row}
        >
          <View style={styles.status}>
            {submission ? (
              <SyncStatusBadge recordId={place.id} />
            ) : (
              <Badge label={t(`status.${place.status}`)} {...STATUS_BADGES[place.status]} />
            )}
          </View>
        </PlaceRow>
        {Boolean(reason) && (
          <AppText variant="metadata" color="textSecondary">
            <AppText variant="metadataStrong">{t('own.reason')} </AppText>
            {reason}
          </AppText>
        )}
      </Touchable>
      {submission?.status === 'failed' && <FailedSubmissionActions place={place} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm, padding: spacing.md },
  row: { paddingHorizontal: 0, paddingVertical: 0 },
  status: { flexDirection: 'row', paddingTop: spacing.xs },
});
