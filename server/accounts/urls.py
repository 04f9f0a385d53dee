from django.urls import path

from accounts import views

urlpatterns = [
    path("auth", views.AuthView.as_view()),
    path("session", views.SessionView.as_view()),
    path("me", views.ProfileView.as_view()),
    path("devices", views.DeviceListView.as_view()),
    path("devices/<uuid:device_id>", views.DeviceView.as_view()),
    path("device-codes", views.DeviceCodeView.as_view()),
    path("recovery-code", views.RecoveryCodeView.as_view()),
    path("users/<uuid:user_id>/sign-in-codes", views.SignInCodeView.as_view()),
    path("trips/<uuid:trip_id>/invites", views.TripInviteView.as_view()),
]
