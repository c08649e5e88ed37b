import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { createNameSchema } from '../services/routeRules';

export function useNameForm(name: string): UseFormReturn<{ name: string }> {
  const schema = z.object({ name: createNameSchema(useTranslation().i18n) });
  return useForm({ resolver: zodResolver(schema), defaultValues: { name } });
}
