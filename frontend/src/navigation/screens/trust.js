export const trustScreens = [];
