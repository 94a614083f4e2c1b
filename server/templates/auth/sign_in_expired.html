{% extends "page.html" %}

{% block title %}{{ language.select("Sign in", "로그인") }}{% endblock %}

{% block content %}
<h1>{{ language.select("This sign-in has expired", "로그인 시간이 지났어요") }}</h1>
<p class="muted">{{ language.select("Go back to the app and try again.", "앱으로 돌아가 다시 시도해 주세요.") }}</p>
<a class="button" href="twofold://sign-in?error=cancelled">{{ language.select("Back to Twofold", "앱으로 돌아가기") }}</a>
{% endblock %}
