import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { artwork } from '../design/artwork';
import { spacing } from '../design/tokens';
import { AppText } from './AppText';

export function BrandHeader(): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.header}>
      <Image source={artwork.logoMark} style={styles.logo} />
      <View style={styles.text}>
        <AppText role="heading" variant="display">
          {t('appName')}
        </AppText>
        <AppText color="textSecondary">{t('tagline')}</AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg, marginBottom: spacing.xs },
  logo: { width: 60, height: 60 },
  text: { flex: 1 },
});
