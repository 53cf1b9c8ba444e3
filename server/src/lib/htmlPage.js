import escapeHtml from 'escape-html';

const STYLES = `
  body { margin: 0; background: #FAF7F0; color: #1B2326; font: 16px/1.5 system-ui, sans-serif; }
  header { padding: 28px 16px; background: linear-gradient(135deg, #0B3C49, #14524B); color: #FFF; }
  header > *, main { max-width: 640px; margin: 0 auto; }
  header p { color: #F3C969; font-weight: 700; }
  main { padding: 4px 16px 32px; }
  h1, h2 { font-family: Georgia, serif; line-height: 1.25; }
  h1 { font-size: 26px; }
  h1 small { display: block; color: #BFE5EA; font: 16px/1.5 system-ui, sans-serif; }
  section, form { margin-top: 12px; padding: 4px 16px 16px; background: #FFF;
    border: 1px solid #E7E1D4; border-radius: 18px; }
  p[lang="en"] { color: #5C686C; }
  a { color: #17697A; }
  label { display: block; margin: 12px 0 4px; font-weight: 700; }
  input { box-sizing: border-box; width: 100%; padding: 14px; font: inherit;
    border: 1px solid #879191; border-radius: 12px; }
  button, .button { display: block; box-sizing: border-box; width: 100%; margin-top: 16px;
    padding: 14px; background: #17697A; color: #FFF; font: inherit; font-weight: 700;
    text-align: center; text-decoration: none; border: 0; border-radius: 26px; }
  button.danger { background: #B0352A; }
  [role="alert"] { padding: 12px 16px; background: #FCE7E3; color: #B0352A; border-radius: 14px; }
`;

/**
 * Wraps content in the layout of the public web pages.
 * @param {{id: string, en: string}} title
 * @param {string} contentHtml HTML in which every value is already escaped.
 */
export function renderPage(title, contentHtml) {
  return `<!doctype html>
<html lang="id">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>${escapeHtml(title.id)} · Layar Bawean</title>
    <style>${STYLES}</style>
  </head>
  <body>
    <header>
      <p>Layar Bawean</p>
      <h1>${escapeHtml(title.id)} <small lang="en">${escapeHtml(title.en)}</small></h1>
    </header>
    <main>${contentHtml}</main>
  </body>
</html>`;
}
