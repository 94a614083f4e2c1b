{%- if let Some(message) = error %}
<p id="error" class="error" role="alert">{{ message }}</p>
{%- endif %}
