category: mantra
deity: ganesh
language: sa
title:
  hi: वक्रतुण्ड महाकाय
  roman: Vakratunda Mahakaya
  en: Vakratunda Mahakaya
alternativeTitles:
  - Ganesh Mantra
  - Vakratund Mahakay
  - Ganpati Shloka
  - Suryakoti Samaprabha
  - गणेश मंत्र
  - वक्रतुंड महाकाय
  - सूर्यकोटि समप्रभ
occasion:
  hi: पूजा, यात्रा या किसी भी नए कार्य के आरंभ में इसका पाठ किया जाता है।
  en: Recited at the start of worship, a journey or any new undertaking.
verses:
  - hi: |
      वक्रतुण्ड महाकाय
      कोटिसूर्यसमप्रभ।
      निर्विघ्नं कुरु मे देव
      सर्वकार्येषु सर्वदा॥
    roman: |
      Vakratunda mahakaya
      Koti-surya-samaprabha
      Nirvighnam kuru me deva
      Sarva-karyeshu sarvada
    en: >-
      O Lord of the curved trunk and mighty form, radiant as ten million suns, keep all my
      undertakings free of obstacles, always.
