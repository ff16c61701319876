import type { HomeState, MatchFilterInput } from '@movematch/domain';
import type { InventedMember } from '../demo/invent';

// The product's rules, restated from scratch as an oracle. It shares no code with the server or the domain.

export interface ModelMember extends InventedMember {
  isPaused?: boolean;
  homeState?: HomeState;
  hasFoundHome?: boolean;
  staysOutOfCircles?: boolean;
}

type Point = { lat: number; lng: number };

function kilometres(a: Point, b: Point): number {
  const onSphere = ({ lat, lng }: Point): [number, number, number] => {
    const [north, east] = [(lat * Math.PI) / 180, (lng * Math.PI) / 180];
    return [Math.cos(north) * Math.cos(east), Math.cos(north) * Math.sin(east), Math.sin(north)];
  };
  const [[x, y, z], [u, v, w]] = [onSphere(a), onSphere(b)];
  return 2 * 6371.0088 * Math.asin(Math.hypot(x - u, y - v, z - w) / 2);
}

function daysShared(...members: ModelMember[]): number {
  const first = Math.max(...members.map(({ timeframe }) => +new Date(timeframe.earliest)));
  const last = Math.min(...members.map(({ timeframe }) => +new Date(timeframe.latest)));
  return Math.max(0, (last - first) / 864e5 + 1);
}

const isNear = (a: ModelMember, b: ModelMember): boolean => a.areas.some((area) => kilometres(area, b.suburb) <= 10);

function homePart(a: ModelMember, b: ModelMember): number {
  const { types, bedsMin, bedsMax, priceMinAud, priceMaxAud } = a.wantedHome;
  const { type, beds, estValueAud } = b.home;
  const bedsFit = type === 'land' || (beds >= bedsMin && beds <= bedsMax);
  const priceFits = estValueAud >= priceMinAud - priceMinAud / 10 && estValueAud <= priceMaxAud + priceMaxAud / 10;
  return types.includes(type) ? (bedsFit && priceFits ? 40 : 20) : 0;
}

/** A's score for B's home. */
export function modelScore(a: ModelMember, b: ModelMember): number {
  const time = Math.round((20 * daysShared(a, b)) / Math.min(daysShared(a), daysShared(b)));
  const finance = a.finance.mode !== 'undecided' && b.finance.mode !== 'undecided' ? 10 : 0;
  return homePart(a, b) + (isNear(a, b) ? 30 : 0) + time + finance;
}

/** Whether B's home fits A. */
export function modelFit(a: ModelMember, b: ModelMember): boolean {
  const isOnTheMarket = !a.hasFoundHome && (b.homeState ?? 'forSale') === 'forSale';
  return a !== b && isOnTheMarket && homePart(a, b) === 40 && daysShared(a, b) > 0 && isNear(a, b);
}

function direction({ home: from }: ModelMember, { home: to }: ModelMember): string | undefined {
  if ((from.type === 'land') !== (to.type === 'land')) return to.type === 'land' ? 'homeToLand' : 'landToHome';
  return ['downsizing', 'similar', 'upsizing'][Math.sign(to.beds - from.beds) + 1];
}

/** The invented must-haves that name a listed feature. */
const FEATURE_NAMED: Record<string, string | undefined> = {
  'Single level': 'singleLevel',
  'Lift access': 'lift',
  'Walk to shops': 'shops',
  'Pet friendly': 'pets',
  'Back yard': 'garden',
  'Home office': 'study',
  Pool: 'pool',
};

function hasMustHaves(me: ModelMember, them: ModelMember): boolean {
  const answers: Record<string, boolean | undefined> = them.home.features;
  return me.wantedHome.mustHaves.flatMap((text) => FEATURE_NAMED[text] ?? []).every((feature) => answers[feature]);
}

export interface ModelCard {
  id: string;
  score: number;
  twoWay: boolean;
  inMyAreas: boolean;
  fitsMe: boolean;
  isBuyer: boolean;
  isSwap: boolean;
  underOffer: boolean;
}

export interface ModelCircle {
  memberIds: string[];
  weakestScore: number;
  days: number;
}

const byText = (a: string, b: string): number => (a < b ? -1 : 1);

/** Pairs of members, in order. */
class Pairs {
  readonly #keys = new Set<string>();

  has(a: ModelMember, b: ModelMember): boolean {
    return this.#keys.has(a.id + b.id);
  }

  set(a: ModelMember, b: ModelMember, isIn: boolean): void {
    this.#keys[isIn ? 'add' : 'delete'](a.id + b.id);
  }
}

