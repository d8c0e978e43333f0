import { useNavigation } from '@react-navigation/native';
import {
  formatDay,
  formatDuration,
  formatMoney,
  formatSpan,
  type Claim,
  type Expense,
  type Trip,
} from '@timecard/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, IconBadge, Row, Text, type IconName } from '@/components';
import { categoryName, expenseName } from '@/features/expenses/wording';
import type { Shown } from '@/features/queue/item';
import { useCalendar } from '@/features/settings/hooks';
import { useLanguage, useT } from '@/i18n';
import type { Navigation } from '@/navigation/routes';
import { SPACE } from '@/theme';

import { ClaimChip } from './claim-chip';

interface CardProps {
  claim: Shown<Claim>;
  icon: IconName;
  title: string;
  /** What is claimed: a sum, or a time. */
  figure: string;
  detail: string;
  onPress: () => void;
}

function ClaimCard({ claim, icon, title, figure, detail, onPress }: CardProps): ReactNode {
  const note = claim.refusal?.message ?? claim.returnNote;
  return (
    <Card onPress={onPress} style={styles.card}>
      <IconBadge name={icon} />
      <View style={styles.body}>
        <Row spread style={styles.top}>
          <Text variant="strong" numberOfLines={2} style={styles.words}>
            {title}
          </Text>
          <Text variant="strong" numeric>
            {figure}
          </Text>
        </Row>
        <Row spread>
          <Text variant="small" color="muted" style={styles.words}>
            {detail}
          </Text>
          <ClaimChip claim={claim} />
        </Row>
        {note ? (
          <Text variant="small" color={claim.refusal ? 'danger' : 'warning'} numberOfLines={2}>
            {note}
          </Text>
        ) : null}
      </View>
    </Card>
  );
}

export function ExpenseCard({ expense }: { expense: Shown<Expense> }): ReactNode {
  const t = useT();
  const language = useLanguage();
  const navigation = useNavigation<Navigation>();
  return (
    <ClaimCard
      claim={expense}
      icon="receipt"
      title={expenseName(expense, t)}
      figure={formatMoney(expense.amount, expense.currency, language)}
      detail={`${formatDay(expense.date, language)} · ${categoryName(expense.category, t)}`}
      onPress={() => navigation.navigate('Expense', { expenseId: expense.id })}
    />
  );
}

export function TripCard({ trip }: { trip: Shown<Trip> }): ReactNode {
  const language = useLanguage();
  const calendar = useCalendar();
  const navigation = useNavigation<Navigation>();
  return (
    <ClaimCard
      claim={trip}
      icon="trip"
      title={trip.destination}
      figure={formatDuration(trip.travelMinutes)}
      detail={formatSpan(trip.departAt, trip.returnAt, calendar, language)}
      onPress={() => navigation.navigate('Trip', { tripId: trip.id })}
    />
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: SPACE.md },
  body: { flex: 1, gap: SPACE.xs },
  top: { alignItems: 'flex-start' },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 96 },
});
