/** Returns the EmptyState props of a screen that needs a batch. `editorParams` go to BatchEditor. */
export const getNoBatchState = (navigation, message, editorParams) => ({
  icon: 'people-outline',
  title: 'Start with a batch',
  message,
  action: { title: 'Add a batch', onPress: () => navigation.navigate('BatchEditor', editorParams) },
});
