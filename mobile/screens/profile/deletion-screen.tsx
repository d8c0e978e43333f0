import { formatDate, type DeletionRequest } from '@timecard/domain';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  Button,
  Card,
  Icon,
  Notice,
  Screen,
  Section,
  Text,
  useDialog,
  useFailureDialog,
  type IconName,
} from '@/components';
import { useDeletionRequest, useRequestDeletion } from '@/features/profile/hooks';
import { LiveState } from '@/features/profile/live-state';
import { useCalendar } from '@/features/settings/hooks';
import { useLanguage, useT } from '@/i18n';
import { joined } from '@/i18n/joined';
import { SPACE } from '@/theme';

import { Footnote } from './section-parts';

const STATUS_TONES = { pending: 'warning', granted: 'success', declined: 'danger' } as const;

export function DeletionScreen(): ReactNode {
  const t = useT();
  const ask = useDialog();
  const showFailure = useFailureDialog();
  const query = useDeletionRequest();
  const requestDeletion = useRequestDeletion();
  const [busy, setBusy] = useState(false);

  async function send(): Promise<void> {
    const agreed = await ask({
      tone: 'danger',
      icon: 'bin',
      title: t('profile.deletion.confirmTitle'),
      message: t('profile.deletion.confirmMessage'),
      confirm: t('profile.deletion.confirm'),
    });
    if (!agreed) return;
    setBusy(true);
    await requestDeletion().catch(showFailure);
    setBusy(false);
  }

  const mayRequest = query.data !== undefined && query.data?.status !== 'pending';
  return (
    <Screen
      title={t('profile.deletion.title')}
      onRefresh={query.refetch}
      footer={
        mayRequest && (
          <Button label={t('profile.deletion.request')} tone="danger" busy={busy} onPress={send} />
        )
      }
    >
      <LiveState query={query}>
        {(request) => (
          <>
            {request && <RequestStatus request={request} />}
            <Text color="secondary">{t('profile.deletion.intro')}</Text>
            <Section title={t('profile.deletion.erased')}>
              <Points
                icon="bin"
                points={[
                  t('profile.deletion.erasedProfile'),
                  t('profile.deletion.erasedTraces'),
                  t('profile.deletion.erasedDrafts'),
                ]}
              />
            </Section>
            <Section title={t('profile.deletion.kept')}>
              <Points
                icon="lock"
                points={[t('profile.deletion.keptEmployment'), t('profile.deletion.keptPay')]}
              />
            </Section>
            <Footnote>{t('profile.deletion.elsewhere')}</Footnote>
          </>
        )}
      </LiveState>
    </Screen>
  );
}

function RequestStatus({ request }: { request: DeletionRequest }): ReactNode {
  const { status, requestedAt, decidedAt, decisionNote } = request;
  const t = useT();
  const language = useLanguage();
  const date = formatDate(useCalendar().dateOf(decidedAt ?? requestedAt), language);
  const when = t(decidedAt ? 'profile.deletion.decidedOn' : 'profile.deletion.sentOn', { date });
  return (
    <Notice
      tone={STATUS_TONES[status]}
      icon={status === 'pending' ? 'clock' : undefined}
      title={t(`profile.deletion.${status}`)}
      message={joined([decisionNote, when], '\n')}
      announce
    />
  );
}

function Points({ icon, points }: { icon: IconName; points: string[] }): ReactNode {
  return (
    <Card style={styles.points}>
      {points.map((point) => (
        <View key={point} style={styles.point}>
          <Icon name={icon} size={20} color="muted" />
          <Text variant="small" style={styles.words}>
            {point}
          </Text>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  points: { gap: SPACE.md },
  point: { flexDirection: 'row', gap: SPACE.md },
  words: { flex: 1 },
});
