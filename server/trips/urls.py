from django.urls import path

from trips import views

urlpatterns = [
    path("trips", views.TripListView.as_view()),
    path("trips/<uuid:trip_id>", views.TripView.as_view()),
    path("trips/<uuid:trip_id>/sync", views.SyncView.as_view()),
    path("trips/<uuid:trip_id>/share-link", views.ShareLinkView.as_view()),
    path("trips/<uuid:trip_id>/authors", views.AuthorListView.as_view()),
    path("trips/<uuid:trip_id>/authors/<uuid:user_id>", views.AuthorView.as_view()),
    path("shared-trip", views.SharedTripView.as_view()),
    path("steps/<uuid:step_id>", views.StepView.as_view()),
]
