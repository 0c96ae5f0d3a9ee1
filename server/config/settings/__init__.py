"""Settings come from the environment. Every default is the production value."""

from config.settings.api import *
from config.settings.base import *
from config.settings.csv_exchange import *
from config.settings.erp import *
from config.settings.redis_clients import *
from config.settings.security import *
from config.settings.tryton import *
