export const common = {
  appName: 'Underhook',
  back: 'Retour',
  cancel: 'Annuler',
  clearSearch: 'Effacer la recherche',
  close: 'Fermer',
  continue: 'Continuer',
  copy: 'Copier',
  crashMessage: 'Vos entraînements enregistrés sont intacts. Réessayez pour continuer.',
  crashTitle: 'Un problème est survenu',
  decrease: 'Diminuer : {{label}}',
  delete: 'Supprimer',
  discard: 'Abandonner',
  discardMessage: 'Ce que vous avez saisi ne sera pas enregistré.',
  discardTitle: 'Abandonner vos modifications?',
  done: 'Terminé',
  edit: 'Modifier',
  increase: 'Augmenter : {{label}}',
  keepEditing: 'Continuer à modifier',
  loadFailed: 'Chargement impossible',
  notFoundTitle: 'Rien à afficher',
  loading: 'Chargement',
  more: 'Plus',
  needsConnection: 'Une connexion est nécessaire. Réessayez une fois en ligne.',
  noResults: 'Aucun résultat pour « {{search}} »',
  offlineMessage:
    'Ce contenu n’est pas encore sur votre téléphone. Il se chargera à la reconnexion.',
  offlineTitle: 'En attente d’une connexion',
  refreshFailed: 'Actualisation impossible. Ces données peuvent dater.',
  save: 'Enregistrer',
  seeAll: 'Tout voir',
  share: 'Partager',
  showLess: 'Voir moins',
  showMore: 'Voir plus',
  tryAgain: 'Réessayer',
};

export const format = {
  dateAtTime: '{{date}} à {{time}}',
  dayRange: '{{startDay}} – {{endDay}} {{month}}',
  hours: '{{hours, number}} h',
  hoursAgo: 'Il y a {{hours}} h',
  hoursAndMinutes: '{{hours, number}} h {{minutes, number(minimumIntegerDigits: 2)}}',
  justNow: 'À l’instant',
  lastWeek: 'Semaine dernière',
  list: '{{head}} et {{last}}',
  minutes: '{{minutes}} min',
  minutesAgo: 'Il y a {{minutes}} min',
  minuteUnit: 'min',
  number: '{{value, number}}',
  thisWeek: 'Cette semaine',
  today: 'Aujourd’hui',
  tomorrow: 'Demain',
  yesterday: 'Hier',
};

export const validation = {
  outOfRange: 'Entrez un nombre entier de {{minimum, number}} à {{maximum, number}}.',
  required: 'Remplissez ce champ pour continuer.',
  tooLong: 'Trop long : {{length, number}} caractères, pour un maximum de {{maxLength, number}}.',
};

export const sync = {
  offline: 'Hors ligne. Certaines actions devront attendre.',
  offlineWithPending_one:
    'Vous êtes hors ligne. {{count}} entrée sera synchronisée à la reconnexion.',
  offlineWithPending_other:
    'Vous êtes hors ligne. {{count}} entrées seront synchronisées à la reconnexion.',
  pending: 'En attente',
  rejected: 'Non synchronisé',
  storageFailed: 'Enregistrement impossible sur ce téléphone. Libérez de l’espace et réessayez.',
};

export const tabs = {
  assistant: 'Assistant',
  chat: 'Messages',
  classes: 'Cours',
  classroom: 'Académie',
  family: 'Famille',
  home: 'Accueil',
  resources: 'Ressources',
  schedule: 'Horaire',
  roster: 'Élèves',
  training: 'Mes cours',
};
