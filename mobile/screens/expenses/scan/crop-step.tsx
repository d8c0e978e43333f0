import { useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, Row, Screen, Text } from '@/components';
import { fitted, WHOLE_PHOTO, type Frame } from '@/features/expenses/crop';
import { useT } from '@/i18n';
import type { Navigation } from '@/navigation/routes';
import type { Photo, Size } from '@/services/photos';
import { PAGE_COLUMN, SPACE } from '@/theme';

import { CropArea, MARGIN } from './crop-area';

interface Props {
  photo: Photo;
  frame: Frame;
  busy: boolean;
  onFrame: (frame: Frame) => void;
  onTurn: () => void;
  onDone: () => void;
}

export function CropStep({ photo, frame, busy, onFrame, onTurn, onDone }: Props): ReactNode {
  const t = useT();
  const [room, setRoom] = useState<Size>();
  const navigation = useNavigation<Navigation>();
  // On iOS a grip that is dragged to the right would be taken for the swipe that goes back.
  useEffect(() => {
    navigation.setOptions({ gestureEnabled: false });
    return () => navigation.setOptions({ gestureEnabled: true });
  }, [navigation]);
  const tool = { variant: 'plain', size: 'small', disabled: busy } as const;
  return (
    <Screen
      title={t('expenses.crop.title')}
      scroll={false}
      footer={
        <>
          <Button size="large" icon="check" label={t('expenses.crop.use')} busy={busy} onPress={onDone} />
          <Row style={styles.tools}>
            <Button {...tool} icon="rotate" label={t('expenses.crop.turn')} onPress={onTurn} />
            <Button
              {...tool}
              icon="undo"
              label={t('expenses.crop.reset')}
              onPress={() => onFrame(WHOLE_PHOTO)}
            />
          </Row>
        </>
      }
    >
      <View style={styles.page}>
        <View
          testID="crop room"
          style={styles.room}
          onLayout={({ nativeEvent: { layout } }) =>
            setRoom({ width: layout.width - 2 * MARGIN, height: layout.height - 2 * MARGIN })
          }
        >
          {room && <CropArea uri={photo.uri} size={fitted(photo, room)} frame={frame} onFrame={onFrame} />}
        </View>
        <Text variant="small" color="muted" centered style={styles.advice}>
          {t('expenses.crop.advice')}
        </Text>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: { ...PAGE_COLUMN, flex: 1, padding: SPACE.sm },
  room: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  advice: { padding: SPACE.sm },
  tools: { justifyContent: 'space-evenly' },
});
