import os

from django.core.asgi import get_asgi_application
from django.utils.module_loading import import_string

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings")

django_application = get_asgi_application()
# config.routing imports models, so it can be loaded only after Django's setup.
application = import_string("config.routing.create_application")(django_application)
