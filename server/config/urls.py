from django.urls import include, path

urlpatterns = [
    path("", include("common.urls")),
    path("", include("accounts.urls")),
    path("", include("trips.urls")),
    path("", include("uploads.urls")),
    path("", include("followers.urls")),
    path("", include("comments.urls")),
    path("", include("notifications.urls")),
    path("", include("subscriptions.urls")),
    path("", include("reader.urls")),
]

handler404 = "common.error_handlers.handle_unknown_route"
handler500 = "common.error_handlers.handle_server_error"
