export const leadScreens = [];
