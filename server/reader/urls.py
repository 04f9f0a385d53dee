from django.urls import path, re_path

from reader import views

urlpatterns = [
    path("", views.show_root_page),
    # A link that ends a sentence is often copied with the punctuation.
    re_path(r"^t/(?P<share_token>\w+)[/.,;:!)]*$", views.show_trip_page),
    path("t/<str:share_token>/steps/<uuid:step_id>", views.show_trip_page),
    re_path(r"^t(?:/[^/]*(?:/(?!media/).*)?)?$", views.show_unknown_link_page),
]
