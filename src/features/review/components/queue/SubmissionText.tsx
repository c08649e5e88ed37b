import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Place } from '@/shared/api';
import { AppButton, AppText, Icon } from '@/shared/components';
import type { IconName } from '@/shared/design/icons';
import { spacing } from '@/shared/design/tokens';
import { useRootNavigation } from '@/shared/navigation/useRootNavigation';
import { getPlaceFields } from '../../services/placeContent';

function MetadataRow({ icon, text }: { icon: IconName; text: string }): ReactElement {
  return (
    <View style={styles.row}>
      <Icon name={icon} size={16} color="textSecondary" />
      <AppText variant="metadata" color="textSecondary" style={styles.metadataText}>
        {text}
      </AppText>
    </View>
  );
}

export function SubmissionText({ place }: { place: Place }): ReactElement {
  const { t } = useTranslation(['review', 'places', 'common']);
  const navigation = useRootNavigation();
  const { address, description, language, translatedName, translatedDescription } =
    getPlaceFields(place);
  const isTranslated = Boolean(description ? translatedDescription : translatedName);
  return (
    <View style={styles.column}>
      <AppText color={description ? 'text' : 'textSecondary'}>
        {description || t('places:detail.noDescription')}
      </AppText>
      <View style={styles.row}>
        <View style={[styles.column, styles.metadataText]}>
          {address !== '' && <MetadataRow icon="map-marker-outline" text={address} />}
          <MetadataRow
            icon="translate"
            text={t(`queue.textLanguages.${isTranslated ? 'both' : language}`)}
          />
        </View>
        <AppButton
          label={t('common:actions.edit')}
          icon="pencil-outline"
          tone="link"
          size="small"
          onPress={() => navigation.navigate('PlaceEditor', { placeId: place.id })}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  metadataText: { flex: 1 },
});
