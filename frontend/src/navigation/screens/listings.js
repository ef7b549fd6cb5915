export const listingScreens = [];
