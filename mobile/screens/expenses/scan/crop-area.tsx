import { useRef, type ReactNode } from 'react';
import { Image, View, type GestureResponderEvent, type ViewStyle } from 'react-native';

import { IconBadge, Tappable, type IconName } from '@/components';
import {
  CORNERS,
  EDGES,
  moved,
  nearestCorner,
  pointOf,
  trimmed,
  type Edge,
  type Frame,
  type Grip,
  type Point,
} from '@/features/expenses/crop';
import { useT } from '@/i18n';
import type { Size } from '@/services/photos';
import { RADIUS, themedStyles, TOUCH_TARGET } from '@/theme';

/** Room around the photo, so that a grip on its very edge can still be touched. */
export const MARGIN = TOUCH_TARGET / 2;

const DRAG_SLOP = 6;
const CORNER_SIZE = 20;

const INWARDS: Record<Edge, IconName> = {
  top: 'chevronDown',
  bottom: 'chevronUp',
  left: 'chevronRight',
  right: 'chevronLeft',
};

// Or a browser would take a drag for a scroll or a selection.
const OWN_GESTURES =
  process.env.EXPO_OS === 'web' ? ({ touchAction: 'none', userSelect: 'none' } as ViewStyle) : null;

interface Props {
  uri: string;
  /** The photo's, on the screen. */
  size: Size;
  frame: Frame;
  onFrame: (frame: Frame) => void;
}

interface Gesture {
  /** Where the finger came down on the screen. */
  down: Point;
  grip?: Grip;
  /** Where the grip was then. */
  from?: Point;
}

/** A touch on the photo takes the nearest corner there. An edge's button trims a step, or is dragged. */
export function CropArea({ uri, size: { width, height }, frame, onFrame }: Props): ReactNode {
  const t = useT();
  const styles = useStyles();
  const gesture = useRef<Gesture>({ down: { x: 0, y: 0 } });

  const begin = ({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): false => {
    gesture.current = { down: { x: pageX, y: pageY } };
    return false;
  };
  const hold = (grip: Grip, from: Point): void => void Object.assign(gesture.current, { grip, from });
  const travelOf = ({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): Point => ({
    x: pageX - gesture.current.down.x,
    y: pageY - gesture.current.down.y,
  });
  const isDrag = (event: GestureResponderEvent): boolean => {
    const { x, y } = travelOf(event);
    return gesture.current.grip !== undefined && Math.hypot(x, y) > DRAG_SLOP;
  };
  const follow = (event: GestureResponderEvent): void => {
    if (!gesture.current.grip) {
      const { locationX, locationY } = event.nativeEvent;
      const touched = { x: (locationX - MARGIN) / width, y: (locationY - MARGIN) / height };
      hold(nearestCorner(frame, touched), touched);
    }
    const { grip, from } = gesture.current;
    const { x, y } = travelOf(event);
    onFrame(moved(frame, grip!, { x: from!.x + x / width, y: from!.y + y / height }));
  };

  const placeOf = (grip: Grip, side: number): ViewStyle => {
    const { x, y } = pointOf(frame, grip);
    return { left: MARGIN + x * width - side / 2, top: MARGIN + y * height - side / 2 };
  };
  const cutOff = {
    top: frame.top * height,
    bottom: (1 - frame.bottom) * height,
    left: frame.left * width,
    right: (1 - frame.right) * width,
  };
  const shade = {
    borderTopWidth: cutOff.top,
    borderBottomWidth: cutOff.bottom,
    borderLeftWidth: cutOff.left,
    borderRightWidth: cutOff.right,
  };

  return (
    <View
      testID="crop area"
      style={[styles.area, OWN_GESTURES]}
      onStartShouldSetResponderCapture={begin}
      onStartShouldSetResponder={() => true}
      onMoveShouldSetResponderCapture={isDrag}
      onResponderTerminationRequest={() => false}
      onResponderGrant={follow}
      onResponderMove={follow}
    >
      <View style={styles.untouched}>
        <Image source={{ uri }} accessibilityLabel={t('expenses.crop.photo')} style={{ width, height }} />
        <View style={[styles.shade, shade]} />
        <View style={[styles.frame, cutOff]} />
      </View>
      {CORNERS.map((corner) => (
        <View key={corner.join()} style={[styles.corner, styles.untouched, placeOf(corner, CORNER_SIZE)]} />
      ))}
      {EDGES.map((edge) => (
        <Tappable
          key={edge}
          aria-label={t(`expenses.crop.trim.${edge}`)}
          onPressIn={() => hold([edge], pointOf(frame, [edge]))}
          onPress={() => onFrame(trimmed(frame, edge))}
          style={[styles.edge, placeOf([edge], TOUCH_TARGET)]}
        >
          <IconBadge name={INWARDS[edge]} size={30} round solid />
        </Tappable>
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  area: { padding: MARGIN },
  // A touch's place is measured within the view that it lands on, which must be the area itself.
  untouched: { pointerEvents: 'none' },
  shade: { position: 'absolute', top: 0, bottom: 0, left: 0, right: 0, borderColor: colors.scrim },
  frame: { position: 'absolute', borderWidth: 2, borderColor: colors.onHeader },
  corner: {
    position: 'absolute',
    width: CORNER_SIZE,
    height: CORNER_SIZE,
    borderRadius: RADIUS.round,
    borderWidth: 3,
    borderColor: colors.tones.primary.ink,
    backgroundColor: colors.onHeader,
  },
  edge: { position: 'absolute', alignItems: 'center', justifyContent: 'center' },
}));
