import * as accounts from '../controllers/accounts';
import * as assessments from '../controllers/assessments';
import type { Controller } from '../controllers/controller';
import * as documents from '../controllers/documents';
import * as edits from '../controllers/edits';
import { health } from '../controllers/health';
import * as offsets from '../controllers/offsets';
import * as organizations from '../controllers/organizations';
import { suggest } from '../controllers/suggestions';
import * as team from '../controllers/team';
import { json, multipart, ordersCurrent, signedIn, type Guard } from './guards';
import * as limits from './rateLimits';

export type Route = [method: 'get' | 'post' | 'put' | 'patch' | 'delete', path: string, guards: Guard[], Controller];

/** Every call of the API. Guards run in order; membership and role are checked by the service, under its lock. */
export const ROUTES: Route[] = [
  ['get', '/health', [], health],

  ['post', '/auth/signup', [json, limits.signupLimit], accounts.signup],
  ['post', '/auth/login', [json, limits.loginLimit], accounts.login],
  ['post', '/auth/link', [json, limits.linkLimit], accounts.requestLink],
  ['post', '/auth/link/redeem', [json, limits.redeemLimit], accounts.redeem],
  ['post', '/auth/logout', [signedIn], accounts.logout],
  ['get', '/me', [signedIn], accounts.show],
  ['patch', '/me', [signedIn, json, limits.passwordChangeLimit], accounts.update],
  ['delete', '/me', [signedIn], accounts.remove],

  ['post', '/orgs', [signedIn, json], organizations.create],
  ['patch', '/orgs/:id', [signedIn, json], organizations.update],
  ['delete', '/orgs/:id', [signedIn, ordersCurrent], organizations.remove],
  ['get', '/orgs/:id/members', [signedIn], team.members],
  ['delete', '/orgs/:id/members/:userId', [signedIn], team.removeMember],
  ['post', '/invites', [signedIn], team.invite],
  ['get', '/invites', [signedIn], team.invites],
  ['delete', '/invites/:code', [signedIn], team.revoke],
  ['post', '/invites/:code/join', [signedIn, limits.joinLimit], team.join],

  ['get', '/assessments', [signedIn, ordersCurrent], assessments.list],
  ['put', '/assessments/:id', [signedIn, json], assessments.save],
  ['get', '/assessments/:id', [signedIn, ordersCurrent], assessments.show],
  ['delete', '/assessments/:id', [signedIn, ordersCurrent], assessments.remove],
  ['get', '/assessments/:id/changes', [signedIn, ordersCurrent], assessments.changes],
  ['post', '/assessments/:id/finalize', [signedIn, json], assessments.finalize],
  ['post', '/assessments/:id/reopen', [signedIn, ordersCurrent], assessments.reopen],

  ['put', '/assessments/:id/entries/:entryId', [signedIn, json], edits.saveEntry],
  ['delete', '/assessments/:id/entries/:entryId', [signedIn], edits.deleteEntry],
  ['put', '/assessments/:id/answers/:questionId', [signedIn, json], edits.saveAnswer],
  ['put', '/assessments/:id/decisions/:findingKey', [signedIn, json], edits.saveDecision],
  ['post', '/assessments/:id/edits', [signedIn, json], edits.saveBatch],

  ['post', '/documents', [signedIn, multipart], documents.upload],
  ['get', '/documents/:id', [signedIn], documents.download],
  ['post', '/ai/ocr', [signedIn, json], documents.scan],
  ['post', '/ai/suggest', [signedIn, json], suggest],

  ['get', '/assessments/:id/offset', [signedIn, ordersCurrent], offsets.quote],
  ['post', '/offsets', [signedIn, json, ordersCurrent], offsets.order],
  ['get', '/offsets/:id', [signedIn, ordersCurrent], offsets.show],
  ['post', '/offsets/:id/pay', [signedIn, json, ordersCurrent], offsets.pay],
  ['post', '/offsets/:id/cancel', [signedIn], offsets.cancel],
  ['get', '/assessments/:id/certificate', [signedIn], offsets.certificate],
  ['get', '/certificates/:id/files/:kind', [signedIn], offsets.certificateFile],
];
