from django.urls import path

from common import views

urlpatterns = [
    path("health", views.HealthView.as_view()),
    path("server-status", views.ServerStatusView.as_view()),
]
