import { randomUUID } from 'node:crypto';

import type {
  AuthReply,
  AuthRequest,
  Device,
  Health,
  Profile,
  ServerStatus,
} from '../../../src/api';
import { identifyCaller } from '../access';
import {
  createToken,
  issueCode,
  listRows,
  type CodeRow,
  type UserRow,
} from '../database';
import { ensure, NO_CONTENT, replyWith } from '../http';
import { incrementRevision, type RouteContext, type Routes } from '../route';

function getUser({ database, getCaller }: RouteContext): UserRow {
  const user = database.users.get(getCaller().id);
  ensure(user, 'permission_denied');
  return user;
}

function serializeProfile({ id, name, role, recoveryCode }: UserRow): Profile {
  return { id, name, role, hasRecoveryCode: recoveryCode !== null };
}

function consumeCode({ database }: RouteContext, code: string): CodeRow {
  const [recoveringUser] = listRows(
    database.users,
    user => user.recoveryCode === code,
  );
  if (recoveringUser) {
    recoveringUser.recoveryCode = null;
    return { role: recoveringUser.role, userId: recoveringUser.id };
  }
  const row = database.codes.get(code);
  ensure(row, 'invalid_code');
  database.codes.delete(code);
  return row;
}

function signIn(context: RouteContext, body: AuthRequest): AuthReply {
  const { database, request } = context;
  const code = consumeCode(context, body.code);
  const knownUserId =
    code.role === 'owner'
      ? listRows(database.users, row => row.role === 'owner')[0]?.id
      : (code.userId ??
        identifyCaller(database, request.headers.authorization)?.id);
  const user = database.users.get(knownUserId ?? '') ?? {
    id: randomUUID(),
    name: body.name ?? 'Traveller',
    role: code.role,
    recoveryCode: null,
  };
  database.users.set(user.id, user);

  const trip = database.trips.get(code.tripId ?? '');
  if (trip && user.role === 'coauthor') {
    trip.coauthors[user.id] = true;
    incrementRevision(context, trip);
  }
  const device = {
    id: randomUUID(),
    token: createToken(),
    userId: user.id,
    name: body.deviceName,
    createdAt: new Date().toISOString(),
  };
  database.devices.set(device.id, device);
  return {
    sessionToken: device.token,
    userId: user.id,
    role: user.role,
    name: user.name,
  };
}

export function replyOnce(
  context: RouteContext,
  requestId: string | undefined,
  getReply: () => unknown,
) {
  const replies = context.database.repliesByRequestId;
  const reply = (requestId && replies.get(requestId)) || getReply();
  if (requestId) {
    replies.set(requestId, reply);
  }
  return replyWith(reply);
}

export const accountRoutes: Routes = {
  'GET /health': ({ database, options }) => {
    const { version, tileUrl, tileAttribution, emailEnabled } = options;
    return replyWith<Health>({
      version,
      tileUrl,
      tileAttribution,
      emailEnabled,
      epoch: database.epoch,
    });
  },
  'GET /server-status': context => {
    ensure(getUser(context).role === 'owner', 'permission_denied');
    const { version } = context.options;
    return replyWith<ServerStatus>({
      version,
      freeBytes: 80e9,
      totalBytes: 250e9,
      lastBackupAt: null,
    });
  },
  'POST /auth': context => {
    const body = context.request.body as AuthRequest;
    return replyOnce(context, body.requestId, () => signIn(context, body));
  },
  'DELETE /session': ({ database, getCaller }) => {
    database.devices.delete(getCaller().deviceId ?? '');
    return NO_CONTENT;
  },
  'GET /me': context => replyWith(serializeProfile(getUser(context))),
  'PATCH /me': context =>
    replyWith(
      serializeProfile(Object.assign(getUser(context), context.request.body)),
    ),
  'GET /devices': context => {
    const devices = listRows(
      context.database.devices,
      row => row.userId === getUser(context).id,
    );
    return replyWith<Device[]>(
      devices.map(({ id, name, createdAt }) => ({
        id,
        name,
        createdAt,
        lastSeenAt: createdAt,
        isCurrent: id === context.getCaller().deviceId,
      })),
    );
  },
  'DELETE /devices/{deviceId}': context => {
    ensure(
      context.database.devices.get(context.id)?.userId === getUser(context).id,
      'not_found',
    );
    context.database.devices.delete(context.id);
    return NO_CONTENT;
  },
  'POST /device-codes': context => {
    const { id: userId, role } = getUser(context);
    return replyWith(issueCode(context.database, { role, userId }));
  },
  'POST /users/{userId}/sign-in-codes': context => {
    ensure(getUser(context).role === 'owner', 'permission_denied');
    const user = context.database.users.get(context.id);
    ensure(user?.role === 'coauthor', 'not_found');
    return replyWith(
      issueCode(context.database, { role: 'coauthor', userId: context.id }),
    );
  },
  'POST /recovery-code': context => {
    const code = createToken(20).toUpperCase();
    getUser(context).recoveryCode = code;
    return replyWith({ code });
  },
};
