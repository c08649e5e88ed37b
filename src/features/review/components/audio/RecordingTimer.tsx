import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Icon, KeepScreenAwake } from '@/shared/components';
import { fontFamilies, spacing } from '@/shared/design/tokens';
import { formatTimer } from '@/shared/i18n/format';
import { useCoreServices } from '@/shared/services/useCoreServices';

const TICK_INTERVAL_MS = 250;

/** Also keeps the screen on, because locking it would end the recording. */
export function RecordingTimer({ startedAtMs }: { startedAtMs: number }): ReactElement {
  const { t } = useTranslation('review');
  const { clock } = useCoreServices().adapters;
  const [elapsedS, setElapsedS] = useState(0);

  useEffect(() => {
    const updateElapsed = (): void =>
      setElapsedS(Math.floor((clock.getTimeMs() - startedAtMs) / 1000));
    return clock.startInterval(updateElapsed, TICK_INTERVAL_MS);
  }, [clock, startedAtMs]);

  const time = formatTimer(elapsedS);
  return (
    <View
      accessible
      role="timer"
      aria-label={t('recording.elapsed', { time })}
      style={styles.timer}
    >
      <KeepScreenAwake />
      <Icon name="record" size={20} color="error" />
      <AppText variant="section" style={styles.time}>
        {time}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  timer: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  time: { fontFamily: fontFamilies.mono },
});
