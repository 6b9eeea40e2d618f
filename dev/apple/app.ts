export const APPLE_TEAM_ID = 'STANDIN000';
export const APPLE_BUNDLE_ID = 'app.forelock';
export const APPLE_APP_ID = `${APPLE_TEAM_ID}.${APPLE_BUNDLE_ID}`;
