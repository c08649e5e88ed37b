import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import type { Route } from '@/shared/api';
import {
  AppButton,
  Banner,
  Screen,
  ScreenHeader,
  StickyBar,
  UnsavedChangesGuard,
} from '@/shared/components';
import { spacing } from '@/shared/design/tokens';
import { usePositionAtFocus } from '../../hooks/usePositionAtFocus';
import { useRouteEditor } from '../../hooks/useRouteEditor';
import { useRouteOverlays } from '../../hooks/useRouteOverlays';
import { useRouteSave } from '../../hooks/useRouteSave';
import { decodeRouteLine } from '../../services/routeLine';
import { hasEnoughStops, MAX_STOP_COUNT, MIN_STOP_COUNT } from '../../services/routeRules';
import { NameAndModeFields } from '../NameAndModeFields';
import { createFramingCamera } from '../routeCamera';
import { SaveErrorBanner } from '../SaveErrorBanner';
import { EditorMap } from './EditorMap';
import { EditorStopList } from './EditorStopList';
import { StopListHeader } from './StopListHeader';
import { StopPicker } from './StopPicker';

interface RouteEditorFormProps {
  baseRoute: Route;
  /** True when `baseRoute` is an empty route or a copy that has not been saved. */
  isNew: boolean;
}

export function RouteEditorForm({ baseRoute, isNew }: RouteEditorFormProps): ReactElement {
  const { t } = useTranslation('routes');
  const editor = useRouteEditor(baseRoute);
  const { saveRoute, isSaving, isSaved, errorMessage } = useRouteSave(
    isNew ? undefined : baseRoute,
  );
  const scrollViewRef = useAnimatedRef<Animated.ScrollView>();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const position = usePositionAtFocus();
  const stops = useMemo(() => editor.stops.map(({ stop }) => stop), [editor.stops]);
  const overlays = useRouteOverlays(editor.geometry, stops);
  const camera = useMemo(() => {
    const points = [...decodeRouteLine(editor.geometry), ...stops];
    return createFramingCamera(points.length === 0 && position ? [position] : points);
  }, [editor.geometry, stops, position]);
  const canSave = hasEnoughStops(stops);
  const isFull = stops.length >= MAX_STOP_COUNT;

  return (
    <Screen>
      <ScreenHeader
        title={t(baseRoute.stops.length === 0 ? 'list.create' : 'editor.title')}
        leading="close"
        trailing={
          <AppButton
            label={t('editor.undo')}
            icon="undo"
            tone="link"
            size="small"
            isDisabled={!editor.canUndo}
            onPress={editor.undoChange}
          />
        }
      />
      <Animated.ScrollView
        ref={scrollViewRef}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <NameAndModeFields
          control={editor.control}
          mode={editor.mode}
          onModeChange={editor.setMode}
        />
        <EditorMap
          stops={stops}
          routeOverlays={overlays}
          camera={camera}
          onPress={() => setIsPickerOpen(true)}
        />
        <StopListHeader
          stopCount={stops.length}
          onReverse={() => editor.setStops([...editor.stops].reverse())}
        />
        {stops.length > 0 && (
          <EditorStopList
            stops={editor.stops}
            onChange={editor.setStops}
            scrollViewRef={scrollViewRef}
          />
        )}
        {!canSave && (
          <Banner
            tone={stops.length === 0 ? 'secondary' : 'error'}
            title={t('editor.tooFew.title', { min: MIN_STOP_COUNT })}
            message={t(stops.length === 0 ? 'editor.tooFew.addFirst' : 'editor.tooFew.addOne')}
          />
        )}
        {isFull ? (
          <Banner tone="secondary" message={t('editor.full', { max: MAX_STOP_COUNT })} />
        ) : (
          <AppButton
            label={t('editor.addStop')}
            icon="map-marker-plus-outline"
            tone={canSave ? 'primary' : 'filled'}
            size="small"
            onPress={() => setIsPickerOpen(true)}
          />
        )}
      </Animated.ScrollView>
      <SaveErrorBanner message={errorMessage} />
      <StickyBar
        note={t(canSave ? 'editor.distanceNote' : 'editor.tooFew.note')}
        action={{
          label: t('form.save'),
          isDisabled: !canSave,
          isLoading: isSaving,
          onPress: () => editor.submitRoute(saveRoute),
        }}
      />
      {isPickerOpen && (
        <StopPicker
          stops={stops}
          routeOverlays={overlays}
          initialCamera={camera}
          onAdd={editor.addStop}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
      <UnsavedChangesGuard hasUnsavedChanges={editor.hasChanges && !isSaving && !isSaved} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.sm },
});
