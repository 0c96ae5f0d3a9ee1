{% extends "admin/change_form.html" %}
{% load admin_urls %}

{% block pretitle %}
  {% url opts|admin_urlname:'changelist' as list_url %}
  <a class="back-link" href="{% add_preserved_filters list_url %}">‹ {{ opts.verbose_name_plural|capfirst }}</a>
{% endblock %}

{# A button runs the list's action of the same name, with its permission check, on this one row. #}
{% block object-tools %}
  {% if row_actions %}
    <form class="row-actions" method="post" action="{% url opts|admin_urlname:'changelist' %}">
      {% csrf_token %}
      <input type="hidden" name="_selected_action" value="{{ original.pk }}">
      {% for name, label in row_actions %}
        <button class="button{% if not has_change_permission %} default{% endif %}" name="action" value="{{ name }}">{{ label }}</button>
      {% endfor %}
    </form>
  {% endif %}
{% endblock %}

{% block submit_buttons_bottom %}
  {% if add or has_change_permission %}
    <div class="submit-row">
      <input type="submit" class="default" name="_save" value="{{ add|yesno:'Save and send the invitation,Save' }}">
    </div>
  {% endif %}
{% endblock %}
