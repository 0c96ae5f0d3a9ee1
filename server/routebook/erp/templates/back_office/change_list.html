{% extends "admin/change_list.html" %}
{% load admin_list %}

{% block content_subtitle %}
  {% if cl.model_admin.description %}<p class="lead">{{ cl.model_admin.description }}</p>{% endif %}
{% endblock %}

{# The filters sit beside the search box, which leaves the full width to the table. #}
{% block search %}
  {% if cl.search_fields or cl.has_filters %}
    <div class="list-tools">
      {% if cl.search_fields %}
        <form method="get" role="search">
          <input type="search" name="q" value="{{ cl.query }}" placeholder="Search" aria-label="Search {{ cl.opts.verbose_name_plural }}">
          {% for name, value in cl.params.items %}
            {% if name != "q" %}<input type="hidden" name="{{ name }}" value="{{ value }}">{% endif %}
          {% endfor %}
        </form>
      {% endif %}
      {% for spec in cl.filter_specs %}{% admin_list_filter cl spec %}{% endfor %}
      {% if cl.query or cl.has_active_filters %}<a href="?">Clear</a>{% endif %}
    </div>
  {% endif %}
{% endblock %}

{% block filters %}{% endblock %}

{% block result_list %}
  {% if cl.result_count %}
    {{ block.super }}
  {% elif cl.query or cl.has_active_filters %}
    <p class="empty">Nothing matches. <a href="?">Show all</a></p>
  {% else %}
    <p class="empty">{{ cl.model_admin.empty_message }}</p>
  {% endif %}
{% endblock %}

{% block pagination %}{% if cl.result_count %}{{ block.super }}{% endif %}{% endblock %}
