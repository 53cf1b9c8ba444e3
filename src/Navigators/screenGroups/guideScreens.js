export const GUIDE_SCREENS = {};
