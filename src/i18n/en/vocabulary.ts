export const systems = {
  standing: 'Standing',
  closed_guard: 'Closed guard',
  open_guard: 'Open guard',
  half_guard: 'Half guard',
  guard_retention: 'Guard retention',
  guard_passing: 'Guard passing',
  side_control: 'Side control',
  mount: 'Mount',
  back_control: 'Back control',
  turtle: 'Turtle',
  escapes: 'Escapes',
  armbar: 'Armbar',
  triangle: 'Triangle',
  kimura: 'Kimura',
  chokes: 'Chokes',
  leg_entanglements: 'Leg entanglements',
};

export const belts = {
  white: 'White belt',
  blue: 'Blue belt',
  purple: 'Purple belt',
  brown: 'Brown belt',
  black: 'Black belt',
  grey_white: 'Grey-white belt',
  grey: 'Grey belt',
  grey_black: 'Grey-black belt',
  yellow_white: 'Yellow-white belt',
  yellow: 'Yellow belt',
  yellow_black: 'Yellow-black belt',
  orange_white: 'Orange-white belt',
  orange: 'Orange belt',
  orange_black: 'Orange-black belt',
  green_white: 'Green-white belt',
  green: 'Green belt',
  green_black: 'Green-black belt',
};

export const beltColors = {
  white: 'White',
  blue: 'Blue',
  purple: 'Purple',
  brown: 'Brown',
  black: 'Black',
};

export const rank = {
  belt: 'Belt',
  noBelt: 'No belt',
  stripeCount_one: '{{count}} stripe',
  stripeCount_other: '{{count}} stripes',
  stripes: 'Stripes',
};

export const roles = { student: 'Student', coach: 'Coach', parent: 'Parent' };

export const views = { student: 'Student', gym: 'Gym', family: 'Family' };
