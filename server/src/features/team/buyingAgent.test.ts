import { teamRoutes as routes } from '@movematch/domain';
import { expect, test } from 'vitest';
import { ASSIGNED_CONTACT, assignContact, type TestMember, type TestServer } from '../../testing';
import { serveSuite } from '../../testing/suite';

let server: TestServer;
let admin: TestMember;
serveSuite('embedded', (started, staff) => ([server, admin] = [started, staff]));

const named = (name: string, switchConfirmed = false) => ({ body: { ...ASSIGNED_CONTACT, name, switchConfirmed } });
const FIND = { kind: 'settlementFind', switchConfirmed: false };

test('the routes without a purpose go on meaning the main agent', async () => {
  const member = await server.addMember();
  await member.call(routes.saveBuyingAgent, named('Interstate'));
  expect(await member.call(routes.agent)).toBeNull();
  await member.call(routes.saveAgent, named('Main'));
  expect(await member.call(routes.agent)).toMatchObject({ name: 'Main' });

  await member.call(routes.removeAgent);
  await member.call(routes.submitRequest, { body: FIND });
  expect(await member.call(routes.overview)).toMatchObject({ agent: null, buyingAgent: { name: 'Interstate' } });
  await member.call(routes.removeBuyingAgent);
  expect(await member.call(routes.overview)).toMatchObject({
    buyingAgent: null,
    latest: { settlementFind: { status: 'submitted' }, buyingAgentFind: null },
  });
});

test('finding an agent for buying leaves the main one alone', async () => {
  const member = await server.addMember();
  await member.call(routes.saveAgent, named('Main'));
  const request = await member.call(routes.submitRequest, { body: { ...FIND, purpose: 'buying' } });
  await member.call(routes.saveAgent, named('Main, corrected'));
  expect((await member.refusal(routes.saveBuyingAgent, named('Own'))).code).toBe('switch_unconfirmed');
  const second = await member.refusal(routes.submitRequest, { body: { ...FIND, switchConfirmed: true } });
  expect(second.code).toBe('request_already_open');

  const { id, version, purpose } = await assignContact(admin, request);
  expect(purpose).toBe('buying');
  await member.call(routes.chooseAgent, { params: { id }, body: { version } });
  expect(await member.call(routes.overview)).toMatchObject({
    agent: { name: 'Main, corrected' },
    buyingAgent: { name: ASSIGNED_CONTACT.name, source: 'found' },
    latest: { settlementFind: null, buyingAgentFind: { status: 'closed' } },
  });
});
