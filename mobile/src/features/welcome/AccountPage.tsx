import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Screen, Text } from '@/ui';

interface AccountPageProps {
  title: string;
  subtitle: string;
  /** For a form that is short enough to stay in sight below it. */
  picture?: ReactNode;
  children: ReactNode;
}

/** The layout that signing in, joining and resetting a password share. */
export function AccountPage({ title, subtitle, picture, children }: AccountPageProps): ReactNode {
  return (
    <Screen back="/welcome">
      {picture}
      <View className="gap-2">
        <Text size="hero" role="heading" aria-level={1}>
          {title}
        </Text>
        <Text colour="second">{subtitle}</Text>
      </View>
      <View className="gap-2">{children}</View>
    </Screen>
  );
}
