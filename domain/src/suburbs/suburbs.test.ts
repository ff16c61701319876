import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { STATES } from '../values/states';
import { allSuburbs, distanceKm, findSuburb, nearestSuburbs, searchSuburbs, type Suburb } from '.';
import { nameKey } from './names';

const label = (suburb?: Suburb) => suburb && `${suburb.name} ${suburb.state} ${suburb.postcode}`;
const search = (text: string, limit = 3) => searchSuburbs(text, limit).map(label);
const anySuburb = fc.nat(allSuburbs().length - 1).map((row) => allSuburbs()[row]!);

describe('the bundled file', () => {
  it('covers every state, with each suburb once and in Australia', () => {
    const suburbs = allSuburbs();
    expect(suburbs.length).toBeGreaterThan(15_000);
    expect(new Set(suburbs.map(({ state }) => state))).toEqual(new Set(STATES));
    expect(new Set(suburbs.map((suburb) => nameKey(label(suburb)!))).size).toBe(suburbs.length);
    const isSound = ({ postcode, lat, lng, population }: Suburb) =>
      /^\d{4}$/.test(postcode) && lat > -56 && lat < -9 && lng > 72 && lng < 169 && population >= 0;
    expect(suburbs.filter((suburb) => !isSound(suburb))).toEqual([]);
  });

  it.each([
    ['Winter Valley VIC 3358', 'Delacombe VIC 3356'],
    ['Galloways Hill QLD 4171', 'Bulimba QLD 4171'],
    ['Loreto Hill QLD 4120', 'Greenslopes QLD 4120'],
  ])('has %s beside %s', (...labels) => {
    const [a, b] = labels.map((wanted) => allSuburbs().find((suburb) => label(suburb) === wanted)!);
    expect(distanceKm(a!, b!)).toBeLessThan(5);
  });

  it('leaves out post-office boxes and mail centres', () => {
    expect(allSuburbs().filter(({ name }) => /\b(dc|mc|bc|gpo|mall|arcade|street|post shop)$/i.test(name))).toEqual([]);
    expect(findSuburb({ suburb: 'Cottesloe', state: 'WA', postcode: '6911' })).toBeUndefined();
  });
});

describe('finding one suburb', () => {
  it.each([
    [' saint  KILDA ', 'vic', '3182', 'St Kilda VIC 3182'],
    ['St. Kilda', 'VIC', ' 3182', 'St Kilda VIC 3182'],
    ['Mt Lawley', 'WA', '6050', 'Mount Lawley WA 6050'],
    ['o’connor', 'ACT', '2602', "O'Connor ACT 2602"],
    ['Larrakeyah', 'NT', '820', 'Larrakeyah NT 0820'],
    ['Richmond', 'NSW', '3121', undefined],
    ['Richmond', 'VIC', '3122', undefined],
    ['Richmon', 'VIC', '3121', undefined],
  ])('reads "%s" %s %s as %s', (suburb, state, postcode, expected) => {
    expect(label(findSuburb({ suburb, state, postcode }))).toBe(expected);
  });

  it('finds every suburb by its own details', () => {
    expect(allSuburbs().filter((suburb) => findSuburb({ ...suburb, suburb: suburb.name }) !== suburb)).toEqual([]);
  });
});

