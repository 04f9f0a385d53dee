"""The expected status of every route, and the recipients of every socket event, for each role."""

ROLES = (
    "owner",
    "coauthor",
    "removed_coauthor",
    "follower",
    "revoked_follower",
    "link_reader",
    "other_follower",
    "anonymous",
)

# The step and its media are the owner's, the device is the owner's, the comment and {followerId}
# are the follower's, and {userId} is the co-author. Columns are in the order of ROLES.
# fmt: off
ROUTE_STATUSES = {
    "GET /health":                                   (200, 200, 200, 200, 200, 200, 200, 200),
    "GET /server-status":                            (200, 403, 403, 403, 410, 403, 403, 401),

    "POST /auth":                                    (200, 200, 200, 200, 200, 200, 200, 200),
    "DELETE /session":                               (204, 204, 204, 403, 410, 403, 403, 401),
    "GET /me":                                       (200, 200, 200, 403, 410, 403, 403, 401),
    "PATCH /me":                                     (200, 200, 200, 403, 410, 403, 403, 401),
    "GET /devices":                                  (200, 200, 200, 403, 410, 403, 403, 401),
    "DELETE /devices/{deviceId}":                    (204, 404, 404, 403, 410, 403, 403, 401),
    "POST /device-codes":                            (200, 200, 200, 403, 410, 403, 403, 401),
    "POST /recovery-code":                           (200, 200, 200, 403, 410, 403, 403, 401),
    "POST /users/{userId}/sign-in-codes":            (200, 403, 403, 403, 410, 403, 403, 401),

    "GET /trips":                                    (200, 200, 200, 403, 410, 403, 403, 401),
    "PUT /trips/{tripId}":                           (200, 403, 403, 403, 410, 403, 403, 401),
    "PATCH /trips/{tripId}":                         (200, 403, 404, 403, 410, 403, 404, 401),
    "DELETE /trips/{tripId}":                        (204, 403, 404, 403, 410, 403, 404, 401),
    "GET /trips/{tripId}/sync":                      (200, 200, 404, 200, 410, 200, 404, 401),
    "GET /trips/{tripId}/share-link":                (200, 200, 404, 403, 410, 403, 404, 401),
    "POST /trips/{tripId}/share-link":               (200, 403, 404, 403, 410, 403, 404, 401),
    "DELETE /trips/{tripId}/share-link":             (204, 403, 404, 403, 410, 403, 404, 401),
    "POST /trips/{tripId}/invites":                  (200, 403, 404, 403, 410, 403, 404, 401),
    "GET /trips/{tripId}/authors":                   (200, 200, 404, 403, 410, 403, 404, 401),
    "DELETE /trips/{tripId}/authors/{userId}":       (204, 403, 404, 403, 410, 403, 404, 401),
    "GET /trips/{tripId}/stats":                     (200, 200, 404, 403, 410, 403, 404, 401),
    "GET /shared-trip":                              (403, 403, 403, 200, 410, 200, 200, 401),

    "PUT /steps/{stepId}":                           (200, 200, 404, 403, 410, 403, 404, 401),
    "PATCH /steps/{stepId}":                         (200, 403, 404, 403, 410, 403, 404, 401),
    "DELETE /steps/{stepId}":                        (204, 403, 404, 403, 410, 403, 404, 401),
    "POST /steps/{stepId}/views":                    (204, 204, 404, 204, 410, 204, 404, 401),

    "POST /media":                                   (200, 403, 404, 403, 410, 403, 404, 401),
    "PATCH /media/{mediaId}":                        (204, 403, 404, 403, 410, 403, 404, 401),
    "DELETE /media/{mediaId}":                       (204, 403, 404, 403, 410, 403, 404, 401),
    "HEAD /media/{mediaId}/upload":                  (204, 403, 404, 403, 410, 403, 404, 401),
    "PATCH /media/{mediaId}/upload":                 (204, 403, 404, 403, 410, 403, 404, 401),
    "GET /media/{mediaId}/{variant}":                (200, 200, 404, 200, 410, 200, 404, 401),
    "GET /media/{mediaId}/original":                 (200, 200, 404, 403, 410, 403, 404, 401),
    "GET /t/{shareToken}/media/{mediaId}/{variant}": (200, 200, 200, 200, 200, 200, 200, 200),
    "GET /trips/{tripId}/media-manifest":            (200, 200, 404, 200, 410, 200, 404, 401),

    "POST /follow":                                  (200, 200, 200, 200, 200, 200, 200, 200),
    "DELETE /followers/{followerId}":                (204, 403, 404, 204, 410, 403, 404, 401),
    "PUT /comments/{commentId}":                     (200, 200, 404, 200, 410, 403, 404, 401),
    "DELETE /comments/{commentId}":                  (204, 204, 404, 204, 410, 403, 404, 401),

    "GET /notifications":                            (200, 200, 200, 200, 410, 403, 200, 401),
    "POST /notifications/read":                      (204, 204, 204, 204, 410, 403, 204, 401),
    "PUT /push-token":                               (204, 204, 204, 204, 410, 403, 204, 401),
    "DELETE /push-token":                            (204, 204, 204, 204, 410, 403, 204, 401),

    "GET /email-subscription":                       (403, 403, 403, 200, 410, 403, 200, 401),
    "PUT /email-subscription":                       (403, 403, 403, 200, 410, 403, 200, 401),
    "DELETE /email-subscription":                    (403, 403, 403, 204, 410, 403, 204, 401),
}
# fmt: on

# The error code that refuses a role's connection or its trip:join.
SOCKET_REFUSALS = {
    "removed_coauthor": "not_found",
    "revoked_follower": "link_revoked",
    "other_follower": "not_found",
    "anonymous": "invalid_token",
}

TRIP_READERS = {"owner", "coauthor", "follower", "link_reader"}
EVENT_RECIPIENTS = {
    "step:new": TRIP_READERS,
    "step:deleted": TRIP_READERS,
    "comment:new": TRIP_READERS,
    "trip:changed": TRIP_READERS,
    "link:revoked": TRIP_READERS,
    # For a step that the owner has posted.
    "notification:new": {"coauthor", "follower"},
}
