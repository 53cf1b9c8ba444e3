import escapeHtml from 'escape-html';
import {renderPage} from '../../lib/htmlPage.js';

const TITLE = {id: 'Hapus akun', en: 'Delete your account'};

const FORM_MESSAGES = {
  invalid_phone: [
    'Nomor HP tidak valid. Untuk nomor luar negeri, awali dengan kode negara, misalnya +60.',
    'That is not a valid mobile number. Outside Indonesia, start with the country code, such as +60.',
  ],
  rate_limited: [
    'Terlalu sering meminta kode. Pakai kode terakhir, atau coba lagi nanti.',
    'Too many codes were requested. Use the latest one, or try again later.',
  ],
  sms_unavailable: [
    'SMS belum bisa dikirim. Coba lagi.',
    'We could not send the SMS. Try again.',
  ],
  invalid_code: [
    'Kode salah. Periksa lagi SMS Anda.',
    'That code is wrong. Check the SMS.',
  ],
  code_expired: [
    'Kode kedaluwarsa. Minta kode baru.',
    'The code has expired. Request a new one.',
  ],
  too_many_attempts: [
    'Terlalu banyak percobaan. Minta kode baru.',
    'Too many attempts. Request a new code.',
  ],
};

const CONSEQUENCES_HTML = `
  <section>
    <p>Akun langsung ditutup dan pesanan yang belum dibayar dibatalkan. Data pribadi dihapus
      dalam 30 hari, atau setelah perjalanan dan refund Anda selesai. Jumlah, tanggal, dan kode
      pesanan disimpan 10 tahun untuk pembukuan. Ajukan dulu refund Anda di aplikasi.</p>
    <p lang="en">Your account closes at once and unpaid bookings are cancelled. Personal data is
      erased within 30 days, or once your trips and refunds are finished. Amounts, dates and
      booking references are kept for 10 years for accounting. Claim any refund in the app first.</p>
    <a href="privacy">Kebijakan privasi / Privacy policy</a>
  </section>`;

/** Tells whether the forms can explain a problem code. */
export const hasFormMessage = errorCode => errorCode in FORM_MESSAGES;

function renderForm(errorCode, fieldsHtml) {
  const [messageId, messageEn] = FORM_MESSAGES[errorCode] ?? [];
  const alertHtml = errorCode
    ? `<p role="alert">${messageId}<br><span lang="en">${messageEn}</span></p>`
    : '';
  return renderPage(
    TITLE,
    `${CONSEQUENCES_HTML}<form method="post">${alertHtml}${fieldsHtml}</form>`,
  );
}

export function renderPhoneForm({phone, errorCode}) {
  return renderForm(
    errorCode,
    `
    <label for="phone">Nomor HP / Mobile number</label>
    <input id="phone" name="phone" type="tel" autocomplete="tel" maxlength="40" required
      placeholder="+62 812 3456 7890" value="${escapeHtml(phone)}" ${errorCode ? 'autofocus' : ''}>
    <button>Kirim kode / Send code</button>`,
  );
}

export function renderCodeForm({phone, errorCode}) {
  return renderForm(
    errorCode,
    `
    <input name="phone" type="hidden" value="${escapeHtml(phone)}">
    <label for="code">Kode SMS / SMS code (${escapeHtml(phone)})</label>
    <input id="code" name="code" inputmode="numeric" autocomplete="one-time-code" maxlength="20"
      required autofocus>
    <button class="danger">Hapus akun saya / Delete my account</button>
    <p><a href="account-deletion">Minta kode baru / Request a new code</a></p>`,
  );
}

export function renderDeletionResult() {
  return renderPage(
    TITLE,
    `<section>
      <p>Permintaan diterima. Nomor ini tidak lagi memiliki akun Layar Bawean.</p>
      <p lang="en">Request received. This number no longer has a Layar Bawean account.</p>
    </section>`,
  );
}
