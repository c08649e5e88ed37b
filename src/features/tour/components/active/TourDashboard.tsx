import { useState, type ReactElement } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { createThemedStyles } from '@/shared/design/theme';
import { radii, spacing } from '@/shared/design/tokens';
import { useTourController } from '../../hooks/useTourController';
import type { ActiveTour } from '../../types';
import { ClipCard } from './ClipCard';
import { NextStopPanel } from './NextStopPanel';
import { StopProgress } from './StopProgress';
import { TourControls } from './TourControls';
import { TourFigures } from './TourFigures';
import { TourMap } from './TourMap';
import { WarningStrip } from './WarningStrip';

const MIN_FULL_SIZE_WIDTH = 360;
const MIN_FULL_SIZE_HEIGHT = 760;

export function TourDashboard({ tour }: { tour: ActiveTour }): ReactElement {
  const styles = useStyles();
  const { skipStop, repeatLastClip } = useTourController();
  const { width, height, fontScale } = useWindowDimensions();
  const [isMapExpanded, setIsMapExpanded] = useState(false);
  const isNarrow = width / fontScale < MIN_FULL_SIZE_WIDTH;
  const isCompact = width < MIN_FULL_SIZE_WIDTH || height < MIN_FULL_SIZE_HEIGHT;
  const isPaused = tour.session.status !== 'running';
  const activeClipStatus = isPaused ? 'paused' : 'playing';

  return (
    <>
      <TourMap tour={tour} isExpanded={isMapExpanded} onExpandedChange={setIsMapExpanded} />
      <View style={styles.panel}>
        <ScrollView
          alwaysBounceVertical={false}
          contentContainerStyle={[styles.details, isCompact && styles.compactDetails]}
        >
          <WarningStrip warnings={tour.warnings} />
          <NextStopPanel tour={tour} isCompact={isCompact || isMapExpanded} onSkipStop={skipStop} />
          {!isMapExpanded && (
            <>
              {tour.plan.route && (
                <StopProgress
                  stopStatuses={tour.stopStatuses}
                  nextStopIndex={tour.nextStop?.stopIndex ?? null}
                />
              )}
              <TourFigures
                session={tour.session}
                distanceM={tour.distanceM}
                isCompact={isCompact}
              />
              <ClipCard
                place={tour.clipPlace}
                status={tour.isClipActive ? activeClipStatus : 'finished'}
                onRepeat={repeatLastClip}
              />
            </>
          )}
        </ScrollView>
        <TourControls
          isPaused={isPaused}
          isNarrow={isNarrow}
          playedPlaceCount={tour.playedPlaces.length}
        />
      </View>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panel: {
    flexShrink: 1,
    backgroundColor: colors.surface,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    overflow: 'hidden',
  },
  details: { gap: spacing.md, padding: spacing.lg, paddingBottom: spacing.md },
  compactDetails: { gap: spacing.xs, paddingTop: spacing.md, paddingBottom: spacing.sm },
}));
