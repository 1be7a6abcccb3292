export const classroom = {
  accessGrantedNotification: '{{name}} vous a donné accès à son académie',
  accessRequestedNotification: '{{name}} demande l’accès à votre académie',
};
