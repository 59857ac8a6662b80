category: mantra
deity: saraswati
language: sa
title:
  hi: या कुन्देन्दुतुषारहारधवला
  roman: Ya Kundendu Tushara Hara Dhavala
  en: Saraswati Vandana
alternativeTitles:
  - Ya Kundendu
  - Ya Kundendu Tushar Har Dhavala
  - सरस्वती वंदना
  - या कुंदेंदु तुषार हार धवला
occasion:
  hi: अध्ययन या संगीत के आरंभ में और वसंत पंचमी पर इसे पढ़ा जाता है।
  en: Recited before study or music, and on Vasant Panchami.
verses:
  - hi: |
      या कुन्देन्दुतुषारहारधवला या शुभ्रवस्त्रावृता
      या वीणावरदण्डमण्डितकरा या श्वेतपद्मासना।
      या ब्रह्माच्युतशङ्करप्रभृतिभिर्देवैः सदा वन्दिता
      सा मां पातु सरस्वती भगवती निःशेषजाड्यापहा॥
    roman: |
      Ya kundendu-tushara-hara-dhavala ya shubhra-vastravrita
      Ya vina-vara-danda-mandita-kara ya shveta-padmasana
      Ya Brahmachyuta-Shankara-prabhritibhir devaih sada vandita
      Sa mam patu Sarasvati bhagavati nihshesha-jadyapaha
    en: >-
      She is white as jasmine, the moon, snow and a string of pearls, and is robed in shining white.
      Her hands are graced by the noble veena, and her seat is a white lotus. Brahma, Vishnu, Shiva
      and the other gods for ever honour her. May that goddess Saraswati, who removes all dullness
      of mind, protect me.
