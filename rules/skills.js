const CATALOGUE = {
  home: {
    cleaning: ['House cleaning', 'घर की सफ़ाई'],
    household_help: ['Household help', 'घर का काम'],
    laundry: ['Laundry', 'कपड़े धोना'],
    ironing: ['Ironing', 'इस्त्री'],
    gardening: ['Gardening', 'माली का काम'],
  },
  kitchen: {
    cooking: ['Cooking', 'खाना बनाना'],
    kitchen_help: ['Kitchen help', 'रसोई में मदद'],
    serving: ['Serving', 'खाना परोसना'],
  },
  repairs: {
    plumbing: ['Plumbing', 'नल का काम'],
    electrical: ['Electrical', 'बिजली का काम'],
    carpentry: ['Carpentry', 'बढ़ई का काम'],
    painting: ['Painting', 'रंगाई-पुताई'],
  },
  vehicles: {
    driving: ['Driving', 'ड्राइविंग'],
    car_cleaning: ['Car cleaning', 'गाड़ी की सफ़ाई'],
    delivery: ['Delivery', 'डिलीवरी'],
  },
  care: {
    child_care: ['Child care', 'बच्चों की देखभाल'],
    elder_care: ['Elder care', 'बुज़ुर्गों की देखभाल'],
    pet_care: ['Pet care', 'पालतू की देखभाल'],
  },
  labour: {
    loading: ['Loading', 'सामान ढोना'],
    construction: ['Daily labour', 'दिहाड़ी मज़दूरी'],
  },
  office: {
    office_help: ['Office help', 'दफ़्तर में मदद'],
    shop_help: ['Shop help', 'दुकान में मदद'],
    bookkeeping: ['Accounts', 'हिसाब-किताब'],
    tutoring: ['Tutoring', 'ट्यूशन'],
  },
};

// People who do one of these can usually do the other, though the categories differ.
const RELATED_ACROSS_CATEGORIES = [
  ['cleaning', 'kitchen_help'],
  ['cleaning', 'car_cleaning'],
  ['household_help', 'kitchen_help'],
  ['loading', 'delivery'],
  ['construction', 'painting'],
];

export const MOST_SKILLS = 10;
export const SKILL_CATEGORIES = Object.keys(CATALOGUE);
export const SKILLS = Object.entries(CATALOGUE).flatMap(([category, skills]) =>
  Object.entries(skills).map(([id, [en, hi]]) => ({ id, name: en, names: { en, hi }, category })),
);
export const SKILL_IDS = SKILLS.map((skill) => skill.id);

export const skillById = (skillId) => SKILLS.find((skill) => skill.id === skillId);

const areRelated = (one, other) =>
  skillById(one).category === skillById(other).category ||
  RELATED_ACROSS_CATEGORIES.some((pair) => pair.includes(one) && pair.includes(other));

/** Skills close to the worker's own that they have not picked. */
export const relatedSkillIds = (ownIds) =>
  SKILL_IDS.filter((id) => !ownIds.includes(id) && ownIds.some((own) => areRelated(own, id)));
