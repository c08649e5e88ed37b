import { LinearGradient } from 'expo-linear-gradient';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { Route } from '@/shared/api';
import { AppText, LineThumbnail, MediaImage } from '@/shared/components';
import { createThemedStyles, useThemeColors } from '@/shared/design/theme';
import { radii, spacing } from '@/shared/design/tokens';
import { getLocalizedName } from '@/shared/i18n/localizedName';
import { useLanguage } from '@/shared/i18n/useLanguage';
import { decodeRouteLine } from '../../services/routeLine';

const HILL_PATHS = [
  'M0 42C60 18 110 78 190 52S300 22 360 40V120H0Z',
  'M0 92C70 66 130 108 210 88S310 70 360 84V120H0Z',
];

interface RouteCoverProps {
  route: Route;
  badges: ReactNode;
}

/** The top of a route card: its picture or, without one, its line on green. */
export function RouteCover({ route, badges }: RouteCoverProps): ReactElement {
  const styles = useStyles();
  const { photoShade } = useThemeColors();
  const segments = useMemo(() => [decodeRouteLine(route)], [route]);

  if (route.coverPath === null) {
    return (
      <View style={styles.lineCover}>
        <Hills />
        <View style={styles.lineCoverText}>
          <View style={styles.badges}>{badges}</View>
          <CoverTitle route={route} />
        </View>
        <View style={styles.line}>
          <LineThumbnail segments={segments} markers={route.stops} size={112} color="white" />
        </View>
      </View>
    );
  }
  return (
    <View style={styles.photoCover}>
      <Hills />
      <MediaImage path={route.coverPath} style={StyleSheet.absoluteFill} />
      <View style={styles.photoHeader}>
        <View style={styles.badges}>{badges}</View>
        <View style={styles.thumbnail}>
          <LineThumbnail segments={segments} size={56} color="primary" />
        </View>
      </View>
      <LinearGradient
        colors={[`${photoShade}00`, `${photoShade}9E`, `${photoShade}D9`]}
        locations={[0, 0.38, 1]}
        style={styles.photoTitle}
      >
        <CoverTitle route={route} />
      </LinearGradient>
    </View>
  );
}

/** Also shows behind a picture that is loading or is not cached. */
function Hills(): ReactElement {
  const { white } = useThemeColors();
  return (
    <Svg
      aria-hidden
      width="100%"
      height="100%"
      viewBox="0 0 360 120"
      preserveAspectRatio="none"
      style={StyleSheet.absoluteFill}
    >
      {HILL_PATHS.map((path) => (
        <Path key={path} d={path} fill={white} opacity={0.06} />
      ))}
    </Svg>
  );
}

function CoverTitle({ route }: { route: Route }): ReactElement {
  const language = useLanguage();
  const stopNames = route.stops.map((stop) => getLocalizedName(stop, language)).filter(Boolean);
  return (
    <View>
      <AppText variant="title" color="white" numberOfLines={3}>
        {getLocalizedName(route, language)}
      </AppText>
      <AppText variant="metadata" color="white" numberOfLines={2}>
        {[stopNames[0], stopNames.at(-1)].join(' → ')}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  lineCover: { flexDirection: 'row', minHeight: 120, backgroundColor: colors.brand },
  lineCoverText: {
    flex: 1,
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingLeft: spacing.lg,
    paddingVertical: spacing.md,
  },
  line: { justifyContent: 'center', paddingRight: spacing.xs },
  photoCover: { minHeight: 176, justifyContent: 'space-between', backgroundColor: colors.brand },
  photoHeader: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    alignItems: 'flex-start',
    padding: spacing.md,
  },
  photoTitle: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xxxl,
    paddingBottom: spacing.md,
  },
  badges: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, gap: spacing.xs },
  thumbnail: { backgroundColor: colors.surface, borderRadius: radii.field },
}));
