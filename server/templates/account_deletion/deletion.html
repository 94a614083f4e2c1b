{% extends "legal/layout.html" %}

{% block title %}{{ language.select("Delete your account", "회원 탈퇴") }}{% endblock %}

{% block head %}
<style>
  form { margin: 24px 0 0; }
  label { display: block; margin-bottom: 8px; font-size: 13px; font-weight: 700; }
  input { width: 100%; height: 52px; padding: 0 16px; border: 1px solid var(--text-secondary); border-radius: 12px; background: var(--background); color: inherit; font: inherit; }
  button { width: 100%; min-height: 44px; border: 0; background: none; color: var(--accent-text); font: inherit; font-weight: 700; cursor: pointer; }
  button.button { margin-top: 16px; }
  button.destructive { background: #d0263b; }
  .error { margin: 8px 0 0; color: light-dark(#d0263b, #ff7a88); font-size: 14px; }
</style>
{% endblock %}

{% block content %}
{%- match step %}
{%- when PageStep::EnterEmail %}
<h1>{{ language.select("Delete your account", "회원 탈퇴") }}</h1>
<p class="muted">{{ language.select("Enter the email address of your Twofold account. We'll send a code to check that it's you.", "Twofold에 가입한 이메일 주소를 입력해 주세요. 본인 확인을 위해 인증 코드를 보내 드려요.") }}</p>
<form method="post" action="?language={{ language.as_str() }}">
  <label for="email">{{ language.select("Email", "이메일") }}</label>
  <input id="email" name="email" type="email" value="{{ email }}" autocomplete="email" aria-describedby="error" required>
  {%- include "account_deletion/error.html" %}
  <button class="button">{{ language.select("Send code", "인증 코드 받기") }}</button>
</form>
{%- include "account_deletion/consequences.html" %}
{%- when PageStep::EnterCode %}
<h1>{{ language.select("Enter your code", "인증 코드를 입력해 주세요") }}</h1>
<p class="muted">{{ language.select("We sent a 6-digit code to this address. Deleting can't be undone.", "아래 주소로 6자리 코드를 보냈어요. 탈퇴하면 되돌릴 수 없어요.") }}</p>
<p><strong>{{ email }}</strong></p>
<form method="post" action="?language={{ language.as_str() }}">
  <input name="email" type="hidden" value="{{ email }}">
  <label for="code">{{ language.select("6-digit code", "6자리 코드") }}</label>
  <input id="code" name="code" inputmode="numeric" autocomplete="one-time-code" aria-describedby="error" required autofocus>
  {%- include "account_deletion/error.html" %}
  <button class="button destructive">{{ language.select("Delete my account", "탈퇴하기") }}</button>
</form>
<form method="post" action="?language={{ language.as_str() }}">
  <button name="email" value="{{ email }}">{{ language.select("Send a new code", "코드 다시 받기") }}</button>
</form>
{%- include "account_deletion/consequences.html" %}
{%- when PageStep::Deleted %}
<h1>{{ language.select("Your account is deleted", "탈퇴가 완료됐어요") }}</h1>
<p class="muted">{{ language.select("You're signed out everywhere, and your posts and photos are being removed. Thank you for being part of Twofold.", "모든 기기에서 로그아웃됐고, 게시물과 사진도 곧 삭제돼요. 그동안 Twofold와 함께해 주셔서 고마워요.") }}</p>
{%- when PageStep::NoAccount %}
<h1>{{ language.select("No account uses this address", "이 주소로 가입한 계정이 없어요") }}</h1>
<p class="muted">{{ language.select("It may already be deleted. If you joined with a social account that shared no email address, delete it in the app's Settings, or contact us.", "이미 탈퇴했을 수도 있어요. 이메일을 제공하지 않은 소셜 계정으로 가입했다면 앱의 설정에서 탈퇴하거나 고객센터로 문의해 주세요.") }}</p>
<a class="button" href="?language={{ language.as_str() }}">{{ language.select("Try another address", "다른 주소 입력하기") }}</a>
{%- endmatch %}
{% endblock %}
