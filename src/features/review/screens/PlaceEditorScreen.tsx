import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen, ScreenHeader } from '@/shared/components';
import { useRefresh } from '@/shared/hooks/useRefresh';
import type { RootScreenProps } from '@/shared/navigation/screenParams';
import { CuratorGate } from '../components/CuratorGate';
import { EditorForm } from '../components/editor/EditorForm';
import { LoadPlaceholder } from '../components/LoadPlaceholder';
import { EditorSkeleton } from '../components/Skeletons';
import { useReviewService, useReviewState } from '../hooks/useReviewService';

function EditorContent({ placeId }: { placeId: string }): ReactElement {
  const { t } = useTranslation('places');
  const { refreshPlace } = useReviewService();
  const place = useReviewState((state) => state.placeById[placeId]);
  const refresh = useRefresh(useCallback(() => refreshPlace(placeId), [refreshPlace, placeId]));
  if (place) return <EditorForm key={placeId} place={place} />;
  return (
    <LoadPlaceholder
      refresh={refresh}
      errorTitle={t('detail.errorTitle')}
      skeleton={<EditorSkeleton />}
    />
  );
}

export function PlaceEditorScreen({ route }: RootScreenProps<'PlaceEditor'>): ReactElement {
  const { t } = useTranslation('review');
  return (
    <Screen>
      <ScreenHeader title={t('editor.title')} leading="close" />
      <CuratorGate>
        <EditorContent placeId={route.params.placeId} />
      </CuratorGate>
    </Screen>
  );
}
