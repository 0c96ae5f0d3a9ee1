{% extends "admin/base.html" %}
{% load static %}

{% block title %}{{ title }} · {{ site_title }}{% endblock %}

{# theme.css follows the system's light or dark mode. #}
{% block dark-mode-vars %}{% endblock %}

{# This block comes after every style sheet of the admin. #}
{% block responsive %}
  {{ block.super }}
  <link rel="icon" href="{% static 'back_office/logo.svg' %}">
  <link rel="stylesheet" href="{% static 'back_office/theme.css' %}">
  <link rel="stylesheet" href="{% static 'back_office/layout.css' %}">
  <link rel="stylesheet" href="{% static 'back_office/lists.css' %}">
  <link rel="stylesheet" href="{% static 'back_office/forms.css' %}">
  <link rel="stylesheet" href="{% static 'back_office/overview.css' %}">
{% endblock %}

{% block branding %}
  <a class="brand" href="{% url 'admin:index' %}">
    <img src="{% static 'back_office/logo.svg' %}" alt="" width="32" height="32">
    {{ site_header }} <span>Back office</span>
  </a>
{% endblock %}

{% block usertools %}
  {% if has_permission %}
    <div id="user-tools">
      <strong>{{ user.name }}</strong>
      <a href="{% url 'admin:password_change' %}">Change password</a>
      <form id="logout-form" method="post" action="{% url 'admin:logout' %}">
        {% csrf_token %}
        <button type="submit">Sign out</button>
      </form>
    </div>
  {% endif %}
{% endblock %}

{% block nav-breadcrumbs %}{% endblock %}

{% block nav-sidebar %}
  {% url 'admin:index' as overview_url %}
  <nav class="sidebar" aria-label="Pages">
    <a href="{{ overview_url }}"{% if request.path == overview_url %} aria-current="page"{% endif %}>Overview</a>
    {% for section in navigation %}
      {% if section.links %}<h2>{{ section.title }}</h2>{% endif %}
      {% for link in section.links %}
        <a href="{{ link.url }}"{% if link.is_current %} aria-current="page"{% endif %}>{{ link.name }}</a>
      {% endfor %}
    {% endfor %}
  </nav>
{% endblock %}
