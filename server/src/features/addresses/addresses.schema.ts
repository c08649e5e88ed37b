import { z } from 'zod';
import { positionQuerySchema } from '../../http/common.schema.ts';
import { defineOperations } from '../../http/operation.ts';

const addressSuggestionSchema = z
  .object({
    address: z.string().nullable().describe('Street and locality; null when neither is known.'),
    street: z.string().nullable(),
    locality: z.string().nullable(),
  })
  .meta({ id: 'AddressSuggestion' });
export type AddressSuggestion = z.infer<typeof addressSuggestionSchema>;

export const addressOperations = defineOperations({
  getAddressSuggestion: {
    method: 'get',
    path: '/addresses/suggestion',
    summary: 'Find the nearest named street and locality in the map tiles',
    access: 'public',
    query: positionQuerySchema,
    responses: { 200: { description: 'The suggestion.', schema: addressSuggestionSchema } },
  },
});
