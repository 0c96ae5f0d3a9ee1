{% extends "accounts/base.html" %}

{% block title %}Password saved{% endblock %}

{% block content %}
  <h1>Password saved</h1>
  <p>Open Routebook on your phone and sign in with your new password. Work that you haven't sent yet is still there.</p>
{% endblock %}
