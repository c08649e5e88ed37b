import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import type { Place } from '@/shared/api';
import { AppButton } from '@/shared/components';
import { spacing } from '@/shared/design/tokens';
import { usePublishPlace } from '../../hooks/usePublishPlace';
import { useAudioDraft } from '../../hooks/useReviewService';
import { AudioSection } from '../audio/AudioSection';
import { ButtonRow } from '../ButtonRow';
import { RejectButton } from '../RejectButton';
import { SimilarPlaces } from './SimilarPlaces';
import { SubmissionMedia } from './SubmissionMedia';
import { SubmissionText } from './SubmissionText';

interface PlaceReviewProps {
  place: Place;
  isDecisionLocked: boolean;
  onLayout: () => void;
}

export function PlaceReview({ place, isDecisionLocked, onLayout }: PlaceReviewProps): ReactElement {
  const { t } = useTranslation('review');
  const hasAudioDraft = useAudioDraft(place.id) !== undefined;
  const approval = usePublishPlace(place);

  return (
    <View onLayout={onLayout} style={styles.content}>
      <SubmissionMedia place={place} />
      <SimilarPlaces place={place} />
      <SubmissionText place={place} />
      <Divider bold />
      <AudioSection place={place} />
      <Divider bold />
      <ButtonRow>
        <RejectButton place={place} />
        <AppButton
          label={t('publish.approve')}
          icon="check"
          isLoading={approval.isPending}
          isDisabled={isDecisionLocked || hasAudioDraft}
          onPress={approval.runAction}
        />
      </ButtonRow>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, padding: spacing.md, paddingTop: 0 },
});
