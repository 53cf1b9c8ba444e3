import {renderPage} from '../../lib/htmlPage.js';

export const APP_RETURN_URL = 'layarbawean://payment';

/** The page after a card attempt. It claims no result: the app asks the server for that. */
export function renderPaymentReturnPage() {
  return renderPage(
    {id: 'Kembali ke aplikasi', en: 'Return to the app'},
    `<section>
      <p>Status pembayaran Anda ada di aplikasi.</p>
      <p lang="en">Your payment status is in the app.</p>
      <a class="button" href="${APP_RETURN_URL}">Buka / Open Layar Bawean</a>
    </section>`,
  );
}
