import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useNarrationPlayer } from '@/features/narration/ui';
import { AppButton, MessageRow } from '@/shared/components';
import { useAsyncAction } from '@/shared/hooks/useAsyncAction';

export function SoundCheck(): ReactElement {
  const { t } = useTranslation('tour', { keyPrefix: 'preparation.sound' });
  const { playSoundTest, stopPreview } = useNarrationPlayer();
  const [hasFailed, setHasFailed] = useState(false);
  const soundTest = useAsyncAction(async () => setHasFailed((await playSoundTest()) === 'failed'));

  useEffect(() => stopPreview, [stopPreview]);

  const action = soundTest.isPending ? 'stop' : 'play';
  return (
    <MessageRow
      icon="volume-high"
      tone={hasFailed ? 'warning' : 'neutral'}
      title={t('title')}
      detail={t(hasFailed ? 'failed' : 'detail')}
    >
      <AppButton
        label={t(action)}
        icon={action}
        tone="secondary"
        size="small"
        onPress={soundTest.isPending ? stopPreview : soundTest.runAction}
      />
    </MessageRow>
  );
}
