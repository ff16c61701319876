import { existsSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import {
  accountRoutes,
  matchRoutes,
  profileInputSchema,
  saleRoutes,
  settlementGap,
  type Match,
} from '@movematch/domain';
import { afterAll, expect, test, vi } from 'vitest';
import { ApiClient, profileInputOf, runCommand, scratchFolder, startServerProcess } from '../testing';
import { inventMembers, take } from './invent';

const folder = scratchFolder();
afterAll(() => rmSync(folder, { recursive: true, force: true }));

test('a seed always invents the same members, each with a profile that the API would accept', () => {
  const members = take(inventMembers(5, '2027-03-01'), 2000);
  expect(take(inventMembers(5, '2027-03-01'), 50)).toEqual(members.slice(0, 50));
  expect(new Set(members.map(({ id }) => id)).size).toBe(members.length);
  for (const member of members) expect(profileInputSchema.safeParse(profileInputOf(member)).error).toBeUndefined();
});

test('the demo keeps to its own folder, and prints sign-ins that work on every start', async () => {
  const realFolder = join(folder, 'real');
  const start = () =>
    startServerProcess({ DATA_DIR: realFolder, MEDIA_DIR: realFolder }, ['demo', '--folder', join(folder, 'demo')]);
  const signInsIn = (output: string) =>
    [...output.matchAll(/^ +(\S+@\S+) +(\S+)/gm)].map(([, email, password]) => ({
      email: email!,
      password: password!,
    }));

  const first = await start();
  await first.stop();
  const demo = await start();
  try {
    expect(demo.output()).toContain('invented');
    expect(demo.output()).not.toContain('Inventing');
    expect(signInsIn(demo.output())).toEqual(signInsIn(first.output()));
    const [downsizer, upsizer, admin, mover, buyer] = await Promise.all(
      signInsIn(demo.output()).map((body) => new ApiClient(demo.url).call(accountRoutes.signIn, { body })),
    );
    expect(admin!.user.role).toBe('admin');
    const move = await new ApiClient(demo.url, mover!.accessToken).call(saleRoutes.move);
    expect([move.selling.openOffers, settlementGap(move)]).toEqual([1, { kind: 'noHome', days: 7 }]);

    const client = new ApiClient(demo.url, downsizer!.accessToken);
    const matches = (await client.call(matchRoutes.list)).items as Match[];
    expect(matches).toHaveLength(20);
    const pair = matches.find(({ owner }) => owner.id === upsizer!.user.id);
    expect(pair).toMatchObject({ score: 100, twoWay: true, moves: { mine: 'downsizing', theirs: 'upsizing' } });
    expect((await client.call(matchRoutes.counts)).incoming).toBe(2);
    const listed = async (query: object) =>
      (await client.call(matchRoutes.list, { query: { limit: 100, ...query } })).items as Match[];
    expect((await listed({ fit: true, mustHaves: true })).map(({ id }) => id)).toContain(pair!.id);
    const distantBuyer = (await listed({ view: 'buyers' })).find(({ owner }) => owner.id === buyer!.user.id);
    expect(distantBuyer?.score).toBeLessThan(50);
    for (const { property } of matches) {
      expect(property.description).toContain('invented');
      const photo = await fetch(demo.url + property.photos[0]!.thumbUrl);
      expect([photo.status, photo.headers.get('content-type')]).toEqual([200, 'image/jpeg']);
    }

    const mail = join(folder, 'demo', 'mail');
    expect(demo.output()).toContain(mail);
    await client.call(accountRoutes.forgotPassword, { body: { email: downsizer!.user.email } });
    await vi.waitFor(() => {
      const letters = readdirSync(mail).map((name) => readFileSync(join(mail, name), 'utf8'));
      expect(letters).toContainEqual(expect.stringContaining(`To: ${downsizer!.user.email}`));
    }, 20_000);
    expect(existsSync(realFolder)).toBe(false);
  } finally {
    await demo.stop();
  }
});

test('the demo refuses the real data folder', async () => {
  const { exitCode, output } = await runCommand(['demo', '--folder', folder], { DATA_DIR: folder });
  expect(exitCode).toBe(1);
  expect(output).toContain('is the real DATA_DIR');
});
