from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.permissions import HasCredential
from accounts.principals import get_principal, require_named_principal
from comments import services
from comments.access import get_deletable_comment
from comments.models import Comment
from comments.selectors import list_comment_rows
from comments.serializers import CommentCreateSerializer, CommentSerializer
from common.rate_limits import enforce_rate_limit
from common.serializers import validate_body
from trips.access import get_readable_step


class CommentView(APIView):
    permission_classes = (HasCredential,)

    @extend_schema(
        operation_id="createComment", request=CommentCreateSerializer, responses=CommentSerializer
    )
    def put(self, request: Request, comment_id: UUID) -> Response:
        """A repeat changes nothing. A deleted comment or step answers 404."""
        principal = get_principal(request)
        body = validate_body(CommentCreateSerializer, request)
        step = get_readable_step(principal, body["step_id"])
        author = require_named_principal(principal)
        enforce_rate_limit(request, "comment")
        services.create_comment(comment_id=comment_id, step=step, author=author, text=body["text"])
        return Response(list_comment_rows(Comment.objects.filter(id=comment_id))[0])

    @extend_schema(operation_id="deleteComment", responses={204: None})
    def delete(self, request: Request, comment_id: UUID) -> Response:
        services.delete_comment(comment=get_deletable_comment(get_principal(request), comment_id))
        return Response(status=204)
