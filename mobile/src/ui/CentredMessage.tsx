import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface CentredMessageProps {
  icon: IconName;
  title: string;
  message?: string;
  /** The way out. */
  children?: ReactNode;
}

/** Fills the place of content that is empty, locked or failed. */
export function CentredMessage({ icon, title, message, children }: CentredMessageProps): ReactNode {
  return (
    <View className="grow items-center justify-center gap-3 px-4 py-10">
      <View className="h-16 w-16 items-center justify-center rounded-full bg-action-tint">
        <Icon name={icon} size={30} colour="action-ink" />
      </View>
      <Text size="heading" role="heading" aria-level={2} className="max-w-full text-center">
        {title}
      </Text>
      {message && (
        <Text colour="second" className="max-w-full text-center">
          {message}
        </Text>
      )}
      {children && <View className="mt-2 gap-2 self-stretch">{children}</View>}
    </View>
  );
}
