export const assistant = {
  clear: 'Effacer la conversation',
  clearMessage:
    'Vos questions et les réponses de l’assistant seront supprimées. Votre journal reste intact.',
  clearTitle: 'Effacer cette conversation?',
  emptyMessage:
    'Il connaît vos séances récentes, votre thème et le matériel de votre coach. Il peut se tromper et n’évalue pas les blessures.',
  emptyTitle: 'Dans votre coin entre les cours',
  generating: 'Lecture de vos séances…',
  needsConnection: 'L’assistant a besoin d’une connexion.',
  placeholder: 'Posez votre question',
  retry: 'Réessayer',
  source_zero: 'Aucune séance notée',
  source_one: 'D’après votre dernière séance',
  source_other: 'D’après vos {{count}} dernières séances',
  suggestions: {
    drill: 'Que travailler maintenant?',
    week: 'Revoir ma semaine',
    focus: 'M’aider avec mon thème',
  },
  unavailableMessage:
    'Les conseils vous dirigent quand même vers le matériel de votre coach après chaque séance.',
  unavailableTitle: 'L’assistant n’est pas activé ici',
};

export const feedback = {
  advice: 'Conseil rédigé par l’IA',
  awaitingSync: 'Ils arriveront une fois la séance synchronisée.',
  emptyMessage: 'Chaque séance vous dirige vers les vidéos, jeux et parcours de votre coach.',
  focusTitle: 'Votre thème',
  generating: 'Rédaction de votre conseil…',
  getAdvice: 'Obtenir un conseil écrit',
  materialTypes: { video: 'À regarder', game: 'À jouer', path_step: 'À étudier' },
  noMaterial:
    'Votre coach n’a pas encore de matériel sur ce sujet. Parlez-lui-en au prochain cours.',
  noMaterialTitle: 'Rien à étudier pour l’instant',
  noTags: 'Indiquez vos réussites ou vos difficultés pour recevoir le matériel de votre coach.',
  reasons: {
    struggle: 'Difficulté : {{system}}',
    focus: 'Votre thème : {{system}}',
    strength: 'À consolider : {{system}}',
  },
  title: 'Conseils',
  viewSession: 'Voir la séance',
};

export const consent = {
  agree: 'Accepter',
  decline: 'Pas maintenant',
  message:
    'Les réponses et les conseils écrits proviennent d’un modèle d’IA. Vous pouvez retirer votre consentement en tout temps dans les réglages.',
  neverSent:
    'Les adresses courriel, les noms des partenaires de vos combats et les profils de vos enfants',
  neverSentTitle: 'Jamais transmis',
  sent: 'Vos questions, vos séances et leurs notes, votre thème et vos parcours',
  sentTitle: 'Transmis au modèle',
  setting: 'Partager mes séances avec l’IA',
  settingHint: 'Pour l’assistant et les conseils écrits',
  title: 'Partager vos séances avec l’IA?',
};
