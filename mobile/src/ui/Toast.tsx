import { useEffect, useSyncExternalStore, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTranslate } from '@/i18n';
import { observable, useObserved } from '@/lib';
import { FLOATING_SHADOW } from '@/theme';
import { useAnnouncement } from './announce';
import { Bar } from './Bar';
import { IconButton } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';
import { toastPosition } from './toastPosition';
import { Touchable } from './Touchable';
import { useHasReconnected } from './useHasReconnected';

interface ToastButton {
  label: string;
  onPress: () => unknown;
}

// Long enough to read without hurrying, and longer when there is something to tap or to put right.
const READING_MS = 5000;
const ACTING_MS = 10_000;
const HEADER_HEIGHT = 60;

const shown = observable<{ message: string; action?: ToastButton; isFailure?: boolean } | null>(null);

/** Confirms that something happened. A new toast replaces the last. */
export function toast(message: string, action?: ToastButton): void {
  shown.set({ message, action });
}

/** Says that something did not happen, and must never be taken for a confirmation. */
export function toastFailure(message: string, action?: ToastButton): void {
  shown.set({ message, action, isFailure: true });
}

export function dismissToast(): void {
  shown.set(null);
}

export function ToastHost(): ReactNode {
  const t = useTranslate();
  const insets = useSafeAreaInsets();
  const windowHeight = useWindowDimensions().height;
  const current = useObserved(shown);
  // It changes at every navigation, and matters only under a toast.
  const position = useSyncExternalStore(toastPosition.subscribe, () => current && toastPosition.get());
  const isBackOnline = useHasReconnected(current?.message === t('common.errors.offline') && current);
  const message = isBackOnline ? t('common.errors.backOnline') : current?.message;
  useAnnouncement(message);
  useEffect(() => {
    if (!current) return undefined;
    const timer = setTimeout(dismissToast, current.action || current.isFailure ? ACTING_MS : READING_MS);
    return () => clearTimeout(timer);
  }, [current]);

  const act = (): void => {
    dismissToast();
    current?.action?.onPress();
  };

  const colour = current?.isFailure ? 'ink' : 'card';
  const place =
    position?.edge === 'bottom'
      ? { top: 0, height: Math.min(position.y, windowHeight - insets.bottom) - 8 }
      : { top: position?.y ?? insets.top + HEADER_HEIGHT };
  return (
    <View pointerEvents="box-none" className="absolute inset-x-4 justify-end" style={place}>
      <KeyboardStickyView enabled={position?.edge === 'bottom'} offset={{ opened: insets.bottom }}>
        <Bar role="status">
          {current && (
            <View
              style={FLOATING_SHADOW}
              className={`flex-row items-center rounded-md py-1 pl-4 pr-1 ${current.isFailure ? 'border border-danger bg-danger-tint' : 'bg-ink'}`}
            >
              {current.isFailure && (
                <View className="pr-2">
                  <Icon name="alert-circle" colour="danger" />
                </View>
              )}
              <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-4">
                <Text size="label" colour={colour} className="shrink py-2">
                  {message}
                </Text>
                {current.action && (
                  <Touchable onPress={act} className="justify-center">
                    <Text size="label" weight="bold" colour={colour} className="underline">
                      {current.action.label}
                    </Text>
                  </Touchable>
                )}
              </View>
              <IconButton icon="close" colour={colour} label={t('common.close')} onPress={dismissToast} />
            </View>
          )}
        </Bar>
      </KeyboardStickyView>
    </View>
  );
}
