import { daysAgo, idOf, type Person, type Rows } from './cast';

export const OWN_AGENT = {
  name: 'Invented Conveyancer',
  firm: 'Example & Daughters',
  licence: 'SA 42',
  phone: '(08) 9123 4567',
  email: null,
};
export const FOUND_AGENT = {
  name: 'Invented Agent',
  firm: 'Example Settlements',
  licence: 'SA 123',
  phone: null,
  email: 'agent@example.com',
};

const REQUESTED = { status: 'submitted', cause: 'requested', at: daysAgo(17) };
const ASSIGNED = {
  status: 'contactAssigned',
  cause: 'staff',
  at: daysAgo(16),
  contact: { name: FOUND_AGENT.name, firm: FOUND_AGENT.firm },
};
const CHOSEN = { status: 'closed', cause: 'agentChosen', at: daysAgo(15) };

function request(person: Person, kind: string, timeline: { status: string }[], columns: object = {}): object {
  return {
    id: idOf(`${person}'s ${kind}`),
    user_id: idOf(person),
    kind,
    topics: [],
    created_at: daysAgo(17),
    timeline,
    status: timeline.at(-1)?.status,
    version: timeline.length,
    ...columns,
  };
}

export const TEAM_ROWS: Rows = {
  settlement_agents: [
    { user_id: idOf('margaret'), ...OWN_AGENT, source: 'own' },
    { user_id: idOf('tom'), ...FOUND_AGENT, source: 'found' },
  ],
  team_requests: [
    request('margaret', 'broker', [REQUESTED]),
    request('margaret', 'agentAssist', [REQUESTED], {
      topics: ['inspections', 'contracts'],
      note: 'Mornings suit me.',
      phone: '0412 345 678',
    }),
    request('tom', 'settlementFind', [REQUESTED, ASSIGNED, CHOSEN], { contact: FOUND_AGENT }),
    request('priya', 'settlementFind', [REQUESTED, ASSIGNED], { contact: FOUND_AGENT }),
  ],
  team_contacts: [
    {
      kind: 'settlementFind',
      key: 'invented agent\nexample settlements',
      contact: FOUND_AGENT,
      last_assigned_at: daysAgo(16),
    },
  ],
};
