{% extends "page.html" %}

{% block navigation %}
<nav><a href="?language=ko" lang="ko">한국어</a> · <a href="?language=en" lang="en">English</a></nav>
{% endblock %}

{% block footer %}
<footer>
  <a href="/legal/terms?language={{ language.as_str() }}">{{ language.select("Terms of Service", "이용약관") }}</a>
  <a href="/legal/privacy?language={{ language.as_str() }}">{{ language.select("Privacy Policy", "개인정보 처리방침") }}</a>
  <a href="/legal/community?language={{ language.as_str() }}">{{ language.select("Community Rules", "커뮤니티 운영정책") }}</a>
  <a href="/legal/reviews?language={{ language.as_str() }}">{{ language.select("Review Rules", "후기 운영정책") }}</a>
  <a href="/legal/contact?language={{ language.as_str() }}">{{ language.select("Contact us", "고객센터") }}</a>
  <a href="/account-deletion?language={{ language.as_str() }}">{{ language.select("Delete your account", "회원 탈퇴") }}</a>
</footer>
{% endblock %}
