import type {
  ShareLinkRecord,
  SyncPage,
  TripPatch,
  TripRequest,
} from '../../../src/api';
import { buildShareUrl } from '../../../src/domain/links';
import {
  canManageTrip,
  isAuthor,
  type Viewer,
} from '../../../src/domain/permissions';
import { canRead, getTrip } from '../access';
import { createToken, issueCode, listRows, type TripRow } from '../database';
import { ensure, NO_CONTENT, replyWith } from '../http';
import { incrementRevision, type RouteContext, type Routes } from '../route';
import { serializeComment, serializeStep, serializeTrip } from '../serializers';

export function getPermittedTrip(
  { database, getCaller, id }: RouteContext,
  isPermitted: (viewer: Viewer) => boolean,
): TripRow {
  const trip = getTrip(database, getCaller(), id);
  ensure(isPermitted(getCaller()), 'permission_denied');
  return trip;
}

function createShareToken({ database }: RouteContext, tripId: string): string {
  const shareToken = createToken();
  database.shareTokens.set(shareToken, tripId);
  return shareToken;
}

function replyWithShareLink(
  { options }: RouteContext,
  { shareToken }: TripRow,
) {
  return replyWith<ShareLinkRecord>({
    shareToken,
    url: shareToken && buildShareUrl(options.url, shareToken),
  });
}

function revokeShareLink(context: RouteContext, trip: TripRow): void {
  trip.shareToken = null;
  incrementRevision(context, trip, 'link:revoked');
}

function buildSyncPage({
  database,
  getCaller,
  id,
  options,
  request,
}: RouteContext): SyncPage {
  const trip = getTrip(database, getCaller(), id);
  const since = Number(request.query.since ?? 0);
  const isChanged = (row: { tripId: string; revision: number }) =>
    row.tripId === id && row.revision > since;
  const changedSteps = listRows(database.steps, isChanged);
  const changedComments = listRows(database.comments, isChanged);
  const revisions = [...changedSteps, ...changedComments]
    .map(row => row.revision)
    .sort((left, right) => left - right);
  const hasMore = revisions.length > options.syncPageSize;
  const revision =
    (hasMore && revisions[options.syncPageSize - 1]) || trip.revision;
  const steps = changedSteps.filter(row => row.revision <= revision);
  const comments = changedComments.filter(row => row.revision <= revision);
  return {
    epoch: database.epoch,
    revision,
    hasMore,
    trip: serializeTrip(database, trip),
    steps: steps
      .filter(row => !row.isDeleted)
      .map(row => serializeStep(database, row, getCaller())),
    deletedStepIds: steps.filter(row => row.isDeleted).map(row => row.id),
    comments: comments.filter(row => !row.isDeleted).map(serializeComment),
    deletedCommentIds: comments.filter(row => row.isDeleted).map(row => row.id),
  };
}

export const tripRoutes: Routes = {
  'GET /trips': ({ database, getCaller }) => {
    ensure(isAuthor(getCaller()), 'permission_denied');
    const trips = listRows(
      database.trips,
      trip => !trip.isDeleted && canRead(getCaller(), trip),
    );
    return replyWith(trips.map(trip => serializeTrip(database, trip)));
  },
  'PUT /trips/{tripId}': context => {
    const { database, getCaller, id, request } = context;
    const {
      title,
      startDate,
      description = null,
      endDate = null,
    } = request.body as TripRequest;
    ensure(canManageTrip(getCaller()), 'permission_denied');
    ensure(title.trim(), 'validation_error');
    if (!database.trips.has(id)) {
      database.trips.set(id, {
        id,
        title,
        description,
        startDate,
        endDate,
        ownerId: getCaller().id,
        revision: 1,
        createdAt: new Date().toISOString(),
        coauthors: {},
        shareToken: createShareToken(context, id),
        isDeleted: false,
      });
    }
    return replyWith(
      serializeTrip(database, getTrip(database, getCaller(), id)),
    );
  },
  'PATCH /trips/{tripId}': context => {
    const trip = Object.assign(
      getPermittedTrip(context, canManageTrip),
      context.request.body as TripPatch,
    );
    incrementRevision(context, trip);
    return replyWith(serializeTrip(context.database, trip));
  },
  'DELETE /trips/{tripId}': context => {
    if (!context.database.trips.get(context.id)?.isDeleted) {
      const trip = getPermittedTrip(context, canManageTrip);
      trip.isDeleted = true;
      revokeShareLink(context, trip);
    }
    return NO_CONTENT;
  },
  'GET /trips/{tripId}/sync': context => replyWith(buildSyncPage(context)),
  'GET /shared-trip': ({ database, getCaller }) =>
    replyWith(
      serializeTrip(
        database,
        getTrip(database, getCaller(), getCaller().tripId ?? ''),
      ),
    ),
  'GET /trips/{tripId}/share-link': context =>
    replyWithShareLink(context, getPermittedTrip(context, isAuthor)),
  'POST /trips/{tripId}/share-link': context => {
    const trip = getPermittedTrip(context, canManageTrip);
    revokeShareLink(context, trip);
    trip.shareToken = createShareToken(context, trip.id);
    return replyWithShareLink(context, trip);
  },
  'DELETE /trips/{tripId}/share-link': context => {
    revokeShareLink(context, getPermittedTrip(context, canManageTrip));
    return NO_CONTENT;
  },
  'POST /trips/{tripId}/invites': context =>
    replyWith(
      issueCode(context.database, {
        role: 'coauthor',
        tripId: getPermittedTrip(context, canManageTrip).id,
      }),
    ),
  'DELETE /trips/{tripId}/authors/{userId}': context => {
    const trip = getPermittedTrip(context, canManageTrip);
    ensure(context.secondId in trip.coauthors, 'not_found');
    trip.coauthors[context.secondId] = false;
    incrementRevision(context, trip);
    return NO_CONTENT;
  },
};
