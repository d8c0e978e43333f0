import { type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, QueryState, Screen } from '@/components';
import { ABSENCES } from '@/features/absence/absence-cache';
import { useAbsences } from '@/features/absence/hooks';
import { useOpenAbsence } from '@/features/absence/standing';
import { useAccount } from '@/features/session/context';
import { useRefreshOnFocus } from '@/features/session/use-refresh-on-focus';
import { ZoneNote } from '@/features/settings/zone-note';
import { useT } from '@/i18n';
import type { RouteProps } from '@/navigation/routes';
import { SPACE } from '@/theme';

import { AbsenceList } from './absence-list';
import { AwayCard } from './away-card';
import { ReportNowButton } from './report-now-button';

export function AbsenceScreen({ navigation }: RouteProps<'Absence'>): ReactNode {
  const t = useT();
  const { sendNow } = useAccount();
  const absences = useAbsences();
  const open = useOpenAbsence();
  useRefreshOnFocus(ABSENCES);
  return (
    <Screen title={t('common.tabs.Absence')} onRefresh={() => Promise.all([sendNow(), absences.refetch()])}>
      {open && <AwayCard absence={open} />}
      <View style={styles.buttons}>
        <ReportNowButton {...(open ? { variant: 'tinted' } : { size: 'large' })} />
        <Button
          variant="tinted"
          icon="add"
          label={t('absence.newRequest')}
          onPress={() => navigation.navigate('AbsenceForm')}
        />
      </View>
      <QueryState query={absences}>{() => <AbsenceList />}</QueryState>
      <ZoneNote />
    </Screen>
  );
}

const styles = StyleSheet.create({ buttons: { gap: SPACE.md } });
