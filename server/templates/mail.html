{#- The base of every HTML mail. A template that extends it needs `language` and `heading` fields.
    Mail clients drop style sheets and SVG, hence the tables and inline styles. -#}
<!doctype html>
<html lang="{{ language.as_str() }}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>{{ heading }}</title>
</head>
<body style="margin: 0; padding: 24px 12px; background: #f2f3f8;">
  <table role="presentation" align="center" width="100%" cellpadding="0" cellspacing="0" style="max-width: 480px; color: #0a0b14; font-family: Inter, -apple-system, 'Apple SD Gothic Neo', Roboto, 'Malgun Gothic', sans-serif; font-size: 15px; line-height: 22px; word-break: keep-all;">
    <tr>
      <td style="padding: 24px 28px; border-radius: 24px 24px 0 0; background: #7c2bea; color: #ffffff; font-size: 24px; font-weight: 800; letter-spacing: -0.6px;">twofold</td>
    </tr>
    <tr>
      <td style="padding: 28px; border-radius: 0 0 24px 24px; background: #ffffff;">
        <h1 style="margin: 0 0 8px; font-size: 24px; font-weight: 800; line-height: 28px; letter-spacing: -0.6px;">{{ heading }}</h1>
        {%- block content %}{% endblock %}
      </td>
    </tr>
  </table>
</body>
</html>
