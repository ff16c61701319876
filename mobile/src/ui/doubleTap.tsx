import { useEffect, type ReactNode } from 'react';
import { View, type GestureResponderEvent } from 'react-native';
import { observable, useObserved } from '@/lib';

// Desktop systems allow a double click this long, and an unhurried hand uses all of it.
const DOUBLE_TAP_MS = 500;
const FINGER_RADIUS = 24;

interface Tap {
  x: number;
  y: number;
  at: number;
}

let lastTap: Tap | undefined;
const shieldedTap = observable<Tap | null>(null);

/** The time is the finger's own: the first tap's work can hold up the handling of the second. */
function tapOf(event: GestureResponderEvent | undefined): Tap | undefined {
  const { pageX: x, pageY: y, timestamp } = event?.nativeEvent ?? {};
  return event && x && y ? { x, y, at: timestamp ?? event.timeStamp } : undefined;
}

function followsUp(first: Tap, second: Tap): boolean {
  const distance = Math.max(Math.abs(second.x - first.x), Math.abs(second.y - first.y));
  return Math.abs(second.at - first.at) < DOUBLE_TAP_MS && distance < FINGER_RADIUS;
}

/**
 * False for the second half of a double tap. It goes by place, not by control, because the first tap often puts
 * another control under the finger. A keyboard's press has no place, and always counts.
 * `repeats` is for a control that is meant to be tapped again and again, such as a stepper.
 */
export function acceptPress(event: GestureResponderEvent | undefined, repeats = false): boolean {
  const tap = tapOf(event);
  if (!tap) return true;
  if (lastTap && followsUp(lastTap, tap)) return false;
  lastTap = repeats ? undefined : tap;
  shieldedTap.set(lastTap ?? null);
  return true;
}

/** Takes a second tap away from what is not a button: a text field, or the backdrop of a sheet that just opened. */
export function TapShield(): ReactNode {
  const tap = useObserved(shieldedTap);
  useEffect(() => {
    if (!tap) return undefined;
    const timer = setTimeout(() => shieldedTap.set(null), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [tap]);
  if (!tap) return null;
  const size = 2 * FINGER_RADIUS;
  const place = { left: tap.x - FINGER_RADIUS, top: tap.y - FINGER_RADIUS, width: size, height: size };
  return <View aria-hidden collapsable={false} testID="tap-shield" style={{ position: 'absolute', ...place }} />;
}
