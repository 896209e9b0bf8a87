export const LANGUAGES = ['en', 'hi'];
