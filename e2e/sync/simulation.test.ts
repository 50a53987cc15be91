import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { newMember, newOwner } from '../../apps/api/test/client';
import { startApi } from '../../apps/api/test/server';
import { DAY_MS, Phone } from './devices';
import { markOf, Simulation, type Made } from './simulation';

const FIRST_SEED = Number(process.env.FIRST_SEED ?? 1);
const SEEDS = Number(process.env.SEEDS ?? 200);

// The server's minutely chores would complain of every minute that the story skips.
vi.mock('node-cron', () => ({ schedule: () => ({ destroy() {} }) }));

let api, people;

beforeAll(async () => {
  vi.useFakeTimers({ toFake: ['Date'] });
  api = await startApi();
  const owner = await newOwner(api.url);
  people = [owner, await newMember(owner, 'Second'), await newMember(owner, 'Third')];
});
afterAll(() => api.stop());

const byId = (records) => Object.fromEntries(records.map(({ resultKg, ...record }) => [record.id, record]));

const stateOf = ({ assessment, entries, answers, decisions }) => {
  const { title, status, revision, totalKg } = assessment;
  return { title, status, revision, totalKg, ...byId([...entries, ...answers, ...decisions]) };
};

const noticeOf = ({ phone, target, mark, deviceMs }: Made) =>
  phone.snapshot.notKept.find(
    ({ edit, madeAtMs }) => madeAtMs === deviceMs && edit.id === target && markOf(edit.body) === mark,
  )?.notKept;

const check = async (story: Simulation, phones: Phone[], tally: Record<string, number>) => {
  const detail = await people[0].ok('GET', `/assessments/${story.id}`);
  const server = stateOf({ ...detail, assessment: detail });
  for (const phone of phones) {
    expect(stateOf(phone.inventory(story.id))).toEqual(server);
    await phone.restart();
    expect(stateOf(phone.inventory(story.id))).toEqual(server);
    expect(phone.snapshot.unsentCount).toBe(0);
  }
  for (const edit of story.made) {
    const standing = markOf(edit.target === story.id ? detail : server[edit.target]);
    const later = story.made.filter(({ target, atMs }) => target === edit.target && atMs > edit.atMs);
    const notice = noticeOf(edit);
    const replaced =
      later.some(({ phone, mark }) => phone === edit.phone || mark === standing) ||
      (story.clocksJump && story.stood.has(`${edit.target} ${edit.mark}`));
    const fate = notice?.reason ?? (standing === edit.mark ? 'stands' : replaced ? 'overwritten' : 'lost');
    // A notice must be true as well: with steady clocks, only a later edit can win.
    const allowed = ['stands', 'overwritten'];
    if (later.length > 0 || story.clocksJump) allowed.push('replaced');
    if (story.finalizeTried) allowed.push('not_draft');
    expect(allowed, `edit ${edit.mark}`).toContain(fate);
    tally[fate] = (tally[fate] ?? 0) + 1;
  }
};

test(
  `three devices end equal to the server and lose no edit, over ${SEEDS} seeds`,
  { timeout: SEEDS * 3000 },
  async () => {
    const tally = {};
    for (let seed = FIRST_SEED; seed < FIRST_SEED + SEEDS; seed++) {
      const phones = await Promise.all(
        people.map((person, index) => Phone.of(person, { skewMs: (((seed + index) % 3) - 1) * DAY_MS })),
      );
      const story = new Simulation(seed, phones as [Phone]);
      try {
        await story.run();
        await check(story, phones, tally);
      } catch (error) {
        throw Object.assign(error, { message: `FIRST_SEED=${seed} SEEDS=1: ${error.message}` });
      }
      await people[0].ok('DELETE', `/assessments/${story.id}`);
    }
    console.info('What became of the edits:', tally);
  },
);
