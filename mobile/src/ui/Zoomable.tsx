import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useTranslate } from '@/i18n';
import { IconButton } from './Button';

const TAP_ZOOM = 2.5;
const CLOSEST_ZOOM = 5;

interface ZoomableProps {
  /** False for a pager's neighbouring pictures, which return to their own size and cannot be zoomed. */
  isCurrent?: boolean;
  /** Lets a pager stop scrolling while the picture is being dragged about. */
  onZoomChange?: (isZoomed: boolean) => void;
  children: ReactNode;
}

/** Fills its parent. Zooms by pinch, by double tap, or by a button for those who find gestures hard. */
export function Zoomable({ isCurrent = true, onZoomChange, children }: ZoomableProps): ReactNode {
  const t = useTranslate();
  const [isZoomed, setIsZoomed] = useState(false);
  const [frame, setFrame] = useState({ width: 0, height: 0 });
  const scale = useSharedValue(1);
  const offset = useSharedValue({ x: 0, y: 0 });

  if (isZoomed && !isCurrent) setIsZoomed(false);
  useEffect(() => {
    if (isCurrent) return;
    scale.set(1);
    offset.set({ x: 0, y: 0 });
  }, [isCurrent, scale, offset]);

  const settle = (target: number): void => {
    scale.set(withTiming(target));
    if (target === 1) offset.set(withTiming({ x: 0, y: 0 }));
    setIsZoomed(target > 1);
    onZoomChange?.(target > 1);
  };
  const toggle = (): void => settle(isZoomed ? 1 : TAP_ZOOM);

  const pinch = Gesture.Pinch()
    .enabled(isCurrent)
    .onChange(({ scaleChange }) => scale.set(clamp(scale.get() * scaleChange, 1, CLOSEST_ZOOM)))
    .onEnd(() => scheduleOnRN(settle, scale.get() < 1.1 ? 1 : scale.get()));
  const drag = Gesture.Pan()
    .enabled(isZoomed)
    .onChange(({ changeX, changeY }) => {
      const spare = (scale.get() - 1) / 2;
      offset.set({
        x: clamp(offset.get().x + changeX, -spare * frame.width, spare * frame.width),
        y: clamp(offset.get().y + changeY, -spare * frame.height, spare * frame.height),
      });
    });
  const doubleTap = Gesture.Tap().enabled(isCurrent).numberOfTaps(2).runOnJS(true).onEnd(toggle);
  const moved = useAnimatedStyle(() => ({
    flex: 1,
    transform: [{ translateX: offset.get().x }, { translateY: offset.get().y }, { scale: scale.get() }],
  }));

  return (
    <View className="flex-1 overflow-hidden" onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}>
      <GestureDetector gesture={Gesture.Simultaneous(pinch, drag, doubleTap)} touchAction={isZoomed ? 'none' : 'pan-x'}>
        <Animated.View style={moved}>{children}</Animated.View>
      </GestureDetector>
      {isCurrent && (
        <IconButton
          icon={isZoomed ? 'remove' : 'add'}
          colour="on-photo"
          label={t(isZoomed ? 'common.zoom.out' : 'common.zoom.in')}
          onPress={toggle}
          className="absolute bottom-3 right-3 bg-black/70"
        />
      )}
    </View>
  );
}
