export const CHECKOUT_SCREENS = {};
