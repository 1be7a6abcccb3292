export const common = {
  appName: 'Underhook',
  back: 'Back',
  cancel: 'Cancel',
  clearSearch: 'Clear search',
  close: 'Close',
  continue: 'Continue',
  copy: 'Copy',
  crashMessage: 'Your saved training is safe. Try again to keep going.',
  crashTitle: 'Something went wrong',
  decrease: 'Decrease {{label}}',
  delete: 'Delete',
  discard: 'Discard',
  discardMessage: 'What you entered won’t be saved.',
  discardTitle: 'Discard your changes?',
  done: 'Done',
  edit: 'Edit',
  increase: 'Increase {{label}}',
  keepEditing: 'Keep editing',
  loadFailed: 'Couldn’t load this',
  loading: 'Loading',
  more: 'More',
  needsConnection: 'This needs a connection. Try again when you’re back online.',
  noResults: 'Nothing matches “{{search}}”',
  offlineMessage: 'This isn’t saved on your phone yet. It will load when you reconnect.',
  offlineTitle: 'Waiting for a connection',
  refreshFailed: 'Couldn’t refresh. This may be out of date.',
  save: 'Save',
  seeAll: 'See all',
  share: 'Share',
  showLess: 'Show less',
  showMore: 'Show more',
  tryAgain: 'Try again',
};

export const format = {
  hours: '{{hours, number}} h',
  hoursAgo: '{{hours}} h ago',
  hoursAndMinutes: '{{hours, number}} h {{minutes, number(minimumIntegerDigits: 2)}}',
  justNow: 'Just now',
  lastWeek: 'Last week',
  minutes: '{{minutes}} min',
  minutesAgo: '{{minutes}} min ago',
  minuteUnit: 'min',
  number: '{{value, number}}',
  thisWeek: 'This week',
  today: 'Today',
  tomorrow: 'Tomorrow',
  yesterday: 'Yesterday',
};

export const validation = {
  outOfRange: 'Enter a whole number from {{minimum, number}} to {{maximum, number}}.',
  required: 'Fill this in to continue.',
  tooLong: 'Too long: {{length, number}} characters, and the limit is {{maxLength, number}}.',
};

export const sync = {
  offline: 'You’re offline. Showing what’s saved on this phone.',
  offlineWithPending_one: 'You’re offline. {{count}} entry will sync when you reconnect.',
  offlineWithPending_other: 'You’re offline. {{count}} entries will sync when you reconnect.',
  pending: 'Pending',
  rejected: 'Not synced',
  storageFailed: 'Couldn’t save on this phone. Free up some storage and try again.',
};

export const tabs = {
  chat: 'Chat',
  home: 'Home',
  training: 'Training',
};
