export const assistant = {
  clear: 'Clear conversation',
  clearMessage:
    'Your questions and the assistant’s answers are deleted. Your training log is not affected.',
  clearTitle: 'Clear this conversation?',
  emptyMessage:
    'It knows your recent sessions, your focus and your coach’s material. It can be wrong, and it can’t assess injuries.',
  emptyTitle: 'Your corner between classes',
  generating: 'Reading your training…',
  needsConnection: 'Assistant needs a connection.',
  placeholder: 'Ask about your training',
  retry: 'Retry',
  source_zero: 'No sessions logged yet',
  source_one: 'From your last session',
  source_other: 'From your last {{count}} sessions',
  suggestions: {
    drill: 'What should I drill next?',
    week: 'Review my week',
    focus: 'Help me with my focus',
  },
  unavailableMessage: 'Feedback still points you to your coach’s material after every session.',
  unavailableTitle: 'The assistant isn’t switched on here',
};

export const feedback = {
  advice: 'Advice written by AI',
  awaitingSync: 'It arrives once this session has synced.',
  emptyMessage: 'Each session gets feedback that points to your coach’s videos, games and paths.',
  focusTitle: 'Your focus',
  generating: 'Writing your advice…',
  getAdvice: 'Get written advice',
  materialTypes: { video: 'Watch', game: 'Play', path_step: 'Study' },
  noMaterial: 'Your coach hasn’t added material on this yet. Ask about it at your next class.',
  noMaterialTitle: 'Nothing to study yet',
  noTags:
    'Tag what went well or what you struggled with, and you’ll be pointed to your coach’s material.',
  reasons: {
    struggle: 'You struggled with {{system}}',
    focus: 'Your focus: {{system}}',
    strength: 'Build on your {{system}}',
  },
  title: 'Feedback',
  viewSession: 'View session',
};

export const consent = {
  agree: 'Agree',
  decline: 'Not now',
  message:
    'Answers and written advice come from an AI model. You can withdraw your consent in Settings at any time.',
  neverSent: 'E-mail addresses, the partner names on your rolls, and your children’s profiles',
  neverSentTitle: 'Never sent',
  sent: 'Your questions, sessions and their notes, focus and path progress',
  sentTitle: 'Sent to the model',
  setting: 'Share training with the AI',
  settingHint: 'For the assistant and written advice',
  title: 'Share your training with the AI?',
};
