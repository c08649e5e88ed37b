import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import type { MapStyle } from '@/platform';
import { useTranslation } from 'react-i18next';
import { AppText } from '../components';
import { createThemedStyles } from '../design/theme';
import { spacing } from '../design/tokens';

interface MapAttributionProps {
  mapStyle: MapStyle;
  style?: StyleProp<ViewStyle>;
}

/** The credits of the style's sources as plain text. */
function getAttributionText(mapStyle: MapStyle): string {
  return Object.values(mapStyle.sources)
    .flatMap((source) =>
      'attribution' in source && source.attribution ? [source.attribution] : [],
    )
    .join(' · ')
    .replace(/<[^>]*>/g, '')
    .replaceAll('&copy;', '©');
}

/** Shows the OpenStreetMap credit alone where it applies; the About screen lists every source. */
export function MapAttribution({ mapStyle, style }: MapAttributionProps): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const attribution = getAttributionText(mapStyle);
  if (!attribution) return null;
  return (
    <View style={[styles.container, style]}>
      <AppText
        variant="caption"
        color="textSecondary"
        maxFontSizeMultiplier={1.2}
        style={styles.label}
      >
        {attribution.includes('OpenStreetMap') ? t('openStreetMapCredit') : attribution}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: {
    position: 'absolute',
    left: spacing.sm,
    right: spacing.sm,
    bottom: spacing.sm,
    alignItems: 'flex-start',
    pointerEvents: 'none',
  },
  label: {
    backgroundColor: `${colors.surface}E6`,
    borderRadius: 6,
    overflow: 'hidden',
    paddingHorizontal: 6,
    paddingVertical: 1,
  },
}));
