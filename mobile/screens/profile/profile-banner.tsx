import type { EmployeeDetails } from '@timecard/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, Text } from '@/components';
import { usePerson } from '@/features/session/context';
import { useSettings } from '@/features/settings/hooks';
import { RADIUS, SPACE, themedStyles } from '@/theme';

import { fullNameOf } from './wording';

const AVATAR_SIZE = 72;
// The header never scrolls away, so it must leave room for the page.
const COMPACT = { maxFontSizeMultiplier: 1.3, numberOfLines: 2 };

/** Without a connection, it makes do with the first name and the employer. */
export function ProfileBanner({ employee }: { employee: EmployeeDetails | undefined }): ReactNode {
  const styles = useStyles();
  const firstName = usePerson()?.firstName;
  const { companyName } = useSettings();
  return (
    <View style={styles.banner}>
      <View style={styles.avatar}>
        <Icon name="user" size={36} />
      </View>
      <View style={styles.words}>
        <Text variant="heading" color="onHeader" {...COMPACT}>
          {employee ? fullNameOf(employee) : firstName}
        </Text>
        {[employee?.title, companyName].filter(Boolean).map((line, index) => (
          <Text key={index} variant="small" color="onHeaderMuted" {...COMPACT} numberOfLines={1}>
            {line}
          </Text>
        ))}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  banner: { flexDirection: 'row', alignItems: 'center', gap: SPACE.lg, paddingBottom: SPACE.xs },
  avatar: {
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    backgroundColor: colors.headerButton,
  },
  words: { flex: 1 },
}));
