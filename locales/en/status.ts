export const status = {
  loading: 'Loading',
  loadFailed: 'Nothing has been deleted. Try again, or restart the app.',
  writeFailed: 'Couldn’t save. Free up some storage before closing the app.',
  retryWrite: 'Retry',
  unreadableRecords_one: '{{count}} saved item couldn’t be read. It was skipped, not deleted.',
  unreadableRecords_other:
    '{{count}} saved items couldn’t be read. They were skipped, not deleted.',
  notFoundTitle: 'Page not found',
  notFoundMessage: 'This link doesn’t lead anywhere in Kazunote.',
  crashTitle: 'Something went wrong',
  crashMessage: 'This screen had to close. Your notes are still here.',
  backToNotes: 'Back to notes',
};
