const CATALOGUE = {
  home: {
    cleaning: 'House cleaning',
    household_help: 'Household help',
    laundry: 'Laundry',
    ironing: 'Ironing',
    gardening: 'Gardening',
  },
  kitchen: { cooking: 'Cooking', kitchen_help: 'Kitchen help', serving: 'Serving' },
  repairs: {
    plumbing: 'Plumbing',
    electrical: 'Electrical',
    carpentry: 'Carpentry',
    painting: 'Painting',
  },
  vehicles: { driving: 'Driving', car_cleaning: 'Car cleaning', delivery: 'Delivery' },
  care: { child_care: 'Child care', elder_care: 'Elder care', pet_care: 'Pet care' },
  labour: { loading: 'Loading', construction: 'Site work', security: 'Guard duty' },
  office: {
    office_help: 'Office help',
    shop_help: 'Shop help',
    bookkeeping: 'Accounts',
    tutoring: 'Tutoring',
  },
};

export const MOST_SKILLS = 10;
export const SKILL_CATEGORIES = Object.keys(CATALOGUE);
export const SKILLS = Object.entries(CATALOGUE).flatMap(([category, names]) =>
  Object.entries(names).map(([id, name]) => ({ id, name, category })),
);
export const SKILL_IDS = SKILLS.map((skill) => skill.id);

export const categoryOf = (skillId) => SKILLS.find((skill) => skill.id === skillId)?.category;
