import {
  buildPassengers,
  insertTraveller,
} from '../../server/test/support/factories.js';

export const getPayButton = ({app, t}) =>
  app.getButton(new RegExp(`^${t('checkout.pay', {amount: 'Rp'})}`));

/** Types one passenger into the open form. */
export async function fillPassenger({app, t}, {fullName, idNumber}) {
  await app.getField(t('passengers.fullName')).fill(fullName);
  await app.getField(t('passengers.idNumber')).fill(idNumber);
}

/** Types each passenger and presses Continue, which ends on Checkout. */
export async function submitPassengers({app, t}, passengers) {
  for (const [index, passenger] of passengers.entries()) {
    await app
      .getByRole('heading', t('passengers.numbered', {number: index + 1}))
      .waitFor();
    await fillPassenger({app, t}, passenger);
    await app.getButton(t('common.continue')).click();
  }
}

/** Takes a new traveller from the search of 12 January to Checkout, for two at 09:00. Returns them. */
export async function openCheckout({app, t}, mode = 'ferry') {
  const traveller = await insertTraveller();
  await app.launchApp({user: traveller});
  await app.openScreen('DepartureSearch', {mode, date: '2027-01-12', pax: 2});
  await app
    .getButton(`${t('common.book')} ${t('trip.classes.executive')} 09:00`)
    .click();
  await submitPassengers({app, t}, buildPassengers(2));
  return traveller;
}

/** @param {'Accept' | 'Decline' | 'Abandon'} outcome A button of the simulator's card page. */
export async function chooseCardOutcome({page}, outcome) {
  const browser = page.getByTitle('In-app browser');
  await browser.contentFrame().getByRole('button', {name: outcome}).click();
  await browser.waitFor({state: 'detached'});
}
