export const data = {
  backup: {
    title: 'Back up',
    description: 'Notes, templates and settings',
    failureTitle: 'Couldn’t back up',
  },
  restore: {
    title: 'Restore from backup',
    description: 'Keeps your current notes',
    failureTitle: 'Couldn’t restore',
  },
  import: {
    title: 'Import a text file',
    description: 'A .txt file becomes a note',
    failureTitle: 'Couldn’t import',
  },
  preview: {
    title: 'Restore this backup?',
    added: '{{itemCount, number}} to add',
    changed: '{{itemCount, number}} to change',
    message:
      'Your notes and the settings you changed are kept. If a note differs, you get both versions.',
    confirm: 'Restore',
    noChangeTitle: 'Nothing to add',
    noChangeMessage: 'Everything in this backup is already on this device.',
  },
  restored: 'Backup restored',
  shareFailed: 'The file couldn’t be saved or shared. Check your free storage and try again.',
  readFailed: 'The file couldn’t be opened. Download it to this device and try again.',
  fileErrors: {
    tooLarge: 'The file is over the limit of {{megabytes}} MB.',
    notUtf8: 'This file isn’t UTF-8 text. Save it as UTF-8 and try again.',
    empty: 'This file is empty. Choose another one.',
    notBackup:
      'This file isn’t a Kazunote backup. Look for a name that starts with “kazunote-backup”.',
    truncated: 'This backup is incomplete. Copy or download it again.',
    newerVersion: 'This backup is from a newer version of Kazunote. Update the app and try again.',
    damaged: 'This backup is damaged. Choose another one.',
    notLoaded: 'The data on this device couldn’t be loaded. Restart the app and try again.',
  },
};
