import { useIsFocused } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { MayAnnounce } from '@/ui';

/** Keeps a screen quiet while another covers it. `global.css` finds screens by the class. */
function ScreenFrame({ children }: { children: ReactNode }): ReactNode {
  return (
    <MayAnnounce value={useIsFocused()}>
      <View className="screen flex-1">{children}</View>
    </MayAnnounce>
  );
}

/** A navigator's `screenLayout`. */
export const inScreenFrame = ({ children }: { children: ReactNode }): ReactElement => (
  <ScreenFrame>{children}</ScreenFrame>
);
