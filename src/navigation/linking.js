export const linking = {
  // On Android, a tap on the playback notification opens trackplayer://notification.click.
  prefixes: ['nityadeep://', 'trackplayer://'],
  // The development build opens with a link of its own, which names no screen.
  filter: (url) => !url.includes('://expo-development-client'),
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {
        screens: {
          Home: '',
          Panchang: 'panchang/:date?',
          Prayers: 'prayers',
          Festivals: 'festivals',
          Collections: 'collections',
        },
      },
      Reader: 'prayer/:prayerId',
      FestivalDetail: 'festival/:festivalId/:date?',
      FestivalPanchang: 'day/:date?',
      Player: { path: 'player', alias: ['notification.click'] },
      PrayerList: 'prayers/list',
      CollectionDetail: 'collection/:collectionId',
      PrayerPicker: 'collection/:collectionId/add',
      Search: 'search',
      Downloads: 'downloads',
      Settings: 'settings',
      CityPicker: 'settings/city',
      DeityPicker: 'settings/deity',
      About: 'settings/about',
      NotFound: '*',
    },
  },
};
