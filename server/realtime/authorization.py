from dataclasses import dataclass, field
from uuid import UUID

from accounts.authentication import authenticate_share_token, authenticate_token
from accounts.principals import AuthorPrincipal, LinkReaderPrincipal, Principal
from common.errors import ApiError, InvalidTokenError
from realtime.events import get_link_holder_room, get_recipient_room
from trips.access import get_readable_trip


@dataclass
class Connection:
    """A socket's credential is kept, so that its access can be verified again."""

    auth: object = field(repr=False)
    trip_ids: set[UUID] = field(default_factory=set)


def authenticate_socket(auth: object) -> Principal:
    match auth:
        case {"token": str(token)}:
            return authenticate_token(token)
        case {"shareToken": str(share_token)}:
            return authenticate_share_token(share_token)
    raise InvalidTokenError("auth must hold token or shareToken.")


def list_identity_rooms(principal: Principal) -> list[str]:
    rooms = []
    if not isinstance(principal, LinkReaderPrincipal):
        rooms.append(get_recipient_room(principal.id))
    if not isinstance(principal, AuthorPrincipal):
        rooms.append(get_link_holder_room(principal.share_link.trip_id))
    return rooms


def authorize_join(connection: Connection, trip_id: UUID) -> None:
    """Raise the ApiError that the trip's HTTP routes would answer."""
    get_readable_trip(authenticate_socket(connection.auth), trip_id)


def has_access(connection: Connection) -> bool:
    try:
        principal = authenticate_socket(connection.auth)
        for trip_id in list(connection.trip_ids):
            # An author keeps the socket when a joined trip is deleted.
            get_readable_trip(principal, trip_id, include_deleted=True)
    except ApiError:
        return False
    return True
