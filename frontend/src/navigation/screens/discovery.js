export const discoveryScreens = [];
