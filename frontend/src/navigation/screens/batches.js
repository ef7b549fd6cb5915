export const batchScreens = [];
