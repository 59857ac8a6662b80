import { createPhoneAdapters } from './src/platform/createPhoneAdapters';
import { registerApp } from './src/registerApp';

registerApp(
  createPhoneAdapters({
    catalogUrl: process.env.EXPO_PUBLIC_CATALOG_URL,
    holidayFeedUrl: process.env.EXPO_PUBLIC_HOLIDAY_FEED_URL ?? 'https://date.nager.at',
  }),
);
