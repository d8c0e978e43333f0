import { attempt, checkDomestic, countryChoices, newTripSchema, Refusal, type Trip } from '@timecard/domain';
import { useEffect, useMemo, useRef, useState, type ReactNode } from 'react';

import { ChoiceField, FormScreen, RowGroup, TextField, TypedTimeField, useForm } from '@/components';
import { saveTrip } from '@/features/expenses/claim-actions';
import {
  blankTripValues,
  travelTimeOf,
  tripFieldsOf,
  tripValuesOf,
  type TripValues,
} from '@/features/expenses/form-values';
import type { Shown } from '@/features/queue/item';
import { useAccount } from '@/features/session/context';
import { useCalendar, useSettings } from '@/features/settings/hooks';
import { ZoneNote } from '@/features/settings/zone-note';
import { useToday } from '@/features/time/hooks';
import { useLanguage, useT } from '@/i18n';

import { ClaimNotices } from './claim-notices';
import { TravelTime } from './travel-time';
import { useLeaveSaved } from './use-leave-saved';

// The two time fields check themselves.
const schema = newTripSchema.omit(['departAt', 'returnAt']);

export function TripForm({ trip }: { trip?: Shown<Trip> }): ReactNode {
  const t = useT();
  const language = useLanguage();
  const account = useAccount();
  const calendar = useCalendar();
  const today = useToday();
  const { country } = useSettings();
  const leave = useLeaveSaved(trip === undefined);
  const countries = useMemo(() => countryChoices(language, country), [language, country]);
  const [initialValues] = useState(() =>
    trip ? tripValuesOf(trip, calendar) : blankTripValues(today, country),
  );

  const messageOf = (result: unknown, field: string): string | undefined =>
    result instanceof Refusal && result.details.field === field ? result.words[language] : undefined;

  const form = useForm<TripValues>({
    initialValues,
    schema,
    validate: (values) => ({
      returnAt: messageOf(travelTimeOf(values, calendar), 'returnAt'),
      country: messageOf(
        attempt(() => checkDomestic(values.country, country)),
        'country',
      ),
    }),
    async onSubmit(values) {
      await saveTrip(account, tripFieldsOf(values, calendar), trip?.id);
      leave(t('expenses.trip.saved'));
    },
  });

  // A day trip stays a day trip when its departure is moved.
  const { departAt, returnAt } = form.values;
  const { setFieldValue } = form.formik;
  const departureDay = useRef(departAt.date);
  useEffect(() => {
    const before = departureDay.current;
    departureDay.current = departAt.date;
    if (before !== departAt.date && before === returnAt.date)
      void setFieldValue('returnAt', { date: departAt.date, time: returnAt.time });
  }, [departAt.date, returnAt, setFieldValue]);

  const minutes = travelTimeOf(form.values, calendar);
  return (
    <FormScreen
      form={form}
      title={t('expenses.trip.title')}
      submitLabel={t(trip?.status === 'returned' ? 'expenses.submitAgain' : 'expenses.submit')}
    >
      {trip && <ClaimNotices claim={trip} />}
      <RowGroup>
        <TypedTimeField name="departAt" label={t('expenses.trip.departure')} calendar={calendar} />
        <TypedTimeField name="returnAt" label={t('expenses.trip.return')} calendar={calendar} />
      </RowGroup>
      <ZoneNote />
      <TravelTime minutes={minutes instanceof Refusal ? undefined : minutes} />
      <RowGroup>
        <TextField
          name="destination"
          icon="location"
          label={t('expenses.trip.destination')}
          placeholder={t('expenses.trip.destinationPlaceholder')}
          autoCapitalize="words"
        />
        <ChoiceField name="country" icon="globe" label={t('expenses.trip.country')} options={countries} />
        <TextField
          name="purpose"
          icon="comment"
          label={t('expenses.trip.purpose')}
          placeholder={t('common.form.optional')}
          multiline
        />
      </RowGroup>
    </FormScreen>
  );
}
