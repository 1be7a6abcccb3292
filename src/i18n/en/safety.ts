export const accountData = {
  export: 'Export my data',
  exportHint: 'One file with everything you’ve logged and written',
  exporting: 'Preparing your file',
  exportUnsynced_one: 'Leaves out {{count}} entry that hasn’t synced yet',
  exportUnsynced_other: 'Leaves out {{count}} entries that haven’t synced yet',
  title: 'Your account',
};

export const leaveGym = {
  action: 'Leave gym',
  confirm: 'Leave this gym',
  kept: 'You keep your training log, XP and streak.',
  keptByParent: 'You keep your children’s profiles, your training log and your XP.',
  message:
    'Your upcoming bookings are cancelled, and you leave the gym’s chats. Classroom access that your coach gave you ends. You’ll need an invite code to join this gym or another.',
  title: 'Leave {{gymName}}?',
};

export const returningUser = {
  reasons: {
    gym_closed: '{{gymName}} has closed on Underhook. Join another gym with its invite code.',
    left: 'You left {{gymName}}. Join another gym with its invite code.',
    removed: 'The coach of {{gymName}} ended your membership. Join a gym with its invite code.',
  },
  sessions_one: 'session',
  sessions_other: 'sessions',
  title: 'Find your next gym',
  xp: 'XP',
};

export const deleteAccount = {
  action: 'Delete my account',
  bookings: 'Bookings and attendance',
  bookingsDetail: 'Your upcoming spots go to the next in line',
  cancel: 'Keep my account',
  children_one: 'Your child’s profile',
  children_other: 'Your {{count}} children’s profiles',
  childrenDetail: 'With belts, bookings and attendance',
  confirm: 'Delete permanently',
  confirmCoachTitle: 'Delete your account and close {{gymName}}?',
  confirmMessage:
    'Everything saved under {{email}} is deleted now, with its drafts on this phone. This can’t be undone.',
  confirmTitle: 'Delete your account?',
  content: 'Everything you’ve shared',
  contentDetail: 'Messages, posts, check-ins, photos and videos',
  done: 'Your account and its data were deleted.',
  gymCloses: '{{gymName}} will close',
  gymContent:
    'Its schedule, chats, library, paths and classroom are deleted, and subscribers lose access. Games that a partner gym has used stay with that gym.',
  gymMembers:
    'Members keep their logs, XP, streaks and children’s profiles, and are asked to join another gym.',
  introduction: 'Deleting your account is immediate and permanent. Here is what goes with it.',
  keepCopy: 'Keep a copy first',
  members_one: 'member',
  members_other: 'members',
  storeSubscription:
    'Deleting your account doesn’t stop subscription payments. Cancel them in the App Store or Google Play first.',
  subscribers_one: 'subscriber',
  subscribers_other: 'subscribers',
  title: 'Delete account',
  training: 'Profile and training log',
  trainingDetail_one: '{{count}} session and {{xp}} XP',
  trainingDetail_other: '{{count}} sessions and {{xp}} XP',
  videos_one: 'video',
  videos_other: 'videos',
};

export const report = {
  actions: {
    advice: 'Report advice',
    assistant_answer: 'Report answer',
    challenge_entry: 'Report entry',
    message: 'Report message',
    post: 'Report post',
    reply: 'Report reply',
  },
  coachOnly: 'If the coach wrote it, no one else gets your report.',
  escalation:
    'If the coach wrote it, the people who run this service get it too, with your name and e-mail address.',
  generatedPrivacy:
    'Your coach gets a copy of this text with your name. Your questions to the assistant stay private.',
  note: 'Details (optional)',
  privacy:
    'The coach gets your report with a copy of this content only. Its author isn’t shown your name.',
  reason: 'What’s wrong with it?',
  reasonRequired: 'Choose a reason.',
  reasons: {
    harassment: 'Harassment or hate',
    inappropriate: 'Inappropriate',
    other: 'Something else',
    spam: 'Spam',
    unsafe: 'Unsafe or false',
  },
  send: 'Send report',
  sent: 'Report sent. Thank you.',
};

export const reportQueue = {
  dismiss: {
    action: 'Dismiss',
    confirm: 'Dismiss report',
    done: 'Report dismissed',
    message: 'The content stays where it is, and every report about it leaves your queue.',
    title: 'Dismiss this report?',
  },
  emptyMessage:
    'When someone reports a post, message, entry or assistant answer, you’ll review it here.',
  emptyTitle: 'Nothing to review',
  kinds: {
    advice: 'Advice on a session',
    assistant_answer: 'Assistant answer',
    challenge_entry: 'Challenge entry',
    message: 'Chat message',
    post: 'Discussion post',
    reply: 'Discussion reply',
  },
  notification: 'A new report needs your review',
  openCount_one: '{{count}} report to review',
  openCount_other: '{{count}} reports to review',
  remove: {
    action: 'Remove',
    confirm: 'Remove content',
    done: 'Content removed',
    messages: {
      advice: 'The advice is deleted. The session stays in the member’s log.',
      assistant_answer: 'The answer and its question are deleted from the member’s conversation.',
      challenge_entry: 'The entry by {{name}} is deleted, with the XP it earned.',
      message: 'The message from {{name}} is deleted for everyone in the chat.',
      post: 'The post by {{name}} is deleted for everyone, with its replies.',
      reply: 'The reply by {{name}} is deleted for everyone.',
    },
    title: 'Remove this content?',
  },
  reportedAnonymously: 'Reported by a member',
  reportedBy: 'Reported by {{name}}',
  title: 'Reports',
};
