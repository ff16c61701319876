import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { CARD_SHADOW } from '@/theme';
import { Text } from './Text';

interface CardProps extends ViewProps {
  /** For content, such as a photo, that runs to the edges. */
  flush?: boolean;
}

export function Card({ flush = false, className = '', ...rest }: CardProps): ReactNode {
  return (
    <View
      style={CARD_SHADOW}
      className={`rounded-lg bg-card ${flush ? 'overflow-hidden' : 'gap-3 p-4'} ${className}`}
      {...rest}
    />
  );
}

export function Section({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <View className="gap-3">
      <Text size="heading" role="heading" aria-level={2}>
        {title}
      </Text>
      {children}
    </View>
  );
}

/** A label and its value, which wraps below when both do not fit. */
export function Detail({ label, value }: { label: string; value: string }): ReactNode {
  return (
    <View className="flex-row flex-wrap justify-between gap-x-4">
      <Text colour="second" className="shrink">
        {label}
      </Text>
      <Text weight="medium" selectable className="max-w-full shrink">
        {value}
      </Text>
    </View>
  );
}
