<a href="{{ url }}" style="display:inline-block;padding:14px 24px;border-radius:14px;background:#1344FF;color:#FFFFFF;font-weight:600;text-decoration:none;">{{ label }}</a>
