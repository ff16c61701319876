import { areaPoints } from '@movematch/domain';
import type { Entry } from './entry';
import type { Market } from './market';
import { fits, homePointsFor, sharedPoints } from './rules';
import type { Today } from './takingPart';
import type { Steps } from './turns';

/** Me and one other member, judged in both directions. */
export interface Comparison {
  them: Entry;
  myScore: number;
  theirScore: number;
  isInMyAreas: boolean;
  /** Their home fits me. */
  fitsMe: boolean;
  /** My home fits them. */
  isBuyer: boolean;
}

interface Masks {
  inMyAreas: Uint8Array;
  aroundMyHome: Uint8Array;
}

/** The market as one member sees it, for the length of a request. It knows nothing of Connects, Hides or blocks. */
export class Outlook {
  #masks: Masks | undefined;
  #fits: Entry[] | undefined;
  #buyers: Entry[] | undefined;

  constructor(
    readonly market: Market,
    readonly me: Entry,
    readonly today: Today,
  ) {}

  /** The members whose homes fit me. */
  get fits(): readonly Entry[] {
    return (this.#fits ??= this.market.sellers.fitting(this.me, this.today));
  }

  /** The members whom my home fits. */
  get buyers(): readonly Entry[] {
    return (this.#buyers ??= this.market.buyers.fittedBy(this.me, this.today));
  }

  /** Either can take a whole turn in a large market, so work that needs both finds them here first. */
  *findFitsAndBuyers(): Steps {
    void this.fits;
    yield;
    void this.buyers;
    yield;
  }

  /** Tables by ordinal. They are made again if the market has learnt of another place meanwhile. */
  get masks(): Masks {
    const { places } = this.market;
    if (this.#masks?.inMyAreas.length !== places.size)
      this.#masks = { inMyAreas: places.maskAround(this.me.areas), aroundMyHome: places.maskAround([this.me.place]) };
    return this.#masks;
  }

  /** Their score for my home, given the points for time and finance. */
  theirScore(them: Entry, shared: number): number {
    return homePointsFor(them, this.me) + areaPoints(them.wantsAnyOf(this.masks.aroundMyHome)) + shared;
  }

  fitsMe(them: Entry): boolean {
    return this.masks.inMyAreas[them.place] === 1 && fits(this.me, them, true);
  }

  isBuyer(them: Entry): boolean {
    return them.wantsAnyOf(this.masks.aroundMyHome) && fits(them, this.me, true);
  }

  compare(them: Entry): Comparison {
    const { me, masks } = this;
    const isInMyAreas = masks.inMyAreas[them.place] === 1;
    const shared = sharedPoints(me, them);
    return {
      them,
      myScore: homePointsFor(me, them) + areaPoints(isInMyAreas) + shared,
      theirScore: this.theirScore(them, shared),
      isInMyAreas,
      fitsMe: this.fitsMe(them),
      isBuyer: this.isBuyer(them),
    };
  }
}
