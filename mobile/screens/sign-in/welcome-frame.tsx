import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Path } from 'react-native-svg';

import { Text } from '@/components';
import { useT } from '@/i18n';
import { LOGO, PAGE_COLUMN, RADIUS, SPACE, themedStyles, useTheme } from '@/theme';

/** The frame of what is shown before Home: the mark and the name on a tall band. */
export function WelcomeFrame({ children }: { children: ReactNode }): ReactNode {
  const t = useT();
  const styles = useStyles();
  const { colors } = useTheme();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <View style={styles.page}>
      <View style={[styles.statusBar, { height: top }]} />
      <ScrollView bounces={false} contentContainerStyle={styles.content}>
        <View role="banner" style={styles.band}>
          <View aria-hidden>
            <Svg
              width={LOGO.size}
              height={LOGO.size}
              fill="none"
              stroke={colors.onHeader}
              strokeWidth={LOGO.strokeWidth}
              strokeLinecap="round"
              strokeLinejoin="round"
            >
              {LOGO.paths.map((path) => (
                <Path key={path} d={path} />
              ))}
            </Svg>
          </View>
          <Text variant="display" color="onHeader" level={1}>
            {t('common.appName')}
          </Text>
          <Text color="onHeaderMuted" centered>
            {t('signIn.tagline')}
          </Text>
        </View>
        <View role="main" style={[styles.body, { paddingBottom: bottom + SPACE.xl }]}>
          {children}
        </View>
      </ScrollView>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.page },
  statusBar: { backgroundColor: colors.header },
  content: { flexGrow: 1 },
  band: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    padding: SPACE.xl,
    backgroundColor: colors.header,
    borderBottomLeftRadius: RADIUS.header,
    borderBottomRightRadius: RADIUS.header,
  },
  body: { ...PAGE_COLUMN, gap: SPACE.lg, padding: SPACE.lg },
}));
