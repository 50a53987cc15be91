import { randomUUID } from 'node:crypto';
import { beforeAll, expect, it } from 'vitest';
import { ROUTES } from '../src/routes/table';
import {
  clientOf,
  electricity,
  newDraft,
  newFinalized,
  newMember,
  newOrder,
  newOwner,
  PAID,
  PASSWORD,
  signUp,
  stamp,
  stepOne,
  uploadOf,
} from './client';
import { everythingStored, latestMail, tokenIn, useApi } from './support';

const api = useApi();

const CALLERS = ['nobody', 'outsider', 'removed', 'member', 'owner'];
const ANYONE = [200, 200, 200, 200, 200];
const SIGNED_IN = [401, 200, 200, 200, 200];
const MEMBERS = [401, 404, 404, 200, 200];
const OWNER = [401, 404, 404, 403, 200];
const OWNER_DELETES = [401, 404, 404, 403, 204];

/** The outsider owns another organization. The removed member still holds the token that worked before. */
const newTeam = async () => {
  const owner = await newOwner(api.url);
  const [member, removed, outsider] = await Promise.all([newMember(owner), newMember(owner), newOwner(api.url)]);
  await owner.ok('DELETE', `/orgs/${owner.orgId}/members/${removed.userId}`);
  return { nobody: clientOf(api.url), outsider, removed, member, owner };
};

const org = ({ owner }) => `/orgs/${owner.orgId}`;
const draft = async ({ owner }) => (await newDraft(owner, [electricity('1')])).path;
const invite = async ({ owner }) => `/invites/${(await owner.ok('POST', '/invites')).code}`;
const upload = async ({ owner }) => uploadOf((await newDraft(owner)).id);
const documentId = async (team) => (await team.owner.ok('POST', '/documents', await upload(team))).id;
const order = async ({ owner }) => (await newOrder(owner)).orderPath;
const certificate = async ({ owner }) => {
  const { path, orderPath } = await newOrder(owner);
  await owner.ok('POST', `${orderPath}/pay`, PAID);
  return `${path}/certificate`;
};
const newAddress = () => ({ email: `${randomUUID()}@example.com` });
const linkToken = async () => {
  await clientOf(api.url).ok('POST', '/auth/link', newAddress());
  return { token: tokenIn(await latestMail(api.env)) };
};

