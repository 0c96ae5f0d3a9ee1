{% extends "admin/base_site.html" %}

{% block content_title %}<h1>{{ company.name|default:"Overview" }}</h1>{% endblock %}

{% block content %}
  <section class="card link-status link-status-{% if failures %}danger{% elif last_run %}success{% else %}info{% endif %}">
    <span class="status-icon" aria-hidden="true">{% if failures %}!{% elif last_run %}✓{% else %}…{% endif %}</span>
    <div class="status-text">
      {% if failures %}
        <h2>The ERP link is failing</h2>
        {% for failure in failures %}
          <p><strong>{{ failure.activity }} has been failing for {{ failure.since|timesince }}.</strong> {{ failure.message }}</p>
        {% endfor %}
        <p>Sellers can keep working. What they upload is kept and sent when the link is back.</p>
      {% elif last_run %}
        <h2>The ERP link is working</h2>
        <p>{{ connector_label }} · last checked at {{ last_run.finished_at|time:"H:i T" }}</p>
      {% else %}
        <h2>No exchange has finished yet</h2>
        <p>The first import brings the sellers, customers and products. Then add a user for each seller.</p>
      {% endif %}
    </div>
    {% if perms.erp.change_linkstate %}
      <form method="post" action="{% url 'admin:start_exchange' %}">
        {% csrf_token %}
        <button class="button" name="full">Import everything</button>
        <button class="button default">Exchange now</button>
      </form>
    {% endif %}
  </section>

  <div class="figures">
    <a class="card" href="{% url 'admin:erp_exchangerun_changelist' %}">
      <strong>{{ company.erp_imported_at|date:"j M, H:i"|default:"Never" }}</strong> ERP data refreshed
    </a>
    <a class="card" href="{% url 'admin:erp_outboxentry_changelist' %}?state__exact=pending">
      <strong>{{ pending_count|floatformat:"g" }}</strong> Waiting to be sent
    </a>
    <a class="card" href="{% url 'admin:erp_outboxentry_changelist' %}?state__exact=delivered">
      <strong>{{ delivered_count|floatformat:"g" }}</strong> Waiting for an answer
    </a>
    <a class="card" href="{% url 'admin:accounts_devicetoken_changelist' %}">
      <strong>{{ device_count|floatformat:"g" }}</strong> Phones synced in a day
    </a>
  </div>

  <section class="card">
    <h2>Needs your attention</h2>
    {% for notice in notices %}
      <a class="notice" href="{{ notice.url }}">
        <span class="status-icon" aria-hidden="true">!</span>
        <span><strong>{{ notice.title }}</strong> {{ notice.advice }}</span>
        <span class="notice-action">Review ›</span>
      </a>
    {% empty %}
      <p>Nothing is overdue, held or skipped.</p>
    {% endfor %}
  </section>

  {% if recent_runs %}
    <section class="card">
      <h2>Latest exchanges with changes <a href="{% url 'admin:erp_exchangerun_changelist' %}">See all</a></h2>
      {{ recent_runs }}
    </section>
  {% endif %}
{% endblock %}
