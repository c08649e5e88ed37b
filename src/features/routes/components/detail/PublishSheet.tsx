import { zodResolver } from '@hookform/resolvers/zod';
import { Fragment, useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import type { Language, Route, RouteTranslation } from '@/shared/api';
import {
  AppButton,
  AppText,
  Banner,
  FormTextField,
  ModalSheet,
  StickyBar,
  useToast,
} from '@/shared/components';
import { useAsyncAction } from '@/shared/hooks/useAsyncAction';
import { describeError } from '@/shared/i18n/describeError';
import { getLocalizedName } from '@/shared/i18n/localizedName';
import { useRouteService } from '../../hooks/useRouteService';
import { getLocalizedDescription } from '../../services/routeDraft';
import { createNameSchema, MAX_DESCRIPTION_LENGTH } from '../../services/routeRules';

interface PublishSheetProps {
  route: Route;
  onClose: () => void;
}

function getTexts(route: Route, language: Language): RouteTranslation {
  return {
    name: getLocalizedName(route, language),
    description: getLocalizedDescription(route, language),
  };
}

export function PublishSheet({ route, onClose }: PublishSheetProps): ReactElement {
  const { t, i18n } = useTranslation(['routes', 'common']);
  const routeService = useRouteService();
  const showToast = useToast();
  const [error, setError] = useState<unknown>();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const textsSchema = z.object({
    name: createNameSchema(i18n),
    description: z.string().trim().max(MAX_DESCRIPTION_LENGTH, t('form.descriptionLength')),
  });
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(z.object({ pl: textsSchema, en: textsSchema })),
    defaultValues: { pl: getTexts(route, 'pl'), en: getTexts(route, 'en') },
  });
  const publishing = useAsyncAction(
    handleSubmit(async ({ pl, en }) => {
      await routeService.publishRoute(route.id, { ...pl, language: 'pl', translations: { en } });
      onClose();
      showToast(t('publish.done'));
    }),
    setError,
  );

  // Not a nested sheet: on iOS, closing two modals at once leaves the outer one blocking all touches.
  if (isConfirmingDiscard) {
    const keepEditing = (): void => setIsConfirmingDiscard(false);
    return (
      <ModalSheet
        title={t('common:unsavedChanges.title')}
        hasCloseButton={false}
        onClose={keepEditing}
      >
        <AppButton label={t('common:unsavedChanges.discard')} tone="error" onPress={onClose} />
        <AppButton
          label={t('common:unsavedChanges.keepEditing')}
          tone="neutral"
          onPress={keepEditing}
        />
      </ModalSheet>
    );
  }

  return (
    <ModalSheet
      title={t('publish.title')}
      onClose={formState.isDirty ? () => setIsConfirmingDiscard(true) : onClose}
      footer={
        <StickyBar
          action={{
            label: t('publish.confirm'),
            isLoading: publishing.isPending,
            onPress: publishing.runAction,
          }}
        />
      }
    >
      <AppText color="textSecondary">{t('publish.message')}</AppText>
      {(['pl', 'en'] as const).map((language) => (
        <Fragment key={language}>
          <FormTextField
            control={control}
            name={`${language}.name`}
            label={t(`publish.name.${language}`)}
          />
          <FormTextField
            control={control}
            name={`${language}.description`}
            label={t(`publish.description.${language}`)}
            characterLimit={MAX_DESCRIPTION_LENGTH}
            minLineCount={3}
          />
        </Fragment>
      ))}
      {error !== undefined && <Banner tone="error" message={describeError(error, i18n)} />}
    </ModalSheet>
  );
}
