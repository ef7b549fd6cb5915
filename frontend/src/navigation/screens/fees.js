export const feeScreens = [];
