import { groupDigits } from '@movematch/domain';
import { router, type Href } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTranslate } from '@/i18n';
import { CARD_SHADOW } from '@/theme';
import { Text, Touchable } from '@/ui';
import { useScaledWidth } from '../useScaledWidth';
import { useCounts } from './useOverview';

const DESTINATIONS = {
  fits: '/matches/fits',
  buyers: '/matches/buyers',
  swaps: '/matches/swaps',
  circles: '/circles',
} satisfies Record<string, Href>;
type TileName = keyof typeof DESTINATIONS;

const TILES = Object.keys(DESTINATIONS) as TileName[];
const NARROWEST = 64;

/** Each count opens its list, and an empty one is left out. Before verification they all lead there. */
export function CountTiles(): ReactNode {
  const counts = useCounts();
  const tiles = TILES.filter((name) => counts?.[name]);
  if (!counts || tiles.length === 0) return null;
  const isLocked = counts.standing === 'unverified';
  return (
    <View className="flex-row flex-wrap gap-2">
      {tiles.map((name) => (
        <Tile key={name} name={name} count={counts[name]} href={isLocked ? '/verify' : DESTINATIONS[name]} />
      ))}
    </View>
  );
}

function Tile({ name, count, href }: { name: TileName; count: number; href: Href }): ReactNode {
  const t = useTranslate();
  const flexBasis = useScaledWidth(NARROWEST);
  const [label, total] = [t(`matches.tiles.${name}`, { count }), groupDigits(count)];
  return (
    <Touchable
      aria-label={`${total} ${label}`}
      onPress={() => router.push(href)}
      style={[CARD_SHADOW, { flexBasis }]}
      className="grow items-center rounded-md bg-card px-1 py-2"
    >
      <Text size="title" colour="action-ink">
        {total}
      </Text>
      <Text size="note" weight="medium" colour="second" className="text-center">
        {label}
      </Text>
    </Touchable>
  );
}
