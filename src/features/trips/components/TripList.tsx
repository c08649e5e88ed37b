import { startOfDay } from 'date-fns';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet, View } from 'react-native';
import { spacing } from '@/shared/design/tokens';
import { formatMonth } from '@/shared/i18n/format';
import { useLanguage } from '@/shared/i18n/useLanguage';
import { useCoreServices } from '@/shared/services/useCoreServices';
import { groupTripsByMonth } from '../services/tripSummary';
import type { LocalTrip } from '../types';
import { SectionHeading } from './SectionHeading';
import { TripCard } from './TripCard';

interface TripListProps {
  trips: LocalTrip[];
  header: ReactElement;
  footer: ReactElement;
  isRefreshing: boolean;
  onRefresh?: () => void;
}

function CardGap(): ReactElement {
  return <View style={styles.cardGap} />;
}

export function TripList({
  trips,
  header,
  footer,
  isRefreshing,
  onRefresh,
}: TripListProps): ReactElement {
  const { t } = useTranslation('trips');
  const language = useLanguage();
  const todayMs = startOfDay(useCoreServices().adapters.clock.getTimeMs()).getTime();
  const sections = useMemo(
    () =>
      groupTripsByMonth(trips).map((month) => ({
        key: String(month.startTimeMs),
        startTimeMs: month.startTimeMs,
        data: month.trips,
      })),
    [trips],
  );
  return (
    <SectionList
      sections={sections}
      stickySectionHeadersEnabled={false}
      renderItem={({ item }) => <TripCard trip={item} todayMs={todayMs} />}
      renderSectionHeader={({ section }) => (
        <SectionHeading
          title={formatMonth(section.startTimeMs, todayMs, language)}
          detail={t('tripCount', { count: section.data.length })}
          style={styles.month}
        />
      )}
      ItemSeparatorComponent={CardGap}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      refreshing={isRefreshing}
      onRefresh={onRefresh}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  month: { paddingTop: spacing.lg, paddingBottom: 10 },
  cardGap: { height: spacing.sm },
});
