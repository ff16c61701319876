import type { HomeState, Match, MoveDirection } from '@movematch/domain';
import type { ReactNode } from 'react';
import { useTranslate } from '@/i18n';
import { Tag, type IconName } from '@/ui';
import { useIsNew } from './visits';

const DIRECTION_ICONS: Record<MoveDirection, IconName> = {
  upsizing: 'trending-up',
  downsizing: 'trending-down',
  similar: 'reorder-two',
  landToHome: 'home-outline',
  homeToLand: 'leaf-outline',
};

export function TwoWayTag(): ReactNode {
  const t = useTranslate();
  return <Tag tone="good" icon="swap-horizontal" label={t('matches.card.twoWay')} />;
}

export function SwapTag(): ReactNode {
  const t = useTranslate();
  return <Tag tone="good" icon="repeat" label={t('matches.card.swap')} />;
}

/** A swap is a fit as well, so it needs only the one tag. Draws nothing for a home that does not fit. */
export function FitTag({ fitsMe, isSwap }: Pick<Match, 'fitsMe' | 'isSwap'>): ReactNode {
  const t = useTranslate();
  if (isSwap) return <SwapTag />;
  return fitsMe && <Tag tone="good" icon="checkmark" label={t('matches.card.fits')} />;
}

/** Draws nothing while the home is for sale. */
export function HomeStateTag({ homeState }: { homeState: HomeState }): ReactNode {
  const t = useTranslate();
  return homeState !== 'forSale' && <Tag tone="caution" icon="pricetag" label={t(`matches.card.${homeState}`)} />;
}

/** Draws nothing for a card that was there at my last visit. */
export function NewTag(card: Pick<Match, 'id' | 'listedAt'>): ReactNode {
  const t = useTranslate();
  return useIsNew(card) && <Tag tone="info" label={t('matches.card.new')} />;
}

export function DirectionTag({ direction }: { direction: MoveDirection }): ReactNode {
  const t = useTranslate();
  return <Tag icon={DIRECTION_ICONS[direction]} label={t(`matches.direction.${direction}`)} />;
}
