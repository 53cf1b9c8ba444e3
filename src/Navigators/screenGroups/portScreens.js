export const PORT_SCREENS = {};
