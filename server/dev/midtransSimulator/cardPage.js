import {renderPage} from '../../src/lib/htmlPage.js';

export const ACCEPTED_CARD_NUMBER = '4811 1111 1111 1114';
const DECLINED_CARD_NUMBER = '4911 1111 1111 1113';

export function renderCardPage({amountIdr}) {
  return renderPage(
    {id: 'Simulator pembayaran kartu', en: 'Card payment simulator'},
    `<form method="post">
      <h2>Rp${amountIdr.toLocaleString('en')}</h2>
      <p>No money moves. Choose what the card issuer does.</p>
      <button name="cardNumber" value="${ACCEPTED_CARD_NUMBER}">Accept ${ACCEPTED_CARD_NUMBER}</button>
      <button name="cardNumber" value="${DECLINED_CARD_NUMBER}" class="danger">Decline ${DECLINED_CARD_NUMBER}</button>
      <button name="cardNumber" value="" style="background: #5C686C">Abandon the payment</button>
    </form>`,
  );
}
