export const RELEASE_VARIABLES = {
  API_URL: 'https://api.example.org',
  GOOGLE_MAPS_ANDROID_API_KEY: 'android-key',
  GOOGLE_MAPS_IOS_API_KEY: 'ios-key',
  BUILD_NUMBER: '7',
};
