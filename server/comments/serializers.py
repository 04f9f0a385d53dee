from rest_framework import serializers

from comments.models import MAX_COMMENT_LENGTH, AuthorKind
from common.serializers import CamelCaseSerializer, TextField


class CommentSerializer(CamelCaseSerializer):
    # Documents the rows of comments.selectors.list_comment_rows.

    id = serializers.UUIDField()
    step_id = serializers.UUIDField()
    author_kind = serializers.ChoiceField(AuthorKind.choices)
    author_ref = serializers.UUIDField()
    author_name = serializers.CharField()
    text = serializers.CharField()
    created_at = serializers.DateTimeField()
    revision = serializers.IntegerField()


class CommentCreateSerializer(CamelCaseSerializer):
    step_id = serializers.UUIDField()
    text = TextField(max_length=MAX_COMMENT_LENGTH)
