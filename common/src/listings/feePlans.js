export const DEFAULT_FEE_TITLES = {
  session: 'Single session',
  month: 'Monthly fee',
  term: 'Term fee',
  course: 'Full course',
};

export const fillFeeTitles = (feePlans) =>
  feePlans.map((plan) => ({ ...plan, title: plan.title || DEFAULT_FEE_TITLES[plan.period] }));

/** Returns the smallest amount with its period. Of equal amounts, the first plan counts. */
export const getLowestFee = (feePlans) => {
  const [plan] = [...feePlans].sort((first, second) => first.amount - second.amount);
  return { feeFrom: plan?.amount ?? null, feePeriod: plan?.period ?? null };
};
