export const classroom = {
  accessGrantedNotification: '{{name}} gave you access to their classroom',
  accessRequestedNotification: '{{name}} asked for access to your classroom',
};
