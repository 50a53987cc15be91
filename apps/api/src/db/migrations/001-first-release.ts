import { sql } from 'kysely';
import type { Db } from '../tables';

// Released migrations never change. Authors (`editedBy`, `uploadedBy`) have no foreign key: their work outlives them.
const SCHEMA = `
create table users (
  "id" text primary key,
  "email" text not null unique,
  "displayName" text not null,
  "locale" text not null,
  "passwordHash" text,
  "provedAt" text,
  "createdAt" text not null
);
create table sessions (
  "tokenHash" text primary key,
  "userId" text not null references users on delete cascade,
  "expiresAt" text not null
);
create index sessions_by_user on sessions ("userId");
create table links (
  "tokenHash" text primary key,
  "email" text not null,
  "locale" text not null,
  "expiresAt" text not null
);
create table attempts (
  "key" text primary key,
  "hits" integer not null,
  "resetAt" text not null
);
create table organizations (
  "id" text primary key,
  "name" text not null,
  "sector" text not null,
  "employeeCount" integer not null,
  "country" text not null,
  "ownerId" text not null references users,
  "createdAt" text not null
);
create table memberships (
  "userId" text primary key references users on delete cascade,
  "orgId" text not null references organizations on delete cascade,
  "role" text not null,
  "joinedAt" text not null
);
create index memberships_by_organization on memberships ("orgId");
create table invites (
  "code" text primary key,
  "orgId" text not null references organizations on delete cascade,
  "createdBy" text not null,
  "expiresAt" text not null,
  "status" text not null
);
create index invites_by_organization on invites ("orgId");
create table assessments (
  "id" text primary key,
  "orgId" text not null references organizations on delete cascade,
  "title" text not null,
  "periodStart" text not null,
  "periodEnd" text not null,
  "scopeMode" text not null,
  "boundary" text not null,
  "boundaryNote" text not null,
  "country" text not null,
  "employeeCount" integer not null,
  "factorVersion" text not null,
  "status" text not null,
  "revision" integer not null,
  "entryCount" integer not null,
  "editedBy" text not null,
  "updatedAt" text not null,
  "finalizedAt" text,
  "deletedAt" text
);
create index assessments_by_organization on assessments ("orgId");
create table records (
  "assessmentId" text not null references assessments on delete cascade,
  "kind" text not null,
  "id" text not null,
  "body" text,
  "updatedAt" text not null,
  "editedBy" text not null,
  "revision" integer not null,
  "firstRevision" integer not null,
  primary key ("assessmentId", "id", "kind")
);
create index records_by_revision on records ("assessmentId", "revision");
create table finals (
  "assessmentId" text primary key references assessments on delete cascade,
  "totals" text not null,
  "record" text not null
);
create table documents (
  "id" text primary key,
  "assessmentId" text not null references assessments on delete cascade,
  "storageKey" text not null,
  "name" text not null,
  "mime" text not null,
  "sha256" text not null,
  "ocrStatus" text not null,
  "ocrResult" text,
  "uploadedBy" text not null,
  "createdAt" text not null
);
create index documents_by_assessment on documents ("assessmentId");
create table orders (
  "id" text primary key,
  "assessmentId" text not null references assessments on delete cascade,
  "type" text not null,
  "tonnes" text not null,
  "priceThbPerTonne" integer not null,
  "amountThb" text not null,
  "paymentRef" text not null unique,
  "status" text not null,
  "paymentToken" text,
  "chargingUntil" text,
  "createdAt" text not null
);
create index orders_by_assessment on orders ("assessmentId");
create unique index one_live_order on orders ("assessmentId") where "status" <> 'failed';
create table certificates (
  "id" text primary key,
  "assessmentId" text not null unique references assessments on delete cascade,
  "orderId" text not null unique references orders on delete cascade,
  "number" text not null unique,
  "issuedAt" text not null,
  "test" integer not null,
  "filesReady" integer not null
)`;

export const up = async (db: Db): Promise<void> => {
  for (const statement of SCHEMA.split(';')) await sql.raw(statement).execute(db);
};
