export const auth = {
  checkInbox: 'Check your e-mail',
  code: 'Six-digit code',
  codeResent: 'A new code is on its way.',
  codeSent: 'We sent a six-digit code to {{email}}. It works for 10 minutes.',
  email: 'E-mail address',
  explanation: 'We’ll e-mail you a six-digit code. New here? The same code gets you started.',
  invalidEmail: 'Enter a full e-mail address, like name@example.com.',
  resend: 'Send a new code',
  resendIn: 'You can ask for a new code in {{seconds}} s',
  sendCode: 'Send code',
  sessionExpired:
    'You were signed out. Anything that hasn’t synced is kept until you sign in again.',
  signIn: 'Sign in',
  tagline: 'Train. Log. Get better.',
};

export const onboarding = {
  adultsOnly: 'Accounts are for adults. A parent adds younger students to their own account.',
  create: 'Create gym',
  createMessage: 'You’ll get an invite code to share with your students and their parents.',
  createTitle: 'Open your gym',
  join: 'Join gym',
  joinMessage: 'Ask your coach for the gym’s eight-character invite code.',
  joinTitle: 'Join your team',
  role: 'I’m here as a',
  roleDescriptions: {
    student: 'Log training, book classes and study',
    coach: 'Run a gym and guide your students',
    parent: 'Follow and book for your children',
  },
  subtitle: 'Tell us who’s stepping on the mat.',
  timeZoneHint: 'Classes will be shown in {{city}} time.',
  title: 'Welcome',
  yourGym: 'Your gym',
};

export const gym = {
  codeCopied: 'Invite code copied',
  inviteCode: 'Invite code',
  inviteHint: 'Students and parents enter it to join your gym.',
  inviteMessage: 'Join {{gymName}} on Underhook with this invite code: {{inviteCode}}',
  name: 'Gym name',
  noMembersMessage: 'People appear here once they join with the gym’s invite code.',
  noMembersTitle: 'No one found',
  searchMembers: 'Search members',
};

export const account = {
  editProfile: 'Edit profile',
  language: 'Language',
  languages: { en: 'English', 'fr-CA': 'Français (Canada)' },
  name: 'Your name',
  preferences: 'Preferences',
  profile: 'Profile',
  profileSaved: 'Profile saved',
  sessionsPerWeek_one: '{{count}} session a week',
  sessionsPerWeek_other: '{{count}} sessions a week',
  settings: 'Settings',
  signOut: 'Sign out',
  signOutMessage: 'To come back, you’ll need a new code sent to {{email}}.',
  signOutTitle: 'Sign out of Underhook?',
  unsyncedWarning_one:
    '{{count}} entry hasn’t synced. It stays on this phone until you sign in here again.',
  unsyncedWarning_other:
    '{{count}} entries haven’t synced. They stay on this phone until you sign in here again.',
  version: 'Underhook {{version}}',
  view: 'View',
};

export const notifications = {
  bellWithUnread_one: 'Notifications, {{count}} unread',
  bellWithUnread_other: 'Notifications, {{count}} unread',
  emptyMessage: 'News about your classes and your gym will show up here.',
  emptyTitle: 'You’re all caught up',
  markAllRead: 'Mark all as read',
  memberJoined: '{{name}} joined your gym',
  needsUpdate: 'Update Underhook to see this notification',
  title: 'Notifications',
  unread: 'New',
};

export const gymSettings = {
  noTimeZoneMessage: 'Try your country or the nearest large city.',
  row: 'Name and time zone',
  saved: 'Gym saved',
  searchTimeZones: 'Search by city or country',
  section: 'Your gym',
  timeZone: 'Time zone',
  timeZoneHint: 'Classes keep their time on the clock: a class at {{time}} stays at {{time}}.',
  title: 'Edit gym',
};
