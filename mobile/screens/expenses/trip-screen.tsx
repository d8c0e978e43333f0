import { formatDate, type Instant, type Trip } from '@timecard/domain';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card, FieldRow, Row, RowGroup, Text } from '@/components';
import { tripList } from '@/features/expenses/queued-trips';
import type { Shown } from '@/features/queue/item';
import { useCalendar } from '@/features/settings/hooks';
import { ZoneNote } from '@/features/settings/zone-note';
import { useLanguage, useT } from '@/i18n';
import type { RouteProps } from '@/navigation/routes';

import { ClaimChip } from './claim-chip';
import { ClaimPage } from './claim-page';
import { TravelTime } from './travel-time';
import { TripForm } from './trip-form';

function TripDetails({ trip }: { trip: Shown<Trip> }): ReactNode {
  const t = useT();
  const language = useLanguage();
  const calendar = useCalendar();
  const written = (instant: Instant): string =>
    `${formatDate(calendar.dateOf(instant), language)} ${calendar.timeOf(instant)}`;
  return (
    <>
      <Card>
        <Row spread>
          <Text variant="title" style={styles.destination}>
            {trip.destination}
          </Text>
          <ClaimChip claim={trip} />
        </Row>
      </Card>
      <TravelTime minutes={trip.travelMinutes} />
      <RowGroup>
        <FieldRow icon="calendar" label={t('expenses.trip.departure')}>
          {written(trip.departAt)}
        </FieldRow>
        <FieldRow icon="calendarCheck" label={t('expenses.trip.return')}>
          {written(trip.returnAt)}
        </FieldRow>
        {trip.purpose ? (
          <FieldRow icon="comment" label={t('expenses.trip.purpose')}>
            {trip.purpose}
          </FieldRow>
        ) : null}
      </RowGroup>
      <ZoneNote />
    </>
  );
}

export function TripScreen({ route }: RouteProps<'Trip'>): ReactNode {
  const t = useT();
  const id = route.params?.tripId;
  if (id === undefined) return <TripForm />;
  return (
    <ClaimPage
      key={id}
      title={t('expenses.trip.title')}
      list={tripList}
      id={id}
      formOf={(trip) => <TripForm trip={trip} />}
      detailsOf={(trip) => <TripDetails trip={trip} />}
    />
  );
}

const styles = StyleSheet.create({ destination: { flexShrink: 1 } });