export class ModelMarket {
  readonly connects = new Pairs();
  readonly hides = new Pairs();
  readonly blocks = new Pairs();

  constructor(readonly members: ModelMember[]) {}

  list(me: ModelMember, filter: MatchFilterInput): ModelCard[] {
    const sort = filter.sort ?? (filter.view === 'buyers' ? 'buyers' : 'twoWay');
    const rows = this.#othersFor(me)
      .filter((them) => this.#isInView(me, them, filter.view ?? 'all'))
      .filter((them) => !filter.type || String(filter.type).split(',').includes(them.home.type))
      .filter((them) => !filter.direction || direction(me, them) === filter.direction)
      .filter((them) => !filter.mustHaves || hasMustHaves(me, them))
      .map((them) => {
        const [score, theirs] = [modelScore(me, them), modelScore(them, me)];
        const [fitsMe, isBuyer] = [modelFit(me, them), modelFit(them, me)];
        const [twoWay, isSwap] = [score >= 50 && theirs >= 50, fitsMe && isBuyer];
        const underOffer = them.homeState === 'underOffer';
        const card = { id: them.id, score, twoWay, inMyAreas: isNear(me, them), fitsMe, isBuyer, isSwap, underOffer };
        const leads = sort === 'twoWay' ? twoWay : sort !== 'score' && isSwap;
        return { card, leads, first: sort === 'buyers' ? theirs : score, second: sort === 'buyers' ? score : theirs };
      });
    return rows
      .sort((a, b) => +b.leads - +a.leads || b.first - a.first || b.second - a.second || byText(a.card.id, b.card.id))
      .map(({ card }) => card)
      .filter((card) => card.score >= Number(filter.minScore ?? 0) && (!filter.near || card.inMyAreas))
      .filter((card) => (!filter.fit || card.fitsMe) && (!filter.swap || card.isSwap));
  }

  /** Every circle of mine, best first. Those with more of `keep` come before the rest. */
  circles(me: ModelMember, keep: string[] = []): ModelCircle[] {
    if (me.staysOutOfCircles) return [];
    const others = this.#othersFor(me).filter((them) => !them.staysOutOfCircles && !this.hides.has(me, them));
    const buyers = others.filter((them) => modelFit(them, me));
    const sellers = others.filter((them) => modelFit(me, them));
    const closings = (...path: ModelMember[]): ModelMember[][] =>
      buyers
        .filter((buyer) => !path.includes(buyer) && modelFit(path.at(-1) as ModelMember, buyer))
        .map((buyer) => [me, ...path, buyer]);
    const loops = sellers.flatMap((seller) => [
      ...closings(seller),
      ...others.filter((middle) => modelFit(seller, middle)).flatMap((middle) => closings(seller, middle)),
    ]);
    const kept = ({ memberIds }: ModelCircle): number => memberIds.filter((id) => keep.includes(id)).length;
    return loops
      .filter((loop) => daysShared(...loop) > 0 && !loop.some((a) => loop.some((b) => this.blocks.has(a, b))))
      .map((loop) => ({
        memberIds: loop.map(({ id }) => id),
        weakestScore: Math.min(...loop.map((seller, at) => modelScore(loop.at(at - 1) as ModelMember, seller))),
        days: daysShared(...loop),
      }))
      .sort(
        (a, b) =>
          kept(b) - kept(a) ||
          a.memberIds.length - b.memberIds.length ||
          b.weakestScore - a.weakestScore ||
          b.days - a.days ||
          byText(a.memberIds.join(), b.memberIds.join()),
      );
  }

  #othersFor(me: ModelMember): ModelMember[] {
    const isApart = (them: ModelMember): boolean => this.blocks.has(me, them) || this.blocks.has(them, me);
    return me.isPaused ? [] : this.members.filter((them) => them !== me && !them.isPaused && !isApart(them));
  }

  #isInView(me: ModelMember, them: ModelMember, view: string): boolean {
    const [iAsked, theyAsked] = [this.connects.has(me, them), this.connects.has(them, me)];
    const isListed = them.homeState !== 'sold' && (iAsked || modelScore(me, them) >= 50);
    if (this.hides.has(me, them)) return view === 'hidden' && (isListed || iAsked || theyAsked || modelFit(them, me));
    if (view === 'incoming') return theyAsked && !iAsked;
    if (view === 'waiting') return iAsked && !theyAsked;
    return view === 'buyers' ? modelFit(them, me) : view === 'all' && isListed;
  }
}
