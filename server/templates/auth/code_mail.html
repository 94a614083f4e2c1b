{% extends "mail.html" %}

{% block content %}
<p style="margin: 0;">{{ instruction }}</p>
<p style="margin: 24px 0; padding: 20px 0 20px 8px; border-radius: 16px; background: #f2eafe; color: #7c2bea; font-size: 36px; font-weight: 800; line-height: 44px; letter-spacing: 8px; text-align: center;">{{ code }}</p>
<p style="margin: 0; color: #555b73; font-size: 13px; line-height: 20px;">{{ warning }}</p>
{% endblock %}
