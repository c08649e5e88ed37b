import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { MapPadding } from '@/platform';
import { heights, spacing } from '@/shared/design/tokens';

const SHEET_HEADER_HEIGHT = 50;
const SHEET_ROW_HEIGHT = 82;
/** Below this window height, divided by the font scale, the collapsed sheet shows no row. */
const MIN_ROW_WINDOW_HEIGHT = 620;

interface MapLayout {
  /** The bottom edge of the search field. */
  searchHeight: number;
  /** The bottom edge of the category chips. */
  headerHeight: number;
  collapsedSheetHeight: number;
  /** The part of the map that controls cover. */
  cameraPadding: MapPadding;
}

/** While location is blocked, a banner at the top takes about the space of the sheet. */
export function useMapLayout(isLocationBlocked: boolean): MapLayout {
  const { height, fontScale } = useWindowDimensions();
  const topInset = useSafeAreaInsets().top;
  return useMemo(() => {
    const searchHeight = topInset + spacing.sm + heights.target;
    const headerHeight = searchHeight + heights.chip + spacing.xl;
    const rowHeight = height / fontScale < MIN_ROW_WINDOW_HEIGHT ? 0 : SHEET_ROW_HEIGHT;
    const collapsedSheetHeight = (SHEET_HEADER_HEIGHT + rowHeight) * Math.max(1, fontScale);
    const cameraPadding = {
      top: headerHeight + (isLocationBlocked ? collapsedSheetHeight : 0),
      right: spacing.lg,
      bottom: heights.button + (isLocationBlocked ? 0 : collapsedSheetHeight),
      left: spacing.lg,
    };
    return { searchHeight, headerHeight, collapsedSheetHeight, cameraPadding };
  }, [height, fontScale, topInset, isLocationBlocked]);
}
