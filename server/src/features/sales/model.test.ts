import {
  offerRoutes,
  privacyRoutes,
  safetyRoutes,
  saleRoutes,
  type ErrorBody,
  type Offer,
  type Route,
} from '@movematch/domain';
import { inArray } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import {
  connectMembers,
  DATABASE_KINDS,
  inventedHomeowners,
  offerInput,
  Random,
  tables,
  type LooseInput,
  type TestMember,
  type TestServer,
} from '../../testing';
import { serveSuite } from '../../testing/suite';

const SEEDS = [15, 2027, 77_003];
const MEMBERS = 5;
const STEPS = 90;
/** Blocks and deletions are final, so they are rare. */
const WEIGHTS = { offer: 14, counter: 4, accept: 8, replace: 5, callOff: 2, settle: 1, block: 1, leave: 0.4 };
type Action = keyof typeof WEIGHTS;

interface Deal {
  id: string;
  buyer: TestMember;
  seller: TestMember;
}
interface OpenOffer extends Deal {
  from: TestMember;
}
interface ModelSale extends Deal {
  offerId: string;
  status: string;
}

const involves = (deal: Deal, ...members: TestMember[]) =>
  members.every((member) => member === deal.buyer || member === deal.seller);

/** The rules, written again as plainly as possible. Each action is sent, and its outcome compared with them. */
class Model {
  open: OpenOffer[] = [];
  sales: ModelSale[] = [];
  /** Every outcome that came up. */
  seen = new Set<string>();
  /** Each chat that can still be used, once for each member as its buyer. */
  chats: Deal[] = [];

  constructor(
    readonly members: TestMember[],
    readonly random: Random,
  ) {}

  saleOf(seller: TestMember, status: string) {
    return this.sales.find((sale) => sale.seller === seller && sale.status === status);
  }

  async expect(code: string | undefined, member: TestMember, route: Route, input?: LooseInput) {
    const response = await member.send(route, input);
    const body = (await response.json()) as Offer & ErrorBody;
    expect(response.ok ? undefined : body.code, `${route.path}: ${body.message}`).toBe(code);
    this.seen.add(code ?? route.name);
    return response.ok ? body : undefined;
  }

  hasOpenOffer(from: TestMember, { buyer, seller }: Deal) {
    return this.open.some((offer) => offer.from === from && involves(offer, buyer, seller));
  }

  end(...members: TestMember[]) {
    this.chats = this.chats.filter((chat) => !involves(chat, ...members));
    this.open = this.open.filter((offer) => !involves(offer, ...members));
    for (const sale of this.sales)
      if (sale.status === 'active' && involves(sale, ...members)) sale.status = 'calledOff';
  }

  async accept(offer: OpenOffer, replaces: boolean) {
    const { buyer, seller } = offer;
    const member = offer.from === buyer ? seller : buyer;
    const active = this.saleOf(seller, 'active');
    const rival = active?.buyer === buyer ? undefined : active;
    const refusal = rival && !(replaces && member === seller) ? 'home_under_offer' : undefined;
    const body = { replaceSaleId: replaces ? rival?.id : undefined };
    const accepted = await this.expect(refusal, member, offerRoutes.accept, { params: offer, body });
    if (!accepted) return;
    this.open = this.open.filter((each) => each.buyer !== buyer || each.seller !== seller);
    if (rival) rival.status = 'calledOff';
    this.seen.add(rival ? 'replaced' : active ? 'newTerms' : 'started');
    if (active && !rival) active.offerId = offer.id;
    else this.sales.push({ id: accepted.sale!.id, buyer, seller, offerId: offer.id, status: 'active' });
  }

