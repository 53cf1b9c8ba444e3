const POLL_INTERVAL_MS = 1_000;
const VISIBLE_DURATION_MS = 20_000;

/** Shows each new SMS of the development server, outside the app's own view. */
export async function startSmsPanel(apiUrl) {
  const panel = Object.assign(document.createElement('aside'), {
    className: 'sms-panel',
    hidden: true,
  });
  document.documentElement.append(panel);
  let hideTimer;

  async function fetchLatestText() {
    const response = await fetch(`${apiUrl}/dev/sms`).catch(() => null);
    const sms = await response?.json();
    return sms ? `SMS to ${sms.phone}: ${sms.text}` : '';
  }

  panel.textContent = await fetchLatestText();
  setInterval(async () => {
    const text = await fetchLatestText();
    if (text && text !== panel.textContent) {
      Object.assign(panel, {textContent: text, hidden: false});
      clearTimeout(hideTimer);
      hideTimer = setTimeout(() => (panel.hidden = true), VISIBLE_DURATION_MS);
    }
  }, POLL_INTERVAL_MS);
}
