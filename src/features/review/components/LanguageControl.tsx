import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { zLanguage, type Language } from '@/shared/api';
import { SegmentedControl } from '@/shared/components';

interface LanguageControlProps {
  label: string;
  value: Language;
  onChange: (language: Language) => void;
}

export function LanguageControl(controlProps: LanguageControlProps): ReactElement {
  const { t } = useTranslation();
  const options = zLanguage.options.map((value) => ({ value, label: t(`languages.${value}`) }));
  return <SegmentedControl {...controlProps} options={options} />;
}
