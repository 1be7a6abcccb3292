export const classTypes = {
  fundamentals: 'Fundamentals',
  advanced: 'Advanced',
  open_mat: 'Open Mat',
  kids: 'Kids',
  competition: 'Competition',
};

export const classTypeAbbreviations = {
  fundamentals: 'Fund',
  advanced: 'Adv',
  open_mat: 'Open',
  kids: 'Kids',
  competition: 'Comp',
};

export const classes = {
  bookedOfCapacity: '{{bookedCount}} of {{capacity}} booked',
  class: 'Class',
  classCount_one: '{{count}} class',
  classCount_other: '{{count}} classes',
  everyWeekday: 'Every {{weekday}} at {{time}}',
  finished: 'Finished',
  full: 'Class is full',
  gymTime: 'Times are shown in gym time ({{city}}).',
  inProgress: 'In progress',
  movedFrom: 'Moved from {{time}}',
  nextWeek: 'Next week',
  noneOnDay: 'No classes on this day',
  noneToday: 'No classes today',
  previousWeek: 'Previous week',
  spotsLeft_one: '{{count}} spot left',
  spotsLeft_other: '{{count}} spots left',
  waitingCount: '{{waitlistCount}} waiting',
};

export const booking = {
  attended: 'Attended',
  booked: 'Booked',
  bookedMessage: 'Can’t make it? Cancel to free the spot.',
  bookedTitle: 'You’re booked',
  bookedToast: 'Spot reserved in {{name}}',
  cancel: 'Cancel reservation',
  cancelledToast: 'Reservation cancelled',
  cancelMessage: 'The spot in {{name}} on {{date}} goes to the next person who wants it.',
  cancelTitle: 'Cancel this reservation?',
  children: 'Your children',
  joinWaitlist: 'Join waitlist',
  joinWaitlistShort: 'Waitlist',
  keep: 'Keep it',
  leaveMessage:
    'Joining the waitlist for {{name}} on {{date}} again starts from the back of the line.',
  leaveTitle: 'Leave the waitlist?',
  leaveWaitlist: 'Leave waitlist',
  leftToast: 'Left the waitlist',
  needsConnection: 'Booking needs a connection.',
  reserve: 'Reserve',
  reserveSpot: 'Reserve a spot',
  waitlistMessage: 'When a spot opens, the first in line is booked automatically.',
  waitlistPosition: 'Waitlist #{{position}}',
  waitlistTitle: 'You’re #{{position}} on the waitlist',
  waitlistToast: 'On the waitlist for {{name}}',
};

export const myTraining = {
  choose: 'Choose classes',
  chooseHint: 'Turn on the classes you usually attend. Choosing a class doesn’t reserve a spot.',
  chooseMessage: 'Pick the classes you usually attend, and My Training opens on them.',
  chooseTitle: 'Make this your week',
  chosenCount_one: '{{count}} class a week',
  chosenCount_other: '{{count}} classes a week',
  emptyGymMessage: 'Your coach hasn’t added the timetable yet. Classes will show up here.',
  emptyGymCoachMessage: 'Switch to Gym view on Home to add your timetable.',
  emptyGymTitle: 'No classes yet',
  filter: 'Classes shown',
  filterAll: 'All gym classes',
  filterMine: 'My classes',
  nextClass: 'Next: {{name}}, {{when}}',
  noneLeftMessage: 'Look ahead to plan your next session.',
  noneLeftTitle: 'Nothing more this week',
  noneOfMineToday: 'None of your classes today',
  oneOfMine: 'One of my classes',
  openTimetable: 'See the timetable and book a class',
  seeNextWeek: 'See next week',
  title: 'My Training',
};

export const classLog = {
  draftMessage: 'You started logging a session for {{date}}. Discard it to log {{name}} instead.',
  logClass: 'Log this class',
  noClass: 'No class',
  noClassHint: 'Drilling, a private lesson or another gym',
  viewLog: 'View your log',
};

export const reminders = {
  afterClass: 'Log reminders',
  afterClassBody: 'Log your rolls while they’re fresh.',
  afterClassHint: 'When a booked class ends',
  afterClassTitle: 'How was {{name}}?',
  beforeClass: 'Class reminders',
  beforeClassBody: 'Booked for {{names}}. See you on the mat!',
  beforeClassHint: 'Before each booked class',
  beforeClassTitle: '{{name}} at {{time}}',
  blocked: 'Notifications are off for Underhook. Updates still show on the bell.',
  exactAlarms: 'Get reminders on time',
  exactAlarmsHint: 'Android can delay them unless you allow “Alarms & reminders”.',
  leadTime: 'Remind me',
  leadTimeValue: '{{duration}} before',
  openSettings: 'Turn on',
};

export const classNotifications = {
  bookingRemoved: 'Your coach removed your reservation for {{name}}',
  cancelled: '{{name}} is cancelled',
  changed: '{{name}} has changed',
  childBookingRemoved: 'The coach removed {{childName}}’s reservation for {{name}}',
  childPromoted: 'A spot opened: {{childName}} is booked for {{name}}',
  moved: '{{name}} moved from {{previousTime}} to {{time}}',
  promoted: 'A spot opened: you’re booked for {{name}}',
  seriesEnded: '{{name}} on {{weekday}}s is ending',
  seriesEndedBody: 'Reservations from {{date}} on are cancelled.',
};
