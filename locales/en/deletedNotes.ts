export const deletedNotes = {
  title: 'Recently deleted',
  retention: 'Deleted notes stay here for {{dayCount}} days.',
  emptyTitle: 'No deleted notes',
  remainingDays_one: '{{count}} day left',
  remainingDays_other: '{{count}} days left',
  restore: 'Restore',
  restored: 'Note restored',
  purge: 'Delete forever',
  purgeAll: 'Delete all',
  purgeTitle_one: 'Delete this note forever?',
  purgeTitle_other: 'Delete {{count}} notes forever?',
  purgeMessage: 'This can’t be undone.',
};
