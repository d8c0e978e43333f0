import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button, EmptyState, Loading, Row, Screen, Text } from '@/components';
import { useT } from '@/i18n';
import { openCameraSettings, useCamera } from '@/services/camera';
import { choosePhoto } from '@/services/photos';
import { PAGE_COLUMN, RADIUS, SPACE, themedStyles } from '@/theme';

interface Props {
  busy: boolean;
  /** Given what gets the photo's address, or null if the person changes their mind. */
  onPhoto: (source: () => Promise<string | null>) => void;
  onSkip?: () => void;
}

export function CameraStep({ busy, onPhoto, onSkip }: Props): ReactNode {
  const t = useT();
  const styles = useStyles();
  const { state, viewfinder, takePicture } = useCamera();
  const choose = {
    label: t('expenses.camera.choose'),
    icon: 'image',
    onPress: () => onPhoto(choosePhoto),
  } as const;
  const skip = onSkip && (
    <Button variant="plain" size="small" label={t('expenses.camera.skip')} onPress={onSkip} disabled={busy} />
  );

  if (state === 'denied' || state === 'unavailable') {
    const settings = state === 'denied' && openCameraSettings;
    return (
      <Screen
        title={t('expenses.scan')}
        footer={
          <>
            <Button {...choose} busy={busy} />
            {skip}
          </>
        }
      >
        <EmptyState
          icon="camera"
          tone="neutral"
          title={t(`expenses.camera.${state}`)}
          message={t(`expenses.camera.${state}Detail`)}
          action={settings ? { label: t('expenses.camera.openSettings'), onPress: settings } : undefined}
        />
      </Screen>
    );
  }

  return (
    <Screen
      title={t('expenses.scan')}
      scroll={false}
      footer={
        <>
          <Button
            size="large"
            icon="camera"
            label={t('expenses.camera.take')}
            disabled={state !== 'ready'}
            busy={busy}
            onPress={() => onPhoto(takePicture)}
          />
          <Row style={styles.others}>
            <Button {...choose} variant="plain" size="small" disabled={busy} />
            {skip}
          </Row>
        </>
      }
    >
      <View style={styles.page}>
        <View style={styles.viewfinder}>{viewfinder || <Loading />}</View>
        <Text variant="small" color="muted" centered>
          {t('expenses.camera.advice')}
        </Text>
      </View>
    </Screen>
  );
}

const useStyles = themedStyles((colors) => ({
  page: { ...PAGE_COLUMN, flex: 1, gap: SPACE.md, padding: SPACE.lg },
  viewfinder: {
    flex: 1,
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS.card,
    backgroundColor: colors.tones.neutral.tint,
  },
  others: { justifyContent: 'space-evenly' },
}));
