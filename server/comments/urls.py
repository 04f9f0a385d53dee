from django.urls import path

from comments import views

urlpatterns = [path("comments/<uuid:comment_id>", views.CommentView.as_view())]
