from environ import Env

env = Env()
