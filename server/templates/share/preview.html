{% extends "page.html" %}

{% block title -%}
  {% if let Some(preview) = preview -%}
    {{ preview.title }}
  {%- else -%}
    {{ language.select("No longer available", "더 이상 볼 수 없어요") }}
  {%- endif %}
{%- endblock %}

{% block head %}
  {%- if let Some(preview) = preview %}
  <meta property="og:site_name" content="Twofold">
  <meta property="og:type" content="website">
  <meta property="og:title" content="{{ preview.title }}">
  <meta property="og:description" content="{{ preview.description }}">
  {%- if let Some(image) = preview.image %}
  <meta property="og:image" content="{{ image.url }}">
  <meta property="og:image:width" content="{{ image.width }}">
  <meta property="og:image:height" content="{{ image.height }}">
  <meta name="twitter:card" content="summary_large_image">
  <style>.hero { max-height: 56vh; object-fit: cover; }</style>
  {%- endif %}
  {%- endif %}
{%- endblock %}

{% block content %}
  {%- if let Some(preview) = preview %}
    {%- if let Some(image) = preview.image %}
    <img class="hero" src="{{ image.url }}" width="{{ image.width }}" height="{{ image.height }}" alt="">
    {%- endif %}
    <h1>{{ preview.title }}</h1>
    <p class="muted">{{ preview.description }}</p>
    <a class="button" href="twofold://{{ preview.app_path }}">{{ language.select("Open in Twofold", "Twofold 앱에서 보기") }}</a>
  {%- else %}
    <h1>{{ language.select("No longer available", "더 이상 볼 수 없어요") }}</h1>
    <p class="muted">{{ language.select("It may have been removed or hidden.", "삭제되었거나 숨겨진 콘텐츠예요.") }}</p>
    <a class="button" href="twofold://">{{ language.select("Open Twofold", "Twofold 앱 열기") }}</a>
  {%- endif %}
{%- endblock %}
