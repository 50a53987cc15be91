import * as accounts from '../controllers/accounts';
import * as assessments from '../controllers/assessments';
import type { Controller } from '../controllers/controller';
import * as edits from '../controllers/edits';
import { health } from '../controllers/health';
import * as organizations from '../controllers/organizations';
import { json, signedIn, type Guard } from './guards';

export type Route = [method: 'get' | 'post' | 'put' | 'patch' | 'delete', path: string, guards: Guard[], Controller];

/** Every call of the API. Guards run in order; membership and role are checked by the service, under its lock. */
export const ROUTES: Route[] = [
  ['get', '/health', [], health],

  ['post', '/auth/signup', [json], accounts.signup],
  ['post', '/auth/login', [json], accounts.login],
  ['post', '/auth/logout', [signedIn], accounts.logout],
  ['get', '/me', [signedIn], accounts.show],
  ['patch', '/me', [signedIn, json], accounts.update],
  ['delete', '/me', [signedIn], accounts.remove],

  ['post', '/orgs', [signedIn, json], organizations.create],
  ['patch', '/orgs/:id', [signedIn, json], organizations.update],

  ['get', '/assessments', [signedIn], assessments.list],
  ['put', '/assessments/:id', [signedIn, json], assessments.save],
  ['get', '/assessments/:id', [signedIn], assessments.show],
  ['delete', '/assessments/:id', [signedIn], assessments.remove],
  ['get', '/assessments/:id/changes', [signedIn], assessments.changes],
  ['post', '/assessments/:id/finalize', [signedIn, json], assessments.finalize],
  ['post', '/assessments/:id/reopen', [signedIn], assessments.reopen],

  ['put', '/assessments/:id/entries/:entryId', [signedIn, json], edits.saveEntry],
  ['delete', '/assessments/:id/entries/:entryId', [signedIn], edits.deleteEntry],
  ['put', '/assessments/:id/answers/:questionId', [signedIn, json], edits.saveAnswer],
  ['put', '/assessments/:id/decisions/:findingKey', [signedIn, json], edits.saveDecision],
  ['post', '/assessments/:id/edits', [signedIn, json], edits.saveBatch],
];
