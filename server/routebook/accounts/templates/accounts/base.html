{% load static %}<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="robots" content="noindex">
    <meta name="theme-color" content="#2440b3">
    <title>{% block title %}{% endblock %} · Routebook</title>
    <link rel="icon" href="{% static 'back_office/logo.svg' %}">
    <link rel="stylesheet" href="{% static 'accounts/account.css' %}">
  </head>
  <body>
    <header>
      <img src="{% static 'back_office/logo.svg' %}" width="52" height="52" alt="">
      Routebook
    </header>
    <main>{% block content %}{% endblock %}</main>
  </body>
</html>
