import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useT } from '@/i18n';
import { PAGE_COLUMN, RADIUS, SPACE, themedStyles, TOUCH_TARGET } from '@/theme';

import { IconButton } from '../button';
import type { IconName } from '../icon';
import type { Action } from '../notice';
import { Text } from '../text';

export interface HeaderProps {
  title: string;
  subtitle?: string;
  /** Round buttons at the right. */
  actions?: readonly (Action & { icon: IconName; disabled?: boolean })[];
  /** More of the band, under the title. */
  headerContent?: ReactNode;
}

// The band never scrolls away, so its text may grow less than the page's.
const MAX_TEXT_SCALE = 1.4;

export function Header(props: HeaderProps & { onBack?: () => void }): ReactNode {
  const { title, subtitle, actions, headerContent, onBack } = props;
  const t = useT();
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  return (
    <View role="banner" style={[styles.band, { paddingTop: top }]}>
      <View style={styles.column}>
        <View style={styles.row}>
          {onBack && (
            <IconButton
              icon="back"
              color="onHeader"
              label={t('common.back')}
              onPress={onBack}
              style={styles.back}
            />
          )}
          <View style={styles.titles}>
            <Text variant="title" color="onHeader" level={1} maxFontSizeMultiplier={MAX_TEXT_SCALE}>
              {title}
            </Text>
            {subtitle ? (
              <Text variant="small" color="onHeaderMuted" maxFontSizeMultiplier={MAX_TEXT_SCALE}>
                {subtitle}
              </Text>
            ) : null}
          </View>
          {actions?.map((action) => (
            <IconButton key={action.label} {...action} onHeader />
          ))}
        </View>
        {headerContent}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  band: {
    backgroundColor: colors.header,
    borderBottomLeftRadius: RADIUS.header,
    borderBottomRightRadius: RADIUS.header,
  },
  column: { ...PAGE_COLUMN, gap: SPACE.md, padding: SPACE.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm, minHeight: TOUCH_TARGET },
  back: { marginLeft: -10, marginRight: -SPACE.xs },
  titles: { flex: 1 },
}));
