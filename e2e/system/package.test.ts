import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { accountRoutes, profileRoutes } from '@movematch/domain';
import { ApiClient, freePort, plainJpeg, scratchFolder } from '@movematch/server/testing';
import { expect, onTestFinished, test } from 'vitest';

// It downloads the dependencies afresh, so it runs where the registry is known to be at hand.
test.runIf(process.env.CI)(
  'the packed program installs and serves from outside the checkout',
  { timeout: 600_000 },
  async () => {
    const folder = scratchFolder();
    onTestFinished(() => rmSync(folder, { recursive: true }));
    const run = (program: string, args: string[], cwd = folder) =>
      execFileSync(program, args, { cwd, encoding: 'utf8', stdio: 'pipe' }).trim();
    const tarball = run('npm', ['pack', '--silent', '--pack-destination', folder], join(import.meta.dirname, '../..'))
      .split('\n')
      .at(-1)!;
    writeFileSync(join(folder, 'package.json'), '{}');
    run('npm', ['install', '--prefer-offline', `./${tarball}`]);

    const program = join(folder, 'node_modules/.bin/move-match');
    expect(run(program, ['--help'])).toContain('DATABASE_URL');
    const password = run(program, ['create-admin', 'boss@example.com']).split('\n').at(-1)!;
    const PORT = String(await freePort());
    const server = spawn(program, ['serve'], { cwd: folder, env: { PATH: process.env.PATH, PORT }, stdio: 'ignore' });
    onTestFinished(() => void server.kill('SIGKILL'));

    const api = new ApiClient(`http://127.0.0.1:${PORT}`);
    await expect.poll(() => api.call(accountRoutes.health), { timeout: 60_000 }).toEqual({ ok: true });
    api.token = (await api.call(accountRoutes.signIn, { body: { email: 'boss@example.com', password } })).accessToken;
    const photo = await api.call(profileRoutes.addPhoto, { files: { photo: await plainJpeg() } });
    const page = await (await fetch(`${api.baseUrl}/delete-account`)).text();
    const script = /src="(.+?\.js)"/.exec(page)![1]!;
    const font = /"(\/assets\/[^"]+\.ttf)"/.exec(await (await fetch(api.baseUrl + script)).text())![1]!;
    for (const path of [photo.url, font]) expect((await fetch(api.baseUrl + path)).status, path).toBe(200);

    server.kill('SIGTERM');
    expect(await once(server, 'exit')).toEqual([0, null]);
  },
);
