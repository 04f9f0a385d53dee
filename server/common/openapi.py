from typing import Any

from drf_spectacular.extensions import OpenApiAuthenticationExtension
from drf_spectacular.openapi import AutoSchema

from common.serializers import ErrorSerializer


class ErrorAwareSchema(AutoSchema):
    """Documents the error body as every operation's default response."""

    def get_operation(self, *args: Any, **kwargs: Any) -> dict[str, Any] | None:
        operation = super().get_operation(*args, **kwargs)
        if operation is not None:
            error_schema = self.resolve_serializer(ErrorSerializer(), "response").ref
            operation["responses"]["default"] = {
                "description": "An error. docs/api.md lists the status of each code.",
                "content": {"application/json": {"schema": error_schema}},
            }
        return operation


class CredentialScheme(OpenApiAuthenticationExtension):
    target_class = "accounts.authentication.CredentialAuthentication"
    name = "credential"

    def get_security_definition(self, auto_schema: AutoSchema) -> dict[str, str]:
        return {
            "type": "apiKey",
            "in": "header",
            "name": "Authorization",
            "description": "`Bearer <sessionToken | followerToken>` or `Share <shareToken>`",
        }


class EarlierTokenScheme(OpenApiAuthenticationExtension):
    target_class = "accounts.authentication.EarlierTokenAuthentication"
    name = "earlierToken"

    def get_security_definition(self, auto_schema: AutoSchema) -> dict[str, str]:
        return {
            "type": "http",
            "scheme": "bearer",
            "description": "The caller's earlier token, valid or not, to stay the same person",
        }
