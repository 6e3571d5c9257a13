"""The layout of the few pages that a browser shows."""

from html import escape

from fastapi.responses import HTMLResponse

HEADERS = {
    "Content-Security-Policy": (
        "default-src 'none'; style-src 'unsafe-inline'; frame-ancestors 'none'"
    ),
    "Referrer-Policy": "no-referrer",
}

STYLE = """
:root { color-scheme: light dark; --page: #FBFAFF; --text: #1F1633; --muted: #6B5E82;
  --brand: #5B21B6; }
@media (prefers-color-scheme: dark) {
  :root { --page: #0F0D1A; --text: #E8E0F0; --muted: #A79CC0; --brand: #C4B5FD; }
}
body { margin: 0; background: var(--page); color: var(--text);
  font: 1rem/1.5 system-ui, sans-serif; }
main { max-width: 24rem; margin: 10vh auto; padding: 0 1.5rem; }
header { color: var(--brand); font-weight: 700; }
h1 { margin: 0.5rem 0; font-size: 1.625rem; line-height: 1.25; }
p { margin: 0 0 1.5rem; color: var(--muted); }
input, button { box-sizing: border-box; width: 100%; min-height: 3.25rem; margin: 0.375rem 0;
  padding: 0 1rem; border-radius: 1rem; font: inherit; }
input { border: 1px solid var(--muted); background: none; color: inherit; }
button { border: 0; background: #7C3AED; color: #FFFFFF; font-weight: 600; cursor: pointer; }
button:active { opacity: 0.8; }
button + button { background: none; color: var(--brand); }
"""


def render_page(title: str, text: str, form_html: str = "", status_code: int = 200) -> HTMLResponse:
    """`title` and `text` are escaped here; the caller escapes the values in `form_html`."""
    html = f"""<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>{escape(title)}</title>
<style>{STYLE}</style>
<main><header>Mendbook</header><h1>{escape(title)}</h1><p>{escape(text)}</p>{form_html}</main>
</html>
"""
    return HTMLResponse(html, status_code, HEADERS)
