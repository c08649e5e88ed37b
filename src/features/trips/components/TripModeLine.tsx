import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { TravelMode } from '@/shared/api';
import { AppText, Icon } from '@/shared/components';
import { modeIcons } from '@/shared/design/icons';

interface TripModeLineProps {
  mode: TravelMode;
  variant: 'body' | 'metadata';
  children: ReactNode;
}

/** A line of text after the icon of the travel mode. */
export function TripModeLine({ mode, variant, children }: TripModeLineProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.line}>
      <View role="img" aria-label={t(`modes.${mode}`)}>
        <Icon name={modeIcons[mode]} size={18} color="textSecondary" />
      </View>
      <AppText
        variant={variant}
        color={variant === 'body' ? 'text' : 'textSecondary'}
        style={styles.text}
      >
        {children}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: 6 },
  text: { flexShrink: 1 },
});
