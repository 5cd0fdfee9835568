export const DATABASE_NAME = 'ringleaf-preview';
