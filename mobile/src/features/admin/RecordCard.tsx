import { router, type Href } from 'expo-router';
import type { ReactNode } from 'react';
import { Box, Card, Icon, Text, Touchable } from '@/ui';

interface RecordCardProps {
  href: Href;
  title: string;
  detail: string;
  tags: ReactNode;
  /** Its age, or who it is from. */
  aside?: string;
}

export function RecordCard({ href, title, detail, tags, aside }: RecordCardProps): ReactNode {
  return (
    <Touchable onPress={() => router.push(href)}>
      <Card className="flex-row items-center">
        <Box className="flex-1 gap-1">
          <Text weight="semibold">{title}</Text>
          <Text size="detail" colour="second" numberOfLines={2}>
            {detail}
          </Text>
          <Box className="mt-1 flex-row flex-wrap items-center gap-2">
            {tags}
            {aside && (
              <Text size="note" colour="quiet" className="shrink">
                {aside}
              </Text>
            )}
          </Box>
        </Box>
        <Icon name="chevron-forward" size={18} colour="quiet" />
      </Card>
    </Touchable>
  );
}
