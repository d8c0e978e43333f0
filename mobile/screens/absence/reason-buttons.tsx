import { labelIn, type AbsenceReason } from '@timecard/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, Icon, IconBadge, Text } from '@/components';
import { reasonIcon } from '@/features/absence/wording';
import { useSettings } from '@/features/settings/hooks';
import { useLanguage } from '@/i18n';
import { SPACE } from '@/theme';

/** The reasons that can be reported on the spot. */
export const useSuddenReasons = (): AbsenceReason[] =>
  useSettings().absenceReasons.filter(({ requiresDates }) => !requiresDates);

interface Props {
  /** The reason that is reported already. */
  current?: string;
  onChoose: (code: string) => void;
}

export function ReasonButtons({ current, onChoose }: Props): ReactNode {
  const language = useLanguage();
  return (
    <View style={styles.list}>
      {useSuddenReasons().map((reason) => (
        <Card key={reason.code} tone="primary" onPress={() => onChoose(reason.code)} style={styles.button}>
          <IconBadge name={reasonIcon(reason.code)} size={48} solid />
          <Text variant="heading" style={styles.label}>
            {labelIn(reason, language)}
          </Text>
          {reason.code === current && <Icon name="check" />}
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACE.md },
  button: { flexDirection: 'row', alignItems: 'center', gap: SPACE.lg },
  label: { flex: 1 },
});