/** For each route: the status for each of CALLERS, and a path with a body, or with a function that makes one. */
const ROWS = {
  'GET /health': [ANYONE],
  'POST /auth/signup': [ANYONE, () => [undefined, () => ({ ...newAddress(), password: PASSWORD })]],
  'POST /auth/login': [ANYONE, async () => [undefined, { email: (await signUp(api.url)).email, password: PASSWORD }]],
  'POST /auth/link': [[202, 202, 202, 202, 202], () => [undefined, newAddress]],
  'POST /auth/link/redeem': [ANYONE, () => [undefined, linkToken]],
  'POST /auth/logout': [[401, 204, 204, 204, 204]],
  'GET /me': [SIGNED_IN],
  'PATCH /me': [SIGNED_IN, () => [undefined, { locale: 'en' }]],
  'DELETE /me': [[401, 409, 204, 204, 409]],

  'POST /orgs': [[401, 409, 200, 409, 409], () => [undefined, { name: 'New', sector: 'it', employeeCount: 1 }]],
  'PATCH /orgs/:id': [OWNER, (team) => [org(team), { name: 'Renamed' }]],
  'DELETE /orgs/:id': [OWNER_DELETES, (team) => [org(team)]],
  'GET /orgs/:id/members': [MEMBERS, (team) => [`${org(team)}/members`]],
  'DELETE /orgs/:id/members/:userId': [
    OWNER_DELETES,
    async (team) => [`${org(team)}/members/${(await newMember(team.owner)).userId}`],
  ],
  'POST /invites': [[401, 200, 403, 403, 200]],
  'GET /invites': [[401, 200, 403, 403, 200]],
  'DELETE /invites/:code': [OWNER_DELETES, async (team) => [await invite(team)]],
  'POST /invites/:code/join': [[401, 409, 200, 409, 409], async (team) => [`${await invite(team)}/join`]],

  'GET /assessments': [SIGNED_IN, async (team) => (await draft(team), [])],
  'PUT /assessments/:id': [OWNER, async (team) => [await draft(team), stepOne]],
  'GET /assessments/:id': [MEMBERS, async (team) => [await draft(team)]],
  'DELETE /assessments/:id': [OWNER_DELETES, async (team) => [await draft(team)]],
  'GET /assessments/:id/changes': [MEMBERS, async (team) => [`${await draft(team)}/changes`]],
  'POST /assessments/:id/finalize': [OWNER, async (team) => [`${await draft(team)}/finalize`, { revision: 2 }]],
  'POST /assessments/:id/reopen': [OWNER, async ({ owner }) => [`${(await newFinalized(owner)).path}/reopen`]],

  'PUT /assessments/:id/entries/:entryId': [
    MEMBERS,
    async (team) => [`${await draft(team)}/entries/${randomUUID()}`, electricity('1')],
  ],
  'DELETE /assessments/:id/entries/:entryId': [
    MEMBERS,
    async (team) => [`${await draft(team)}/entries/${randomUUID()}?updatedAt=${stamp()}`],
  ],
  'PUT /assessments/:id/answers/:questionId': [
    MEMBERS,
    async (team) => [`${await draft(team)}/answers/vehicles`, { value: 'no', updatedAt: stamp() }],
  ],
  'PUT /assessments/:id/decisions/:findingKey': [
    MEMBERS,
    async (team) => [`${await draft(team)}/decisions/outlier`, { value: 'left_open', updatedAt: stamp() }],
  ],
  'POST /assessments/:id/edits': [
    MEMBERS,
    async (team) => [
      `${await draft(team)}/edits`,
      { edits: [{ kind: 'entry', id: randomUUID(), body: electricity('1') }] },
    ],
  ],

  'POST /documents': [MEMBERS, async (team) => [undefined, await upload(team)]],
  'GET /documents/:id': [MEMBERS, async (team) => [`/documents/${await documentId(team)}`]],
  'POST /ai/ocr': [MEMBERS, async (team) => [undefined, { documentId: await documentId(team) }]],
  'POST /ai/suggest': [SIGNED_IN, () => [undefined, { sector: 'office', employeeCount: 5 }]],

  'GET /assessments/:id/offset': [MEMBERS, async (team) => [`${await draft(team)}/offset`]],
  'POST /offsets': [
    OWNER,
    async ({ owner }) => [undefined, { assessmentId: (await newFinalized(owner)).id, type: 'neutral' }],
  ],
  'GET /offsets/:id': [MEMBERS, async (team) => [await order(team)]],
  'POST /offsets/:id/pay': [OWNER, async (team) => [`${await order(team)}/pay`, PAID]],
  'POST /offsets/:id/cancel': [OWNER, async (team) => [`${await order(team)}/cancel`]],
  'GET /assessments/:id/certificate': [MEMBERS, async (team) => [await certificate(team)]],
  'GET /certificates/:id/files/:kind': [
    MEMBERS,
    async (team) => [`/certificates/${(await team.owner.ok('GET', await certificate(team))).id}/files/receipt`],
  ],
};

const BREAKS_UP_THE_TEAM = [
  'POST /auth/logout',
  'DELETE /me',
  'POST /orgs',
  'DELETE /orgs/:id',
  'POST /invites/:code/join',
];

let sharedTeam;
beforeAll(async () => void (sharedTeam = await newTeam()));

it('has a row for every route', () => {
  expect(Object.keys(ROWS).sort()).toEqual(ROUTES.map(([method, path]) => `${method.toUpperCase()} ${path}`).sort());
});

it.each(Object.keys(ROWS))('%s as nobody, an outsider, a removed member, a member and the owner', async (route) => {
  const [method, plainPath] = route.split(' ');
  const [statuses, prepare = () => []] = ROWS[route];
  const team = BREAKS_UP_THE_TEAM.includes(route) ? await newTeam() : sharedTeam;
  const [path = plainPath, body] = await prepare(team);
  for (const [index, caller] of CALLERS.entries()) {
    const before = statuses[index] >= 400 && method !== 'GET' && (await everythingStored(api.env));
    const reply = await team[caller].send(method, path, typeof body === 'function' ? await body() : body);
    expect(reply.status, caller).toBe(statuses[index]);
    if (before) expect(await everythingStored(api.env), caller).toBe(before);
    const stranger = index < CALLERS.indexOf('member') && !route.endsWith('/join');
    if (stranger) expect(JSON.stringify(reply.body), caller).not.toContain(team.owner.orgId);
  }
});

it('lets only the owner create an assessment', async () => {
  const create = async (caller: string) =>
    (await sharedTeam[caller].send('PUT', `/assessments/${randomUUID()}`, stepOne())).status;
  expect([await create('removed'), await create('member'), await create('owner')]).toEqual([403, 403, 200]);
});
