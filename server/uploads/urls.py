from django.urls import path, register_converter

from uploads import views
from uploads.models import Variant
from uploads.tus import MediaUploadView


class VariantConverter:
    regex = "|".join(Variant.values)

    def to_python(self, value: str) -> Variant:
        return Variant(value)

    def to_url(self, value: str) -> str:
        return value


register_converter(VariantConverter, "variant")

urlpatterns = [
    path("media", views.MediaListView.as_view()),
    path("media/<uuid:media_id>", views.MediaDetailView.as_view()),
    path("media/<uuid:media_id>/upload", MediaUploadView.as_view()),
    path("media/<uuid:media_id>/<variant:variant>", views.MediaFileView.as_view()),
    path(
        "t/<str:share_token>/media/<uuid:media_id>/<variant:variant>",
        views.SharedMediaFileView.as_view(),
    ),
    path("trips/<uuid:trip_id>/media-manifest", views.MediaManifestView.as_view()),
]
