export const saving = {
  save: 'Save',
  saved: 'Saved',
  saveItem: 'Save: {{title}}',
  removeItem: 'Remove from Saved: {{title}}',
  delete: 'Delete',
  deleteTitle: 'Delete this saved item?',
  deleteMessage: 'A deleted item cannot be restored.',
  deleteMessageWithNote: 'Your note goes with it. A deleted item cannot be restored.',
} as const;
