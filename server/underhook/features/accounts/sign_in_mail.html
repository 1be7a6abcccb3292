<!doctype html>
<html lang="$locale">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="dark" />
    <title>$heading</title>
  </head>
  <body style="margin: 0; background: #030a17">
    <table role="presentation" width="100%" style="background: #030a17; font-family: Helvetica, Arial, sans-serif">
      <tr>
        <td align="center" style="padding: 40px 16px">
          <p style="margin: 0 0 24px; color: #ffffff; font-size: 24px; font-weight: bold; letter-spacing: 3px">UNDERHOOK</p>
          <table role="presentation" width="100%" style="max-width: 420px; background: #071a44; border: 1px solid #0a62e8; border-radius: 20px">
            <tr>
              <td align="center" style="padding: 32px 24px">
                <h1 style="margin: 0; color: #ffffff; font-size: 20px">$heading</h1>
                <p style="margin: 20px 0; color: #2cc2ff; font-size: 40px; font-weight: bold; letter-spacing: 8px">$code</p>
                <p style="margin: 0; color: #93b2dd; font-size: 15px; line-height: 22px">$instruction</p>
              </td>
            </tr>
          </table>
          <p style="margin: 24px 0 0; color: #93b2dd; font-size: 13px">$footer</p>
        </td>
      </tr>
    </table>
  </body>
</html>
