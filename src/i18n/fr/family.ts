export const children = {
  add: 'Ajouter un enfant',
  added: 'Profil de {{name}} ajouté',
  age: 'Âge',
  ageValue: '{{age}} ans',
  attendanceCount_one: '{{count}} cours depuis 30 jours',
  attendanceCount_other: '{{count}} cours depuis 30 jours',
  edit: 'Modifier le nom et l’âge',
  editTitle: 'Modifier l’enfant',
  formNotice:
    'Seuls vous et le coach voyez votre enfant. Le coach attribue la ceinture et les barrettes.',
  name: 'Nom de l’enfant',
  percent: '{{percent}} %',
  progress: 'Vers la prochaine ceinture',
  rankNotification: '{{name}} a un nouveau grade',
  remove: 'Retirer l’enfant',
  removed: 'Profil de {{name}} retiré',
  removeMessage:
    'Sa ceinture, ses présences et ses réservations sont supprimées, et ses places vont à d’autres enfants. Cette action est définitive.',
  removeTitle: 'Retirer {{name}}?',
  saved: 'Modifications enregistrées',
  submit: 'Ajouter l’enfant',
  title: 'Enfants',
};

export const family = {
  bookClass: 'Réserver un cours',
  bookingFor: 'Réserver pour',
  childMissingMessage: 'Cet enfant ne figure plus dans votre compte.',
  childMissingTitle: 'Enfant retiré',
  emptyMessage: 'Suivez sa ceinture et ses présences, et réservez ses cours.',
  emptyTitle: 'Ajoutez votre premier enfant',
  filterAll: 'Tous les cours',
  filterKids: 'Cours pour enfants',
  nextClass: 'Prochain cours',
  noClassBooked: 'Aucun cours réservé',
  noClassMessage: 'Réservez une place dans l’horaire.',
  noneLeftMessage: 'Consultez la suite pour réserver le prochain cours.',
  waitlisted: 'En attente',
};

export const kids = {
  adultBeltHint: 'Les ceintures d’adulte sont offertes dès 16 ans.',
  emptyMessage:
    'Les enfants apparaissent ici quand un parent s’inscrit avec votre code d’invitation et les ajoute.',
  emptyTitle: 'Aucun enfant pour l’instant',
  messageParent: 'Écrire au parent',
  noResultsMessage: 'Vérifiez l’orthographe, ou essayez le prénom seul.',
  parent: 'Parent : {{name}}',
  progressHidden: 'Les parents ne voient que la ceinture et les barrettes.',
  progressShown: 'Les parents voient si la prochaine ceinture approche.',
  rankSaved: 'Grade enregistré pour {{name}}',
  saveRank: 'Enregistrer le grade',
  search: 'Rechercher un enfant',
  showBeltProgress: 'Afficher la progression',
  title: 'Enfants',
  trackProgress: 'Suivre la progression',
};

export const parentResources = {
  choose: 'Choisir des vidéos',
  coachEmptyMessage:
    'Choisissez dans votre bibliothèque des vidéos qui aident les parents à soutenir leur enfant.',
  coachEmptyTitle: 'Ajoutez votre première ressource',
  count_one: '{{count}} vidéo',
  count_other: '{{count}} vidéos',
  emptyMessage: 'Les vidéos que votre coach choisit pour les parents apparaîtront ici.',
  emptyTitle: 'Aucune vidéo pour l’instant',
  forParents: 'Pour les parents',
  intro: 'Une sélection de votre coach pour les parents.',
  orderHint: 'Les parents voient ces vidéos dans cet ordre.',
  play: 'Lire la vidéo',
  remove: 'Retirer des ressources',
  removed: 'Vidéo retirée des ressources. Elle reste dans votre bibliothèque.',
  saved: 'Ressources enregistrées',
  subscribersOnly: 'Masquée aux parents non abonnés',
  title: 'Ressources pour parents',
  tooMany: 'Choisissez au plus {{maxCount}} vidéos.',
};
