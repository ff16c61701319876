import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useViewing } from './useViewings';
import { ViewingCard } from './ViewingCard';

/** The line's own words stand in until the viewing has been read, and for good once it has been purged. */
export function ViewingInChat({ id, line }: { id: string; line: ReactNode }): ReactNode {
  const { data, error } = useViewing(id);
  if (!data || error?.code === 'not_found') return line;
  return (
    <View className="w-full max-w-[420px] self-center">
      <ViewingCard viewing={data} />
    </View>
  );
}
