import type { ErrorBody } from '@footprint/core/contract/fields';
import type { ErrorCode } from '@footprint/core/i18n/errors';
import type { ServerClock } from '../../lib/clock';
import { isRefusal, RequestError } from '../../lib/requestError';
import { firstBatch } from './batch';
import { saysTheSame, targetOf, type LocalEdit, type Queued, type Version } from './records';
import type { Server } from './server';
import type { View } from './view';
import type { Workspace } from './workspace';

/** An edit and, if the server refused it, why. */
type Answered = { queued: Queued; error?: Pick<ErrorBody, 'code' | 'details'> };

const standingOf = ({ replica }: View, { kind, id }: LocalEdit) =>
  kind === 'assessment' ? replica.assessment : replica.versions.get(targetOf(kind, id))?.value;

/** Single calls to the server, and what each answer means for the workspace. The caller makes one at a time. */
export class Exchange {
  constructor(
    private readonly workspace: Workspace,
    private readonly server: Server,
    private readonly clock: ServerClock,
    private readonly newKey: () => string,
  ) {}

  /** Sends an assessment's Step 1 if that is waiting, since entries come after it, and otherwise one batch. */
  async sendNext(id: string): Promise<void> {
    const unsent = this.workspace.outbox.unsent(id);
    if (unsent.length === 0) return;
    const view = this.workspace.viewOf(id);
    const stepOne = unsent.find(({ edit }) => edit.kind === 'assessment');
    const batch = stepOne ? [stepOne] : firstBatch(unsent);
    try {
      this.settle(view, await this.send(view, batch));
    } catch (error) {
      if (!isRefusal(error)) throw error;
      if (error.code !== 'clock_ahead') {
        if (stepOne && !view.replica.assessment && error.code !== 'not_draft') return this.drop(id, error.code);
        // An earlier try may have got through before the door closed, and only a pull can tell.
        await this.pull(id);
      }
      this.settle(
        view,
        batch.map((queued) => ({ queued, error })),
      );
    }
    if (stepOne) this.workspace.compare();
  }

  async pull(id: string): Promise<void> {
    const known = this.workspace.views.get(id)?.replica;
    try {
      const since = known?.pulledRevision ?? 0;
      let changes = await this.server.changes(id, since);
      // A revision goes back only when the server was restored from a backup. The copy here then starts over.
      const restored = changes.assessment.revision < since;
      if (restored) changes = await this.server.changes(id, 0);
      const { replica } = this.workspace.viewOf(id);
      const cleared = restored ? replica.clear() : [];
      const targets = replica.apply(changes);
      if (!targets) return;
      this.workspace.cache.save(replica);
      this.workspace.show(id, [...cleared, ...targets]);
      this.workspace.compare();
    } catch (error) {
      if (!isRefusal(error)) throw error;
      this.drop(id, error.code);
    }
  }

  /** Learns which assessments are new or gone, and returns those whose details here are missing or behind. */
  async list(): Promise<string[]> {
    const listed = await this.server.list();
    const ids = new Set(listed.map(({ id }) => id));
    for (const [id, { replica }] of this.workspace.views)
      if (replica.assessment && !ids.has(id)) this.drop(id, 'not_found');
    const behind = listed.filter((assessment) => {
      const { replica } = this.workspace.viewOf(assessment.id);
      if (replica.pulledRevision === null && replica.assessment?.revision !== assessment.revision) {
        replica.assessment = assessment;
        this.workspace.cache.save(replica);
      }
      return replica.pulledRevision !== assessment.revision;
    });
    this.workspace.compare();
    return behind.map(({ id }) => id);
  }

  /** Forgets an assessment. Its unsent edits become notices, unless the user herself deleted it. */
  drop(id: string, reason: ErrorCode | null): void {
    const { outbox, cache, views } = this.workspace;
    const assessmentTitle = views.get(id)?.assessment?.title ?? '';
    outbox.settle(
      outbox.unsent(id).map((queued) => (reason ? { ...queued, notKept: { reason, assessmentTitle } } : queued)),
    );
    cache.forget(id);
    views.delete(id);
    this.workspace.compare();
  }

  private async send({ replica }: View, batch: Queued[]): Promise<Answered[]> {
    const edits = batch.map(({ edit }) => edit);
    if (edits[0]?.kind === 'assessment') {
      const assessment = await this.server.putStepOne(replica.id, edits[0].body);
      // One made on this device has nothing on the server that is not here or in the next pull.
      if (!replica.assessment) replica.pulledRevision = 0;
      // A change of status comes by a pull, which brings the final record with it.
      if (assessment.status !== 'draft' || replica.final) await this.pull(replica.id);
      else replica.assessment = assessment;
      return batch.map((queued) => ({ queued }));
    }
    const outcomes = await this.server.postEdits(replica.id, edits);
    return batch.map((queued, index) => {
      const outcome = outcomes[index];
      if (!outcome || ('error' in outcome && outcome.error.code === 'server_error'))
        throw new RequestError('server_error');
      if ('error' in outcome) return { queued, error: outcome.error };
      const kind = queued.edit.kind === 'deletion' ? 'entry' : queued.edit.kind;
      replica.merge([{ kind: 'deleted' in outcome.stands ? 'deletion' : kind, value: outcome.stands } as Version]);
      return { queued };
    });
  }

  private settle(view: View, answers: Answered[]): void {
    const { outbox, cache, views } = this.workspace;
    const { replica } = view;
    if (views.get(replica.id) !== view) return;
    const ahead = answers.find(({ error }) => error?.code === 'clock_ahead');
    if (ahead) this.clock.learn(ahead.error?.details?.serverTime);
    const done: Queued[] = [];
    const again: Queued[] = [];
    for (const answered of answers.filter(({ queued }) => outbox.isLatest(queued))) {
      const corrected = answered.error?.code === 'clock_ahead' && this.restamped(view, answered.queued);
      if (corrected) again.push(corrected);
      else done.push(this.judged(view, answered));
    }
    // The replica reaches the disk before the edits leave it.
    cache.save(replica);
    outbox.settle(done);
    if (again.length > 0) outbox.add(again);
    this.workspace.show(
      replica.id,
      answers.map(({ queued: { edit } }) => targetOf(edit.kind, edit.id)),
    );
  }

  private judged(view: View, { queued, error }: Answered): Queued {
    const standing = standingOf(view, queued.edit);
    const gone = !standing || 'deleted' in standing;
    if (queued.edit.kind === 'deletion' ? gone : !gone && saysTheSame(queued.edit.body, standing)) return queued;
    const assessmentTitle = view.assessment?.title ?? '';
    const why = error ? { reason: error.code } : { reason: 'replaced' as const, byName: standing?.editedByName };
    return { ...queued, notKept: { ...why, assessmentTitle } };
  }

  /** Null if no stamp would be accepted, as when the server's own clock has been set back. */
  private restamped(view: View, queued: Queued): Queued | null {
    const { edit, madeAtMs, basedOn } = queued;
    // Where it was based on an unsent edit with the same wrong clock, that one was refused too.
    const after = basedOn && this.clock.isAhead(basedOn) ? standingOf(view, edit)?.updatedAt : basedOn;
    const body = { ...edit.body, updatedAt: this.clock.stamp(madeAtMs, after) };
    if (this.clock.isAhead(body.updatedAt) || body.updatedAt === edit.body.updatedAt) return null;
    return { ...queued, key: this.newKey(), edit: { ...edit, body } as LocalEdit };
  }
}
