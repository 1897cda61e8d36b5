export const deletedNotes = {
  title: 'Recently deleted',
  retention: 'Deleted notes stay here for {{dayCount}} days.',
  emptyTitle: 'No deleted notes',
  remainingDays_one: '{{count}} day left',
  remainingDays_other: '{{count}} days left',
  restore: 'Restore',
  restored: 'Note restored',
  purge: 'Delete for good',
  purgeAll: 'Delete all',
  purgeTitle_one: 'Delete this note for good?',
  purgeTitle_other: 'Delete {{count}} notes for good?',
  purgeMessage: 'This can’t be undone.',
};
