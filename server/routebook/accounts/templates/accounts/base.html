{% load static %}<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="robots" content="noindex">
    <meta name="theme-color" content="#2440b3">
    <title>{% block title %}{% endblock %} · Routebook</title>
    <link rel="icon" href="data:,">
    <link rel="stylesheet" href="{% static 'accounts/account.css' %}">
  </head>
  <body>
    <header>
      <svg viewBox="0 0 40 40" width="40" height="40" fill="none" aria-hidden="true">
        <path d="M9 31h15a5.5 5.5 0 0 0 0-11h-8a5.5 5.5 0 0 1 0-11h12" stroke="#fff" stroke-width="3.5" stroke-linecap="round"/>
        <circle cx="8" cy="31" r="4.5" fill="#fff"/>
        <circle cx="31" cy="9" r="5.5" fill="#fbbf24"/>
      </svg>
      Routebook
    </header>
    <main>{% block content %}{% endblock %}</main>
  </body>
</html>
