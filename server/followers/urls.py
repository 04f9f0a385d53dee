from django.urls import path

from followers import views

urlpatterns = [
    path("follow", views.FollowView.as_view()),
    path("followers/<uuid:follower_id>", views.FollowerView.as_view()),
    path("steps/<uuid:step_id>/views", views.RecordViewView.as_view()),
    path("trips/<uuid:trip_id>/stats", views.StatsView.as_view()),
]
