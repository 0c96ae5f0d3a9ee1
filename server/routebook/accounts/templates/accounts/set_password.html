{% extends "accounts/base.html" %}

{% block title %}{{ validlink|yesno:"Choose a password,Link expired" }}{% endblock %}

{% block content %}
  {% if validlink %}
    <h1>Choose a password</h1>
    <p>For <strong>{{ form.user.email }}</strong>. Use at least 10 characters, and nothing easy to guess.</p>
    <form method="post">
      {% csrf_token %}
      <input hidden autocomplete="username" value="{{ form.user.email }}">
      <label for="{{ form.new_password1.id_for_label }}">New password</label>
      {{ form.new_password1 }}
      {{ form.new_password1.errors }}
      <label for="{{ form.new_password2.id_for_label }}">Repeat the password</label>
      {{ form.new_password2 }}
      {{ form.new_password2.errors }}
      <button type="submit">Save password</button>
    </form>
  {% else %}
    <h1>This link no longer works</h1>
    <p>It has expired or was already used. Ask for a new one on the app's sign-in screen, or ask your office to invite you again.</p>
  {% endif %}
{% endblock %}
