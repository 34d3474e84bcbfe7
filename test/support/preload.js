// Runs before each server test file, each of which has a process of its own.
import { Query } from 'firebase-admin/firestore';
import assert from 'node:assert/strict';
import { isIndexed } from './indexes.js';

process.env.GCLOUD_PROJECT = `demo-test-${process.pid}`;

// The emulator enforces no index, so every query is checked on its way there.
const { toProto } = Query.prototype;
Query.prototype.toProto = function checked(...options) {
  const request = toProto.apply(this, options);
  assert.ok(
    isIndexed(request.structuredQuery),
    `No index serves ${JSON.stringify(request.structuredQuery)}`,
  );
  return request;
};
