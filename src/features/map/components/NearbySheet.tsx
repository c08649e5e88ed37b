import BottomSheet, {
  BottomSheetFlatList,
  type BottomSheetBackgroundProps,
  type BottomSheetFlatListMethods,
} from '@gorhom/bottom-sheet';
import { memo, useMemo, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ListRenderItemInfo } from 'react-native';
import type { NearbyPlace } from '@/features/places';
import type { Place, PlaceCategory } from '@/shared/api';
import { AppButton } from '@/shared/components';
import { createThemedStyles, FLOATING_SHADOW } from '@/shared/design/theme';
import { radii, spacing } from '@/shared/design/tokens';
import { useAndroidBack } from '../hooks/useAndroidBack';
import { useNearbyPlaces } from '../hooks/useNearbyPlaces';
import { DistanceRow, RowDivider } from './DistanceRow';
import { NearbyHeader } from './NearbyHeader';
import { NearbyPlaceholder } from './NearbyPlaceholder';

const EXPANDED_INDEX = 1;

interface NearbySheetProps {
  categories: readonly PlaceCategory[];
  collapsedHeight: number;
  /** The distance from the top of the screen to the expanded sheet. */
  topInset: number;
  isExpanded: boolean;
  onExpandedChange: (isExpanded: boolean) => void;
  onPlacePress: (place: Place) => void;
}

export const NearbySheet = memo(function NearbySheet({
  categories,
  collapsedHeight,
  topInset,
  isExpanded,
  onExpandedChange,
  onPlacePress,
}: NearbySheetProps): ReactElement {
  const { t } = useTranslation('map');
  const styles = useStyles();
  const sheetRef = useRef<BottomSheet>(null);
  const listRef = useRef<BottomSheetFlatListMethods>(null);
  const snapPoints = useMemo(() => [collapsedHeight, '100%'], [collapsedHeight]);
  const nearby = useNearbyPlaces(categories);
  const { origin, places } = nearby;
  const expandSheet = (): void => sheetRef.current?.snapToIndex(EXPANDED_INDEX);
  const collapseSheet = (): void => sheetRef.current?.snapToIndex(0);
  useAndroidBack(isExpanded, collapseSheet);

  function handleIndexChange(index: number): void {
    onExpandedChange(index === EXPANDED_INDEX);
    // The collapsed sheet shows one row, which must be the nearest place.
    if (index !== EXPANDED_INDEX) listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  function getSummary(): string {
    if (!origin) return t('nearby.locating');
    return places.length > 0 ? t('nearby.count', { count: places.length }) : '';
  }

  return (
    <>
      {/* On Android the sheet sometimes mounts off-screen. This button then shows and restores it. */}
      <View style={styles.recovery}>
        <AppButton
          label={t('nearby.showList')}
          icon="chevron-up"
          size="small"
          onPress={expandSheet}
        />
      </View>
      <BottomSheet
        ref={sheetRef}
        index={isExpanded ? EXPANDED_INDEX : 0}
        snapPoints={snapPoints}
        topInset={topInset}
        enableDynamicSizing={false}
        enableOverDrag={false}
        animateOnMount={false}
        accessible={false}
        handleComponent={null}
        backgroundComponent={SheetBackground}
        onChange={handleIndexChange}
      >
        <NearbyHeader
          summary={getSummary()}
          isExpanded={isExpanded}
          onPress={isExpanded ? collapseSheet : expandSheet}
        />
        <BottomSheetFlatList
          ref={listRef}
          data={places}
          keyExtractor={({ place }: NearbyPlace) => place.id}
          renderItem={({ item }: ListRenderItemInfo<NearbyPlace>) => (
            <DistanceRow place={item.place} origin={origin} onPress={onPlacePress} />
          )}
          initialNumToRender={9}
          windowSize={5}
          ItemSeparatorComponent={isExpanded ? RowDivider : undefined}
          ListEmptyComponent={
            <NearbyPlaceholder nearby={nearby} isFiltered={categories.length > 0} />
          }
        />
      </BottomSheet>
    </>
  );
});

/** The library's own background is announced to screen readers, with an English label. */
function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  return <View style={[style, useStyles().background]} />;
}

const useStyles = createThemedStyles((colors) => ({
  recovery: { position: 'absolute', left: spacing.xxxl, right: spacing.xxxl, bottom: 0 },
  background: {
    backgroundColor: colors.surface,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    boxShadow: FLOATING_SHADOW,
  },
}));
