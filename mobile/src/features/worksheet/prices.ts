import { figuresFor, MIN_AMOUNT_AUD, type Move, type Worksheet, type WorksheetFigures } from '@movematch/domain';
import type { HomeToBuy, Subject } from './subject';

export interface KnownPrice {
  source: 'offer' | 'agreed' | 'estimate' | 'bandTop' | 'bandBottom';
  amountAud: number;
}

export interface Start {
  home: HomeToBuy | undefined;
  figures: WorksheetFigures;
  salePrices: KnownPrice[];
  purchasePrices: KnownPrice[];
}

interface Known {
  saved: Worksheet;
  move: Move | undefined;
  estimateAud: number | undefined;
}

/** In the order given, less those that are unknown or repeat an earlier one. */
function knownPrices(amounts: Partial<Record<KnownPrice['source'], number>>): KnownPrice[] {
  return (Object.entries(amounts) as [KnownPrice['source'], number | undefined][])
    .flatMap(([source, amountAud = 0]) => (amountAud >= MIN_AMOUNT_AUD ? [{ source, amountAud }] : []))
    .filter((price, index, all) => all.findIndex(({ amountAud }) => amountAud === price.amountAud) === index);
}

/** An offer or an agreed price outranks a saved one, and that a guess. The guess at a band is its top, to be safe. */
export function startingFigures(
  { buyForAud, sellForAud, ...subject }: Subject,
  { saved, move, estimateAud }: Known,
): Start {
  const purchases = move?.buying.sales ?? [];
  const home = subject.home ?? purchases.at(-1)?.home ?? undefined;
  const soldForAud = move?.selling.sales.at(-1)?.terms?.amountAud;
  const boughtForAud = purchases.find((sale) => home && sale.home?.id === home.id)?.terms?.amountAud;
  const { minAud, maxAud } = home?.valueBand ?? {};

  const figures = figuresFor(saved, home?.id ?? null);
  return {
    home,
    figures: {
      ...figures,
      salePriceAud: sellForAud ?? soldForAud ?? figures.salePriceAud ?? estimateAud ?? null,
      purchasePriceAud: buyForAud ?? boughtForAud ?? figures.purchasePriceAud ?? maxAud ?? null,
    },
    salePrices: knownPrices({
      offer: sellForAud,
      ...(soldForAud ? { agreed: soldForAud } : { estimate: estimateAud }),
    }),
    purchasePrices: knownPrices({
      offer: buyForAud,
      ...(boughtForAud ? { agreed: boughtForAud } : { bandTop: maxAud, bandBottom: minAud }),
    }),
  };
}
