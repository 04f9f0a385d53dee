"""Production settings. docs/configuration.md describes each environment variable."""

from config.settings.api import *
from config.settings.base import *
from config.settings.celery import *
from config.settings.environment import *
from config.settings.limits import *
from config.settings.mail import *
from config.settings.storage import *
