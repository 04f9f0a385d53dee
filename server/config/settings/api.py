from config.settings.base import SERVER_VERSION

REST_FRAMEWORK = {
    "DEFAULT_AUTHENTICATION_CLASSES": ["accounts.authentication.CredentialAuthentication"],
    "DEFAULT_PERMISSION_CLASSES": ["accounts.permissions.IsAuthor"],
    "DEFAULT_PARSER_CLASSES": ["common.json.JsonParser"],
    "DEFAULT_RENDERER_CLASSES": ["common.json.JsonRenderer"],
    "DEFAULT_CONTENT_NEGOTIATION_CLASS": "common.json.JsonContentNegotiation",
    "DEFAULT_METADATA_CLASS": None,
    "DEFAULT_SCHEMA_CLASS": "common.openapi.ErrorAwareSchema",
    "EXCEPTION_HANDLER": "common.error_handlers.handle_api_exception",
    "UNAUTHENTICATED_USER": None,
    "URL_FORMAT_OVERRIDE": None,
}

SPECTACULAR_SETTINGS = {
    "TITLE": "Roampost API",
    "DESCRIPTION": "Routes are relative to the server's PUBLIC_URL. See docs/api.md.",
    "VERSION": SERVER_VERSION,
    "SCHEMA_PATH_PREFIX": "/",
    "CAMELIZE_NAMES": True,
    "COMPONENT_SPLIT_REQUEST": True,
    "ENUM_GENERATE_CHOICE_DESCRIPTION": False,
    "ENUM_ADD_EXPLICIT_BLANK_NULL_CHOICE": True,
    "ENUM_NAME_OVERRIDES": {
        "AuthorKind": "comments.models.AuthorKind",
        "ErrorCode": "common.errors.ErrorCode",
        "FailureCode": "uploads.models.FailureCode",
        "MediaKind": "uploads.models.MediaKind",
        "NotificationType": "notifications.models.NotificationType",
        "ProcessingState": "uploads.models.ProcessingState",
        "Role": "accounts.models.Role",
        "Variant": "uploads.models.Variant",
    },
}