  async take(action: Action) {
    const pick = <Item>(items: Item[]) => (items.length > 0 ? this.random.pick(items) : undefined);
    const [chat, offer] = [pick(this.chats), pick(this.open)];
    const sale = pick(this.sales.filter(({ status }) => status === 'active'));
    const party = sale && this.random.pick([sale.buyer, sale.seller]);

    if (action === 'offer' && chat) {
      const isSold = this.saleOf(chat.seller, 'settled');
      const refusal = isSold ? 'home_sold' : this.hasOpenOffer(chat.buyer, chat) ? 'offer_already_open' : undefined;
      const made = await this.expect(refusal, chat.buyer, offerRoutes.make, { params: chat, body: offerInput() });
      if (made) this.open.push({ ...chat, id: made.id, from: chat.buyer });
    } else if (action === 'counter' && offer) {
      const from = offer.from === offer.buyer ? offer.seller : offer.buyer;
      const refusal = this.hasOpenOffer(from, offer) ? 'offer_already_open' : undefined;
      const made = await this.expect(refusal, from, offerRoutes.counter, { params: offer, body: offerInput() });
      if (made) Object.assign(offer, { id: made.id, from });
    } else if ((action === 'accept' || action === 'replace') && offer) {
      await this.accept(offer, action === 'replace');
    } else if (action === 'callOff' && party) {
      await this.expect(undefined, party, saleRoutes.callOff, { params: sale });
      sale.status = 'calledOff';
      this.open = this.open.filter(({ buyer, seller }) => buyer !== sale.buyer || seller !== sale.seller);
    } else if (action === 'settle' && party) {
      await this.expect(undefined, party, saleRoutes.tickStep, { params: { id: sale.id, step: 'settled' } });
      sale.status = 'settled';
      this.open = this.open.filter(({ seller }) => seller !== sale.seller);
    } else if (action === 'block' && chat) {
      await this.expect(undefined, chat.buyer, safetyRoutes.blockMember, { params: chat.seller });
      this.end(chat.buyer, chat.seller);
    } else if (action === 'leave' && chat) {
      await this.expect(undefined, chat.buyer, privacyRoutes.requestDeletion);
      this.end(chat.buyer);
    }
  }

  async compare({ ctx: { db } }: TestServer) {
    const ids = this.members.map(({ id }) => id);
    const sales = await db.select().from(tables.sales).where(inArray(tables.sales.sellerId, ids));
    const activeHomes = sales.filter(({ status }) => status === 'active').map(({ homeId }) => homeId);
    expect(activeHomes).toEqual([...new Set(activeHomes)]);
    const outline = (all: { id: string; offerId: string; status: string }[]) =>
      all.map(({ id, offerId, status }) => `${id} ${offerId} ${status}`).sort();
    expect(outline(sales)).toEqual(outline(this.sales));

    const offers = await db.select().from(tables.offers).where(inArray(tables.offers.sellerId, ids));
    const openIds = offers.filter(({ status }) => status === 'open').map(({ id }) => id);
    expect(openIds.sort()).toEqual(this.open.map(({ id }) => id).sort());

    const profiles = await db.select().from(tables.profiles).where(inArray(tables.profiles.userId, ids));
    for (const member of this.members)
      expect(profiles.find(({ userId }) => userId === member.id)).toMatchObject({
        homeState: this.saleOf(member, 'settled') ? 'sold' : this.saleOf(member, 'active') ? 'underOffer' : 'forSale',
        isLooking: !this.sales.some(({ buyer, status }) => buyer === member && status !== 'calledOff'),
      });
  }
}

function pickAction(random: Random): Action {
  const tickets = Object.entries(WEIGHTS).flatMap(([action, weight]) => Array<string>(weight * 5).fill(action));
  return random.pick(tickets) as Action;
}

describe.each(DATABASE_KINDS)('random histories on the %s database', (database) => {
  let server: TestServer;
  serveSuite(database, (started) => (server = started));

  test('follow the rules, and never give a home two active sales', async () => {
    const invent = await inventedHomeowners(server);
    const seen = new Set<string>();
    for (const seed of SEEDS) {
      const model = new Model([], new Random(seed));
      while (model.members.length < MEMBERS) {
        const member = await invent({ paused: false });
        for (const other of model.members) {
          const id = await connectMembers(server, member.id, other.id);
          model.chats.push({ id, buyer: member, seller: other }, { id, buyer: other, seller: member });
        }
        model.members.push(member);
      }
      for (let step = 0; step < STEPS; step++) {
        await model.take(pickAction(model.random));
        await model.compare(server);
      }
      for (const outcome of model.seen) seen.add(outcome);
    }
    const outcomes = ['started', 'newTerms', 'replaced', 'home_under_offer', 'home_sold', 'callOff', 'tickStep'];
    expect([...seen]).toEqual(expect.arrayContaining([...outcomes, 'blockMember', 'requestDeletion']));
  });
});
