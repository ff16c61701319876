import { router, type Href } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card, Icon, Text, Touchable } from '@/ui';

interface RecordCardProps {
  /** The record's own screen. A record without one has its actions among its children. */
  href?: Href;
  title: string;
  detail?: string;
  tags?: ReactNode;
  /** Its age, or who it is from. */
  note?: string;
  children?: ReactNode;
}

/** One row of any staff list. */
export function RecordCard({ href, title, detail, tags, note, children }: RecordCardProps): ReactNode {
  const card = (
    <Card className="flex-row items-center">
      <View className="flex-1 gap-1">
        <Text weight="semibold">{title}</Text>
        {detail && (
          <Text size="detail" colour="second" numberOfLines={href ? 2 : undefined}>
            {detail}
          </Text>
        )}
        {(tags || note) && (
          <View className="mt-1 flex-row flex-wrap items-center gap-2">
            {tags}
            {note && (
              <Text size="note" colour="quiet" className="shrink">
                {note}
              </Text>
            )}
          </View>
        )}
        {children && <View className="mt-1 gap-2">{children}</View>}
      </View>
      {href && <Icon name="chevron-forward" size={18} colour="quiet" />}
    </Card>
  );
  return href ? <Touchable onPress={() => router.push(href)}>{card}</Touchable> : card;
}