describe('searching', () => {
  it.each([
    ['richmond', 'Richmond VIC 3121'],
    ['richmond vic', 'Richmond VIC 3121'],
    ['Richmond, Tasmania', 'Richmond TAS 7025'],
    ['saint kilda', 'St Kilda VIC 3182'],
    ['st. kilda', 'St Kilda VIC 3182'],
    ['east st kilda', 'St Kilda East VIC 3183'],
    ['mt lawley', 'Mount Lawley WA 6050'],
    ['mount vic', 'Mount Victoria NSW 2786'],
    ['stirli', 'Stirling WA 6021'],
    ['nth sydney', 'North Sydney NSW 2060'],
    ['pt macquarie', 'Port Macquarie NSW 2444'],
    ['surfersparadise', 'Surfers Paradise QLD 4217'],
    ['6011', 'Cottesloe WA 6011'],
    ['Cottesloe WA 6011', 'Cottesloe WA 6011'],
    ['12 Smith St, Cottesloe WA 6011, Australia', 'Cottesloe WA 6011'],
    ['12 Smith St Richmond VIC 3121', 'Richmond VIC 3121'],
    ['Unit 3/12 Smith Street Richmond Tas', 'Richmond TAS 7025'],
    ['12 Acland St St Kilda', 'St Kilda VIC 3182'],
    ['5 Brighton Rd East St Kilda 3183', 'St Kilda East VIC 3183'],
    ['8 The Esplanade Mount Pleasant WA 6153 Australia', 'Mount Pleasant WA 6153'],
    ['12 Smith St\nCottesloe WA', 'Cottesloe WA 6011'],
    ['3121 richmond', 'Richmond VIC 3121'],
    ['3207 port melbourne', 'Port Melbourne VIC 3207'],
    ['Rich\u200bmond vic', 'Richmond VIC 3121'],
    ['cottesloe 6012', 'Cottesloe WA 6011'],
    ['cottesloe nsw', 'Cottesloe WA 6011'],
    ['cotesloe wa', 'Cottesloe WA 6011'],
    ['woolongong', 'Wollongong NSW 2500'],
    ['fitroy north', 'Fitzroy North VIC 3068'],
  ])('puts first, for "%s", %s', (text, expected) => {
    expect(search(text)[0]).toBe(expected);
  });

  it.each([
    ['oconnor', "O'Connor ACT 2602"],
    ['0800', 'Darwin City NT 0800'],
    ['800', 'Darwin City NT 0800'],
    ['paramatta', 'Parramatta NSW 2150'],
    ['canberra', 'Canberra ACT 2601'],
    ['brisbane', 'Brisbane QLD 4000'],
    ['gold coast', 'Surfers Paradise QLD 4217'],
    ['sunshine coast', 'Maroochydore QLD 4558'],
  ])('has in the top three, for "%s", %s', (text, expected) => {
    expect(search(text)).toContain(expected);
  });

  it.each(['', '  ', '🙂', '.*', 'zzzzqq', '9999'])('finds nothing for "%s"', (text) => {
    expect(search(text)).toEqual([]);
  });

  it('puts a suburb first when it is typed in full', () => {
    const named = anySuburb.filter(({ name }) => !/\d/.test(name));
    fc.assert(
      fc.property(named, (suburb) => searchSuburbs(label(suburb)!, 1)[0] === suburb),
      { seed: 1, numRuns: 500 },
    );
  });

  it('keeps to the limit, without repeats, whatever is typed', () => {
    const text = fc.oneof(fc.string({ unit: 'binary' }), fc.stringMatching(/^[a-z ]{1,8}\d?$/));
    const isTidy = (found: Suburb[], limit: number) => found.length <= limit && new Set(found).size === found.length;
    fc.assert(
      fc.property(text, fc.nat(10), (typed, limit) => isTidy(searchSuburbs(typed, limit), limit)),
      { seed: 1, numRuns: 300 },
    );
  });
});

describe('distance', () => {
  it('measures along the surface of the Earth', () => {
    expect(distanceKm({ lat: -30, lng: 140 }, { lat: -31, lng: 140 })).toBeCloseTo(111.195, 3);
    expect(distanceKm({ lat: -33.8688, lng: 151.2093 }, { lat: -37.8136, lng: 144.9631 })).toBeCloseTo(713.4, 0);
  });

  it('offers the nearest suburbs, counting those with no known people as twice as far', () => {
    const offset = fc.integer({ min: -50, max: 50 }).map((thousandths) => thousandths / 1000);
    const property = fc.property(anySuburb, offset, offset, ({ lat, lng }, north, east) => {
      const point = { lat: lat + north, lng: lng + east };
      const weighted = (suburb: Suburb) => distanceKm(point, suburb) * (suburb.population > 0 ? 1 : 2);
      const expected = allSuburbs()
        .map(weighted)
        .sort((a, b) => a - b);
      expect(nearestSuburbs(point, 3).map(weighted)).toEqual(expected.slice(0, 3));
    });
    fc.assert(property, { seed: 1, numRuns: 25 });
  });
});
