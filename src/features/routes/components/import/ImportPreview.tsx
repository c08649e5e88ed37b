import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { useProfile, useRequireSignIn } from '@/features/account/ui';
import type { TravelMode } from '@/shared/api';
import {
  AppButton,
  AppText,
  SkeletonRows,
  StatisticsRow,
  StickyBar,
  UnsavedChangesGuard,
} from '@/shared/components';
import { spacing } from '@/shared/design/tokens';
import { encodePolyline } from '@/shared/geo';
import { toKilometreQuantity } from '@/shared/i18n/format';
import { useLanguage } from '@/shared/i18n/useLanguage';
import { useRootNavigation } from '@/shared/navigation/useRootNavigation';
import { useCoreServices } from '@/shared/services/useCoreServices';
import { useImportSelection } from '../../hooks/useImportSelection';
import { useNameForm } from '../../hooks/useNameForm';
import { useRouteSave } from '../../hooks/useRouteSave';
import type { PlaceAlongLine } from '../../services/placesAlongLine';
import { createImportedRoute, type ImportedLine } from '../../services/routeImport';
import { MAX_STOP_COUNT, MIN_STOP_COUNT } from '../../services/routeRules';
import { NameAndModeFields } from '../NameAndModeFields';
import { SaveErrorBanner } from '../SaveErrorBanner';
import { ImportMap } from './ImportMap';
import { ImportNotices } from './ImportNotices';
import { ImportPlaceRow } from './ImportPlaceRow';

interface ImportPreviewProps {
  line: ImportedLine;
  initialMode: TravelMode;
  /** Set when the file has other tracks. */
  onChangeTrack?: () => void;
}

export function ImportPreview({
  line,
  initialMode,
  onChangeTrack,
}: ImportPreviewProps): ReactElement {
  const { t } = useTranslation(['routes', 'common']);
  const language = useLanguage();
  const navigation = useRootNavigation();
  const isFocused = useIsFocused();
  const isGuest = useProfile() === null;
  const requireSignIn = useRequireSignIn();
  const [id] = useState(useCoreServices().adapters.generateUuid);
  const [mode, setMode] = useState(initialMode);
  const { control, formState, handleSubmit } = useNameForm(line.name);
  const { saveRoute, isSaving, isSaved, errorMessage } = useRouteSave();
  const selection = useImportSelection(line, mode);
  const { places, selectedPlaces } = selection;
  const canSave = selectedPlaces.length >= MIN_STOP_COUNT;
  const hasChanges = formState.isDirty || selection.hasChanges;

  const submitRoute = handleSubmit(({ name }) =>
    requireSignIn(() =>
      saveRoute(createImportedRoute({ id, name, mode, language }, line, selectedPlaces)),
    ),
  );
  const submitFreeRide = handleSubmit(({ name }) =>
    navigation.navigate('TourPreparation', {
      guideLine: { name, mode, polyline: encodePolyline(line.points) },
    }),
  );
  const saveAction = {
    label: t('form.save'),
    isLoading: isSaving,
    isDisabled: !canSave,
    onPress: () => void submitRoute(),
  };
  const freeRideAction = {
    label: t('common:freeRide'),
    icon: 'play',
    onPress: () => void submitFreeRide(),
  } as const;

  function renderPlace({ item }: { item: PlaceAlongLine }): ReactElement {
    const stopIndex = selectedPlaces.indexOf(item);
    return (
      <ImportPlaceRow
        placeAlongLine={item}
        stopIndex={stopIndex === -1 ? null : stopIndex}
        isDisabled={stopIndex === -1 && selectedPlaces.length === MAX_STOP_COUNT}
        onToggle={() => selection.togglePlace(item)}
      />
    );
  }

  const header = (
    <View style={styles.header}>
      <NameAndModeFields control={control} mode={mode} onModeChange={setMode} />
      <ImportMap line={line} places={places} selectedPlaces={selectedPlaces} />
      <StatisticsRow
        statistics={[
          { label: t('detail.distance'), ...toKilometreQuantity(line.lengthM, language) },
          { label: t('detail.stops'), value: String(selectedPlaces.length) },
          { label: t('import.nearbyCount'), value: String(places.length - selectedPlaces.length) },
        ]}
      />
      <ImportNotices selection={selection} isGuest={isGuest} />
      {onChangeTrack && (
        <AppButton
          label={t('import.tracks.change')}
          icon="swap-horizontal"
          tone="neutral"
          size="small"
          onPress={onChangeTrack}
        />
      )}
      {places.length > 0 && (
        <View>
          <AppText role="heading" variant="section">
            {t('import.places')}
          </AppText>
          <AppText variant="metadata" color="textSecondary">
            {t('import.placesHint')}
          </AppText>
        </View>
      )}
    </View>
  );
  return (
    <>
      <FlatList
        data={places}
        keyExtractor={({ place }) => place.id}
        renderItem={renderPlace}
        ListHeaderComponent={header}
        ListFooterComponent={selection.isLoading ? <SkeletonRows rowCount={3} /> : undefined}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
      <SaveErrorBanner message={errorMessage} />
      <StickyBar action={canSave || selection.isLoading ? saveAction : freeRideAction}>
        {canSave && isGuest && (
          <AppButton
            {...freeRideAction}
            icon={undefined}
            tone="primary"
            style={styles.freeRideButton}
          />
        )}
      </StickyBar>
      {/* Starting the Free Ride removes this screen while another one is focused. */}
      <UnsavedChangesGuard hasUnsavedChanges={hasChanges && isFocused && !isSaving && !isSaved} />
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.sm },
  header: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  freeRideButton: { flex: 1 },
});
