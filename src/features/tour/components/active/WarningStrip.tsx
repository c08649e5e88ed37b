import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Icon, ModalSheet, Touchable } from '@/shared/components';
import { createThemedStyles } from '@/shared/design/theme';
import { heights, radii, spacing } from '@/shared/design/tokens';
import type { TourWarning } from '../../types';
import { WarningBanner } from '../WarningBanner';

/** The most severe warning on one line. A tap explains all of them. */
export function WarningStrip({ warnings }: { warnings: TourWarning[] }): ReactElement | null {
  const { t } = useTranslation('tour');
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  const [firstWarning] = warnings;
  if (isOpen && !firstWarning) setIsOpen(false);
  if (!firstWarning) return null;
  return (
    <>
      <Touchable aria-live="polite" onPress={() => setIsOpen(true)} style={styles.strip}>
        <Icon name="alert-outline" size={22} color="warning" />
        <AppText variant="metadataStrong" color="warning" style={styles.text}>
          {firstWarning === 'screenOnOnly'
            ? t('warnings.screenOnOnly.summary')
            : t(`warnings.${firstWarning}.title`)}
        </AppText>
        <Icon name="chevron-right" color="warning" />
      </Touchable>
      {isOpen && (
        <ModalSheet title={t('warningsTitle')} onClose={() => setIsOpen(false)}>
          {warnings.map((warning) => (
            <WarningBanner key={warning} warning={warning} />
          ))}
        </ModalSheet>
      )}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: heights.target,
    backgroundColor: colors.warningContainer,
    borderRadius: radii.field,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    paddingVertical: spacing.xs,
  },
  text: { flex: 1 },
}));
