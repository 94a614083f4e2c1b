{% extends "legal/layout.html" %}

{% block title %}{{ document.title }}{% endblock %}

{% block content %}
<h1>{{ document.title }}</h1>
<p class="muted">{{ document.subtitle }}</p>
{%- for section in document.sections %}
<h2>{{ section.heading }}</h2>
{%- for paragraph in section.paragraphs %}
<p>{{ paragraph }}</p>
{%- endfor %}
{%- if !section.list_items.is_empty() %}
<ul>
  {%- for list_item in section.list_items %}
  <li>{{ list_item }}</li>
  {%- endfor %}
</ul>
{%- endif %}
{%- endfor %}
<dl>
  {%- for detail in document.operator_details %}
  <dt>{{ detail.label }}</dt>
  <dd>{{ detail.value }}</dd>
  {%- endfor %}
</dl>
{% endblock %}
