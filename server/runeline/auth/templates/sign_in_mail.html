{#- Mail clients need tables and inline styles. The mail loads nothing and links nowhere. -#}
{%- set font = "font-family: Figtree, -apple-system, Segoe UI, Roboto, Arial, sans-serif" -%}
<!doctype html>
<html lang="{{ language }}">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <meta name="format-detection" content="telephone=no" />
    <title>{{ subject }}</title>
    <style>
      @media (prefers-color-scheme: dark) {
        .page { background: #0f1514 !important; }
        .card { background: #1a2221 !important; }
        .code { background: #153b36 !important; }
        .accent { color: #62d9c4 !important; }
        .primary { color: #f1f4f2 !important; }
        .secondary { color: #b0bbb7 !important; }
      }
    </style>
  </head>
  <body class="page" style="margin: 0; background: #f6f4ef">
    <table class="page" role="presentation" width="100%" style="background: #f6f4ef">
      <tr>
        <td align="center" style="padding: 32px 16px">
          <table role="presentation" width="100%" cellspacing="0" style="max-width: 440px; {{ font }}">
            <tr>
              <td class="accent" style="padding: 0 24px 16px; color: #0a6359; font-size: 22px; font-weight: 700">
                Runeline
              </td>
            </tr>
            <tr>
              <td class="card" style="padding: 24px; border-radius: 16px; background: #ffffff">
                <h1 class="primary" style="margin: 0 0 8px; color: #18211f; font-size: 22px; line-height: 28px">
                  {{ text.heading }}
                </h1>
                <p class="primary" style="margin: 0; color: #18211f; font-size: 16px; line-height: 22px">
                  {{ text.instruction }}
                </p>
                <p
                  class="code accent"
                  style="margin: 24px 0; padding: 16px 0 16px 8px; border-radius: 12px; background: #dceeea;
                    color: #0a6359; font-size: 36px; font-weight: 700; line-height: 44px;
                    letter-spacing: 8px; text-align: center"
                >{{ code }}</p>
                <p class="secondary" style="margin: 0; color: #525c59; font-size: 14px; line-height: 20px">
                  {{ validity }}
                </p>
              </td>
            </tr>
            <tr>
              <td class="secondary" style="padding: 16px 24px 0; color: #525c59; font-size: 14px; line-height: 20px">
                {{ text.footer }}
              </td>
            </tr>
          </table>
        </td>
      </tr>
    </table>
  </body>
</html>
