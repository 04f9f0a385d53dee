from django.urls import path

from subscriptions import pages, views

urlpatterns = [
    path("email-subscription", views.EmailSubscriptionView.as_view()),
    path("email/<slug:token>/confirm", pages.show_confirmation_page),
    path("email/<slug:token>/unsubscribe", pages.show_unsubscribe_page),
]
