{% extends "admin/login.html" %}

{% block title %}Sign in · {{ site_title }}{% endblock %}

{% block content %}
  <h1>Sign in</h1>
  {% for error in form.non_field_errors %}<p class="errornote" role="alert">{{ error }}</p>{% endfor %}
  {% if user.is_authenticated %}
    <p class="errornote">{{ username }} is not an administrator. Sign in with another account.</p>
  {% endif %}
  <form action="{{ app_path }}" method="post" id="login-form">
    {% csrf_token %}
    <input type="hidden" name="next" value="{{ next }}">
    {% for field in form %}
      <div class="form-row">
        <label for="{{ field.id_for_label }}">{{ field.label }}</label>
        {{ field }} {{ field.errors }}
      </div>
    {% endfor %}
    <input type="submit" class="default" value="Sign in">
  </form>
  <p class="hint">Forgot your password? Use “Forgot your password?” in the app, or ask another administrator for a link.</p>
{% endblock %}
