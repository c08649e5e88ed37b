import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { localizePlace } from '@/features/narration';
import type { Place } from '@/shared/api';
import { AppText, Touchable } from '@/shared/components';
import { spacing } from '@/shared/design/tokens';
import { formatTimer } from '@/shared/i18n/format';
import { useLanguage } from '@/shared/i18n/useLanguage';
import { CategoryLabel } from './CategoryLabel';
import { PlaceImage } from './PlaceImage';

const THUMBNAIL_SIZE = 56;

interface PlaceRowProps {
  place: Place;
  /** Follows the category. Defaults to the audio length; null shows nothing. */
  detail?: string | null;
  /** Part of the pressable area, so a row with `onPress` must not have a button here. */
  trailing?: ReactNode;
  onPress?: (place: Place) => void;
  style?: StyleProp<ViewStyle>;
  /** Shown below the category. */
  children?: ReactNode;
}

export function PlaceRow({
  place,
  detail,
  trailing,
  onPress,
  style,
  children,
}: PlaceRowProps): ReactElement {
  const { t } = useTranslation('places');
  const { name, description, audioDurationS } = localizePlace(place, useLanguage());
  const narrationText =
    audioDurationS === null
      ? t(description ? 'narration.text' : 'narration.nameOnly')
      : t('narration.audioLength', { length: formatTimer(audioDurationS) });
  const content = (
    <>
      <PlaceImage place={place} size={THUMBNAIL_SIZE} />
      <View style={styles.text}>
        <AppText variant="label" numberOfLines={2}>
          {name}
        </AppText>
        <CategoryLabel
          category={place.category}
          detail={detail === undefined ? narrationText : detail}
        />
        {children}
      </View>
      {trailing}
    </>
  );
  if (!onPress) return <View style={[styles.row, style]}>{content}</View>;
  return (
    <Touchable onPress={() => onPress(place)} style={[styles.row, style]}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
  },
  text: { flex: 1, gap: 2 },
});
