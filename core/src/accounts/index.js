export * from './activity.js';
export * from './schemas.js';
