from django.urls import path

from notifications import views

urlpatterns = [
    path("notifications", views.NotificationListView.as_view()),
    path("notifications/read", views.MarkReadView.as_view()),
    path("push-token", views.PushTokenView.as_view()),
]
