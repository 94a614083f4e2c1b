{% extends "mail.html" %}

{% block content %}
<p style="margin: 16px 0; padding: 16px 20px; border-radius: 16px; background: #f2eafe;">
  <span style="color: #555b73; font-size: 13px;">{{ event.brand_name }}</span><br>
  <strong style="font-size: 18px; line-height: 26px;">{{ event.title }}</strong>
</p>
<p style="margin: 0;">{{ instruction }}</p>
<a href="{{ event.share_url }}" style="display: block; margin: 24px 0; padding: 15px; border-radius: 16px; background: #7c2bea; color: #ffffff; font-size: 16px; font-weight: 700; text-align: center; text-decoration: none;">{{ action }}</a>
<p style="margin: 0; color: #555b73; font-size: 13px; line-height: 20px;">{{ warning }}</p>
{% endblock %}
