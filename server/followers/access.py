from uuid import UUID

from accounts.principals import FollowerPrincipal, Principal, require_owner
from common.errors import NotFoundError
from followers.models import Follower
from trips.access import list_readable_trips


def get_removable_follower(principal: Principal, follower_id: UUID) -> Follower:
    """The owner may remove any follower, and a follower may remove themselves."""
    trips = list_readable_trips(principal, include_deleted=True)
    follower = Follower.objects.filter(id=follower_id, trip__in=trips).first()
    if follower is None:
        raise NotFoundError(f"Follower {follower_id} was not found.")
    if not (isinstance(principal, FollowerPrincipal) and principal.id == follower_id):
        require_owner(principal)
    return follower
