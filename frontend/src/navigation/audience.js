/** @returns {'guest' | 'onboarding' | 'learner' | 'provider' | 'admin'} whose screens to show */
export const getAudience = (user) => {
  if (!user) return 'guest';
  return user.role && user.name ? user.role : 'onboarding';
};
