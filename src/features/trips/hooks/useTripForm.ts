import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';
import * as z from 'zod/mini';

import { createTextRule } from '../../../components';
import { MAX_TEXT_LENGTH } from '../../../domain/limits';
import { i18n } from '../../../i18n';

export interface TripFormValues {
  title: string;
  description: string;
  startDate: string;
  endDate: string | null;
}

function createTripSchema() {
  return z
    .object({
      title: createTextRule({
        maxLength: MAX_TEXT_LENGTH.tripTitle,
        requiredMessage: i18n.t('trips:editor.titleRequired'),
      }),
      description: createTextRule({
        maxLength: MAX_TEXT_LENGTH.tripDescription,
      }),
      startDate: z.string(),
      endDate: z.nullable(z.string()),
    })
    .check(
      z.refine(
        trip => trip.endDate === null || trip.endDate >= trip.startDate,
        {
          path: ['endDate'],
          message: i18n.t('trips:editor.endBeforeStart'),
        },
      ),
    );
}

export function useTripForm(
  defaultValues: TripFormValues,
): UseFormReturn<TripFormValues> {
  return useForm({ defaultValues, resolver: zodResolver(createTripSchema()) });
}
